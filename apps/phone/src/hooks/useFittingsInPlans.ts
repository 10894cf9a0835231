import { adoptFittings, isFittingItem } from '@caravan/rules';
import type { Caravan, LoadItem } from '@caravan/schema';
import { derivedId, editOf, type RecordChange } from '@/store/records';
import { useChildRecords, useRecords } from './useRecords';

/** The gas, water and equipment that a caravan's plans list as luggage, and how to hand them over. */
export function useFittingsInPlans(caravan: Pick<Caravan, 'id'>): {
  items: LoadItem[];
  changes: () => RecordChange[];
} {
  const plans = useChildRecords('loadPlan', caravan.id);
  const existing = useChildRecords('fitting', caravan.id);
  const weighings = useChildRecords('weighing', caravan.id);
  const planIds = new Set(plans.map(({ id }) => id));
  const items = useRecords('loadItem').filter(
    (item) => planIds.has(item.planId) && isFittingItem(item),
  );

  function changes(): RecordChange[] {
    const idFor = (itemId: string) => derivedId(itemId, 'fitting');
    const adoption = adoptFittings(caravan.id, existing, plans, items, idFor);
    return [
      ...adoption.fittings.map(({ id, ...data }) => ({ type: 'fitting' as const, id, data })),
      ...adoption.plans.flatMap(({ plan, levels, weighedLoad }) => [
        editOf('loadPlan', plan, { levels }),
        ...weighings
          .filter(({ planName }) => planName === plan.name)
          .map((weighing) => editOf('weighing', weighing, { load: weighedLoad(weighing.load) })),
      ]),
      ...adoption.itemIds.map((id) => ({ type: 'loadItem' as const, id, data: null })),
    ];
  }
  return { items, changes };
}
