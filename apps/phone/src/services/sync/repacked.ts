import { isSame, noteOn } from '@caravan/rules';
import type { RecordType } from '@caravan/schema';
import { v5 } from 'uuid';
import type { LocalRecord, LocalRecords } from '../storage/localRecords';

const loadFields: Partial<Record<RecordType, string[]>> = {
  loadItem: ['zone', 'place', 'massKg', 'qty'],
  loadPlan: ['levels', 'occupants', 'carId'],
};

/** A new record's id begins with the time of its making. */
const madeAtMs = (id: string) => parseInt(id.replace('-', '').slice(0, 12), 16);

/** Tells the user if this device weighed a plan without knowing of this earlier change to it. */
export function noteIfRepacked(records: LocalRecords, arrived: LocalRecord): void {
  const { type, id, data, updatedAt } = arrived;
  const before = records.get(type, id)?.data;
  if (!loadFields[type]?.some((field) => !isSame(before?.[field], data?.[field]))) return;
  const plan =
    type === 'loadPlan' ? data : records.get('loadPlan', String((data ?? before)?.planId))?.data;
  if (!plan) return;
  for (const { id: weighingId, data: weighing, ownStamp } of records.weighings()) {
    const isOfPlan =
      weighing?.fittingsSeen &&
      weighing.caravanId === plan.caravanId &&
      weighing.planName === plan.name;
    if (!ownStamp || !isOfPlan || madeAtMs(weighingId) < Date.parse(updatedAt)) continue;
    const note = noteOn(weighingId, plan, { reason: 'repacked' });
    records.seed([{ type: 'mergeNote', id: v5('repacked', weighingId), data: note }]);
  }
}
