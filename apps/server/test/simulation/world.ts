import { randomUUID } from 'node:crypto';
import { parentIdOf, pushRequestSchema, readRecordData } from '@caravan/schema';
import { eq } from 'drizzle-orm';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { users } from '../../src/core/database/users.table';
import { SyncService } from '../../src/modules/sync/application/sync.service';
import { records, syncCommits } from '../../src/modules/sync/infrastructure/sync.table';
import * as make from '../sync-records';
import { Device } from './device';
import { Forms } from './forms';
import { History } from './history';
import { Packing } from './packing';

const hourMs = 3_600_000;
const overTheWire = (value) => value && JSON.parse(JSON.stringify(value));
class Lost extends Error {}

const markField = {
  caravan: 'name',
  loadPlan: 'name',
  loadItem: 'name',
  trip: 'title',
  diaryEntry: 'text',
};
const childOf = { caravan: make.plan, loadPlan: make.item, trip: make.entry };

/** One account, three devices and a bad network. `tally` counts what happened to them. */
export class World {
  nowMs = Date.UTC(2027, 5, 1);
  private readonly history = new History();
  private readonly delayedPushes = [];
  private readonly undoable = new Map();
  private readonly random;
  private readonly sync;
  private devices;
  private forms;
  private packing;
  /** The caravan and plan of `forms` and `packing`, which nobody deletes. */
  private reserved;
  private ownerId;
  private serial = 0;
  private isStormy = false;
  private inFlight = Promise.resolve();

  constructor(
    private readonly server,
    seed,
    private readonly tally,
  ) {
    const generator = xoroshiro128plus(seed);
    generator.jump();
    this.random = () => uniformFloat64(generator);
    this.sync = server.app.get(SyncService);
  }

  async play({ steps, withRestore }) {
    const account = { email: `${randomUUID()}@example.com`, displayName: 'Camper' };
    [{ id: this.ownerId }] = await this.server.orm.insert(users).values(account).returning();
    this.devices = ['phone', 'tablet', 'spare'].map(
      (name) => new Device(name, this.clockOffset(), this),
    );
    for (const device of this.devices) await device.start();
    const [van, journey] = [make.caravan(), make.trip()].map((record) => this.fresh(record));
    const summer = this.fresh(make.plan(van));
    const rest = [make.item(summer), make.entry(journey)].map((record) => this.fresh(record));
    for (const record of [van, journey, summer, ...rest]) await this.edit(this.devices[0], record);
    const packed = this.fresh(make.caravan());
    const plan = this.fresh(make.plan(packed));
    this.reserved = [packed.id, plan.id];
    this.forms = new Forms(this, packed, plan);
    this.packing = new Packing(this, plan);
    await this.devices[0].edit([...this.forms.records, plan, ...this.packing.firstItems()]);
    for (const device of this.devices) await device.sync();

    this.isStormy = true;
    let backup;
    for (let step = 0; step < steps; step++) {
      if (withRestore && step === Math.floor(steps / 4)) backup = await this.backUp();
      if (withRestore && step === Math.floor((steps * 3) / 4)) await this.restore(backup);
      await this.step(this.pick(this.devices));
    }
    this.isStormy = false;
    while (this.delayedPushes.length > 0) await this.serve('push', this.delayedPushes.pop());
    for (const device of [...this.devices, ...this.devices]) await device.sync();
    await this.judge(withRestore);
  }

  carry(device, kind, request) {
    const carried = this.throughTheStorm(device, kind, overTheWire(request));
    this.inFlight = carried.catch(() => undefined);
    return carried;
  }

  idle() {
    return this.inFlight;
  }

  private async throughTheStorm(device, kind, request) {
    if (kind === 'push' && this.happens('delayed pushes', 0.2)) this.delayedPushes.push(request);
    if (this.happens('lost requests', 0.12)) throw new Lost();
    if (kind === 'push' && this.happens('duplicates', 0.1)) await this.serve(kind, request);
    const reply = await this.serve(kind, request);
    if (this.happens('edits in flight', 0.2)) await this.act(device);
    if (this.happens('lost replies', 0.15)) throw new Lost();
    return reply;
  }

  private async serve(kind, request) {
    const reply = await (kind === 'push'
      ? this.sync.push(this.ownerId, pushRequestSchema.parse(request), 'en')
      : this.sync.pull(this.ownerId, request));
    return overTheWire(reply);
  }

  private async step(device) {
    this.nowMs += this.pick([0, 1, 1000, 60_000, hourMs]);
    if (this.happens('clock changes', 0.05)) device.clockOffsetMs = this.clockOffset();
    if (this.delayedPushes.length > 0 && this.random() < 0.15) {
      const [late] = this.delayedPushes.splice(this.random() * this.delayedPushes.length, 1);
      await this.serve('push', late);
    }
    if (this.random() < 0.6) return this.act(device);

    if (this.happens('crashes armed', 0.25)) device.writesUntilCrash = this.pick([1, 2, 3, 4]);
    await device.sync().catch((error) => {
      if (!(error instanceof Lost)) throw error;
    });
    if (this.happens('restarts', 0.1)) await device.start();
  }

  private async act(device) {
    const subject = this.pick([this.packing, this.packing, this.forms, undefined, undefined]);
    if (subject) return subject.act(device);
    const isFree = ({ id, data }) => !this.reserved.includes(data.planId ?? id);
    const live = device.records
      .all()
      .filter((held) => held.data && held.type in markField && isFree(held));
    const target = this.pick(live);
    if (target) this.history.learn(target);
    const undo = this.undoable.get(device);
    this.undoable.delete(device);
    const roll = this.random();
    if (undo && !device.records.get(undo.type, undo.id).data && roll < 0.4) {
      await this.edit(device, this.marked(undo), { mark: undo.mark });
    } else if (!target) {
      await this.edit(device, this.fresh(make.caravan()));
    } else if (target.type in childOf && roll < 0.75) {
      await this.edit(device, this.fresh(childOf[target.type](target)));
    } else if (roll < (target.type in childOf ? 0.94 : 0.82)) {
      await this.edit(device, this.marked(target), target);
    } else {
      const mark = await this.edit(device, { ...target, data: null }, target);
      if (mark) this.undoable.set(device, { ...target, mark });
    }
  }

  private async edit(device, { type, id, data }, seen = {}) {
    const undo = await device.edit([{ type, id, data }]);
    if (!undo) return undefined;
    this.history.noteTexts(undo);
    this.count('edits');
    return this.history.add({ type, id, data }, seen);
  }

  private async judge(withRestore) {
    const held = (await this.serve('pull')).records.map((record) => ({
      ...record,
      data: record.data && readRecordData(record.type, record.data).data,
    }));
    const final = new Map(held.map((record) => [record.id, record]));
    const contentOf = (list) =>
      Object.fromEntries(list.map(({ id, updatedAt, data }) => [id, { updatedAt, data }]));
    for (const device of this.devices) {
      await device.start();
      expect(device.records.all().filter(({ pending }) => pending)).toEqual([]);
      expect(contentOf(device.records.all())).toEqual(contentOf(held));
    }
    const orphans = held.filter(
      ({ type, data }) => data && final.get(parentIdOf(type, data))?.deleted,
    );
    expect(orphans).toEqual([]);
    this.history.expectNothingVanished(final);
    // A restored server has forgotten who saw what, and falls back on the newest stamp.
    if (withRestore) return;
    this.history.expectNoEditLost(final);
    this.forms.expectEachFieldKept(final);
    this.packing.expectNothingLighter(held);
    for (const { type, data } of held) if (type === 'mergeNote') this.count(`told: ${data.reason}`);
    this.count('records in conflict', this.history.conflicts);
  }

  private async backUp() {
    const copyOf = (table) =>
      this.server.orm.select().from(table).where(eq(table.ownerId, this.ownerId));
    return [
      [records, await copyOf(records)],
      [syncCommits, await copyOf(syncCommits)],
    ];
  }

  private async restore(backup) {
    this.count('restores');
    for (const [table, rows] of backup) {
      await this.server.orm.delete(table).where(eq(table.ownerId, this.ownerId));
      await this.server.orm.insert(table).values(rows);
    }
  }

  newId() {
    return `00000000-0000-4000-8000-${String(1000 + ++this.serial).padStart(12, '0')}`;
  }

  private fresh(record) {
    return this.marked({ ...record, id: this.newId() });
  }

  private marked({ type, id, data }) {
    return { type, id, data: { ...data, [markField[type]]: `mark ${++this.serial}` } };
  }

  private clockOffset() {
    return this.pick([-9, -2, 0, 0, 3, 11]) * hourMs;
  }

  pick(options) {
    return options[Math.floor(this.random() * options.length)];
  }

  private happens(fault, chance) {
    const happens = this.isStormy && this.random() < chance;
    if (happens) this.count(fault);
    return happens;
  }

  count(name, times = 1) {
    this.tally[name] = (this.tally[name] ?? 0) + times;
  }
}
