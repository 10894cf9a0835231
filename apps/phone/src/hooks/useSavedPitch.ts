import type { Pitch } from '@caravan/schema';
import { useAppSelector } from '@/store';
import { bookmarkId } from '@/store/community/savedPitches';
import { deleteRecord, saveRecord } from '@/store/records';

/** Whether a pitch is saved, on all the account's devices. */
export function useSavedPitch({
  id: pitchId,
  name,
  lat,
  lon,
}: Pick<Pitch, 'id' | 'name' | 'lat' | 'lon'>) {
  const userId = useAppSelector((state) => state.session.user?.id);
  const savedAs = useAppSelector(
    (state) => state.records.tables.savedPitch.find((saved) => saved.pitchId === pitchId)?.id,
  );

  function toggle() {
    if (savedAs) deleteRecord('savedPitch', savedAs);
    else if (userId)
      saveRecord('savedPitch', { pitchId, name, lat, lon }, bookmarkId(userId, pitchId));
  }
  return { isSaved: savedAs !== undefined, toggle };
}
