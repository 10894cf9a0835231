import { turnBetween } from '@caravan/rules';
import type { SunPlan } from '../sunPlan';

/** What is unusual about this sky, to a visitor from Europe. */
export function skyNoteOf({ events }: SunPlan): 'midnightSun' | 'noonInNorth' | undefined {
  if (events.kind === 'midnightSun') return 'midnightSun';
  const isInNorth = Math.abs(turnBetween(0, events.noon.azimuthDeg)) < 90;
  return events.kind === 'normal' && isInNorth ? 'noonInNorth' : undefined;
}
