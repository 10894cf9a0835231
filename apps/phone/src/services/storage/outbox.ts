import { depthOf, parentTypes, recordTypes } from '@caravan/schema';
import { keyOf, type LocalRecord } from './storedRecord';

const deepest = Math.max(...recordTypes.map(depthOf));

/** A parent's deletion goes after its children's, as the server rescues those that are left. */
const turnOf = ({ type, data }: LocalRecord) =>
  parentTypes.has(type) && !data ? 2 * deepest - depthOf(type) : depthOf(type);

/** An index of the pending records, so that finding them does not walk the store. */
export class Outbox {
  private readonly waitingByTurn: (Map<string, LocalRecord> | undefined)[] = [];
  private readonly refusedByKey = new Map<string, LocalRecord>();

  get waitingCount(): number {
    return this.waitingByTurn.reduce((count, waiting) => count + (waiting?.size ?? 0), 0);
  }

  get refused(): LocalRecord[] {
    return [...this.refusedByKey.values()];
  }

  /** Parents first: the child of a parent that is still deleted on the server would be deleted. */
  *waiting(): Generator<LocalRecord> {
    for (const waiting of this.waitingByTurn) yield* waiting?.values() ?? [];
  }

  note(record: LocalRecord): void {
    const key = keyOf(record.type, record.id);
    for (const waiting of this.waitingByTurn) waiting?.delete(key);
    const waiting = (this.waitingByTurn[turnOf(record)] ??= new Map());
    this.refusedByKey.delete(key);
    if (record.pending)
      (record.refusal === undefined ? waiting : this.refusedByKey).set(key, record);
  }
}
