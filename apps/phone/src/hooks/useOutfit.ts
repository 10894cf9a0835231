import {
  type CaravanRecords,
  marketOfLocale,
  markets,
  type Outfit,
  outfitOf,
  withHabits,
} from '@caravan/rules';
import type { Caravan, LoadItem } from '@caravan/schema';
import { deviceLocale } from '@/i18n';
import { heldCarId, useCars } from './useCars';
import { useChildRecords, useRecord, useRecords } from './useRecords';

export const deviceMarket = marketOfLocale(deviceLocale);

/** A caravan whose owner was never asked for the region, on a device from another one. */
export const isRegionInDoubt = ({ region, country }: Pick<Caravan, 'region' | 'country'>) =>
  country === null && region === 'europe' && markets[deviceMarket].region !== region;

/** All that is stored about a caravan. `outfitOf(records, plan)` resolves it for any of its plans. */
export function useCaravanRecords(stored: Caravan): CaravanRecords {
  const fittings = useChildRecords('fitting', stored.id);
  const weighings = useChildRecords('weighing', stored.id);
  const cars = useCars();
  const firstCarId = useRecords('car')[0]?.id ?? null;
  const chosenCarId = stored.carId ?? (stored.towCar && heldCarId(stored));
  const caravan = {
    ...stored,
    country: stored.country ?? markets[deviceMarket].country,
    carId: cars.some(({ id }) => id === chosenCarId) ? chosenCarId : firstCarId,
  };
  return { caravan, fittings, weighings, cars };
}

/** An item that says where it may go and whether it must come along. */
export type PlanItem = ReturnType<typeof withHabits<LoadItem>>;

// An unchanged record stays the same object, so that its rows are not drawn again.
const planItems = new WeakMap<LoadItem, PlanItem>();

export function planItemOf(stored: LoadItem): PlanItem {
  const item = planItems.get(stored) ?? withHabits(stored);
  planItems.set(stored, item);
  return item;
}

/** The two arguments of every load rule for a plan, so that all screens reach one verdict. */
export function useOutfit(
  caravan: Caravan,
  planId: string | undefined,
): { outfit: Outfit; items: PlanItem[] } {
  const records = useCaravanRecords(caravan);
  const plan = useRecord('loadPlan', planId);
  const outfit = outfitOf(records, plan);
  const items = useChildRecords('loadItem', planId).map(planItemOf);
  return { outfit, items };
}
