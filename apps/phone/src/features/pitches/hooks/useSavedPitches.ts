import { nothingWorkedOut, unknownFacts, type Entity, type Pitch } from '@caravan/schema';
import { useHeldPitches } from '@/hooks/usePitchCache';
import { useRecords } from '@/hooks/useRecords';
import { useAppSelector } from '@/store';
import { deviceApi } from '@/store/community/deviceApi';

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
  const held = useHeldPitches(isWanted);
  const rows = useAppSelector((state) => (isWanted ? state.pitches.rows : undefined));
  deviceApi.useSavedPagesQuery(undefined, { skip: !isWanted });
  if (!held) return undefined;
  const byId = new Map(held.map((pitch) => [pitch.id, pitch]));
  return saved.map((one) => byId.get(one.pitchId) ?? outlineOf(one, rows?.[one.pitchId] === null));
}
