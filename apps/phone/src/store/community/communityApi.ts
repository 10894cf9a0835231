import type { Page } from '@caravan/schema';
import type { Middleware } from '@reduxjs/toolkit';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { AppThunk } from '..';
import { failureOf, http, type Failure } from '@/api/http';
import { sessionEnded } from '../sessionSlice';

export type CommunityRequest = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'timeout'
>;

/** The outcome of some work, as a `queryFn` gives it. */
export const outcomeOf = <Data>(work: Promise<Data>) =>
  work.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: failureOf(error) }),
  );

export const ask = async <Reply>(request: CommunityRequest, signal: AbortSignal) =>
  (await http.request<Reply>({ ...request, signal })).data;

export const askServer: BaseQueryFn<CommunityRequest, unknown, Failure> = (request, { signal }) =>
  outcomeOf(ask(request, signal));

/** The `queryFn` of a request whose reply also goes into the one copy of each pitch. */
export function noting<Arg, Reply>(
  request: (arg: Arg) => CommunityRequest,
  note: (reply: Reply, arg: Arg) => AppThunk,
) {
  return (arg: Arg, { signal, dispatch }: BaseQueryApi) =>
    outcomeOf(
      ask<Reply>(request(arg), signal).then((reply) => {
        dispatch(note(reply, arg));
        return reply;
      }),
    );
}

/** On a weak signal, what is on the device serves better than a long wait. */
export const patience = { timeout: 8000 };

/** What is shared between people lives on the server. Each area injects its own endpoints. */
export const communityApi = createApi({
  reducerPath: 'community',
  baseQuery: askServer,
  tagTypes: [
    'PitchList',
    'Pitch',
    'Reviews',
    'SharedTrips',
    'Blocks',
    'Notices',
    'Moderation',
    'Suggestions',
    'Device',
    'Areas',
  ],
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
