import { inDiaryOrder, partsByEntry } from '@caravan/rules';
import type { DiaryEntry, Position, PublicEntry, RoutePart } from '@caravan/schema';
import { joinOutlines, outlineOfEntry, outlineOfPoints, type RouteOutline } from './routeOutline';

export type Stop = Position & { name: string };

/** A private or a public entry, as it is read. */
export interface ShownEntry {
  id: string;
  date: string;
  text: string;
  photoKeys: readonly string[];
  pitchId: string | null;
  pitch?: Stop | null;
  outline: RouteOutline;
}

/** A trip's whole route and its stops, with the entries in the order of reading. */
export interface Journey extends RouteOutline {
  entries: ShownEntry[];
  stops: Stop[];
}

function journeyOf(entries: ShownEntry[]): Journey {
  const stops = new Map<string | null, Stop>();
  for (const { pitchId, pitch } of entries) if (pitch) stops.set(pitchId, pitch);
  const route = joinOutlines(entries.map(({ outline }) => outline));
  return { ...route, entries, stops: [...stops.values()] };
}

/** Its owner reads the newest entry first. */
export function ownJourney(entries: readonly DiaryEntry[], parts: readonly RoutePart[]): Journey {
  const partsOf = partsByEntry(parts);
  const journey = journeyOf(
    inDiaryOrder(entries).map(({ id, date, text, photoKeys, pitchId, pitch, route }) => {
      const outline = outlineOfEntry(partsOf.get(id) ?? [], route);
      return { id, date, text, photoKeys, pitchId, pitch, outline };
    }),
  );
  journey.entries.reverse();
  return journey;
}

export function publicJourney(entries: readonly PublicEntry[] = []): Journey {
  return journeyOf(
    entries.map((entry) => ({
      ...entry,
      pitchId: entry.pitch?.id ?? null,
      outline: outlineOfPoints(entry.route),
    })),
  );
}
