import type { Page } from '@caravan/schema';
import type { Middleware } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { failureOf, http, type Failure } from '@/api/http';
import { sessionEnded } from '../sessionSlice';

export type CommunityRequest = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'timeout'
>;

export const askServer: BaseQueryFn<CommunityRequest, unknown, Failure> = (request, { signal }) =>
  http.request<unknown>({ ...request, signal }).then(
    ({ data }) => ({ data }),
    (error: unknown) => ({ error: failureOf(error) }),
  );

/** What is shared between people lives on the server. Each area injects its own endpoints. */
export const communityApi = createApi({
  reducerPath: 'community',
  baseQuery: askServer,
  tagTypes: ['PitchList', 'Pitch', 'Reviews', 'SharedTrips', 'Blocks', 'Notices', 'Moderation'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a list of `{ items, nextCursor }`. */
export const byCursor = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

/** Also drops requests in flight, so that no reply reaches the next account. */
export const forgetCommunityOnSignOut: Middleware = (store) => (next) => (action) => {
  if (sessionEnded.match(action)) store.dispatch(communityApi.util.resetApiState());
  return next(action);
};
