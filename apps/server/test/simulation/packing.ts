import { changePart } from '@caravan/rules';
import * as make from '../sync-records';

const isAboard = ({ place }) => place !== 'car' && place !== 'home';
const count = (rows) => rows.reduce((sum, { qty }) => sum + qty, 0);
const places = [
  ...['Z1', 'Z3', 'Z5'].map((zone) => ({ zone, place: 'caravan' })),
  ...['rearRack', 'car', 'home'].map((place) => ({ place })),
];
/** Pegs are only taken from their big heap, so their count must come out exact. */
const stock = { bike: 1, crate: 3, peg: 60 };
const heap = 20;

/** Three people pack one plan. The ledger adds up what each of them saw their actions do. */
export class Packing {
  private readonly ledger = Object.fromEntries(
    Object.entries(stock).map(([name, qty]) => [name, { total: qty, aboard: qty, taken: 0 }]),
  );
  private readonly corrections = [];
  private readonly undoable = new Map();
  private massKg = 10;

  constructor(
    private readonly world,
    private readonly plan,
  ) {}

  firstItems() {
    return Object.entries(stock).map(([name, qty]) => this.newItem(name, qty));
  }

  async act(device) {
    const rows = this.rowsIn(device.records.all());
    // Mostly the same few, so that the devices get in each other's way.
    const row = this.world.pick(this.world.pick([rows, rows.slice(0, 3), rows.slice(1, 2)]));
    const steps = this.undoable.get(device) ?? [];
    this.undoable.set(device, steps);
    const kind = this.world.pick([
      'add',
      'new',
      'remove',
      'split',
      'split',
      'move',
      'weigh',
      'pack',
      'undo',
    ]);
    const changes = kind === 'undo' ? steps.pop() : row && this.changesOf(kind, row);
    const undo = changes && (await device.edit(changes));
    if (!undo) return;
    this.world.count(`load: ${kind}`);
    if (kind === 'weigh') this.corrections.push({ ...row, massKg: this.massKg });
    else if (kind !== 'undo') steps.push(undo);
    this.book(undo, kind === 'undo' || kind === 'remove');
  }

  expectNothingLighter(final) {
    for (const [name, { total, aboard, taken }] of Object.entries(this.ledger)) {
      const rows = this.rowsIn(final).filter((row) => row.name === name);
      if (name === 'peg') expect(count(rows)).toBe(total);
      expect(count(rows)).toBeGreaterThanOrEqual(total);
      expect(count(rows.filter(isAboard))).toBeGreaterThanOrEqual(aboard);
      for (const { qty, massKg } of this.corrections.filter((row) => row.name === name)) {
        const corrected = count(rows.filter((row) => row.massKg >= massKg));
        expect(corrected).toBeGreaterThanOrEqual(Math.min(qty - taken, 1));
      }
    }
  }

  private changesOf(kind, row) {
    const { id, ...from } = row;
    const edit = (fields) => ({
      type: 'loadItem',
      id,
      from,
      data: fields && { ...from, ...fields },
    });
    const qty = this.world.pick([1, 2]);
    if (kind === 'new') return [this.newItem(row.name, qty)];
    if (kind === 'move') return [edit(this.world.pick(places))];
    if (kind === 'weigh') return [edit({ massKg: ++this.massKg })];
    if (kind === 'pack') return [edit({ packed: !row.packed })];
    if (row.name === 'peg' && row.qty < heap) return undefined;
    if (kind === 'add') return [edit({ qty: row.qty + qty })];
    if (kind === 'remove') return [edit(row.qty > qty ? { qty: row.qty - qty } : null)];
    return changePart(row, qty, this.world.pick(places), () => this.world.newId()).map(
      ({ id: partId, ...data }) => ({ type: 'loadItem', id: partId, data }),
    );
  }

  /** Things that were moved aboard are not counted, as another device may have moved them too. */
  private book(undo, takesAway) {
    const [before, after] = ['data', 'from'].map((side) =>
      undo.flatMap((step) => step[side] ?? []),
    );
    if (before.length + after.length === 0) return;
    const entry = this.ledger[[...before, ...after][0].name];
    const added = count(after) - count(before);
    entry.total += added;
    const addedAboard = count(after.filter(isAboard)) - count(before.filter(isAboard));
    entry.aboard += Math.min(addedAboard, Math.max(added, 0));
    for (const { data, from } of takesAway ? undo : [])
      entry.taken += Math.max(0, (data?.qty ?? 0) - (from?.qty ?? 0));
  }

  private newItem(name, qty) {
    const { type, data } = make.item(this.plan, name);
    return { type, id: this.world.newId(), data: { ...data, massKg: 10, qty } };
  }

  private rowsIn(records) {
    return records
      .filter(({ type, data }) => type === 'loadItem' && data?.planId === this.plan.id)
      .map(({ id, data }) => ({ id, ...data }));
  }
}
