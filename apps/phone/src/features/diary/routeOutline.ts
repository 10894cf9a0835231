import {
  pickedPoints,
  routeLengthKm,
  thinRoute,
  unpackPoints,
  type PackedPoints,
} from '@caravan/rules';
import type { LinePoint, RecordInput } from '@caravan/schema';

/** Enough of a route to draw it, with the figures of the whole. */
export interface RouteOutline {
  line: LinePoint[];
  count: number;
  km: number;
}

const drawnPoints = { part: 1000, route: 3000 };
const outlines = new WeakMap<PackedPoints, RouteOutline>();

export function outlineOfPoints(points: readonly LinePoint[]): RouteOutline {
  const line = thinRoute(points, drawnPoints.part);
  return { line, count: points.length, km: routeLengthKm(points) };
}

function outlineOfPart(part: PackedPoints): RouteOutline {
  const outline = outlines.get(part) ?? outlineOfPoints(unpackPoints(part));
  outlines.set(part, outline);
  return outline;
}

export function joinOutlines(stretches: readonly RouteOutline[]): RouteOutline {
  const joined: RouteOutline = { line: [], count: 0, km: 0 };
  for (const { line, count, km } of stretches) {
    joined.km += km + routeLengthKm([...joined.line.slice(-1), ...line.slice(0, 1)]);
    joined.count += count;
    joined.line.push(...line);
  }
  return { ...joined, line: thinRoute(joined.line, drawnPoints.route) };
}

export function outlineOfEntry(
  parts: readonly PackedPoints[],
  positions: RecordInput<'diaryEntry'>['route'],
): RouteOutline {
  const picked = outlineOfPoints(pickedPoints(positions, parts.length > 0));
  return parts.length > 0 ? joinOutlines([...parts.map(outlineOfPart), picked]) : picked;
}
