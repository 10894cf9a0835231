import { assessLoad, marketOfLocale, markets, outfitOf, withHabits } from '@caravan/rules';
import type { CaravanRecords, CarFacts } from '@caravan/rules';
import type { Caravan, Entity, LoadItem } from '@caravan/schema';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { deviceLocale } from '@/i18n';
import { heldCarId, useCars } from './useCars';
import { useRecords } from './useRecords';

export const deviceMarket = marketOfLocale(deviceLocale);

/** A caravan whose owner was never asked for the region, on a device from another one. */
export const isRegionInDoubt = ({ region, country }: Pick<Caravan, 'region' | 'country'>) =>
  country === null && region === 'europe' && markets[deviceMarket].region !== region;

// Memoised by the records themselves, so that every screen shares one result for each change.
const caravanRecordsOf = weakMapMemoize(
  (
    stored: Caravan,
    fittings: readonly Entity<'fitting'>[],
    weighings: readonly Entity<'weighing'>[],
    cars: readonly CarFacts[],
    firstCarId: string | null,
  ): CaravanRecords => {
    const isOwn = ({ caravanId }: { caravanId: string }) => caravanId === stored.id;
    const chosenCarId = stored.carId ?? (stored.towCar && heldCarId(stored));
    const caravan = {
      ...stored,
      country: stored.country ?? markets[deviceMarket].country,
      carId: cars.some(({ id }) => id === chosenCarId) ? chosenCarId : firstCarId,
    };
    return { caravan, fittings: fittings.filter(isOwn), weighings: weighings.filter(isOwn), cars };
  },
);

/** All that is stored about a caravan. `outfitOf(records, plan)` resolves it for any of its plans. */
export function useCaravanRecords(stored: Caravan): CaravanRecords {
  const fittings = useRecords('fitting');
  const weighings = useRecords('weighing');
  const cars = useCars();
  const firstCarId = useRecords('car')[0]?.id ?? null;
  return caravanRecordsOf(stored, fittings, weighings, cars, firstCarId);
}

/** An item that says where it may go and whether it must come along. */
export type PlanItem = ReturnType<typeof withHabits<LoadItem>>;

// An unchanged record stays the same object, so that its rows are not drawn again.
const planItemOf = weakMapMemoize(withHabits<LoadItem>);
const itemsOf = weakMapMemoize((everyItem: readonly LoadItem[], planId?: string) =>
  everyItem.filter((item) => item.planId === planId).map((item) => planItemOf(item)),
);
const sharedOutfitOf = weakMapMemoize(outfitOf);
const sharedLoadOf = weakMapMemoize(assessLoad);

/** Resolves any plan of a caravan, with its own car and tank levels, so that all screens reach one verdict. */
export function usePlanLoads(stored: Caravan) {
  const records = useCaravanRecords(stored);
  const everyItem = useRecords('loadItem');
  return <Plan extends Entity<'loadPlan'> | undefined>(plan: Plan) => {
    const caravan = sharedOutfitOf(records, plan);
    const items: readonly PlanItem[] = itemsOf(everyItem, plan?.id);
    return { plan, caravan, items, load: sharedLoadOf(caravan, items) };
  };
}
