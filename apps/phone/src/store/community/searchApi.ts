import {
  toQueryParams,
  type ClusterQuery,
  type FoundPitch,
  type Page,
  type PitchMarkers,
  type PitchSearch,
} from '@caravan/schema';
import { byCursor, communityApi } from './communityApi';

/** On a weak signal, what is on the device serves better than a long wait. */
const timeout = 8000;

export const searchApi = communityApi.injectEndpoints({
  endpoints: (build) => ({
    foundPitches: build.infiniteQuery<Page<FoundPitch>, PitchSearch, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/pitches',
        params: toQueryParams({ ...queryArg, cursor }),
        timeout,
      }),
      providesTags: ['PitchList'],
    }),
    pitchMarkers: build.query<PitchMarkers, ClusterQuery>({
      query: (query) => ({ url: '/pitches/clusters', params: toQueryParams(query), timeout }),
      providesTags: ['PitchList'],
    }),
  }),
});
