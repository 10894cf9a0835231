import type { DoorSide } from '@caravan/schema';
import { cosDeg, sinDeg, type SkyDirection } from './angles';
import { daylight, lengthOf, type Spell, type Sunlight } from './daylight';
import type { SkyObstacle } from './skyline';
import { bearingOfSide } from './suggest-heading';
import { DAY_MINUTES, type LocalDay } from './sun-day';

/** Touring caravans are all close to this height, and the record holds none. */
const CARAVAN_HEIGHT_MM = 2600;
/** A strip of shade narrower than a camping chair does not count. */
export const USEFUL_SHADE_MM = 1000;
/** Keeps shadows finite at sunrise and sunset. */
const LOWEST_CASTING_DEG = 1;

export function shadowLengthMm({ elevationDeg }: Pick<SkyDirection, 'elevationDeg'>): number {
  const elevation = Math.max(elevationDeg, LOWEST_CASTING_DEG);
  return (CARAVAN_HEIGHT_MM * cosDeg(elevation)) / sinDeg(elevation);
}

/** How far the caravan's shadow reaches out from a wall that faces this bearing. */
export const shadeDepthMm = (sun: SkyDirection, facingDeg: number): number =>
  Math.max(0, -shadowLengthMm(sun) * cosDeg(sun.azimuthDeg - facingDeg));

/**
 * For a bearing that a wall faces, gives the steps with shade `reachMm` out from it. The shadows
 * are cast once, which keeps a full circle of bearings cheap.
 */
export function shadeBeside(
  steps: readonly Sunlight[],
  reachMm = USEFUL_SHADE_MM,
): (facingDeg: number) => Sunlight[] {
  const eastMm = steps.map((sun) => -shadowLengthMm(sun) * sinDeg(sun.azimuthDeg));
  const northMm = steps.map((sun) => -shadowLengthMm(sun) * cosDeg(sun.azimuthDeg));
  return (facingDeg) => {
    const [east, north] = [sinDeg(facingDeg), cosDeg(facingDeg)];
    return steps.filter(
      ({ hidden }, at) =>
        hidden || (eastMm[at] ?? 0) * east + (northMm[at] ?? 0) * north >= reachMm,
    );
  };
}

export const minutesIn = (spells: readonly Spell[]): number =>
  spells.reduce((sum, spell) => sum + lengthOf(spell), 0);

export interface ShadeRequest extends LocalDay, Spell {
  headingDeg: number;
  doorSide?: DoorSide;
  skyline?: readonly SkyObstacle[];
}

/**
 * Minutes of the span with the sun up and the door side shaded, by the caravan or the skyline.
 * A span that ends before it begins runs through midnight.
 */
export function shadeMinutes(request: ShadeRequest): number {
  const { fromMinute, toMinute, headingDeg, doorSide = 'right', skyline = [] } = request;
  const span = { fromMinute, toMinute: toMinute < fromMinute ? toMinute + DAY_MINUTES : toMinute };
  const steps = daylight(request, span, skyline, 1);
  return minutesIn(shadeBeside(steps)(bearingOfSide(headingDeg, doorSide)));
}
