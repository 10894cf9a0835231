import type { Position } from '@caravan/schema';

export type PositionProblem = 'denied' | 'unavailable' | 'timeout';

export type PositionReading = { position: Position } | { problem: PositionProblem };
