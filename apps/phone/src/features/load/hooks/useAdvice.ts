import { recommend } from '@caravan/rules';
import { useDeferredValue } from 'react';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { Planner } from './usePlanner';

/** Advice follows an edit a moment after the figures. `advised` is the plan that it was made for. */
export function useAdvice(planner: Planner) {
  const settled = useDeferredValue(planner);
  const { caravan, items } = settled;
  // A double tap would otherwise make the same move twice.
  const follow = useLatestCallback((...advice: Parameters<Planner['follow']>) => {
    if (items === planner.items && caravan === planner.caravan) planner.follow(...advice);
  });
  return { advice: recommend(caravan, items), advised: { ...settled, follow } };
}
