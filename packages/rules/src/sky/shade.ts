import type { PanelSide } from '@caravan/schema';
import { cosDeg, sinDeg, type SkyDirection } from './angles';
import { bearingOfSide } from './suggest-heading';
import type { SunPathPoint } from './sun-day';

/** Touring caravans are all close to this height, and the record holds none. */
export const CARAVAN_HEIGHT_MM = 2600;
/** A strip of shade narrower than a camping chair does not count. */
export const USEFUL_SHADE_MM = 1000;
/** Keeps shadows finite at sunrise and sunset. */
const LOWEST_CASTING_DEG = 1;

export function shadowLengthMm({ elevationDeg }: Pick<SkyDirection, 'elevationDeg'>): number {
  const elevation = Math.max(elevationDeg, LOWEST_CASTING_DEG);
  return (CARAVAN_HEIGHT_MM * cosDeg(elevation)) / sinDeg(elevation);
}

export interface ShadeSpell {
  fromMinute: number;
  toMinute: number;
}

/** The times at which the caravan's own shadow reaches this far out from one side. */
export function shadeSpells(
  path: readonly SunPathPoint[],
  headingDeg: number,
  side: PanelSide,
  reachMm = USEFUL_SHADE_MM,
): ShadeSpell[] {
  const facing = bearingOfSide(headingDeg, side);
  const spells: ShadeSpell[] = [];
  let open: ShadeSpell | undefined;
  let previous: { minute: number; spareMm: number } | undefined;

  for (const sun of path) {
    const spareMm = -shadowLengthMm(sun) * cosDeg(sun.azimuthDeg - facing) - reachMm;
    const shaded = spareMm >= 0;
    const edgeMinute =
      previous && shaded !== (open !== undefined)
        ? sun.minute - ((sun.minute - previous.minute) * spareMm) / (spareMm - previous.spareMm)
        : sun.minute;
    if (open) open.toMinute = edgeMinute;
    else if (shaded) {
      open = { fromMinute: edgeMinute, toMinute: sun.minute };
      spells.push(open);
    }
    if (!shaded) open = undefined;
    previous = { minute: sun.minute, spareMm };
  }
  return spells;
}

export const minutesOfShade = (spells: readonly ShadeSpell[]): number =>
  spells.reduce((sum, spell) => sum + spell.toMinute - spell.fromMinute, 0);
