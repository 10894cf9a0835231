import { stepsOf, type Recommendation } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useAdviceWords } from '../../hooks/useAdviceWords';
import type { SheetProps } from '../sheets/openSheet';
import { Outcome } from './Outcome';

/** One recommendation in full. */
export function AdviceCard({
  planner,
  show,
  advice,
  rank,
}: SheetProps & { advice: Recommendation; rank: number }) {
  const { t } = useTranslation();
  const { caravan, items } = planner;
  const { title, detail } = useAdviceWords(caravan).advice(advice, items);
  const [first] = 'moves' in advice ? stepsOf(caravan, items, advice) : [];
  const action = { compact: true, style: styles.action };
  return (
    <Card testID="advice" style={styles.card}>
      <View>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
      {advice.kind !== 'explain' && <Outcome caravan={caravan} after={advice.after} />}
      {advice.kind === 'addAtFront' ? (
        <Button
          compact
          label={t('load.advice.add')}
          onPress={() => show({ kind: 'place', place: advice.zone })}
        />
      ) : advice.kind === 'move' && first ? (
        <Row wrap>
          <Button
            {...action}
            kind="outline"
            label={t('load.advice.notThat')}
            onPress={() => planner.refuse(first)}
          />
          <Button
            {...action}
            label={t('load.apply')}
            onPress={() => {
              planner.follow(advice);
              show();
            }}
          />
        </Row>
      ) : (
        first && (
          <Button
            compact
            label={t('load.advice.see')}
            onPress={() => show({ kind: 'steps', rank })}
          />
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md }, action: { flexGrow: 1 } });
