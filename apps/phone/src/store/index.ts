import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { communityApi, forgetCommunityOnSignOut } from './community/communityApi';
import { pitchesSlice } from './community/pitchesSlice';
import { noticeSlice } from './noticeSlice';
import { photosSlice } from './photos/photosSlice';
import { positionSlice } from './positionSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordsSlice } from './recordsSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const slices = combineSlices(
  sessionSlice,
  recordsSlice,
  syncSlice,
  preferencesSlice,
  positionSlice,
  noticeSlice,
  photosSlice,
  pitchesSlice,
  communityApi,
);

export type RootState = ReturnType<typeof slices>;

export function createStore() {
  return configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      slices(sessionEnded.match(action) ? undefined : state, action),
    // These development checks walk every record at each action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        forgetCommunityOnSignOut,
        communityApi.middleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
