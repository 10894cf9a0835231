import {
  toQueryParams,
  type ClusterQuery,
  type FoundPitch,
  type Page,
  type PitchMarkers,
  type PitchSearch,
} from '@caravan/schema';
import { byCursor, communityApi, noting, patience } from './communityApi';
import { noteRows } from './pitchCopies';
import { pinsServed } from './pitchesSlice';

export const searchApi = communityApi.injectEndpoints({
  endpoints: (build) => ({
    foundPitches: build.infiniteQuery<Page<FoundPitch>, PitchSearch, string>({
      infiniteQueryOptions: byCursor,
      queryFn: noting(
        ({ queryArg, pageParam: cursor }) => ({
          url: '/pitches',
          params: toQueryParams({ ...queryArg, cursor }),
          ...patience,
        }),
        (page: Page<FoundPitch>) => noteRows(page),
      ),
      providesTags: ['PitchList'],
    }),
    pitchMarkers: build.query<PitchMarkers, ClusterQuery>({
      queryFn: noting(
        (query) => ({ url: '/pitches/clusters', params: toQueryParams(query), ...patience }),
        ({ pitches }: PitchMarkers) =>
          (dispatch) =>
            dispatch(pinsServed(pitches)),
      ),
      providesTags: ['PitchList'],
    }),
  }),
});
