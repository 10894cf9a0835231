import type { RecordData, SyncedRecord } from '@caravan/schema';
import type { LocalRecords, RecordChange } from '../storage/localRecords';

/**
 * When an entry that was written in here turns out to be deleted, the server keeps the text as a
 * version. The route is already gone there, so this device keeps it before it goes here too.
 */
export function keepRouteIfOverruled(records: LocalRecords, winner: SyncedRecord): void {
  if (winner.type !== 'diaryEntry' || !winner.deleted) return;
  const entry = records.get(winner.type, winner.id);
  if (!entry?.pending || !entry.data) return;
  const { tripId } = entry.data as RecordData<'diaryEntry'>;
  records.seed(
    records.all().flatMap(({ type, id, data }): RecordChange[] => {
      const part = type === 'routePart' ? (data as RecordData<'routePart'> | null) : null;
      return part?.entryId === entry.id
        ? [{ type: 'keptRoutePart', id, data: { ...part, tripId } }]
        : [];
    }),
  );
}
