import type { Caravan, Zone, ZoneCode } from '@caravan/schema';
import { alongBody, type Area, bodyOf, type CaravanSize } from './geometry';
import { layouts } from './layouts';

type ZonePoint = Omit<Zone, 'polygon'>;
export type ZoneBasis = CaravanSize & Pick<Caravan, 'layout'>;

// Shares of the body's length that keep every zone large enough to hit and to read.
const noseShare = 0.15;
const smallestRowShare = 0.24;
const lockerDepthMm = 300;

/**
 * The part of the floor that each zone covers, in the order given. The foremost zone takes the
 * nose; the rest form a left and a right column of three, divided halfway between their points.
 */
export function zoneAreas<Point extends { xMm: number; yMm: number }>(
  size: CaravanSize,
  points: readonly Point[],
): (Area & { zone: Point })[] {
  const body = bodyOf(size);
  const noseEnd = body.frontMm - noseShare * size.lengthMm;
  const row = smallestRowShare * size.lengthMm;
  const frontFirst = (a: Point, b: Point) => b.xMm - a.xMm;
  const leftFirst = [...points]
    .sort(frontFirst)
    .slice(1)
    .sort((a, b) => b.yMm - a.yMm);

  const areas = new Map<Point, Area>();
  const fill = (column: Point[], leftMm: number, rightMm: number) => {
    let frontMm = noseEnd;
    column.sort(frontFirst).forEach((point, index) => {
      const next = column[index + 1];
      const roomBehind = body.rearMm + (column.length - 1 - index) * row;
      const rearMm = next
        ? Math.max(Math.min((point.xMm + next.xMm) / 2, frontMm - row), roomBehind)
        : body.rearMm;
      areas.set(point, { frontMm, rearMm, leftMm, rightMm });
      frontMm = rearMm;
    });
  };
  fill(leftFirst.slice(0, 3), body.leftMm, 0);
  fill(leftFirst.slice(3), 0, body.rightMm);
  return points.map((zone) => ({ ...(areas.get(zone) ?? { ...body, rearMm: noseEnd }), zone }));
}

/** Zones at the given points, each with the outline of its area. */
export function zonesAround(size: CaravanSize, points: readonly ZonePoint[]): Zone[] {
  return zoneAreas(size, points).map(({ zone, frontMm, rearMm, leftMm, rightMm }) => {
    const corner = (x: number, y: number): [number, number] => [Math.round(x), Math.round(y)];
    return {
      ...zone,
      polygon: [
        corner(frontMm, leftMm),
        corner(frontMm, rightMm),
        corner(rearMm, rightMm),
        corner(rearMm, leftMm),
      ],
    };
  });
}

/** The seven zones where a caravan of this size and layout usually has its storage. */
export function standardZones(shape: ZoneBasis): Zone[] {
  const [front, rear] = layouts[shape.layout].storageAt;
  const side = shape.widthMm / 4;
  const tens = (mm: number) => Math.round(mm / 10) * 10 + 0;
  const at = (code: ZoneCode, x: number, y: number) => ({
    code,
    label: '',
    xMm: tens(x),
    yMm: Math.sign(y) * tens(Math.abs(y)),
  });
  return zonesAround(shape, [
    { ...at('Z1', bodyOf(shape).frontMm - lockerDepthMm, 0), outside: true },
    at('Z2', alongBody(shape, front), side),
    at('Z3', alongBody(shape, front), -side),
    at('Z4', 0, side),
    at('Z5', 0, -side),
    at('Z6', alongBody(shape, rear), side),
    at('Z7', alongBody(shape, rear), -side),
  ]);
}

const isAt = (a: ZonePoint, b: ZonePoint) =>
  a.code === b.code && a.xMm === b.xMm && a.yMm === b.yMm;

/** Whether the owner has moved a zone from its usual point. */
export function hasOwnZones(caravan: ZoneBasis & Pick<Caravan, 'zones'>): boolean {
  return standardZones(caravan).some((usual) => !caravan.zones.some((zone) => isAt(zone, usual)));
}

/** The zones at their usual points, with the names and limits that the owner gave them. */
export function resetZones(basis: ZoneBasis, zones: readonly Zone[]): Zone[] {
  return standardZones(basis).map((usual) => {
    const { xMm, yMm, polygon } = usual;
    return { ...(zones.find(({ code }) => code === usual.code) ?? usual), xMm, yMm, polygon };
  });
}
