import type { Bounds } from '@caravan/rules';
import { toQueryParams, type AreaPage, type KeptPitch } from '@caravan/schema';
import type { AppThunk } from '..';
import { pitchCache, type StoredArea } from '@/services/storage/pitchCache';
import { ask, communityApi, outcomeOf } from './communityApi';
import { copiesOf, storeCopies, trimCopies } from './pitchCopies';

async function readAreas() {
  return (await pitchCache.areas.read())
    .map(([id, { ids, photoKeys, area }]) => ({ id, count: ids.length, photoKeys, ...area }))
    .sort((a, b) => (a.keptAt < b.keptAt ? 1 : -1));
}
export type KeptArea = Awaited<ReturnType<typeof readAreas>>[number];

export const areasApi = communityApi.injectEndpoints({
  endpoints: (build) => ({
    keptAreas: build.query<KeptArea[], undefined>({
      queryFn: () => outcomeOf(readAreas()),
      providesTags: ['Areas'],
    }),
  }),
});

/** Every pitch within the bounds, with its reviews and tips. */
export async function downloadArea(
  bounds: Bounds,
  onProgress: (share: number) => void,
  signal: AbortSignal,
): Promise<KeptPitch[]> {
  const pitches: KeptPitch[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const params = toQueryParams({ ...bounds, cursor });
    const page: AreaPage = await ask({ url: '/pitches/area', params }, signal);
    pitches.push(...page.items);
    onProgress(Math.min(1, pitches.length / Math.max(1, page.total)));
    cursor = page.nextCursor;
  }
  return pitches;
}

/** Replaces the area of this id, or removes it. If the device refuses, it stays as it was. */
export const setArea =
  (
    id: string,
    area?: StoredArea['area'],
    pitches: readonly KeptPitch[] = [],
  ): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const ids = pitches.map(({ pitch }) => pitch.id);
    try {
      await dispatch(storeCopies(copiesOf(pitches), 0));
      if (area) await pitchCache.areas.write([[id, { ids, area, photoKeys: [] }]]);
      else await pitchCache.areas.remove([id]);
    } finally {
      await dispatch(trimCopies());
      dispatch(communityApi.util.invalidateTags(['Areas']));
    }
  };
