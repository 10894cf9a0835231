import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space, themed } from '@/theme';
import type { Planner } from '../../hooks/usePlanner';
import { statusLooks } from '../../status';
import { StatusText } from '../StatusText';
import { SideView } from './SideView';
import type { OutfitWords, Reading } from '../../hooks/useOutfitWords';

function ReadingRow({ label, text, status, used }: Reading & { used?: number }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.reading}>
      <Row wrap spread style={styles.words}>
        <AppText variant="captionStrong" style={styles.text}>
          {label}
        </AppText>
        <AppText
          variant="captionStrong"
          tone={status === 'unchecked' ? 'muted' : statusLooks[status].tone}
          style={styles.text}
        >
          {text}
        </AppText>
      </Row>
      {used !== undefined && (
        <View style={styles.track}>
          <View
            style={[status === 'red' ? styles.over : styles.used, { flex: Math.min(1, used) }]}
          />
        </View>
      )}
    </View>
  );
}

/** The outfit from the side, what is left of each limit, and the law. */
export function LimitsCard({
  planner,
  outfitWords,
}: {
  planner: Planner;
  outfitWords: OutfitWords;
}) {
  const { t } = useTranslation();
  const words = useLoadWords();
  const { caravan, load } = planner;
  const { limits, law } = outfitWords;
  const massOn = (rule: string) => limits.find((limit) => limit.rule === rule)?.mass;
  const unchecked = limits.filter(({ shown }) => !shown).map(({ label }) => label);
  return (
    <Card>
      <SideView
        axles={caravan.axles}
        tongueStatus={load.tongueStatus}
        car={massOn('car') ?? t('outfit.unknownMass')}
        tongue={words.tongue(caravan, load)}
        axle={t('outfit.onAxle', { mass: massOn('axle') })}
      />
      <StatusText {...words.verdict(caravan, load)} variant="strong" />
      {limits.map(
        ({ rule, label, text, status, shown }) =>
          shown && (
            <ReadingRow key={rule} {...{ label, text, status }} used={shown.value / shown.limit} />
          ),
      )}
      {unchecked.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('outfit.unchecked', { limits: unchecked.join(' · ') })}
        </AppText>
      )}
      {law.map((reading) => (
        <ReadingRow key={reading.label} {...reading} />
      ))}
    </Card>
  );
}

const useStyles = themed(({ raised, goodFill, badFill }) => ({
  reading: { gap: space.xs },
  words: { rowGap: 0 },
  text: { flexShrink: 1 },
  track: { flexDirection: 'row', height: 6, borderRadius: 3, backgroundColor: raised },
  used: { borderRadius: 3, backgroundColor: goodFill },
  over: { borderRadius: 3, backgroundColor: badFill },
}));
