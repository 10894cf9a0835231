import { nothingWorkedOut, unknownFacts, type Entity, type Pitch } from '@caravan/schema';
import { useLatest } from '@/hooks/usePitchCache';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/store';
import { deviceApi, readOnce } from '@/store/community/deviceApi';
import { selectSavedIds } from '@/store/community/savedPitches';

/** Only the name and place are known of one that is not loaded yet, or that is gone. */
export type ListedPitch = Pitch & { isOutline?: true; isGone?: boolean };

function outlineOf(
  { pitchId, name, lat, lon }: Entity<'savedPitch'>,
  isGone: boolean,
): ListedPitch {
  return {
    ...nothingWorkedOut,
    id: pitchId,
    name,
    lat,
    lon,
    isOutline: true,
    isGone,
    creatorId: null,
    source: 'community',
    type: 'campsite',
    description: '',
    facts: unknownFacts,
    photoKeys: [],
    avgRating: 0,
    reviewCount: 0,
    topTip: null,
    hidden: false,
  };
}

/** The saved pitches, brought up to date each time that they are wanted. */
export function useSavedPitches(isWanted: boolean): ListedPitch[] | undefined {
  const saved = useRecords('savedPitch');
  const skip = !isWanted;
  const ids = useAppSelector(selectSavedIds);
  const { data: isRead, isError } = deviceApi.useHeldPitchesQuery(ids, { ...readOnce, skip });
  deviceApi.useSavedPagesQuery(undefined, { skip });
  const rows = useAppSelector((state) => (skip ? undefined : state.pitches.rows));
  const held = useLatest(saved.flatMap(({ pitchId }) => rows?.[pitchId] ?? []));
  if (!rows || !(isRead ?? isError)) return undefined;
  const unheld = saved.filter(({ pitchId }) => !rows[pitchId]);
  return [...held, ...unheld.map((one) => outlineOf(one, rows[one.pitchId] === null))];
}
