import type { Caravan } from '@caravan/schema';
import { type FurnitureKind, layouts } from './layouts';

export type CaravanSize = Pick<Caravan, 'lengthMm' | 'widthMm' | 'axleToCouplingMm'>;
export type CaravanShape = CaravanSize & Pick<Caravan, 'layout' | 'doorSide'>;

/** A rectangle on the floor: ahead of the axle and left of the centre line are positive. */
export interface Area {
  frontMm: number;
  rearMm: number;
  leftMm: number;
  rightMm: number;
}

export const usualDrawbarMm = 1200;
const shortestDrawbarMm = 500;

/** Where the body sits on the axle: behind a usual drawbar, with 50 to 62 % of it ahead. */
export function bodyOf({ lengthMm, widthMm, axleToCouplingMm }: CaravanSize): Area {
  const frontMm = Math.min(
    Math.max(axleToCouplingMm - usualDrawbarMm, 0.5 * lengthMm),
    0.62 * lengthMm,
    axleToCouplingMm - shortestDrawbarMm,
  );
  return { frontMm, rearMm: frontMm - lengthMm, leftMm: widthMm / 2, rightMm: -widthMm / 2 };
}

/** The distance ahead of the axle of a point so many per cent behind the front wall. */
export function alongBody(size: CaravanSize, percent: number): number {
  return bodyOf(size).frontMm - (size.lengthMm * percent) / 100;
}

export function furnitureOf(shape: CaravanShape): (Area & { kind: FurnitureKind })[] {
  const across = (percent: number) =>
    (shape.doorSide === 'left' ? 1 : -1) * shape.widthMm * (0.5 - percent / 100);
  return layouts[shape.layout].furniture.map(([kind, front, rear, near, far]) => ({
    kind,
    frontMm: alongBody(shape, front),
    rearMm: alongBody(shape, rear),
    leftMm: Math.max(across(near), across(far)),
    rightMm: Math.min(across(near), across(far)),
  }));
}

/** The middle of the door. */
export function doorOf(shape: CaravanShape): { xMm: number; yMm: number } {
  return {
    xMm: alongBody(shape, layouts[shape.layout].doorAt),
    yMm: ((shape.doorSide === 'left' ? 1 : -1) * shape.widthMm) / 2,
  };
}
