import { applyAdvice, changePart, decline, placeFields, placeOf } from '@caravan/rules';
import type { Changes, Place, Step } from '@caravan/rules';
import { type Caravan, type LoadItem, type Entity } from '@caravan/schema';
import type { RecordInput } from '@caravan/schema';
import { useFittingsInPlans } from '@/hooks/useFittingsInPlans';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { usePlanLoads } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { dataOf, derivedId, editOf, liveData, newId } from '@/store/records';
import { saveRecord, seedRecords, type RecordChange } from '@/store/records';
import { useEditHistory } from './useEditHistory';

type NewItem = Omit<RecordInput<'loadItem'>, 'planId'>;
type PlanFields = Partial<RecordInput<'loadPlan'>>;

const mostQty = 99;

const create = (planId: string, item: NewItem): RecordChange => ({
  type: 'loadItem',
  id: newId(),
  data: { ...item, planId },
});

/** The changes that lead from these items to those: edits of what was there, and new parts. */
function differences(before: readonly LoadItem[], after: readonly LoadItem[]): RecordChange[] {
  const seen = new Map(before.map((item) => [item.id, item]));
  return after.flatMap((item): RecordChange[] => {
    const [old, data] = [seen.get(item.id), dataOf<'loadItem'>(item)];
    if (old === item) return [];
    return [old ? editOf('loadItem', old, data) : { type: 'loadItem', id: item.id, data }];
  });
}

/** A caravan's open plan, its figures, and every edit that can be made to it. */
export function usePlanner(stored: Caravan) {
  const { t } = useTranslation();
  const caravanId = stored.id;
  const { plans, openPlan, open } = useOpenPlan(caravanId);
  const loadOf = usePlanLoads(stored);
  const strays = useFittingsInPlans(stored);
  const { commit, undo, redo } = useEditHistory(open);
  // Two devices that each start packing a new caravan offline must end up in the same plan.
  const first = {
    id: derivedId(caravanId, 'first-plan'),
    caravanId,
    name: t('load.firstPlan'),
    updatedAt: '',
  };
  const plan: Entity<'loadPlan'> = openPlan ?? first;
  const { caravan, items, load } = loadOf(plan);

  function edit(changes: readonly RecordChange[], showing?: string) {
    const isMissing = () => !liveData('loadPlan', plan.id);
    const data = dataOf<'loadPlan'>(plan);
    // As a seed, the default name never overwrites one given on another device.
    if (isMissing()) seedRecords([{ type: 'loadPlan', id: plan.id, data }]);
    if (isMissing()) saveRecord('loadPlan', data, plan.id);
    commit(showing ?? plan.id, changes);
  }

  const changePlan = (fields: PlanFields) => edit([editOf('loadPlan', plan, fields)]);
  const changeItems = (changed: readonly LoadItem[], fields: Partial<LoadItem>) =>
    edit(changed.map((item) => editOf('loadItem', item, fields)));

  function levelsAfter(drains: Changes['drains']): PlanFields {
    const levels = { ...plan.levels };
    for (const { id, amount } of caravan.fittings) {
      const kg = drains.find(({ fittingId }) => fittingId === id)?.kg;
      if (kg) levels[id] = Math.max(0, amount - kg);
    }
    return { levels };
  }

  return {
    stored,
    caravan,
    plan,
    plans: plans.length > 0 ? plans : [plan],
    items,
    load,
    undo,
    redo,
    open,
    changePlan,
    changeItems,
    /** Items in any of the caravan's plans that are really its fittings. */
    strays: strays.items,
    adoptStrays: () => edit(strays.changes()),
    setLevel: (fittingId: string, level: number) =>
      changePlan({ levels: { ...plan.levels, [fittingId]: level } }),
    refill: (fittingId: string, kg: number) => changePlan(levelsAfter([{ fittingId, kg: -kg }])),
    addItems: (added: readonly NewItem[]) => edit(added.map((item) => create(plan.id, item))),
    /** More of what a place already holds raises its quantity. */
    addItem(item: Omit<NewItem, 'zone'> & Partial<NewItem>, place: Place) {
      const same = items.find(
        (other) =>
          placeOf(caravan, other) === place &&
          other.name === item.name &&
          other.massKg === item.massKg &&
          other.qty + item.qty <= mostQty,
      );
      if (same) changeItems([same], { qty: same.qty + item.qty, packed: false });
      else edit([create(plan.id, { zone: 'Z4', ...item, ...placeFields(place) })]);
    },
    changeItem: (item: LoadItem, fields: Partial<LoadItem>) => changeItems([item], fields),
    /** `item` may hold edits that are not saved yet. */
    moveItem(item: LoadItem, to: Place, qty?: number) {
      edit(differences(items, changePart(item, qty ?? item.qty, placeFields(to), newId)));
    },
    deleteItems: (deleted: readonly LoadItem[]) =>
      edit(deleted.map((item) => editOf('loadItem', item, null))),
    follow(advice: Changes) {
      const drained =
        advice.drains.length > 0 ? [editOf('loadPlan', plan, levelsAfter(advice.drains))] : [];
      edit([...drained, ...differences(items, applyAdvice(caravan, items, advice, { newId }))]);
    },
    /** "Not that one": advice will not suggest this step again. */
    refuse(step: Step) {
      if (step.kind === 'drain')
        return changePlan({ keptTanks: [...(plan.keptTanks ?? []), step.fittingId] });
      const item = items.find(({ id }) => id === step.itemId);
      const isRemoval = [step.from, step.to].some((place) => place === 'car' || place === 'home');
      if (item) changeItems([item], decline(item, isRemoval ? 'remove' : 'move'));
    },
    /** A new plan keeps the car and its people. */
    createPlan(fields: PlanFields & { name: string }, contents: readonly NewItem[]) {
      const id = newId();
      const data = { caravanId, carId: plan.carId, occupants: plan.occupants, ...fields };
      edit([{ type: 'loadPlan', id, data }, ...contents.map((item) => create(id, item))], id);
      open(id);
    },
    deletePlan: () => edit([{ type: 'loadPlan', id: plan.id, data: null }]),
  };
}

export type Planner = ReturnType<typeof usePlanner>;
