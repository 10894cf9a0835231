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

  const { scope, way } = query;
  const name = scope?.name;
  if (query.savedOnly && counted) return t('pitches.heading.saved', counted);
  const sure = results.isCurrent && !results.refusal ? counted : undefined;
  if (way) return sure ? t('pitches.heading.onWay', sure) : t('pitches.way.title');
  if (scope && !scope.bounds) {
    if (query.typed) return t('pitches.heading.named');
    const radiusKm = query.search?.radius;
    if (radiusKm)
      return t('pitches.heading.best', { distance: format.quantity(radiusKm, 'distance', 0) });
    if (name) return t('pitches.heading.nearPlace', { name });
    return t(scope.isFromUser ? 'pitches.heading.near' : 'pitches.heading.area');
  }
  if (!sure) return name ?? t('pitches.heading.area');
  return name ? t('pitches.heading.at', { ...sure, name }) : t('pitches.heading.here', sure);
}

export function ListHeading({ finder, onMore }: { finder: PitchFinder; onMore: () => void }) {
  const { t } = useTranslation();
  const title = useTitle(finder);
  const { sort, setSort, scope, way, choice } = finder.query;
  const sortName = t(`pitches.sort.${way && sort === 'distance' ? 'travel' : sort}`);
  const isFromCentre =
    scope?.isFromUser === false && (!scope.name || scope.bounds !== null) && finder.rows.length > 0;
  const note = [
    way ? t('pitches.heading.straight') : isFromCentre && t('pitches.heading.fromCentre'),
    // The limit is remembered, and beyond a border it would hide cheap pitches without a word.
    choice.maxPrice && t('pitches.heading.oneCurrency', { currency: choice.maxPrice.currency }),
  ]
    .filter(Boolean)
    .join(' · ');
  const isWaiting = !finder.results.isCurrent && finder.rows.length > 0;
  return (
    <Row wrap style={styles.heading}>
      <View style={styles.words}>
        <AppText variant="heading" role="heading" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {note !== '' && (
          <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.2}>
            {note}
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
