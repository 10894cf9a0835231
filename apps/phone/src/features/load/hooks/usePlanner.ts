import { applyAdvice, assessLoad, changePart, type Cargo, type Changes } from '@caravan/rules';
import { idField, type Caravan, type LoadItem, type RecordInput } from '@caravan/schema';
import { useCallback, useMemo } from 'react';
import { useStore } from 'react-redux';
import { usePreference } from '@/hooks/usePreference';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootState } from '@/store';
import { findIn } from '@/store/recordTable';
import { dataOf, derivedId, editOf, newId, saveRecord, seedRecords } from '@/store/records';
import type { RecordChange } from '@/store/records';
import { useEditHistory } from './useEditHistory';

export type NewItem = Omit<RecordInput<'loadItem'>, 'planId'>;
export type Destination = Pick<Cargo, 'zone'> | { place: 'car' | 'home' };

const mostQty = 99;

const put = (item: LoadItem): RecordChange => ({
  type: 'loadItem',
  id: item.id,
  data: dataOf<'loadItem'>(item),
});
const drop = (item: LoadItem): RecordChange => editOf('loadItem', item, null);
const create = (planId: string, item: NewItem): RecordChange => ({
  type: 'loadItem',
  id: newId(),
  data: { ...item, planId },
});

/** A caravan's open plan, its figures, and every edit that can be made to it. */
export function usePlanner(caravan: Caravan) {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const caravanId = caravan.id;
  const stored = useChildRecords('loadPlan', caravanId);
  const [openId, open] = usePreference(`openPlan/${caravanId}`, idField);
  // Two devices that each start packing a new caravan offline must end up in the same plan.
  const firstId = useMemo(() => derivedId(caravanId, 'first-plan'), [caravanId]);
  const plan = stored.find(({ id }) => id === openId) ??
    stored[0] ?? { id: firstId, name: t('load.firstPlan') };
  const { id: planId, name } = plan;
  const items = useChildRecords('loadItem', planId);
  const load = useMemo(() => assessLoad(caravan, items), [caravan, items]);
  const { commit, undo, redo } = useEditHistory(open);

  const edit = useCallback(
    (changes: readonly RecordChange[], showing = planId) => {
      const isMissing = () => !findIn(store.getState().records.tables.loadPlan, planId);
      const data = { caravanId, name };
      // As a seed, the default name never overwrites one given on another device.
      if (isMissing()) seedRecords([{ type: 'loadPlan', id: planId, data }]);
      if (isMissing()) saveRecord('loadPlan', data, planId);
      commit(showing, changes);
    },
    [caravanId, commit, name, planId, store],
  );

  const moveItem = useCallback(
    (item: LoadItem, to: Destination, qty?: number) => {
      const change = { place: 'caravan' as const, advisedToTail: false, ...to };
      edit(changePart(item, qty ?? item.qty, change, newId).map(put));
    },
    [edit],
  );

  return {
    caravan,
    plan,
    plans: stored.length > 0 ? stored : [plan],
    items,
    load,
    undo,
    redo,
    open,
    moveItem,
    addItems: (added: readonly NewItem[]) => edit(added.map((item) => create(planId, item))),
    /** More of what a zone already holds raises its quantity. */
    addItem(item: NewItem) {
      const same = items.find(
        (other) =>
          other.place === 'caravan' &&
          other.zone === item.zone &&
          other.name === item.name &&
          other.massKg === item.massKg &&
          other.qty + item.qty <= mostQty,
      );
      edit([same ? put({ ...same, qty: same.qty + item.qty }) : create(planId, item)]);
    },
    changeItem: (item: LoadItem, fields: Partial<LoadItem>) =>
      edit([editOf('loadItem', item, fields)]),
    deleteItems: (deleted: readonly LoadItem[]) => edit(deleted.map(drop)),
    follow(advice: Changes, removeTo?: 'car' | 'home') {
      const before = new Set(items);
      const after = applyAdvice(caravan, items, advice, { newId, removeTo });
      edit(after.filter((item) => !before.has(item)).map(put));
    },
    createPlan(newName: string, contents: readonly NewItem[]) {
      const id = newId();
      const record = { type: 'loadPlan' as const, id, data: { caravanId, name: newName } };
      edit([record, ...contents.map((item) => create(id, item))], id);
      open(id);
    },
    renamePlan(newName: string) {
      const from = { caravanId, name };
      edit([{ type: 'loadPlan', id: planId, from, data: { ...from, name: newName } }]);
    },
    deletePlan: () => edit([{ type: 'loadPlan', id: planId, data: null }]),
  };
}

export type Planner = ReturnType<typeof usePlanner>;
