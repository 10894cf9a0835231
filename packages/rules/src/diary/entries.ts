import type { DiaryEntry, RoutePart } from '@caravan/schema';

/** By day, and within a day in the order of writing. */
export function inDiaryOrder<Entry extends Pick<DiaryEntry, 'id' | 'date'>>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort((a, b) =>
    (a.date === b.date ? a.id < b.id : a.date < b.date) ? -1 : 1,
  );
}

export function partsByEntry(parts: readonly RoutePart[]): Map<string, RoutePart[]> {
  const grouped = new Map<string, RoutePart[]>();
  for (const part of parts) {
    const siblings = grouped.get(part.entryId);
    if (siblings) siblings.push(part);
    else grouped.set(part.entryId, [part]);
  }
  return grouped;
}
