import type { Caravan } from '@caravan/schema';
import type { Tilt } from './tilt';

export const levelToleranceDeg = 0.3;
/** Ramps that are sold for caravans end at about this height. */
export const highestRampMm = 120;
/** Wheels sit inside the body: their centres are about this much closer than its sides. */
const wheelInsetMm = 250;

export type Corner = 'frontLeft' | 'frontRight' | 'rearLeft' | 'rearRight';

export interface Levelling {
  /** How far each corner of the body lies below the highest one. */
  cornerDropMm: Record<Corner, number>;
  /** The wheel to drive onto a ramp; null when level from side to side. */
  wheel: { side: 'left' | 'right'; raiseMm: number } | null;
  /** What to do with the jockey wheel once the wheel is raised; null when nothing is needed. */
  coupling: { direction: 'raise' | 'lower'; byMm: number } | null;
}

const slopeOf = (degrees: number) => Math.sin((degrees * Math.PI) / 180);

export function planLevelling(
  {
    lengthMm,
    widthMm,
    axleToCouplingMm,
  }: Pick<Caravan, 'lengthMm' | 'widthMm' | 'axleToCouplingMm'>,
  { pitchDeg, rollDeg }: Tilt,
): Levelling {
  const frontAboveRearMm = lengthMm * slopeOf(pitchDeg);
  const leftAboveRightMm = widthMm * slopeOf(rollDeg);
  const [front, rear] = [Math.max(0, -frontAboveRearMm), Math.max(0, frontAboveRearMm)];
  const [left, right] = [Math.max(0, -leftAboveRightMm), Math.max(0, leftAboveRightMm)];

  const raiseMm =
    Math.abs(rollDeg) > levelToleranceDeg
      ? (widthMm - wheelInsetMm) * Math.abs(slopeOf(rollDeg))
      : 0;
  // A ramp under one wheel lifts the middle of the axle by half its height.
  const couplingMm = raiseMm / 2 - axleToCouplingMm * slopeOf(pitchDeg);

  return {
    cornerDropMm: {
      frontLeft: front + left,
      frontRight: front + right,
      rearLeft: rear + left,
      rearRight: rear + right,
    },
    wheel: raiseMm > 0 ? { side: rollDeg > 0 ? 'right' : 'left', raiseMm } : null,
    coupling:
      Math.abs(couplingMm) > axleToCouplingMm * slopeOf(levelToleranceDeg)
        ? { direction: couplingMm > 0 ? 'raise' : 'lower', byMm: Math.abs(couplingMm) }
        : null,
  };
}

export const levelSteps = ['wheel', 'coupling'] as const;
export type LevelStep = (typeof levelSteps)[number];

const beepGapsMs = { level: 120, nearest: 300, furthest: 1500 };
const furthestHeardDeg = 3;

/** The time between two beeps for one step. Being level has a pace clearly its own. */
export function beepGapMs({ pitchDeg, rollDeg }: Tilt, step: LevelStep): number {
  const { level, nearest, furthest } = beepGapsMs;
  const offDeg = Math.abs(step === 'wheel' ? rollDeg : pitchDeg);
  if (offDeg <= levelToleranceDeg) return level;
  const share = Math.min(1, (offDeg - levelToleranceDeg) / (furthestHeardDeg - levelToleranceDeg));
  return nearest + (furthest - nearest) * share;
}
