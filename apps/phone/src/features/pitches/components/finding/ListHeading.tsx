import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { PitchFinder } from '../../hooks/usePitchFinder';

function useTitle({ query, results }: PitchFinder): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { tally } = results;
  const counted = tally && { count: tally.total, shown: format.number(tally.total) };

  if (query.savedOnly && counted) return t('pitches.heading.saved', counted);
  if (query.scope && !query.scope.bounds) {
    if (query.filters.q) return t('pitches.heading.named');
    const radiusKm = query.search?.radius;
    return radiusKm
      ? t('pitches.heading.best', { distance: format.quantity(radiusKm, 'distance', 0) })
      : t('pitches.heading.near');
  }
  if (!counted || !results.isCurrent || results.refusal) return t('pitches.heading.area');
  return t('pitches.heading.here', counted);
}

export function ListHeading({ finder, onMore }: { finder: PitchFinder; onMore: () => void }) {
  const { t } = useTranslation();
  const title = useTitle(finder);
  const { sort, setSort, scope } = finder.query;
  const sortName = t(`pitches.sort.${sort}`);
  const isWaiting = !finder.results.isCurrent && finder.rows.length > 0;
  return (
    <Row wrap style={styles.heading}>
      <View style={styles.words}>
        <AppText variant="heading" role="heading" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {scope?.isFromUser === false && finder.rows.length > 0 && (
          <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.2}>
            {t('pitches.heading.fromCentre')}
          </AppText>
        )}
      </View>
      <Button
        compact
        kind="outline"
        icon={ArrowUpDown}
        busy={isWaiting}
        label={sortName}
        aria-label={t('pitches.sort.change', { sort: sortName })}
        onPress={() => setSort(sort === 'distance' ? 'rating' : 'distance')}
      />
      <IconButton icon={Ellipsis} label={t('pitches.more')} onPress={onMore} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingBottom: space.sm, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
