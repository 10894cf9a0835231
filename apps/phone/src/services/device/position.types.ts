import type { Position } from '@caravan/schema';

export type PositionProblem = 'denied' | 'unavailable' | 'timeout';

/** `rough` does for the sun and for what is near. A position that is stored must be `precise`. */
export type PositionNeed = 'rough' | 'precise';

export interface Fix {
  position: Position;
  /** The radius in metres within which the device believes itself to be. */
  accuracyM: number;
}

export type PositionReading = Fix | { problem: PositionProblem };
