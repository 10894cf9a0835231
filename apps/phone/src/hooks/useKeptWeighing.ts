import { recoverWeighing } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { useEffect } from 'react';
import { derivedId, seedRecords, updateRecord } from '@/store/records';
import { useCaravanRecords } from './useOutfit';
import { useChildRecords, useRecords } from './useRecords';

/** The caravan with nothing packed, and each of its plans with its items. */
export function usePackings(caravanId: string) {
  const items = useRecords('loadItem');
  const plans = useChildRecords('loadPlan', caravanId).map((plan) => ({
    id: plan.id,
    name: plan.name,
    plan,
    items: items.filter(({ planId }) => planId === plan.id),
  }));
  return { unpacked: { id: 'unpacked', name: null, plan: {}, items: [] }, plans };
}

/** Turns a weighing that the caravan holds itself into a record, before any edit can spoil it. */
export function useKeptWeighing(caravan: Caravan): void {
  const records = useCaravanRecords(caravan);
  const { unpacked, plans } = usePackings(caravan.id);
  const found = recoverWeighing(records, [unpacked, ...plans]);
  const caravanId = caravan.id;
  useEffect(() => {
    if (!found) return;
    const data = { ...found.weighing, caravanId, planName: found.packing.name };
    seedRecords([{ type: 'weighing', id: derivedId(caravanId, 'held-weighing'), data }]);
    updateRecord('caravan', caravanId, { measurement: null });
  }, [found, caravanId]);
}
