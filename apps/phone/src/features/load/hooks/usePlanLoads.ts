import { assessLoad, outfitOf } from '@caravan/rules';
import type { Entity } from '@caravan/schema';
import { planItemOf, useCaravanRecords } from '@/hooks/useOutfit';
import { useRecords } from '@/hooks/useRecords';
import type { Planner } from './usePlanner';

/** Works out any plan of the caravan as the planner would, with its own car and tank levels. */
export function usePlanLoads({ stored }: Planner) {
  const records = useCaravanRecords(stored);
  const everyItem = useRecords('loadItem');
  return (plan: Entity<'loadPlan'>) => {
    const caravan = outfitOf(records, plan);
    const items = everyItem.filter(({ planId }) => planId === plan.id).map(planItemOf);
    return { plan, caravan, items, load: assessLoad(caravan, items) };
  };
}

export type PlanLoad = ReturnType<ReturnType<typeof usePlanLoads>>;
