import { turnBetween } from './angles';

export interface SmoothedHeading {
  /** Counts on past 360° and below 0°, so that a drawing never spins the long way round. */
  deg: number;
  /** The recent average of how far readings lie to one side. Noise cancels here; a turn does not. */
  pullDeg: number;
}

const PULL_MEMORY_S = 0.4;
const RESTING_RATE_PER_S = 3;
/** The pull at which the filter follows twice as fast as at rest. */
const NOTICEABLE_PULL_DEG = 1.4;
const FASTEST_RATE_PER_S = 80;

export const restingAt = (deg: number): SmoothedHeading => ({ deg, pullDeg: 0 });

/** A low-pass filter that opens up while the readings keep pulling one way. */
export function smoothHeading(
  { deg, pullDeg }: SmoothedHeading,
  readingDeg: number,
  elapsedMs: number,
): SmoothedHeading {
  const shareAfter = (ratePerS: number) => 1 - Math.exp((-ratePerS * elapsedMs) / 1000);
  const gapDeg = turnBetween(deg, readingDeg);
  const pull = pullDeg + (gapDeg - pullDeg) * shareAfter(1 / PULL_MEMORY_S);
  const rate = RESTING_RATE_PER_S * (1 + (pull / NOTICEABLE_PULL_DEG) ** 4);
  return { deg: deg + gapDeg * shareAfter(Math.min(rate, FASTEST_RATE_PER_S)), pullDeg: pull };
}
