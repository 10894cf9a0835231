import type { Pitch } from '@caravan/schema';
import { useMemo } from 'react';
import { useAppSelector } from '@/store';
import { deleteRecord, derivedId, saveRecord } from '@/store/records';
import { useRecord } from './useRecords';

/** Whether a pitch is saved, on all the account's devices. `toggle` does nothing without a pitch. */
export function useSavedPitch(pitch: Pick<Pitch, 'id' | 'name' | 'lat' | 'lon'> | undefined) {
  const userId = useAppSelector((state) => state.session.user?.id);
  const pitchId = pitch?.id;
  const recordId = useMemo(
    () => pitchId && userId && derivedId(userId, `savedPitch/${pitchId}`),
    [pitchId, userId],
  );
  const isSaved = useRecord('savedPitch', recordId) !== undefined;

  const toggle = () => {
    if (!pitch || !recordId) return;
    const { id, name, lat, lon } = pitch;
    if (isSaved) deleteRecord('savedPitch', recordId);
    else saveRecord('savedPitch', { pitchId: id, name, lat, lon }, recordId);
  };
  return { isSaved, toggle };
}
