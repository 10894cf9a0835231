// Places as SQL conditions. `earth` is a point on the unit sphere, so `<->` gives a chord's length.
import {
  boundsAround,
  boundsCentre,
  distanceKm,
  longitudeSpan,
  earthRadiusKm,
  vectorOf,
  type Bounds,
  type Leg,
  type Vector,
} from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { sql, type SQL } from 'drizzle-orm';
import { allOf } from '../../../core/database/conditions';

const chordOf = (radians: number) => 2 * Math.sin(Math.min(radians, Math.PI) / 2);
const cubeOf = (...corners: (readonly number[])[]) =>
  sql`${corners.map((corner) => `(${corner.join()})`).join()}::cube`;
const chordToVector = (vector: Vector) => sql`(earth <-> ${cubeOf(vector)})`;

export const chordTo = (position: Position): SQL => chordToVector(vectorOf(position));

export const anyOf = (conditions: SQL[]): SQL => sql`(${sql.join(conditions, sql` or `)})`;

/** A box around the points, in which the index of `earth` ends its search. */
function inBoxAround(points: Vector[], margin: number): SQL {
  const corner = (pick: (...values: number[]) => number, outward: number) =>
    ([0, 1, 2] as const).map((axis) => pick(...points.map((point) => point[axis])) + outward);
  const room = margin + 1e-12;
  return sql`earth && ${cubeOf(corner(Math.min, -room), corner(Math.max, room))}`;
}

/** As `boundsContain` of the rules. */
export function inBounds({ west, south, east, north }: Bounds): SQL {
  const spans =
    west <= east
      ? [[west, east]]
      : [
          [west, 180],
          [-180, east],
        ];
  // 180° and −180° are one meridian.
  if (west <= east && west > -180 && east === 180) spans.push([-180, -180]);
  if (west <= east && west === -180 && east < 180) spans.push([180, 180]);
  return allOf(
    anyOf(spans.map(([from, to]) => sql`lon between ${from} and ${to}`)),
    sql`lat between ${south} and ${north}`,
  );
}

export const isWithin = (centre: Position, km: number): SQL =>
  sql`${chordTo(centre)} <= ${chordOf(km / earthRadiusKm)}`;

/** With bounds on the degrees, from which the planner can tell how many pitches it holds. */
export function inCircle(centre: Position, km: number): SQL {
  return allOf(inBounds(boundsAround(centre, km + 0.001)), isWithin(centre, km));
}

export function inBoxAroundCircle(centre: Position, km: number): SQL {
  return inBoxAround([vectorOf(centre)], chordOf(km / earthRadiusKm));
}

/** Of a view of up to half the Earth's width, a corner lies farthest from the middle. */
export function inBoxAroundView(view: Bounds): SQL | null {
  if (longitudeSpan(view) > 180) return null;
  const centre = boundsCentre(view);
  const corners = [view.south, view.north].map((lat) =>
    distanceKm(centre, { lat, lon: view.west }),
  );
  return inBoxAroundCircle(centre, Math.max(...corners) + 0.001);
}

/** As `placeOnWay` of the rules. An angle to an axis is a chord to the axis's point on the sphere. */
export function besideLeg({ from, to, axes }: Leg, km: number): SQL {
  const reach = km / earthRadiusKm;
  const square = Math.PI / 2;
  const zones = [from, to].map((stop) => isWithin(stop, km));
  if (axes)
    zones.unshift(
      allOf(
        sql`${chordToVector(axes.across)} between ${chordOf(square - reach)} and ${chordOf(square + reach)}`,
        sql`${chordToVector(axes.ahead)} <= ${chordOf(square)}`,
        sql`${chordToVector(axes.back)} <= ${chordOf(square)}`,
      ),
    );
  return anyOf(zones);
}

export function inBoxAroundLeg(leg: Leg, km: number): SQL {
  const bulge = 1 - Math.cos(leg.km / earthRadiusKm / 2);
  return inBoxAround([leg.from, leg.to].map(vectorOf), bulge + km / earthRadiusKm);
}
