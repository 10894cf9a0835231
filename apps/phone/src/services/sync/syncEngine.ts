import { isSameRevision } from '@caravan/rules';
import {
  readRecordData,
  recordTypes,
  syncLimits,
  withUnknownFields,
  type PullReply,
  type PushedRecord,
  type PushReply,
  type PushRequest,
  type PushResult,
  type SyncedRecord,
} from '@caravan/schema';
import type { LocalRecord, LocalRecords } from '../storage/localRecords';
import type { SyncState } from '../storage/syncState';
import type { WriteQueue } from '../storage/writeQueue';
import { dataForOrphans, noteOnRemoval, parentToRescue } from './deletions';
import { keepRouteIfOverruled } from './keptRoute';
import { noteIfRepacked } from './repacked';

export interface SyncServer {
  push(request: PushRequest): Promise<PushReply>;
  pull(since: string | undefined): Promise<PullReply>;
}

interface Storage {
  records: LocalRecords;
  queue: WriteQueue;
  syncState: SyncState;
}

/** Small enough to get through on a weak signal, and under a proxy's usual 1 MB. */
const charactersPerPush = 250_000;

function toPushed(record: LocalRecord, records: LocalRecords): PushedRecord {
  const { type, id, updatedAt, data, unknown, base, edit } = record;
  const whole = { type, id, updatedAt, deleted: !data, data: withUnknownFields(data, unknown) };
  // A resent record is no new edit. Without a base it wins only where it is the newest.
  if (record.isResent) return whole;
  return { base, edit, parent: parentToRescue(records, record), ...whole };
}

const revisionOf = ({ updatedAt, deviceId }: SyncedRecord) => ({ updatedAt, deviceId });

/**
 * Exchanges records with the server, one request at a time. The app may end between any two
 * writes, so each step waits until the one that it relies on is on the device.
 */
export class SyncEngine {
  private readonly records: LocalRecords;
  private readonly queue: WriteQueue;
  private readonly state: SyncState;
  private unannounced: LocalRecord[] = [];

  constructor(
    storage: Storage,
    private readonly server: SyncServer,
    /** Queues whatever else a restored server may have lost. */
    private readonly onRestart?: () => Promise<void>,
  ) {
    this.records = storage.records;
    this.queue = storage.queue;
    this.state = storage.syncState;
  }

  /** One exchange. Rejects if a request fails, and leaves whatever is unsent in the outbox. */
  async sync(): Promise<void> {
    // A push that keeps failing must not keep the other devices' work away.
    await this.push().finally(() => this.pull());
    await this.push();
  }

  retryRefused(): void {
    for (const record of this.records.outbox.refused) {
      this.records.keep({ ...record, refusal: undefined });
    }
  }

  private async push(): Promise<void> {
    for (let batch = this.nextBatch(); batch.length > 0; batch = this.nextBatch()) {
      const pushed = batch.map((record) => toPushed(record, this.records));
      // The server must not learn a stamp that this device could forget and use again.
      await this.queue.settled();
      const { deviceId, cursor: since } = this.state.current;
      const { results, cursor } = await this.server.push({ deviceId, since, records: pushed });
      if (results.length !== batch.length) throw new Error('The server did not answer each record');
      // Before the acknowledgements, or a restore that loses this push could go unnoticed.
      this.state.change({ cursor });
      await this.queue.settled();
      batch.forEach((sent, index) => this.acknowledge(sent, results[index]));
      this.announce();
    }
  }

  private nextBatch(): LocalRecord[] {
    const batch: LocalRecord[] = [];
    let characters = 0;
    for (const record of this.records.outbox.waiting()) {
      characters += JSON.stringify([
        record.data,
        record.edit,
        parentToRescue(this.records, record),
      ]).length;
      if (batch.length > 0 && characters > charactersPerPush) break;
      if (batch.push(record) === syncLimits.recordsPerPush) break;
    }
    return batch;
  }

  private acknowledge(sent: LocalRecord, result: PushResult | undefined): void {
    const current = this.records.get(sent.type, sent.id);
    if (!current || !result) return;
    if (result.status === 'superseded') keepRouteIfOverruled(this.records, result.record);
    if (current !== sent) {
      // Edited while in flight: it stays queued. The server knows how much of an `edit` it has.
      if (result.status === 'accepted' && !current.edit)
        this.records.keep({ ...current, base: revisionOf(result.record) });
    } else if (result.status === 'refused') {
      this.records.keep({ ...current, refusal: result.message });
    } else if (!this.adopt(result.record)) {
      // The winner needs a later release of the app. Until then this version is only shown.
      this.records.keep({ ...current, pending: false, edit: undefined });
      this.adopt(result.record);
    }
  }

  private async pull(): Promise<void> {
    let announced = 0;
    try {
      for (let more = true; more;) {
        const page = await this.server.pull(this.state.current.cursor);
        more = page.more;
        if (page.restarted) await this.offerEverythingAgain();
        for (const record of page.records) this.receive(record);
        // Each announcement copies the screens' tables, so a long pull makes ever fewer of them.
        if (this.unannounced.length > announced) announced += this.announce();
        if (page.cursor === this.state.current.cursor) break;
        await this.queue.settled();
        this.state.change({ cursor: page.cursor });
      }
    } finally {
      this.announce();
    }
    if (!this.state.current.hasPulled) this.state.change({ hasPulled: true });
  }

  private async offerEverythingAgain(): Promise<void> {
    await this.onRestart?.();
    for (const record of this.records.all()) {
      if (!record.pending) this.records.keep({ ...record, pending: true, isResent: true });
    }
  }

  /** A pending record stays as it is: its push brings back the winner. */
  private receive(record: SyncedRecord): void {
    const local = this.records.get(record.type, record.id);
    keepRouteIfOverruled(this.records, record);
    const needsNoResending = local?.isResent && local.base && isSameRevision(local.base, record);
    if (!local?.pending || needsNoResending) this.adopt(record);
  }

  /** False if this release of the app cannot read the record. */
  private adopt(record: SyncedRecord): boolean {
    const { type, id, updatedAt, data } = record;
    const local = this.records.get(type, id);
    const version = {
      type,
      id,
      updatedAt,
      data,
      pending: false,
      base: revisionOf(record),
      ownStamp: local?.ownStamp,
      deletedData: local && !data ? dataForOrphans(this.records, local) : undefined,
    };
    const content = recordTypes.includes(type) && (data ? readRecordData(type, data) : { data });
    if (!content) {
      this.records.keepOnDevice(version);
      return false;
    }
    const readable = { ...version, ...content };
    noteIfRepacked(this.records, readable);
    const note = local && !data && noteOnRemoval(this.records, local);
    if (note) {
      this.records.keep(note);
      this.unannounced.push(note);
    }
    this.records.keep(readable);
    if (
      local?.updatedAt !== updatedAt ||
      JSON.stringify(local.data) !== JSON.stringify(readable.data)
    ) {
      this.unannounced.push(readable);
    }
    return true;
  }

  private announce(): number {
    const changed = this.unannounced;
    this.unannounced = [];
    this.records.announce(changed);
    return changed.length;
  }
}
