import { recordTypes } from '@caravan/schema';
import { LocalRecords } from '../../../phone/src/services/storage/localRecords';
import { SyncState } from '../../../phone/src/services/storage/syncState';
import { WriteQueue } from '../../../phone/src/services/storage/writeQueue';
import { SyncEngine } from '../../../phone/src/services/sync/syncEngine';

const never = () => new Promise(() => undefined);

/** The phone's own storage and sync code, on a disk in memory and a clock of its own. */
export class Device {
  disk = new Map();
  /** The app dies in place of this write, counted from now. */
  writesUntilCrash = Infinity;
  records;
  private run;

  constructor(
    public name,
    public clockOffsetMs,
    private readonly network,
  ) {}

  async start() {
    const run = { isDead: false };
    run.death = new Promise((resolve) => (run.die = () => resolve((run.isDead = true))));
    this.writesUntilCrash = Infinity;
    const storage = {
      getAllKeys: async () => [...this.disk.keys()],
      getMany: async (keys) =>
        Object.fromEntries(keys.map((key) => [key, this.disk.get(key) ?? null])),
      setMany: async (entries) => {
        if (--this.writesUntilCrash <= 0) run.die();
        if (run.isDead) await never();
        for (const [key, value] of Object.entries(entries)) this.disk.set(key, value);
      },
    };
    const queue = new WriteQueue(storage, () => undefined);
    const records = new LocalRecords(storage, queue, () => Date.now() + this.clockOffsetMs);
    const syncState = new SyncState(storage, queue);
    await syncState.load();
    syncState.change({ deviceId: this.name });
    await queue.settled();
    expect(await records.load(recordTypes, await storage.getAllKeys())).toBe(0);

    const server = {
      push: (request) => (run.isDead ? never() : this.network.carry(this, 'push', request)),
      pull: (since) => (run.isDead ? never() : this.network.carry(this, 'pull', since)),
    };
    this.records = records;
    this.run = Object.assign(run, {
      queue,
      engine: new SyncEngine({ records, queue, syncState }, server),
    });
  }

  /** The changes that undo it, or false if the app died before the edit was on the disk. */
  async edit(changes) {
    if (this.run.isDead) return false;
    const undo = this.records.change(changes);
    await Promise.race([this.run.queue.settled(), this.run.death]);
    return !this.run.isDead && undo;
  }

  /** Rejects like the engine, and starts the app again if it died. */
  async sync() {
    const { engine, queue, death } = this.run;
    try {
      await Promise.race([engine.sync().finally(() => queue.settled()), death]);
    } finally {
      await this.network.idle();
      if (this.run.isDead) await this.start();
      this.writesUntilCrash = Infinity;
    }
  }
}
