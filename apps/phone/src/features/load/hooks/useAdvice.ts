import { compareSway, recommend, type Recommendation } from '@caravan/rules';
import { useDeferredValue } from 'react';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { Planner } from './usePlanner';

export const isFineTuning = (advice: Recommendation) => advice.kind === 'move' && advice.fineTuning;

/** Advice follows an edit a moment after the figures. `advised` is the plan that it was made for. */
export function useAdvice(planner: Planner) {
  const settled = useDeferredValue(planner);
  const { caravan, items, load } = settled;
  // Advice for a load that has changed since must not be followed.
  const follow = useLatestCallback((...advice: Parameters<Planner['follow']>) => {
    if (items === planner.items && caravan === planner.caravan) planner.follow(...advice);
  });
  return {
    advice: recommend(caravan, items, load),
    sway: compareSway(caravan, items, load).word,
    advised: { ...settled, follow },
  };
}
