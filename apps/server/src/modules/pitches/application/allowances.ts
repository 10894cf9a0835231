import type { Allowance } from '../../../core/limits/allowances.service';

const hourly = (name: string, times: number): Allowance => ({ name, times, perMinutes: 60 });

/** For each account. */
export const writeLimits = {
  newPitches: hourly('new pitches', 1000),
  pitchChanges: hourly('pitch changes', 1000),
  reviews: hourly('reviews', 1000),
  votes: hourly('helpful votes', 2000),
  blocks: hourly('blocks', 300),
};
