import { photoLimits } from '@caravan/schema';
import { v4 } from 'uuid';
import type { AppThunk } from '..';
import { failureOf, http } from '@/api/http';
import { i18n } from '@/i18n';
import { photoFiles } from '@/services/device/photoFiles.service';
import { pickPhotos } from '@/services/device/photoPicker.service';
import type { PhotoOrigin, PickProblem } from '@/services/device/photoPicking';
import { loadLocalPhotos, writeLocalPhoto, type LocalPhoto } from '@/services/storage/localPhotos';
import { pitchApi } from '../community/pitchApi';
import {
  failuresForgotten,
  photoForgotten,
  photosChanged,
  selectKeysInDiary,
  selectPhotoUploads,
  uploadPostponed,
  uploadProgressed,
} from './photosSlice';

const UPLOAD_TIMEOUT_MS = 120_000;
/** How long a photo in an unsaved draft, or of a deleted entry, is kept. */
const UNUSED_PHOTO_MS = 30 * 24 * 3_600_000;

export type AddProblem = PickProblem | 'notStored' | 'tooMany';

const savePhoto =
  (photo: LocalPhoto): AppThunk =>
  (dispatch) => {
    writeLocalPhoto(photo.key, photo);
    dispatch(photosChanged([photo]));
  };

const changePhoto =
  (key: string, change: Partial<LocalPhoto>): AppThunk =>
  (dispatch, getState) => {
    const photo = getState().photos.local[key];
    if (photo) dispatch(savePhoto({ ...photo, ...change }));
  };

/** Opens the camera or the library, and keeps what was picked on the device under new keys. */
export const addPhotos =
  (
    origin: PhotoOrigin,
    room: number,
  ): AppThunk<Promise<{ keys: string[]; problem?: AddProblem }>> =>
  async (dispatch, getState) => {
    const userId = getState().session.user?.id;
    const picked = await pickPhotos(origin, room);
    const keys: string[] = [];
    let problem: AddProblem | undefined = picked.problem;
    if (!userId) return { keys };

    for (const { uri, bytes } of picked.photos) {
      if (keys.length === room) problem = 'tooMany';
      else if (bytes > photoLimits.maxBytes) problem = 'tooLarge';
      else {
        const key = v4();
        try {
          await photoFiles.keep(userId, key, uri);
          const addedAt = Date.now();
          dispatch(savePhoto({ key, addedAt, pitchId: null, isSent: false, refusal: null }));
          keys.push(key);
        } catch {
          problem = 'notStored';
        }
      }
    }
    return { keys, problem };
  };

export const sendPhotosToPitch =
  (keys: readonly string[], pitchId: string): AppThunk =>
  (dispatch) => {
    for (const key of keys) dispatch(changePhoto(key, { pitchId }));
  };

/** Removes the file from this device, and with it any upload still to come. */
export const discardPhoto =
  (key: string): AppThunk =>
  (dispatch, getState) => {
    const { user } = getState().session;
    writeLocalPhoto(key, undefined);
    dispatch(photoForgotten(key));
    if (user) photoFiles.remove(user.id, key).catch(() => undefined);
  };

/** Sends everything again at once, refused photos included. */
export const retryPhotos = (): AppThunk => (dispatch, getState) => {
  for (const { key } of selectPhotoUploads(getState()).refused) {
    dispatch(changePhoto(key, { refusal: null }));
  }
  dispatch(failuresForgotten());
};

/** Picks up the queue after a start. Diary photos keep their files, so that they show offline. */
export const resumePhotos =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const photos = await loadLocalPhotos();
    if (signal.aborted) return;
    dispatch(photosChanged(photos));

    const inDiary = selectKeysInDiary(getState());
    for (const { key, pitchId, isSent, addedAt } of photos) {
      const isDoneWith = isSent || (pitchId === null && Date.now() - addedAt > UNUSED_PHOTO_MS);
      if (isDoneWith && !inDiary.has(key)) dispatch(discardPhoto(key));
    }
    await photoFiles.tidy();
  };

/** After a restore of the server, this device may hold the only copy. */
export const resendDiaryPhotos =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const photos = await loadLocalPhotos();
    if (signal.aborted) return;
    for (const photo of photos) {
      if (photo.isSent && photo.pitchId === null) dispatch(savePhoto({ ...photo, isSent: false }));
    }
  };

const mayPass = (status: number | undefined) =>
  status === undefined || status >= 500 || [401, 408, 429].includes(status);

/** One attempt. Both requests are safe to repeat, so a lost reply does no harm. */
export const uploadPhoto =
  (key: string, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { session, photos } = getState();
    const pitchId = photos.local[key]?.pitchId;
    if (!session.user) return;
    // After a sign-out the store may be another account's.
    const report = (action: Parameters<typeof dispatch>[0]) => signal.aborted || dispatch(action);

    try {
      const file = await photoFiles.formPart(session.user.id, key);
      if (!file) return void report(changePhoto(key, { refusal: i18n.t('photos.fileGone') }));
      const form = new FormData();
      form.append('file', file);
      report(uploadProgressed({ key, share: 0 }));
      await http.postForm('/media', form, {
        params: { key },
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => report(uploadProgressed({ key, share: progress })),
      });
      if (pitchId) {
        await dispatch(
          pitchApi.endpoints.addPitchPhoto.initiate({ pitchId, photoKey: key }, { track: false }),
        ).unwrap();
      }
      report(changePhoto(key, { isSent: true }));
    } catch (error) {
      const { status, message } = failureOf(error);
      report(mayPass(status) ? uploadPostponed(key) : changePhoto(key, { refusal: message }));
    } finally {
      if (getState().photos.sending?.key === key) dispatch(uploadProgressed(null));
    }
  };
