import { changedFields, type PackedPoints } from '@caravan/rules';
import {
  diaryEntrySchema,
  type DiaryEntry,
  type Entity,
  type RecordData,
  type RoutePart,
} from '@caravan/schema';
import { changeRecords, dataOf, newId, type RecordChange } from '@/store/records';

export type EntryData = RecordData<'diaryEntry'>;
export type EntryVersion = Entity<'diaryEntryVersion'>;

const entryFields = diaryEntrySchema.strip();

/** Whether saving replaces something that another device wrote after `openedWith`. */
function overwrites(data: EntryData, stored: DiaryEntry, openedWith: EntryData): boolean {
  const theirs = changedFields(openedWith, stored);
  return changedFields(openedWith, data).some(
    (one) => !['photoKeys', 'tripId'].includes(one) && theirs.includes(one),
  );
}

function keptVersionOf(entry: DiaryEntry): RecordChange {
  const data = { ...dataOf<'diaryEntry'>(entry), entryId: entry.id, writtenAt: entry.updatedAt };
  return { type: 'diaryEntryVersion', id: newId(), data };
}

function newParts(entryId: string, parts: readonly PackedPoints[]): RecordChange[] {
  return parts.map(({ lat, lon, time }) => ({
    type: 'routePart',
    id: newId(),
    data: { entryId, lat, lon, time },
  }));
}

export interface RouteEdits {
  dropped: readonly RoutePart[];
  added: readonly PackedPoints[];
}

/**
 * `stored` is the entry as it is now, and `openedWith` as it was when the writing began. Only what
 * was changed since is saved. If the entry has been deleted, a new one is made.
 */
export function saveEntry(
  data: EntryData,
  stored: DiaryEntry | undefined,
  openedWith: EntryData | undefined,
  { dropped, added }: RouteEdits,
): void {
  const entryId = stored?.id ?? newId();
  const isOvertaken = stored && openedWith && overwrites(data, stored, openedWith);
  changeRecords([
    ...(isOvertaken ? [keptVersionOf(stored)] : []),
    { type: 'diaryEntry', id: entryId, data, from: stored && openedWith },
    ...dropped.map(({ id }): RecordChange => ({ type: 'routePart', id, data: null })),
    ...newParts(entryId, added),
  ]);
}

/** The route that was kept for a deleted entry's versions, and whether only one still needs it. */
export interface KeptRoute {
  parts: readonly Entity<'keptRoutePart'>[];
  isLastVersion: boolean;
}

function removalOf(version: EntryVersion, { parts, isLastVersion }: KeptRoute): RecordChange[] {
  return [
    { type: 'diaryEntryVersion', id: version.id, data: null },
    ...(isLastVersion ? parts : []).map(({ id }): RecordChange => ({
      type: 'keptRoutePart',
      id,
      data: null,
    })),
  ];
}

export function discardVersion(version: EntryVersion, route: KeptRoute): void {
  changeRecords(removalOf(version, route));
}

/** Swaps the two, so that restoring loses nothing either. A deleted entry is made anew. */
export function restoreVersion(
  version: EntryVersion,
  current: DiaryEntry | undefined,
  route: KeptRoute,
): void {
  const entryId = current?.id ?? newId();
  changeRecords([
    { type: 'diaryEntry', id: entryId, data: entryFields.parse(version) },
    ...(current ? [keptVersionOf(current)] : newParts(entryId, route.parts)),
    ...removalOf(version, route),
  ]);
}
