import { aspects } from '@caravan/schema';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/Row';
import { Stars, starValues } from '@/components/Stars';
import { useFormat } from '@/hooks/useFormat';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';

export function RatingSummary({ pitch }: { pitch: KnownPitch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();
  const { raised, warningFill } = usePalette();
  const { histogram, avgRating, reviewCount, aspectRatings = {} } = pitch;
  // The row may be newer than the rest of an offline copy.
  if (histogram?.reduce((sum, count) => sum + count) !== reviewCount) return null;
  const bars = starValues.map((stars) => ({ stars, count: histogram[stars - 1] ?? 0 })).reverse();
  const spoken = bars.map(
    ({ stars, count }) => `${t('pitch.stars', { count: stars })}: ${format.number(count)}`,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <AppText variant="hero">{words.rating(avgRating)}</AppText>
        <Stars value={avgRating} size={16} />
        <AppText variant="caption" tone="muted">
          {words.reviews(reviewCount)}
        </AppText>
      </View>
      <Row accessible role="img" aria-label={spoken.join(', ')} style={styles.chart}>
        <AppText variant="captionStrong" style={styles.number}>
          {bars.map(({ stars }) => stars).join('\n')}
        </AppText>
        <View style={styles.tracks}>
          {bars.map(({ stars, count }) => (
            <View key={stars} style={[styles.track, { backgroundColor: raised }]}>
              <View
                style={{ width: `${(100 * count) / reviewCount}%`, backgroundColor: warningFill }}
              />
            </View>
          ))}
        </View>
        <AppText variant="caption" tone="muted" style={styles.number}>
          {bars.map(({ count }) => format.number(count)).join('\n')}
        </AppText>
      </Row>
      {Object.keys(aspectRatings).length > 0 && (
        <Row wrap spread style={styles.aspects}>
          {aspects.map((aspect) => {
            const mean = aspectRatings[aspect];
            return (
              mean && (
                <Figure
                  key={aspect}
                  label={t(`pitch.aspects.${aspect}`)}
                  value={words.rating(mean)}
                />
              )
            );
          })}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  aspects: { width: '100%', columnGap: space.lg },
  average: { alignItems: 'center', gap: 2 },
  chart: { flexGrow: 1, flexBasis: 120, alignItems: 'stretch' },
  tracks: { flex: 1, justifyContent: 'space-around' },
  track: { height: 8, flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
