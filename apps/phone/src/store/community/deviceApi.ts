// Fills and reads the pitches on the device.
import {
  pagesPerRequest,
  toQueryParams,
  type AreaPage,
  type KeptPitch,
  type Page,
} from '@caravan/schema';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { AppStore, AppThunk } from '..';
import {
  pitchCache,
  trimPitchCache,
  upgradePitchCache,
  type StoredArea,
} from '@/services/storage/pitchCache';
import { ask, communityApi, outcomeOf } from './communityApi';
import { pagesRequest } from './pitchApi';
import { copiesOf, notePages, storeCopies } from './pitchCopies';
import { blocksKnown, copiesDropped, copiesRead } from './pitchesSlice';
import { selectSavedIds } from './savedPitches';

export type KeptArea = StoredArea['area'] & { id: string; count: number; photoKeys: string[] };

/** The `queryFn` of work that needs the store. */
const running =
  <Arg, Data>(work: (arg: Arg, signal: AbortSignal) => AppThunk<Promise<Data>>) =>
  (arg: Arg, { dispatch, signal }: BaseQueryApi) =>
    outcomeOf((dispatch as AppStore['dispatch'])(work(arg, signal)));

const trim = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const dropped = await trimPitchCache(selectSavedIds(getState()));
  if (dropped.length > 0) dispatch(copiesDropped(dropped));
};

const open = (): AppThunk<Promise<null>> => async (dispatch) => {
  const [[, blockedIds = []] = []] = await pitchCache.blocks.read(['authors']);
  dispatch(blocksKnown(blockedIds));
  await upgradePitchCache();
  await dispatch(trim());
  return null;
};

/** Some pitches with their pages, or else the row of every pitch. */
const read =
  (ids: string[] | undefined, signal: AbortSignal): AppThunk<Promise<null>> =>
  async (dispatch) => {
    const [rows, pages] = await Promise.all([
      pitchCache.rows.read(ids),
      pitchCache.pages.read(ids ?? []),
    ]);
    const pitches = Object.fromEntries(rows.map(([id, { pitch }]) => [id, pitch]));
    if (!signal.aborted) dispatch(copiesRead({ rows: pitches, pages: Object.fromEntries(pages) }));
    return null;
  };

const fetchPages =
  (ids: readonly string[], signal: AbortSignal): AppThunk<Promise<null>> =>
  async (dispatch) => {
    for (let start = 0; start < ids.length; start += pagesPerRequest) {
      const asked = ids.slice(start, start + pagesPerRequest);
      dispatch(notePages(await ask<Page<KeptPitch>>(pagesRequest(asked), signal), asked));
    }
    return null;
  };

const fetchMissing =
  (ids: string[], signal: AbortSignal): AppThunk<Promise<null>> =>
  async (dispatch) => {
    const held = new Set(await pitchCache.pages.ids());
    return dispatch(
      fetchPages(
        ids.filter((id) => !held.has(id)),
        signal,
      ),
    );
  };

async function readAreas(): Promise<KeptArea[]> {
  return (await pitchCache.areas.read())
    .map(([id, { ids, photoKeys, area }]) => ({ id, count: ids.length, photoKeys, ...area }))
    .sort((a, b) => (a.keptAt < b.keptAt ? 1 : -1));
}

export const deviceApi = communityApi.injectEndpoints({
  endpoints: (build) => ({
    openPitchCache: build.mutation<null, undefined>({
      queryFn: running(open),
      invalidatesTags: ['Device'],
    }),
    heldPitches: build.query<null, string[] | undefined>({
      queryFn: running(read),
      providesTags: ['Device'],
    }),
    keptAreas: build.query<KeptArea[], undefined>({
      queryFn: () => outcomeOf(readAreas()),
      providesTags: ['Areas'],
    }),
    /** As after a bookmark on a row, or on another device. */
    missingPages: build.query<null, string[]>({ queryFn: running(fetchMissing) }),
    savedPages: build.query<null, undefined>({
      queryFn: running(
        (_none, signal) => (dispatch, getState) =>
          dispatch(fetchPages(selectSavedIds(getState()), signal)),
      ),
    }),
  }),
});

/** The options of a query that reads the device, which changes only through this app. */
export const readOnce = { refetchOnMountOrArgChange: false, refetchOnReconnect: false };

/** Every pitch within the bounds, with its reviews and tips. */
export async function downloadArea(
  { bounds }: Pick<KeptArea, 'bounds'>,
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

const changeAreas =
  (change: () => Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await change();
    } finally {
      await dispatch(trim());
      dispatch(communityApi.util.invalidateTags(['Areas']));
    }
  };

/** Replaces the area of this id. If the device refuses, the area stays as it was. */
export const keepArea =
  (id: string, area: StoredArea['area'], pitches: readonly KeptPitch[]): AppThunk<Promise<void>> =>
  (dispatch) =>
    dispatch(
      changeAreas(async () => {
        await dispatch(storeCopies(copiesOf(pitches), 0));
        const ids = pitches.map(({ pitch }) => pitch.id);
        await pitchCache.areas.write([[id, { ids, area, photoKeys: [] }]]);
      }),
    );

export const removeArea = (id: string) => changeAreas(() => pitchCache.areas.remove([id]));
