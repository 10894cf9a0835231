import {
  toQueryParams,
  type BlockedAuthor,
  type Decision,
  type Dismissal,
  type Dismissed,
  type ModerationCase,
  type Notice,
  type NoticesQuery,
  type Page,
  type QueueName,
  type QueueQuery,
  type Report,
  type ReportInput,
} from '@caravan/schema';
import { byCursor, communityApi, noting } from './communityApi';
import { noteBlocks } from './pitchCopies';

const whatReadersSee = ['PitchList', 'Pitch', 'Reviews', 'SharedTrips'] as const;
const afterModerating = (_reply: unknown, error: unknown) =>
  error ? [] : ([...whatReadersSee, 'Moderation', 'Notices'] as const);

const pageOf = (url: string, cursor: string, query?: NoticesQuery | QueueQuery) => ({
  url,
  params: toQueryParams({ ...query, cursor }),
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
      query: ({ pageParam }) => pageOf('/me/notices', pageParam, { include: 'restored' }),
      providesTags: ['Notices'],
    }),
    markNoticeSeen: build.mutation<unknown, string>({
      query: (id) => ({ method: 'PUT', url: `/me/notices/${id}/seen` }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Notices']),
    }),
    moderationQueue: build.infiniteQuery<Page<ModerationCase>, QueueName, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) =>
        pageOf('/moderation/queue', pageParam, { status: queryArg }),
      providesTags: ['Moderation'],
    }),
    dismissReporter: build.mutation<Dismissed, Dismissal>({
      query: (data) => ({ method: 'POST', url: '/moderation/dismissals', data }),
      invalidatesTags: afterModerating,
    }),
    decide: build.mutation<unknown, Decision>({
      query: (data) => ({ method: 'POST', url: '/moderation/decisions', data }),
      invalidatesTags: afterModerating,
    }),
  }),
});
