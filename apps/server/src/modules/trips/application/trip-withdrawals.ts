import { isDeepStrictEqual } from 'node:util';
import { afterRemovals, showsAnything, titleLeft } from '@caravan/rules';
import type { RecordData, TripContent } from '@caravan/schema';
import type { ChangeListener } from '../../sync/application/record-writer.service';

type Trip = RecordData<'trip'>;
type Entry = RecordData<'diaryEntry'>;

/** What one push takes away from the account's trips. */
export class TripWithdrawals {
  /** The changed ones that are known from the changes alone. A route part names only its entry. */
  readonly tripIds = new Set<string>();
  readonly entriesWithLessRoute = new Set<string>();
  private readonly changedTrips = new Map<string, Trip | null>();
  private readonly changedEntries = new Map<string, Entry | null>();

  constructor(changes: Parameters<ChangeListener>[2]) {
    for (const { type, id, before, data } of changes) {
      if (isDeepStrictEqual(before, data)) continue;
      if (type === 'diaryEntry' && data) this.tripIds.add((data as Entry).tripId);
      if (before === null) continue;
      if (type === 'trip') {
        this.changedTrips.set(id, data as Trip | null);
        this.tripIds.add(id);
      }
      if (type === 'routePart')
        this.entriesWithLessRoute.add((before as RecordData<'routePart'>).entryId);
      if (type === 'diaryEntry') this.noteEntry(id, before as Entry, data as Entry | null);
    }
  }

  applyTo(tripId: string, content: TripContent): TripContent | null {
    const trip = this.changedTrips.get(tripId);
    if (trip === null) return null;
    const entries = content.entries.flatMap((shown) => {
      const now = this.changedEntries.get(shown.id);
      if (now === null || (now && now.tripId !== tripId)) return [];
      const left = now ? afterRemovals(shown, now) : shown;
      return this.entriesWithLessRoute.has(shown.id) ? { ...left, route: [] } : left;
    });
    const title = trip ? titleLeft(content.title, trip.title) : content.title;
    return { ...content, title, entries: entries.filter(showsAnything) };
  }

  private noteEntry(id: string, { tripId, route = [] }: Entry, now: Entry | null): void {
    this.tripIds.add(tripId);
    this.changedEntries.set(id, now);
    const keepsItsPoints = isDeepStrictEqual(route, (now?.route ?? []).slice(0, route.length));
    if (!keepsItsPoints) this.entriesWithLessRoute.add(id);
  }
}
