import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '..';
import type { LocalPhoto } from '@/services/storage/localPhotos';

interface PhotosState {
  local: Record<string, LocalPhoto>;
  /** How often each upload has failed in a row for a reason that may pass. */
  failures: Record<string, number>;
  /** The upload under way, and how much of it has gone, from 0 to 1. */
  sending: { key: string; share: number } | null;
}

const initialState: PhotosState = { local: {}, failures: {}, sending: null };

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photosChanged(state, { payload }: PayloadAction<LocalPhoto[]>) {
      for (const photo of payload) state.local[photo.key] = photo;
    },
    photoForgotten(state, { payload }: PayloadAction<string>) {
      Reflect.deleteProperty(state.local, payload);
    },
    uploadProgressed(state, { payload }: PayloadAction<PhotosState['sending']>) {
      state.sending = payload;
    },
    uploadPostponed(state, { payload }: PayloadAction<string>) {
      state.failures[payload] = (state.failures[payload] ?? 0) + 1;
    },
    failuresForgotten(state) {
      state.failures = {};
    },
  },
});

export const {
  photosChanged,
  photoForgotten,
  uploadProgressed,
  uploadPostponed,
  failuresForgotten,
} = photosSlice.actions;

export const selectKeysInDiary = createSelector(
  [
    (state: RootState) => state.records.tables.diaryEntry,
    (state: RootState) => state.records.tables.diaryEntryVersion,
  ],
  (entries, versions) => new Set([...entries, ...versions].flatMap((entry) => entry.photoKeys)),
);

/** What the server should have and does not, oldest first. A photo in an unsaved form stays here. */
export const selectUnsentPhotos = createSelector(
  [(state: RootState) => state.photos.local, selectKeysInDiary],
  (local, inDiary) =>
    Object.values(local)
      .filter(({ key, pitchId, isSent }) => !isSent && (pitchId !== null || inDiary.has(key)))
      .sort((a, b) => a.addedAt - b.addedAt),
);

export const selectPhotoUploads = createSelector([selectUnsentPhotos], (unsent) => {
  const refused = unsent.flatMap(({ key, refusal }) => (refusal ? { key, message: refusal } : []));
  return { waiting: unsent.length - refused.length, refused };
});

/** The one that has failed least, so that no photo holds up the others. */
export const selectNextUpload = createSelector(
  [selectUnsentPhotos, (state: RootState) => state.photos.failures],
  (unsent, failures) =>
    unsent
      .filter(({ refusal }) => refusal === null)
      .map(({ key }) => ({ key, failures: failures[key] ?? 0 }))
      .sort((a, b) => a.failures - b.failures)[0],
);
