import { type Area, bodyOf, type CaravanSize, zoneAreas } from '@caravan/rules';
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
  /** Below this the plan grows past `height` rather than squeeze its zones. */
  minBodyLength?: number;
}

export const wheelWidth = 12;
const topMargin = 10;
const bottomMargin = 4;
const drawbarShare = 0.11;
// Two zones side by side, each with room for a label and a chip.
const readableBodyWidth = 280;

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

export function zoneAt(frame: PlanFrame, x: number, y: number): ZoneCode | null {
  'worklet';
  for (const zone of frame.zones) {
    if (x >= zone.x && x <= zone.x + zone.width && y >= zone.y && y <= zone.y + zone.height)
      return zone.code;
  }
  return null;
}

export function rectOf(scale: PlanScale, area: Area): Rect {
  return {
    ...toScreen(scale, area.frontMm, area.leftMm),
    width: (area.leftMm - area.rightMm) * scale.pxPerMmAcross,
    height: (area.frontMm - area.rearMm) * scale.pxPerMmAlong,
  };
}

/**
 * Fits the caravan into the room. The body keeps its true proportions where that leaves the zones
 * readable; otherwise it is drawn wider, still to scale along each direction.
 */
export function planFrame(
  caravan: CaravanSize & { zones: readonly Pick<Zone, 'code' | 'xMm' | 'yMm'>[] },
  { width, height, minBodyLength = 320 }: PlanRoom,
): PlanFrame {
  const aspect = caravan.widthMm / caravan.lengthMm;
  const longest = (height - topMargin - bottomMargin) / (1 + drawbarShare);
  const widest = Math.max(width - 2 * wheelWidth - 4, 1);
  const bodyLength = Math.max(Math.min(longest, widest / aspect), minBodyLength);
  const bodyWidth = Math.min(Math.max(bodyLength * aspect, readableBodyWidth), widest);

  const body = bodyOf(caravan);
  const bodyTop = topMargin + drawbarShare * bodyLength;
  const pxPerMmAlong = bodyLength / caravan.lengthMm;
  const scale = {
    origin: { x: width / 2, y: bodyTop + body.frontMm * pxPerMmAlong },
    pxPerMmAlong,
    pxPerMmAcross: bodyWidth / caravan.widthMm,
  };
  return {
    ...scale,
    width,
    height: bodyTop + bodyLength + bottomMargin,
    body: rectOf(scale, body),
    coupling: { x: width / 2, y: topMargin },
    zones: zoneAreas(caravan, caravan.zones).map((area) => ({
      code: area.zone.code,
      ...rectOf(scale, area),
    })),
  };
}
