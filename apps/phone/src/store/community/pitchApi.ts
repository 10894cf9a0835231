import {
  reviewSorts,
  toQueryParams,
  type FactsChange,
  type FoundPitch,
  type Page,
  type PitchChange,
  type PitchDetail,
  type PitchInput,
  type Position,
  type Review,
  type ReviewInput,
  type ReviewSort,
  type Tip,
  type VoteTally,
} from '@caravan/schema';
import type { Dispatch } from '@reduxjs/toolkit';
import { byCursor, communityApi } from './communityApi';

/** A pitch within this distance may be the same place. */
const NEARBY_KM = 0.3;

export interface Vote {
  pitchId: string;
  on: 'reviews' | 'tips';
  id: string;
  helpful: boolean;
}

const reviewsChanged = (pitchId: string) =>
  [
    { type: 'Pitch', id: pitchId },
    { type: 'Reviews', id: pitchId },
    'PitchList',
    'Notices',
  ] as const;

/** The reply is the new detail, so the screen shows it without asking again. */
async function showReply(
  _: unknown,
  lifecycle: { dispatch: Dispatch; queryFulfilled: Promise<{ data: PitchDetail }> },
): Promise<void> {
  const detail = (await lifecycle.queryFulfilled.catch(() => undefined))?.data;
  if (!detail) return;
  lifecycle.dispatch(
    pitchQueries.util.upsertQueryEntries([
      { endpointName: 'pitch', arg: detail.id, value: detail },
    ]),
  );
}

const changesPitch = { onQueryStarted: showReply, invalidatesTags: ['PitchList'] as const };

const pitchQueries = communityApi.injectEndpoints({
  endpoints: (build) => ({
    pitch: build.query<PitchDetail, string>({
      query: (pitchId) => ({ url: `/pitches/${pitchId}` }),
      providesTags: (_pitch, _error, id) => [{ type: 'Pitch', id }],
    }),
    reviews: build.infiniteQuery<Page<Review>, { pitchId: string; sort: ReviewSort }, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { pitchId, sort }, pageParam: cursor }) => ({
        url: `/pitches/${pitchId}/reviews`,
        params: toQueryParams({ sort, cursor }),
      }),
      providesTags: (_pages, _error, { pitchId }) => [{ type: 'Reviews', id: pitchId }],
    }),
    tips: build.infiniteQuery<Page<Tip>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: pitchId, pageParam: cursor }) => ({
        url: `/pitches/${pitchId}/tips`,
        params: toQueryParams({ cursor }),
      }),
      providesTags: (_pages, _error, id) => [{ type: 'Reviews', id }],
    }),
    pitchesCloseBy: build.query<Page<FoundPitch>, Position>({
      query: ({ lat, lon }) => ({ url: '/pitches', params: { lat, lon, radius: NEARBY_KM } }),
    }),
  }),
});

function withVote({ id, helpful }: Vote) {
  return ({ pages }: { pages: Page<VoteTally & { id: string }>[] }) => {
    const voted = pages.flatMap((page) => page.items).find((item) => item.id === id);
    if (!voted || voted.votedHelpful === helpful) return;
    voted.votedHelpful = helpful;
    voted.helpfulCount += helpful ? 1 : -1;
  };
}

export const pitchApi = pitchQueries.injectEndpoints({
  endpoints: (build) => ({
    addPitch: build.mutation<PitchDetail, PitchInput>({
      query: (data) => ({ method: 'POST', url: '/pitches', data }),
      ...changesPitch,
    }),
    changePitch: build.mutation<PitchDetail, { pitchId: string; change: PitchChange }>({
      query: ({ pitchId, change }) => ({
        method: 'PATCH',
        url: `/pitches/${pitchId}`,
        data: change,
      }),
      ...changesPitch,
    }),
    changeFacts: build.mutation<PitchDetail, { pitchId: string; facts: FactsChange }>({
      query: ({ pitchId, facts }) => ({
        method: 'PATCH',
        url: `/pitches/${pitchId}/facts`,
        data: facts,
      }),
      ...changesPitch,
    }),
    addPitchPhoto: build.mutation<PitchDetail, { pitchId: string; photoKey: string }>({
      query: ({ pitchId, photoKey }) => ({
        method: 'POST',
        url: `/pitches/${pitchId}/photos`,
        data: { photoKey },
      }),
      ...changesPitch,
    }),
    removePitchPhoto: build.mutation<PitchDetail, { pitchId: string; photoKey: string }>({
      query: ({ pitchId, photoKey }) => ({
        method: 'DELETE',
        url: `/pitches/${pitchId}/photos/${photoKey}`,
      }),
      ...changesPitch,
    }),
    deletePitch: build.mutation<unknown, string>({
      query: (pitchId) => ({ method: 'DELETE', url: `/pitches/${pitchId}` }),
      invalidatesTags: ['PitchList', 'Notices'],
    }),
    writeReview: build.mutation<Review, { pitchId: string; review: ReviewInput }>({
      query: ({ pitchId, review }) => ({
        method: 'POST',
        url: `/pitches/${pitchId}/reviews`,
        data: review,
      }),
      invalidatesTags: (_review, error, { pitchId }) => (error ? [] : reviewsChanged(pitchId)),
    }),
    deleteReview: build.mutation<unknown, string>({
      query: (pitchId) => ({ method: 'DELETE', url: `/pitches/${pitchId}/reviews/mine` }),
      invalidatesTags: (_reply, error, pitchId) => (error ? [] : reviewsChanged(pitchId)),
    }),
    /** Shown at once and in place: a list that re-sorted under the thumb would lose the reader. */
    vote: build.mutation<VoteTally, Vote>({
      query: ({ on, id, helpful }) => ({
        method: helpful ? 'PUT' : 'DELETE',
        url: `/${on}/${id}/helpful`,
      }),
      async onQueryStarted(vote, { dispatch, queryFulfilled }) {
        const { pitchId } = vote;
        const { updateQueryData } = pitchQueries.util;
        const patches =
          vote.on === 'tips'
            ? [dispatch(updateQueryData('tips', pitchId, withVote(vote)))]
            : reviewSorts.map((sort) =>
                dispatch(updateQueryData('reviews', { pitchId, sort }, withVote(vote))),
              );
        await queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
      },
    }),
  }),
});
