import { compareSway, recommend, type Recommendation } from '@caravan/rules';
import { useDeferredValue } from 'react';
import { useHeldValue } from '@/hooks/useHeldValue';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { Planner } from './usePlanner';

export const isFineTuning = (advice: Recommendation) => advice.kind === 'move' && advice.fineTuning;

/**
 * Advice follows an edit a moment after the figures, and not at all while it is covered. `listed`
 * is the plan as last in view, and `advised` the one that the advice was made for.
 */
export function useAdvice(planner: Planner, isCovered = false) {
  const listed = useHeldValue(planner, isCovered);
  const settled = useDeferredValue(listed);
  const { caravan, items, load } = settled;
  // Advice for a load that has changed since must not be followed.
  const follow = useLatestCallback((...advice: Parameters<Planner['follow']>) => {
    if (items === planner.items && caravan === planner.caravan) planner.follow(...advice);
  });
  return {
    listed,
    advice: recommend(caravan, items, load),
    sway: compareSway(caravan, items, load).word,
    advised: { ...settled, follow },
  };
}
