import { compareSway, recommend, type Recommendation } from '@caravan/rules';
import { useDeferredValue, useState } from 'react';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { Planner } from './usePlanner';

export const isFineTuning = (advice: Recommendation) => advice.kind === 'move' && advice.fineTuning;

/** `value`, except that it stays as it was for as long as it is held. */
function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [held, hold] = useState<{ value: Value }>();
  if (isHeld !== (held !== undefined)) hold(isHeld ? { value } : undefined);
  return isHeld && held ? held.value : value;
}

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
