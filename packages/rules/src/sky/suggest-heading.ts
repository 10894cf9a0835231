import type { DoorSide, PanelSide } from '@caravan/schema';
import { normalBearing } from './angles';
import { sunAtMinute, sunDay, type LocalDay } from './sun-day';

export const sunModes = ['solar', 'shade'] as const;
export type SunMode = (typeof sunModes)[number];

export const DEFAULT_SHADE_MINUTE = 15 * 60;

// A flat roof panel is as good at every heading, so any angle serves for it.
const turnFromDrawbar: Record<PanelSide, number> = {
  front: 0,
  right: 90,
  rear: 180,
  left: 270,
  roof: 0,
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

/** Minutes of shade, and share of the yield: a smaller difference is lost in the estimate. */
const NOTICEABLE: Record<SunMode, number> = { shade: 15, solar: 0.03 };

export type WayIn = 'thisWay' | 'reversed' | 'equal';

/** Which of a pitch's two ways in is worth more. */
export function betterWayIn(mode: SunMode, worthThisWay: number, worthReversed: number): WayIn {
  if (Math.abs(worthThisWay - worthReversed) < NOTICEABLE[mode]) return 'equal';
  return worthThisWay > worthReversed ? 'thisWay' : 'reversed';
}
