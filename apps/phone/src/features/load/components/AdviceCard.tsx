import type { LoadAssessment, Rearrangement, Recommendation } from '@caravan/rules';
import type { ZoneCode } from '@caravan/schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { useAdviceWords } from '../hooks/useAdviceWords';
import { useLoadWords } from '../hooks/useLoadWords';
import type { Planner } from '../hooks/usePlanner';
import { StatusText } from './StatusText';

interface CardProps {
  planner: Planner;
  title: string;
  lines: readonly string[];
  after?: LoadAssessment;
  children?: ReactNode;
}

function ResultCard({ planner: { caravan }, title, lines, after, children }: CardProps) {
  const { t } = useTranslation();
  const words = useLoadWords();
  return (
    <Card testID="advice" style={styles.card}>
      <View style={styles.words}>
        <AppText variant="heading">{title}</AppText>
        <AppText>{lines.join('\n')}</AppText>
        {after && (
          <>
            <StatusText {...words.verdict(caravan, after)} />
            <AppText variant="caption" tone="muted">
              {t('load.advice.result', {
                tongue: words.tongue(after),
                total: words.total(caravan, after),
                side: words.mass(after.imbalanceKg, 0),
              })}
            </AppText>
          </>
        )}
      </View>
      {children}
    </Card>
  );
}

interface ChangesProps {
  planner: Planner;
  title: string;
  changes: Rearrangement;
  /** Leaves the buttons out, where the screen has its own. */
  isPreview?: boolean;
  onApplied?: () => void;
}

/** Steps to take together, what they give, and the buttons that take them. */
export function ChangesCard({ planner, title, changes, isPreview, onApplied }: ChangesProps) {
  const { t } = useTranslation();
  const lines = useAdviceWords(planner).steps(changes);
  const action = (label: string, removeTo?: 'car' | 'home') => (
    <Button
      compact
      kind={removeTo === 'car' ? 'outline' : 'primary'}
      label={label}
      style={removeTo && styles.action}
      onPress={() => {
        planner.follow(changes, removeTo);
        onApplied?.();
      }}
    />
  );
  return (
    <ResultCard planner={planner} title={title} lines={lines} after={changes.after}>
      {!isPreview &&
        (changes.removals.length === 0 ? (
          action(t('load.apply'))
        ) : (
          <Row wrap style={styles.choices}>
            {action(t('load.advice.toCar'), 'car')}
            {action(t('load.advice.toHome'), 'home')}
          </Row>
        ))}
    </ResultCard>
  );
}

interface Props {
  planner: Planner;
  advice: Recommendation;
  onApplied?: () => void;
  onOpenZone: (zone: ZoneCode) => void;
}

export function AdviceCard({ planner, advice, onApplied, onOpenZone }: Props) {
  const { t } = useTranslation();
  const words = useAdviceWords(planner);
  const card = { planner, title: words.title(advice) };
  if (advice.kind === 'addAtFront') {
    return (
      <ResultCard {...card} lines={[words.subject(advice)]} after={advice.after}>
        <Button compact label={t('load.advice.add')} onPress={() => onOpenZone(advice.zone)} />
      </ResultCard>
    );
  }
  return advice.removals.length + advice.moves.length > 0 ? (
    <ChangesCard {...card} changes={advice} onApplied={onApplied} />
  ) : (
    <ResultCard {...card} lines={[words.subject(advice)]} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: space.xs },
  choices: { flexBasis: '100%' },
  action: { flexGrow: 1 },
});
