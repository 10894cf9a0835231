// "On the way": the straight lines between places, which on a sphere are arcs of great circles.
import type { OnWay, Position } from '@caravan/schema';
import { distanceKm, earthRadiusKm } from '../geo';

export type Vector = readonly [number, number, number];

const radiansPerDegree = Math.PI / 180;

/** On a sphere of radius 1. */
export function vectorOf({ lat, lon }: Position): Vector {
  const [north, east] = [lat * radiansPerDegree, lon * radiansPerDegree];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

export interface Leg {
  from: Position;
  to: Position;
  km: number;
  /** The length of the legs before it. */
  startKm: number;
  /**
   * Unit vectors: square to the line, along it at its start, and back along it at its end.
   * Null for two places on one spot or at opposite ends of the Earth, which no one line joins.
   */
  axes: { across: Vector; ahead: Vector; back: Vector } | null;
}

function axesOf(from: Vector, to: Vector): Leg['axes'] {
  const [x, y, z] = cross(from, to);
  const length = Math.hypot(x, y, z);
  if (length < 1e-9) return null;
  const across = [x / length, y / length, z / length] as const;
  return { across, ahead: cross(across, from), back: cross(to, across) };
}

export function legsOf(stops: readonly Position[]): Leg[] {
  let startKm = 0;
  return stops.slice(1).map((to, index) => {
    const from = stops[index] ?? to;
    const km = distanceKm(from, to);
    const leg = { from, to, km, startKm, axes: axesOf(vectorOf(from), vectorOf(to)) };
    startKm += km;
    return leg;
  });
}

function kmOffLeg({ from, to, axes }: Leg, position: Position): number {
  const point = vectorOf(position);
  return axes && dot(point, axes.ahead) >= 0 && dot(point, axes.back) >= 0
    ? Math.asin(Math.min(1, Math.abs(dot(point, axes.across)))) * earthRadiusKm
    : Math.min(distanceKm(from, position), distanceKm(to, position));
}

/** A place belongs to the first leg that passes it, and is measured from that leg's start. */
export function placeOnWay(
  legs: readonly Leg[],
  withinKm: number,
  position: Position,
): OnWay | null {
  const offKms = legs.map((leg) => kmOffLeg(leg, position));
  const leg = legs[offKms.findIndex((km) => km <= withinKm)];
  if (!leg) return null;
  return { alongKm: leg.startKm + distanceKm(leg.from, position), offKm: Math.min(...offKms) };
}

const drawnStepKm = 50;

/** The way as a line for a flat map, on which a long leg is a curve. */
export function lineOfWay(stops: readonly Position[]): Position[] {
  const between = legsOf(stops).flatMap(({ from, km, axes }) => {
    if (!axes) return [from];
    const start = vectorOf(from);
    return Array.from({ length: Math.ceil(km / drawnStepKm) }, (_, step) => {
      const arc = (step * drawnStepKm) / earthRadiusKm;
      const at = (axis: 0 | 1 | 2) =>
        start[axis] * Math.cos(arc) + axes.ahead[axis] * Math.sin(arc);
      const [lat, lon] = [Math.atan2(at(2), Math.hypot(at(0), at(1))), Math.atan2(at(1), at(0))];
      return { lat: lat / radiansPerDegree, lon: lon / radiansPerDegree };
    });
  });
  return [...between, ...stops.slice(-1)];
}
