import type { Bounds } from '@caravan/rules';
import { toQueryParams, type AreaPage, type KeptPitch } from '@caravan/schema';
import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk } from '..';
import { failureOf } from '@/api/http';
import { photoFiles } from '@/services/device/photoFiles.service';
import { batchesOf, pitchCache, type StoredArea } from '@/services/storage/pitchCache';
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

const photosAtOnce = 4;

/** The name of the file that holds a kept area's small copy of a photo. */
export const keptFileOf = (photoKey: string) => `${photoKey}-kept`;

const photosIn = (areas: readonly KeptArea[] = []) =>
  new Set(areas.flatMap((area) => area.photoKeys));
const selectAreas = areasApi.endpoints.keptAreas.select(undefined);
export const selectKeptPhotos = createSelector(selectAreas, ({ data }) => photosIn(data));

const firstPhotosOf = (pitches: readonly KeptPitch[]) =>
  pitches.flatMap(({ pitch }) => pitch.photoKeys[0] ?? []);

/** Fetches those that the device lacks. One that has been withdrawn meanwhile is passed over. */
export const keepFirstPhotos =
  (
    pitches: readonly KeptPitch[],
    onProgress: (share: number) => void,
    signal: AbortSignal,
  ): AppThunk<Promise<void>> =>
  async (_dispatch, getState) => {
    const batches = [...batchesOf(firstPhotosOf(pitches), photosAtOnce)];
    for (const [index, keys] of batches.entries()) {
      const { user } = getState().session;
      if (signal.aborted || !user) throw new Error('Cancelled');
      const keep = (key: string) =>
        photoFiles.keepThumbnail(user.id, key, keptFileOf(key)).catch((error: unknown) => {
          if (failureOf(error).status !== 404) throw error;
        });
      await Promise.all(keys.map(keep));
      onProgress((index + 1) / batches.length);
    }
  };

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
  async (dispatch, getState) => {
    const { user } = getState().session;
    const unwanted = photosIn(await readAreas());
    const ids = pitches.map(({ pitch }) => pitch.id);
    try {
      await dispatch(storeCopies(copiesOf(pitches), 0));
      if (area)
        await pitchCache.areas.write([[id, { ids, area, photoKeys: firstPhotosOf(pitches) }]]);
      else await pitchCache.areas.remove([id]);
    } finally {
      await dispatch(trimCopies());
      dispatch(communityApi.util.invalidateTags(['Areas']));
    }
    for (const key of photosIn(await readAreas())) unwanted.delete(key);
    if (user) for (const key of unwanted) await photoFiles.remove(user.id, keptFileOf(key));
  };
