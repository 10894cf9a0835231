// A shared trip shows nothing inside a circle around each of its ends. The circle is larger than
// what it must hide and its centre is off at random, so that the gap does not point at the home.
import type { Position } from '@caravan/schema';
import { destinationOf, distanceKm } from '../geo';
import { stretchesOf, thinRoute, type TrackPoint } from './route';

export const hiddenKm = { aroundEnds: 0.5, circle: 1, offset: 0.4 } as const;

/** The first and last point, and the earliest and latest, since tracks come in any order. */
function endsOf(route: readonly TrackPoint[]): Position[] {
  let earliest: TrackPoint | undefined;
  let latest: TrackPoint | undefined;
  for (const point of route) {
    if (point.seconds === null) continue;
    if (point.seconds < (earliest?.seconds ?? Infinity)) earliest = point;
    if (point.seconds >= (latest?.seconds ?? -Infinity)) latest = point;
  }
  return [route[0], route[route.length - 1], earliest, latest].filter((end) => !!end);
}

const mostUntimedEnds = 100;

/** Without times, any stretch of a track may be the first or the last. */
function untimedEndsOf(track: readonly TrackPoint[]): Position[] {
  const ends = stretchesOf(track).flatMap((stretch) => thinRoute(stretch, 2));
  return thinRoute(
    ends.filter(({ seconds }) => seconds === null),
    mostUntimedEnds,
  );
}

/** Where one entry says that the trip was. */
export interface Whereabouts {
  date: string;
  pitch: (Position & { isOwn: boolean }) | null;
  track: readonly TrackPoint[];
  picked: readonly TrackPoint[];
}

/**
 * Every place at which a trip may have begun or ended, from its entries in diary order. Nothing
 * tells the order within a day, so on the first and last day with a place, every pitch counts, and
 * both ends of every track and of the picked points with and without a time. So do the ends of the
 * whole route, and the first and last pitch that the author entered, which may be the driveway.
 */
export function endsOfTrip(entries: readonly Whereabouts[]): Position[] {
  const placed = entries.filter(({ pitch, track, picked }) => pitch ?? track[0] ?? picked[0]);
  const endDays = [placed[0]?.date, placed.at(-1)?.date];
  const ownPitches = entries.flatMap(({ pitch }) => (pitch?.isOwn ? pitch : []));
  return [
    ...placed
      .filter(({ date }) => endDays.includes(date))
      .flatMap(({ pitch, track, picked }) => [
        pitch,
        ...endsOf(track),
        ...untimedEndsOf(track),
        ...endsOf(picked.filter(({ seconds }) => seconds === null)),
        ...endsOf(picked.filter(({ seconds }) => seconds !== null)),
      ]),
    ...endsOf(entries.flatMap(({ track, picked }) => track.concat(picked))),
    ...[ownPitches[0], ownPitches.at(-1)],
  ].filter((end) => !!end);
}

/** A tenth of a degree of latitude is 11 km, so most pairs need no trigonometry. */
const kmIfNear = (centre: Position, position: Position) =>
  Math.abs(centre.lat - position.lat) > 0.1 ? Infinity : distanceKm(centre, position);

/**
 * The centres that hide these ends. A kept circle is used wherever it serves, oldest first: many
 * circles around one home would average out to it. Each place has an offset of its own, since one
 * learnt at a known campsite would otherwise give the home away.
 */
export function circlesFor(
  ends: readonly Position[],
  kept: readonly Position[],
  random: () => number,
): { centres: Position[]; added: Position[] } {
  const added: Position[] = [];
  const centres = ends.map((end) => {
    const serves = (centre: Position) =>
      kmIfNear(centre, end) < hiddenKm.circle - hiddenKm.aroundEnds;
    const serving = kept.find(serves) ?? added.find(serves);
    if (serving) return serving;
    const centre = destinationOf(end, 360 * random(), hiddenKm.offset * Math.sqrt(random()));
    added.push(centre);
    return centre;
  });
  return { centres: [...new Set(centres)], added };
}

export function isOutside(centres: readonly Position[], position: Position): boolean {
  return centres.every((centre) => kmIfNear(centre, position) > hiddenKm.circle);
}
