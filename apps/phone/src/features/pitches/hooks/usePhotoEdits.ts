import { pitchLimits } from '@caravan/schema';
import { useState } from 'react';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useAppDispatch, useAppSelector } from '@/store';
import { pitchApi } from '@/store/community/pitchApi';
import { discardPhoto, sendPhotosToPitch } from '@/store/photos/photoQueue';
import { selectUnsentPhotos } from '@/store/photos/photosSlice';

const without = (keys: readonly string[], others: readonly string[]) =>
  keys.filter((key) => !others.includes(key));

/** A pitch's photos, followed by those still on their way from this device. */
export function usePitchPhotoKeys(pitch: KnownPitch | undefined) {
  const published = pitch?.photoKeys ?? [];
  const unsent = useAppSelector(selectUnsentPhotos)
    .filter(({ pitchId }) => pitchId === pitch?.id)
    .map(({ key }) => key);
  return {
    keys: [...published, ...without(unsent, published)],
    othersKeys: without(published, pitch?.removablePhotoKeys ?? []),
  };
}

/** A form's photo field. Nothing is published or removed until `saveTo`. */
export function usePhotoEdits(pitch: KnownPitch | undefined) {
  const dispatch = useAppDispatch();
  const [removePhoto] = pitchApi.useRemovePitchPhotoMutation();
  const { keys, othersKeys } = usePitchPhotoKeys(pitch);
  // Kept as differences, since uploads and other people change the pitch while the form is open.
  const [{ added, removed }, setEdits] = useState({
    added: [] as string[],
    removed: [] as string[],
  });

  return {
    isDirty: added.length + removed.length > 0,
    field: {
      value: [...without(keys, removed), ...without(added, keys)],
      onChange: (next: string[]) =>
        setEdits({ added: without(next, keys), removed: without(keys, next) }),
      fixedKeys: othersKeys,
      max: pitchLimits.photos,
    },
    async saveTo(pitchId: string): Promise<void> {
      for (const photoKey of removed) {
        dispatch(discardPhoto(photoKey));
        if (pitch?.photoKeys.includes(photoKey)) await removePhoto({ pitchId, photoKey }).unwrap();
      }
      dispatch(sendPhotosToPitch(added, pitchId));
    },
  };
}
