// No merge destroys what somebody wrote in the diary, or added to a plan, a list or a task.
import { noteOn, type Fields } from '@caravan/rules';
import { recordParents, rescuingTypes, type RecordType } from '@caravan/schema';
import { v5 as derivedId } from 'uuid';
import type { AccountDraft } from './account-draft';
import { amended, type RecordState } from './field-writes';

export const rescueIdOf = (parentId: string) => derivedId('rescued', parentId);

/** The version of a diary entry that lost, in whole or in part. */
export function versionOf({ id, data, updatedAt, deviceId }: Omit<RecordState, 'mergeState'>) {
  return {
    type: 'diaryEntryVersion' as const,
    id: derivedId(`${updatedAt}/${deviceId}`, id),
    data: { ...data, entryId: id, writtenAt: updatedAt },
  };
}

/** A trip can be made up from its entry, if the push did not describe it. */
function standIn(type: RecordType, { data, updatedAt }: RecordState): Fields | undefined {
  const date = data?.date ?? updatedAt.slice(0, 10);
  return type === 'trip' ? { title: date, startDate: date } : undefined;
}

/**
 * Moves what was entered out of sight of its parent's deletion into a copy of that parent. The parent
 * itself stays deleted, and so does a trip's public page. False if there can be no copy.
 */
export function rescue(draft: AccountDraft, row: RecordState, given: Fields | undefined): boolean {
  const parent = recordParents[row.type];
  if (!parent || !row.data) return false;
  const { type, field } = parent;
  const copy = { type, id: rescueIdOf(String(row.data[field])) };
  if (!draft.held(copy)?.data) {
    const data = rescuingTypes.includes(type) ? (given ?? standIn(type, row)) : undefined;
    if (!data || draft.parentOf(type, data)?.data === null) {
      const note = noteOn(copy.id, data ?? row.data, { reason: 'orphaned' });
      // Ticks and parts of routes have no name, and mean nothing without their parent.
      if (note.name) draft.tell(note);
      return false;
    }
    draft.add({ ...copy, data });
    draft.tell(noteOn(copy.id, data, { reason: type === 'trip' ? 'rescued' : 'salvaged' }));
  }
  draft.put(amended(row, { [field]: copy.id }, draft.nowMs));
  return true;
}
