import type { DoorSide, PanelSide } from '@caravan/schema';
import { normalBearing } from './angles';
import { sunAtMinute, sunDay, type LocalDay } from './sun-day';

export const sunModes = ['solar', 'shade'] as const;
export type SunMode = (typeof sunModes)[number];

export const DEFAULT_SHADE_MINUTE = 15 * 60;

// Any angle serves for a panel that does not turn with the caravan, or lies flat on it.
const turnFromDrawbar: Record<PanelSide, number> = {
  front: 0,
  right: 90,
  rear: 180,
  left: 270,
  roof: 0,
  portable: 0,
  none: 0,
};

/** The bearing that a side faces while the drawbar points at `headingDeg`. */
export const bearingOfSide = (headingDeg: number, side: PanelSide): number =>
  normalBearing(headingDeg + turnFromDrawbar[side]);

export interface HeadingRequest extends LocalDay {
  mode: SunMode;
  doorSide?: DoorSide;
  panelSide?: PanelSide;
  shadeMinute?: number;
}

/** The true bearing for the drawbar, or null if the sun stays down all day. */
export function suggestHeading(request: HeadingRequest): { headingDeg: number } | null {
  const { doorSide = 'right', panelSide = 'roof', shadeMinute = DEFAULT_SHADE_MINUTE } = request;
  const { kind, noon } = sunDay(request);
  if (kind === 'polarNight') return null;
  const headingDeg =
    request.mode === 'solar'
      ? noon.azimuthDeg - turnFromDrawbar[panelSide]
      : sunAtMinute(request, shadeMinute).azimuthDeg + 180 - turnFromDrawbar[doorSide];
  return { headingDeg: normalBearing(headingDeg) };
}
