import {
  reviewSorts,
  toQueryParams,
  type FactsChange,
  type FoundPitch,
  type KeptPitch,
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
import { byCursor, communityApi, noting, patience, type CommunityRequest } from './communityApi';
import { noteDetail, notePages } from './pitchCopies';
import { castVote, voteCast, type Vote } from './pitchesSlice';

/** A pitch within this distance may be the same place. */
const NEARBY_KM = 0.3;

const reviewsChanged = (pitchId: string) =>
  [
    { type: 'Pitch', id: pitchId },
    { type: 'Reviews', id: pitchId },
    'PitchList',
    'Notices',
  ] as const;

/** The reply is the new detail, so the screen shows it without asking again. */
const changingPitch = <Arg>(request: (arg: Arg) => CommunityRequest) => ({
  queryFn: noting(request, noteDetail),
  invalidatesTags: ['PitchList', 'Suggestions'] as const,
});

export const pagesRequest = (ids: readonly string[]) => ({
  url: '/pitches/pages',
  params: toQueryParams({ ids }),
});

const pitchQueries = communityApi.injectEndpoints({
  endpoints: (build) => ({
    /** Read the pitch itself with `usePitch`. */
    pitchPage: build.query<Page<KeptPitch>, string>({
      queryFn: noting(
        (id) => ({ ...pagesRequest([id]), ...patience }),
        (page: Page<KeptPitch>, id) => notePages(page, [id]),
      ),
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
    suggestions: build.infiniteQuery<Page<PitchDetail>, undefined, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/pitches/suggestions',
        params: toQueryParams({ cursor }),
      }),
      providesTags: ['Suggestions'],
    }),
    pitchesCloseBy: build.query<Page<FoundPitch>, Position>({
      query: ({ lat, lon }) => ({ url: '/pitches', params: { lat, lon, radius: NEARBY_KM } }),
    }),
  }),
});

const withVote =
  (vote: Vote) =>
  ({ pages }: { pages: Page<VoteTally & { id: string }>[] }) =>
    castVote(
      pages.flatMap((page) => page.items),
      vote,
    );

export const pitchApi = pitchQueries.injectEndpoints({
  endpoints: (build) => ({
    addPitch: build.mutation<PitchDetail, PitchInput>(
      changingPitch((data) => ({ method: 'POST', url: '/pitches', data })),
    ),
    changePitch: build.mutation<PitchDetail, { pitchId: string; change: PitchChange }>(
      changingPitch(({ pitchId, change }) => ({
        method: 'PATCH',
        url: `/pitches/${pitchId}`,
        data: change,
      })),
    ),
    changeFacts: build.mutation<PitchDetail, { pitchId: string; facts: FactsChange }>(
      changingPitch(({ pitchId, facts }) => ({
        method: 'PATCH',
        url: `/pitches/${pitchId}/facts`,
        data: facts,
      })),
    ),
    addPitchPhoto: build.mutation<PitchDetail, { pitchId: string; photoKey: string }>(
      changingPitch(({ pitchId, photoKey }) => ({
        method: 'POST',
        url: `/pitches/${pitchId}/photos`,
        data: { photoKey },
      })),
    ),
    removePitchPhoto: build.mutation<PitchDetail, { pitchId: string; photoKey: string }>(
      changingPitch(({ pitchId, photoKey }) => ({
        method: 'DELETE',
        url: `/pitches/${pitchId}/photos/${photoKey}`,
      })),
    ),
    deletePitch: build.mutation<unknown, string>({
      queryFn: noting(
        (pitchId) => ({ method: 'DELETE', url: `/pitches/${pitchId}` }),
        (_reply, pitchId) => notePages({ items: [] }, [pitchId]),
      ),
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
        function show(shown: Vote) {
          dispatch(voteCast(shown));
          if (shown.on === 'tips')
            return void dispatch(updateQueryData('tips', pitchId, withVote(shown)));
          for (const sort of reviewSorts)
            dispatch(updateQueryData('reviews', { pitchId, sort }, withVote(shown)));
        }
        show(vote);
        await queryFulfilled.catch(() => show({ ...vote, helpful: !vote.helpful }));
      },
    }),
  }),
});
