// Fills and reads the pitches on the device.
import { pagesPerRequest, type KeptPitch, type Page } from '@caravan/schema';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { AppStore } from '..';
import { batchesOf, pitchCache } from '@/services/storage/pitchCache';
import { upgradePitchCache } from '@/services/storage/upgradePitchCache';
import { ask, communityApi, outcomeOf } from './communityApi';
import { pagesRequest } from './pitchApi';
import { notePages, trimCopies } from './pitchCopies';
import { blocksKnown, copiesRead } from './pitchesSlice';
import { selectSavedIds } from './savedPitches';

type Api = Pick<AppStore, 'dispatch' | 'getState'> & { signal: AbortSignal };

/** The `queryFn` of work whose result goes into the store. */
const filling =
  <Arg>(work: (arg: Arg, api: Api) => Promise<void>) =>
  (arg: Arg, api: BaseQueryApi) =>
    outcomeOf(work(arg, api as Api).then(() => true));

async function fetchPages(ids: readonly string[], { dispatch, signal }: Api) {
  for (const asked of batchesOf(ids, pagesPerRequest))
    dispatch(notePages(await ask<Page<KeptPitch>>(pagesRequest(asked), signal), asked));
}

export const deviceApi = communityApi.injectEndpoints({
  endpoints: (build) => ({
    openPitchCache: build.mutation<boolean, undefined>({
      queryFn: filling(async (_none, { dispatch }) => {
        dispatch(blocksKnown((await pitchCache.blocks.read(['authors']))[0]?.[1] ?? []));
        await upgradePitchCache();
        await dispatch(trimCopies());
      }),
      invalidatesTags: ['Device'],
    }),
    /** Some pitches with their pages, or else the row of every pitch. */
    heldPitches: build.query<boolean, string[] | undefined>({
      queryFn: filling(async (ids, { dispatch, signal }) => {
        const pages = await pitchCache.pages.read(ids ?? []);
        const rows = await pitchCache.rows.read(ids);
        if (!signal.aborted) dispatch(copiesRead({ rows, pages }));
      }),
      providesTags: ['Device'],
    }),
    /** As after a bookmark on a row, or on another device. */
    missingPages: build.query<boolean, string[]>({
      queryFn: filling(async (ids, api) => {
        const held = new Set(await pitchCache.pages.ids());
        const missing = ids.filter((id) => !held.has(id));
        await fetchPages(missing, api);
      }),
    }),
    pagesAhead: build.query<boolean, string[]>({
      queryFn: filling((ids, api) => {
        const { pages } = api.getState().pitches;
        const unread = ids.filter((id) => !(id in pages));
        return fetchPages(unread, api);
      }),
    }),
    savedPages: build.query<boolean, undefined>({
      queryFn: filling((_none, api) => fetchPages(selectSavedIds(api.getState()), api)),
    }),
  }),
});

/** The options of a query that reads the device, which changes only through this app. */
export const readOnce = { refetchOnMountOrArgChange: false, refetchOnReconnect: false };
