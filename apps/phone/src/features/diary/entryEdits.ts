import type { PackedPoints } from '@caravan/rules';
import {
  diaryEntrySchema,
  type DiaryEntry,
  type Entity,
  type RecordData,
  type RoutePart,
} from '@caravan/schema';
import { changeRecords, dataOf, newId, type RecordChange } from '../../store/records';

export type EntryData = RecordData<'diaryEntry'>;
export type EntryVersion = Entity<'diaryEntryVersion'>;

const entryFields = diaryEntrySchema.strip();

/** Parsing puts the keys in one order, whatever order the server sent them in. */
const contentOf = (entry: EntryData) => JSON.stringify(entryFields.parse(entry));

function keptVersionOf(entry: DiaryEntry): RecordChange {
  const data = { ...dataOf<'diaryEntry'>(entry), entryId: entry.id, writtenAt: entry.updatedAt };
  return { type: 'diaryEntryVersion', id: newId(), data };
}

export interface RouteEdits {
  dropped: readonly RoutePart[];
  added: readonly PackedPoints[];
}

/**
 * `stored` is the entry as it is now, and `openedWith` as it was when the writing began. If another
 * device changed it in between, that version is kept. If it deleted it, a new entry is made.
 */
export function saveEntry(
  data: EntryData,
  stored: DiaryEntry | undefined,
  openedWith: EntryData | undefined,
  { dropped, added }: RouteEdits,
): void {
  const entryId = stored?.id ?? newId();
  const isOvertaken = stored && openedWith && contentOf(stored) !== contentOf(openedWith);
  changeRecords([
    ...(isOvertaken ? [keptVersionOf(stored)] : []),
    { type: 'diaryEntry', id: entryId, data },
    ...dropped.map(({ id }): RecordChange => ({ type: 'routePart', id, data: null })),
    ...added.map((part): RecordChange => ({
      type: 'routePart',
      id: newId(),
      data: { entryId, ...part },
    })),
  ]);
}

/** Swaps the two, so that restoring loses nothing either. */
export function restoreVersion(version: EntryVersion, current: DiaryEntry | undefined): void {
  changeRecords([
    ...(current ? [keptVersionOf(current)] : []),
    { type: 'diaryEntry', id: current?.id ?? newId(), data: entryFields.parse(version) },
    { type: 'diaryEntryVersion', id: version.id, data: null },
  ]);
}
