import { boundsShowing, readCoordinates } from '@caravan/rules';
import { skipToken } from '@reduxjs/toolkit/query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { useTranslation } from '@/hooks/useTranslation';
import { searchApi } from '@/store/community/searchApi';
import { countOf, noFilters } from '../../filters';
import type { PitchFinder } from '../../hooks/usePitchFinder';

/** Why the list is empty, and the one step that is most likely to fill it. */
export function NoPitches({ finder }: { finder: PitchFinder }) {
  const { t } = useTranslation();
  const { query, results } = finder;
  const offer = (label: string, onPress: (() => void) | undefined) => onPress && { label, onPress };

  const isAsking = results.isCurrent && !results.isOffline && !query.savedOnly;
  const anywhere = searchApi.useFoundPitchesInfiniteQuery(isAsking ? {} : skipToken).currentData;

  if (!results.isCurrent) return <Loading />;
  if (results.refusal)
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('pitches.empty.refused')}
        message={results.refusal}
        action={offer(t('common.retry'), results.retry)}
      />
    );
  if (query.savedOnly && !results.hasSaved)
    return (
      <EmptyState
        icon={Bookmark}
        title={t('pitches.empty.savedTitle')}
        message={t('pitches.empty.saved')}
        action={offer(t('pitches.empty.showAll'), () => query.setSavedOnly(false))}
      />
    );

  if (anywhere?.pages[0]?.items.length === 0)
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('pitches.empty.noneTitle')}
        message={t('pitches.empty.none')}
      />
    );

  const hasNothingCached = results.cached?.length === 0;
  if (countOf(query.choice) > 0 && !hasNothingCached)
    return (
      <EmptyState
        icon={SearchX}
        title={t('pitches.empty.filteredTitle')}
        message={t('pitches.empty.filtered')}
        action={offer(t('pitches.filters.clear'), () => query.changeChoice(noFilters))}
      />
    );
  if (query.filters.q && !hasNothingCached) {
    const isComplete = !results.isOffline && !query.savedOnly && !query.scope?.bounds && !query.way;
    const reading = readCoordinates(query.typed);
    const isBareLink = 'problem' in reading && reading.problem === 'linkWithoutPlace';
    const message = isBareLink
      ? t('map.coordinateProblems.linkWithoutPlace')
      : t(isComplete ? 'pitches.empty.named' : 'pitches.empty.namedHere', {
          query: query.filters.q,
        });
    return (
      <EmptyState
        icon={SearchX}
        title={t('pitches.empty.filteredTitle')}
        message={message}
        action={offer(t('pitches.empty.clearSearch'), () => query.setText(''))}
      />
    );
  }
  if (results.isOffline) {
    const loaded = boundsShowing(results.cached ?? [], 3);
    return (
      <EmptyState
        icon={CloudOff}
        title={t('pitches.empty.offlineTitle')}
        message={t('pitches.empty.offline')}
        action={offer(
          t('pitches.empty.showLoaded'),
          loaded ? () => finder.goTo(loaded) : undefined,
        )}
      />
    );
  }
  return (
    <EmptyState
      icon={MapPinOff}
      title={t('pitches.empty.title')}
      message={t(query.way ? 'pitches.empty.way' : 'pitches.empty.area')}
      action={offer(t('pitches.empty.wider'), query.way ? undefined : finder.searchWider)}
    />
  );
}
