import { isSame, seenAfter } from '@caravan/rules';
import type { RecordData } from '@caravan/schema';
import type { Step } from './recordEdits';
import { keyOf, type LocalRecord } from './storedRecord';

type Fitting = RecordData<'fitting'> | null;

/** Notes a fitting's change in the weighings that this device holds, so that no other asks about it. */
export function planSeenFitting(
  steps: Map<string, Step>,
  fitting: Step,
  weighings: readonly LocalRecord[],
): void {
  const [before, after] = [fitting.held?.data ?? null, fitting.data] as [Fitting, Fitting];
  for (const held of weighings) {
    const { type, id } = held;
    const { data } = steps.get(keyOf(type, id)) ?? held;
    if (!data || data.caravanId !== (after ?? before)?.caravanId) continue;
    const weighing = { ...held.data, fittingsSeen: data.fittingsSeen } as RecordData<'weighing'>;
    const fittingsSeen = seenAfter(weighing, fitting.id, before, after);
    if (!isSame(fittingsSeen, data.fittingsSeen))
      steps.set(keyOf(type, id), { type, id, held, given: [], data: { ...data, fittingsSeen } });
  }
}
