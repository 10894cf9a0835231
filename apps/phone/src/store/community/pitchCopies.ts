// Copies what the server says about pitches to the device, for use with no signal.
import {
  areaLimits,
  reviewSorts,
  toQueryParams,
  type AreaPage,
  type KeptPitch,
  type Page,
  type PitchDetail,
  type Review,
  type Tip,
} from '@caravan/schema';
import { isAction, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import { failureOf, http } from '@/api/http';
import { type KeptArea, pitchCache } from '@/services/storage/pitchCache';
import { communityApi } from './communityApi';
import { pitchApi } from './pitchApi';
import { searchApi } from './searchApi';
import { trustApi } from './trustApi';

type State = Parameters<ReturnType<typeof pitchApi.endpoints.pitch.select>>[0];

const { endpoints } = pitchApi;

function copyOpened(state: State, pitchId: string) {
  const pitch = endpoints.pitch.select(pitchId)(state).data;
  if (!pitch) return undefined;
  const [reviews] = reviewSorts
    .map((sort) => endpoints.reviews.select({ pitchId, sort })(state))
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));
  return pitchCache().noteOpened({
    pitch,
    reviews: reviews?.data?.pages[0]?.items.slice(0, areaLimits.reviews),
    tips: endpoints.tips.select(pitchId)(state).data?.pages[0]?.items.slice(0, areaLimits.tips),
  });
}

async function copy(action: UnknownAction, state: State): Promise<void> {
  if (searchApi.endpoints.foundPitches.matchFulfilled(action)) {
    // A next page adds one page; anything else has loaded them all anew.
    const { pages } = action.payload as unknown as { pages: Page<PitchDetail>[] };
    const fresh =
      'direction' in action.meta.arg && action.meta.arg.direction ? pages.slice(-1) : pages;
    return pitchCache().noteListed(fresh.flatMap(({ items }) => items));
  }
  if (endpoints.pitch.matchFulfilled(action) || endpoints.tips.matchFulfilled(action))
    return copyOpened(state, action.meta.arg.originalArgs);
  if (endpoints.reviews.matchFulfilled(action))
    return copyOpened(state, action.meta.arg.originalArgs.pitchId);
  if (communityApi.util.upsertQueryEntries.match(action))
    return copyOpened(state, (action.payload[0]?.value as PitchDetail).id);
  if (endpoints.deletePitch.matchFulfilled(action))
    return pitchCache().forget(action.meta.arg.originalArgs);
  if (endpoints.pitch.matchRejected(action) && action.payload?.status === 404)
    return pitchCache().forget(action.meta.arg.originalArgs);
  if (trustApi.endpoints.setBlocked.matchFulfilled(action) && action.meta.arg.originalArgs.blocked)
    return pitchCache().dropAuthor(action.meta.arg.originalArgs.userId);
}

export const copyPitchesToDevice: Middleware<object, State> = (store) => (next) => (action) => {
  const result = next(action);
  // A copy that does not fit costs the user nothing while they are online.
  if (isAction(action) && action.type.startsWith(communityApi.reducerPath))
    copy(action, store.getState()).catch(() => undefined);
  return result;
};

/** Fetches the saved pitches that the device lacks in full, as after saving on another device. */
export async function copySavedPitches(ids: readonly string[], signal: AbortSignal): Promise<void> {
  const cache = pitchCache();
  await cache.holdSaved(ids);
  const held = await cache.find(ids);
  const get = async <Reply>(url: string) => (await http.get<Reply>(url, { signal })).data;
  for (const id of ids.filter((saved) => !held.get(saved)?.kept)) {
    try {
      const [pitch, reviews, tips] = await Promise.all([
        get<PitchDetail>(`/pitches/${id}`),
        get<Page<Review>>(`/pitches/${id}/reviews`),
        get<Page<Tip>>(`/pitches/${id}/tips`),
      ]);
      await cache.noteOpened({ pitch, reviews: reviews.items, tips: tips.items });
    } catch (error) {
      if (failureOf(error).status !== 404) throw error;
    }
  }
}

/** Every pitch in an area, with its reviews and tips. */
export async function downloadArea(
  { bounds }: Pick<KeptArea, 'bounds'>,
  onProgress: (share: number) => void,
  signal: AbortSignal,
): Promise<KeptPitch[]> {
  const pitches: KeptPitch[] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const params = toQueryParams({ ...bounds, cursor });
    const page: AreaPage = (await http.get<AreaPage>('/pitches/area', { params, signal })).data;
    pitches.push(...page.items);
    onProgress(Math.min(1, pitches.length / Math.max(1, page.total)));
    cursor = page.nextCursor;
  }
  return pitches;
}
