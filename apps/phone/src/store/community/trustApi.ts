import {
  toQueryParams,
  type BlockedAuthor,
  type Decision,
  type ModerationCase,
  type Notice,
  type Page,
  type QueueName,
  type Report,
  type ReportInput,
} from '@caravan/schema';
import { byCursor, communityApi, noting } from './communityApi';
import { noteBlocks } from './pitchCopies';

const whatReadersSee = ['PitchList', 'Pitch', 'Reviews', 'SharedTrips'] as const;

const pageOf = (url: string, cursor: string, status?: QueueName) => ({
  url,
  params: toQueryParams({ cursor, status }),
});

export const trustApi = communityApi.injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation<Report, ReportInput>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: (_report, error) => (error ? [] : [...whatReadersSee, 'Moderation']),
    }),
    blocks: build.infiniteQuery<Page<BlockedAuthor>, undefined, string>({
      infiniteQueryOptions: byCursor,
      queryFn: noting(
        ({ pageParam }) => pageOf('/me/blocks', pageParam),
        ({ items }: Page<BlockedAuthor>) => noteBlocks(items.map(({ userId }) => userId)),
      ),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<unknown, { userId: string; blocked: boolean }>({
      queryFn: noting(
        ({ userId, blocked }) => ({
          method: blocked ? 'PUT' : 'DELETE',
          url: `/me/blocks/${userId}`,
        }),
        (_reply, { userId, blocked }) =>
          (dispatch, getState) => {
            const others = getState().pitches.blockedIds.filter((id) => id !== userId);
            dispatch(noteBlocks(blocked ? [userId, ...others] : others));
          },
      ),
      invalidatesTags: (_reply, error) => (error ? [] : [...whatReadersSee, 'Blocks']),
    }),
    notices: build.infiniteQuery<Page<Notice>, undefined, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageOf('/me/notices', pageParam),
      providesTags: ['Notices'],
    }),
    markNoticeSeen: build.mutation<unknown, string>({
      query: (id) => ({ method: 'PUT', url: `/me/notices/${id}/seen` }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Notices']),
    }),
    moderationQueue: build.infiniteQuery<Page<ModerationCase>, QueueName, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageOf('/moderation/queue', pageParam, queryArg),
      providesTags: ['Moderation'],
    }),
    decide: build.mutation<unknown, Decision>({
      query: (data) => ({ method: 'POST', url: '/moderation/decisions', data }),
      invalidatesTags: (_reply, error) =>
        error ? [] : [...whatReadersSee, 'Moderation', 'Notices'],
    }),
  }),
});
