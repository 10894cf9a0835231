import {
  toQueryParams,
  type ListedTrip,
  type OwnShare,
  type Page,
  type SharedTrip,
  type SharePreview,
} from '@caravan/schema';
import { failureOf } from '@/api/http';
import { syncNow } from '../sync';
import { askServer, byCursor, communityApi } from './communityApi';

export const tripsApi = communityApi.injectEndpoints({
  endpoints: (build) => ({
    sharedTrips: build.infiniteQuery<Page<ListedTrip>, undefined, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ url: '/trips', params: toQueryParams({ cursor }) }),
      providesTags: ['SharedTrips'],
    }),
    sharedTrip: build.query<SharedTrip, string>({
      query: (id) => ({ url: `/trips/${id}` }),
      async onQueryStarted(id, request): Promise<void> {
        await request.queryFulfilled.catch(() => undefined);
        const { error } = request.getCacheEntry();
        if (!error || failureOf(error).status !== 404) return;
        // It was withdrawn, so it leaves the list from which it was opened.
        request.dispatch(
          tripsApi.util.updateQueryData('sharedTrips', undefined, ({ pages }) => {
            for (const page of pages) page.items = page.items.filter((trip) => trip.id !== id);
          }),
        );
      },
      providesTags: ['SharedTrips'],
    }),
    ownShares: build.query<Page<OwnShare>, undefined>({
      query: () => ({ url: '/me/shared-trips' }),
      providesTags: ['SharedTrips'],
    }),
    sharePreview: build.query<SharePreview, string>({
      async queryFn(id, api) {
        // The server previews what it holds.
        await syncNow();
        const reply = await askServer({ url: `/trips/${id}/share` }, api, {});
        return reply.error ? { error: reply.error } : { data: reply.data as SharePreview };
      },
      keepUnusedDataFor: 0,
      providesTags: ['SharedTrips'],
    }),
    shareTrip: build.mutation<SharedTrip, { id: string; digest: string }>({
      query: ({ id, digest }) => ({ method: 'POST', url: `/trips/${id}/share`, data: { digest } }),
      // A conflict means that the preview is out of date.
      invalidatesTags: (_trip, error) => (error && error.status !== 409 ? [] : ['SharedTrips']),
    }),
    unshareTrip: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/trips/${id}/share` }),
      invalidatesTags: (_reply, error) => (error ? [] : ['SharedTrips']),
    }),
  }),
});
