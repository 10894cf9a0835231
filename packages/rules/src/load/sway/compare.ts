import { assessLoad } from '../assess';
import { problemOf } from '../balance/problem';
import { mostCalm } from '../balance/search';
import type { Cargo, LoadCaravan } from '../model';
import { noseWindow } from '../standing';
import { swaySlopes } from './estimate';

export type SwayWord = 'good' | 'fair' | 'poor';

interface SwayComparison {
  word: SwayWord;
  damping: number;
  /** With any number of moves under the owner's constraints. */
  bestDamping: number;
}

/** How far below the best damping ratio a packing may be. Nobody packs the very best. */
const widestGap = { good: 0.02, fair: 0.06 };

/** The packing against the best that the same cargo allows. */
export function compareSway(
  caravan: LoadCaravan,
  items: readonly Cargo[],
  now = assessLoad(caravan, items),
): SwayComparison {
  const slopes = swaySlopes(caravan, now);
  const toKg = Math.max(now.tongueKg, Math.min(now.band.nearKg, noseWindow(caravan, now).toKg));
  const goal = { fromKg: -Infinity, toKg, sideKg: Infinity, lenient: true };
  const { damping } = slopes;
  const bestDamping = damping + Math.max(0, mostCalm(problemOf(caravan, items, now, goal, slopes)));
  const gap = bestDamping - damping;
  const word = gap < widestGap.good ? 'good' : gap < widestGap.fair ? 'fair' : 'poor';
  return { word, damping, bestDamping };
}
