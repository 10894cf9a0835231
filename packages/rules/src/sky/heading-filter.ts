import { turnBetween } from './angles';

export interface SmoothedHeading {
  /** Counts on past 360° and below 0°, so that a drawing never spins the long way round. */
  deg: number;
  /** The smoothed readings, which trail a turn. `deg` is this with a lead. */
  trailingDeg: number;
  /** The recent average of how far readings lie to one side. Noise cancels here; a turn does not. */
  pullDeg: number;
  turnDegPerS: number;
}

const PULL_MEMORY_S = 0.4;
const RESTING_RATE_PER_S = 3;
/** The pull at which the filter follows twice as fast as at rest. */
const NOTICEABLE_PULL_DEG = 1.4;
const FASTEST_RATE_PER_S = 80;

/** About one stride, so that the sway of walking does not count as turning. */
const TURN_MEMORY_S = 1;
/** About what the smoothing delays an unhurried turn by. */
const LEAD_S = 0.06;
/** A turn that stops is overshot by its lead. This is less than the green band's edge margin. */
const MOST_LEAD_DEG = 1.5;
const SETTLED_DEG = 0.05;

export const restingAt = (deg: number): SmoothedHeading => ({
  deg,
  trailingDeg: deg,
  pullDeg: 0,
  turnDegPerS: 0,
});

/** Makes up for the delay of smoothing, as far as the readings still pull the way of the turn. */
function leadDeg(turnDegPerS: number, pullDeg: number): number {
  const way = Math.sign(turnDegPerS);
  const stillTurning = Math.min(1, Math.max(0, (way * pullDeg) / NOTICEABLE_PULL_DEG));
  return way * stillTurning * Math.min(MOST_LEAD_DEG, Math.abs(turnDegPerS) * LEAD_S);
}

/** A low-pass filter that opens up, and looks ahead, while the readings keep pulling one way. */
export function smoothHeading(
  before: SmoothedHeading,
  readingDeg: number,
  elapsedMs: number,
): SmoothedHeading {
  if (elapsedMs <= 0) return before;
  const elapsedS = elapsedMs / 1000;
  const shareAfter = (ratePerS: number) => 1 - Math.exp(-ratePerS * elapsedS);
  const remember = (average: number, latest: number, memoryS: number) =>
    average + (latest - average) * shareAfter(1 / memoryS);

  const gapDeg = turnBetween(before.trailingDeg, readingDeg);
  const pullDeg = remember(before.pullDeg, gapDeg, PULL_MEMORY_S);
  const rate = RESTING_RATE_PER_S * (1 + (pullDeg / NOTICEABLE_PULL_DEG) ** 4);
  const stepDeg = gapDeg * shareAfter(Math.min(rate, FASTEST_RATE_PER_S));
  const trailingDeg = before.trailingDeg + stepDeg;
  const turnDegPerS = remember(before.turnDegPerS, stepDeg / elapsedS, TURN_MEMORY_S);
  return { deg: trailingDeg + leadDeg(turnDegPerS, pullDeg), trailingDeg, pullDeg, turnDegPerS };
}

/** Further steps with this reading would change nothing that can be seen. */
export const hasSettled = ({ deg, trailingDeg }: SmoothedHeading, readingDeg: number): boolean =>
  [deg, trailingDeg].every((one) => Math.abs(turnBetween(one, readingDeg)) <= SETTLED_DEG);
