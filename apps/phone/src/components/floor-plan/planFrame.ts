import { type Area, bodyOf, type CaravanSize, usualDrawbarMm, zoneAreas } from '@caravan/rules';
import type { Zone, ZoneCode } from '@caravan/schema';

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

interface PlanScale {
  /** The middle of the axle. */
  origin: Point;
  pxPerMmAlong: number;
  pxPerMmAcross: number;
}

/** Where a caravan is on screen, nose up. It is plain data, so worklets can read it. */
export interface PlanFrame extends PlanScale {
  width: number;
  height: number;
  body: Rect;
  coupling: Point;
  zones: (Rect & { code: ZoneCode })[];
}

export interface PlanRoom {
  width: number;
  height: number;
  /** Leaves the rest of the width to what stands beside the body. */
  maxBodyWidth?: number;
}

export const wheelWidth = 7;
const topMargin = 8;
const bottomMargin = 2;
/** A narrow body may be drawn this much wider than it is, which the eye does not notice. */
const mostStretch = 1.14;

export function toScreen(scale: PlanScale, xMm: number, yMm: number): Point {
  'worklet';
  return {
    x: scale.origin.x - yMm * scale.pxPerMmAcross,
    y: scale.origin.y - xMm * scale.pxPerMmAlong,
  };
}

export function toFloor(scale: PlanScale, x: number, y: number): { xMm: number; yMm: number } {
  'worklet';
  return {
    xMm: (scale.origin.y - y) / scale.pxPerMmAlong,
    yMm: (scale.origin.x - x) / scale.pxPerMmAcross,
  };
}

export function contains({ x, y, width, height }: Rect, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export const middleOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export function rectOf(scale: PlanScale, area: Area): Rect {
  return {
    ...toScreen(scale, area.frontMm, area.leftMm),
    width: (area.leftMm - area.rightMm) * scale.pxPerMmAcross,
    height: (area.frontMm - area.rearMm) * scale.pxPerMmAlong,
  };
}

/** Fits the caravan into the room, to scale from its coupling to its rear wall. */
export function planFrame(
  caravan: CaravanSize & { zones: readonly Pick<Zone, 'code' | 'xMm' | 'yMm'>[] },
  { width, height, maxBodyWidth = width - 2 * wheelWidth - 4 }: PlanRoom,
): PlanFrame {
  const body = bodyOf(caravan);
  const topMm = Math.max(caravan.axleToCouplingMm, body.frontMm + usualDrawbarMm);
  const fittingAlong = Math.max(height - topMargin - bottomMargin, 1) / (topMm - body.rearMm);
  const pxPerMmAcross = Math.min(
    fittingAlong * mostStretch,
    Math.max(maxBodyWidth, 1) / caravan.widthMm,
  );
  const pxPerMmAlong = Math.min(fittingAlong, pxPerMmAcross);
  const origin = { x: width / 2, y: topMargin + topMm * pxPerMmAlong };
  const scale = { origin, pxPerMmAlong, pxPerMmAcross };
  return {
    ...scale,
    width,
    height: toScreen(scale, body.rearMm, 0).y + bottomMargin,
    body: rectOf(scale, body),
    coupling: toScreen(scale, caravan.axleToCouplingMm, 0),
    zones: zoneAreas(caravan, caravan.zones).map((area) => ({
      code: area.zone.code,
      ...rectOf(scale, area),
    })),
  };
}
