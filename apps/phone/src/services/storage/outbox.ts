import { depthOf } from '@caravan/schema';
import { keyOf, type LocalRecord } from './storedRecord';

/** An index of the pending records, so that finding them does not walk the store. */
export class Outbox {
  private readonly waitingByDepth: (Map<string, LocalRecord> | undefined)[] = [];
  private readonly refusedByKey = new Map<string, LocalRecord>();

  get waitingCount(): number {
    return this.waitingByDepth.reduce((count, waiting) => count + (waiting?.size ?? 0), 0);
  }

  get refused(): LocalRecord[] {
    return [...this.refusedByKey.values()];
  }

  /** Parents first: the child of a parent that is still deleted on the server would be deleted. */
  *waiting(): Generator<LocalRecord> {
    for (const waiting of this.waitingByDepth) yield* waiting?.values() ?? [];
  }

  note(record: LocalRecord): void {
    const key = keyOf(record.type, record.id);
    const waiting = (this.waitingByDepth[depthOf(record.type)] ??= new Map());
    waiting.delete(key);
    this.refusedByKey.delete(key);
    if (record.pending)
      (record.refusal === undefined ? waiting : this.refusedByKey).set(key, record);
  }
}
