// No merge destroys what somebody wrote in the diary.
import { noteOn, type Fields } from '@caravan/rules';
import { v5 as derivedId } from 'uuid';
import type { AccountDraft } from './account-draft';
import { amended, type RecordState } from './field-writes';

export const rescueIdOf = (tripId: string) => derivedId('rescued', tripId);

/** The version of a diary entry that lost, in whole or in part. */
export function versionOf({ id, data, updatedAt, deviceId }: Omit<RecordState, 'mergeState'>) {
  return {
    type: 'diaryEntryVersion' as const,
    id: derivedId(`${updatedAt}/${deviceId}`, id),
    data: { ...data, entryId: id, writtenAt: updatedAt },
  };
}

/**
 * Moves what was written out of sight of a trip's deletion into a copy of that trip. The trip
 * itself stays deleted, and so does its public page.
 */
export function rescue(draft: AccountDraft, row: RecordState, trip: Fields | undefined): void {
  const { tripId, date = row.updatedAt.slice(0, 10) } = row.data ?? {};
  const copy = { type: 'trip' as const, id: rescueIdOf(String(tripId)) };
  if (!draft.held(copy)?.data) {
    const data = trip ?? { title: date, startDate: date };
    draft.add({ ...copy, data });
    draft.tell(noteOn(copy.id, data, { reason: 'rescued' }));
  }
  draft.put(amended(row, { tripId: copy.id }, draft.nowMs));
}
