import type { CaravanSize, Place, RackPosition } from '@caravan/rules';
import { toScreen, wheelWidth, type PlanFrame, type Rect } from '@/components/floor-plan/planFrame';
import { size } from '@/theme';

/** A place on the screen. An item can be dropped on its area or on its label. */
export interface PlanPlace {
  place: Place;
  area: Rect;
  label: Rect;
  isLeft: boolean;
}

export const rearRackRoom = 34;
const rackDepth = 28;
const gutter = wheelWidth + 2;
const noseLabelHeight = 50;
const leastBodyLength = 190;
const carWidth = 112;

/** Leaves a label's width on each side, unless that would make the zones too short to tap. */
export const maxBodyWidthIn = (width: number, { widthMm, lengthMm }: CaravanSize) =>
  Math.max(0.34 * width, width - 228, (leastBodyLength * widthMm) / lengthMm);

/** The zones and racks, each with a label on its side of the body, and the car in the corner. */
export function planPlaces(frame: PlanFrame, racks: readonly RackPosition[]): PlanPlace[] {
  const { body, origin } = frame;
  const width = body.x - gutter;
  const beside = (isLeft: boolean, y: number, height: number) => ({
    isLeft,
    label: { x: isLeft ? 0 : frame.width - width, y, width, height },
  });

  const zones = frame.zones.map(({ code, ...area }) => {
    const isNose = area.y < body.y + 1;
    const height = isNose ? Math.max(area.height, noseLabelHeight) : area.height;
    const isLeft = area.x < origin.x - 1;
    return { place: code, area, ...beside(isLeft, area.y + area.height - height, height) };
  });

  const onRacks = racks.map(({ code, xMm }) => {
    const isRear = code === 'rearRack';
    const height = isRear ? rackDepth : Math.max(rackDepth, 0.18 * body.width);
    const y = isRear
      ? body.y + body.height + 5
      : Math.min(toScreen(frame, xMm, 0).y - height / 2, body.y - height - 2);
    const area = { x: body.x + 0.15 * body.width, y, width: 0.7 * body.width, height };
    const labelY = isRear
      ? frame.height + rearRackRoom - size.target
      : Math.max(size.target + 2, y - 7);
    return { place: code, area, ...beside(false, labelY, size.target) };
  });

  const carRoom = Math.min(width, carWidth);
  const car = { x: frame.width - carRoom, y: 0, width: carRoom, height: size.target };
  return [...zones, ...onRacks, { place: 'car', area: car, label: car, isLeft: false }];
}
