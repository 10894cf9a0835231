import { depthOf } from '@caravan/schema';
import { keyOf, type LocalRecord } from './storedRecord';

/** A trip's deletion goes after its entries', as the server rescues those that are left. */
const turnOf = ({ type, data }: LocalRecord) =>
  type === 'trip' && !data ? depthOf('routePart') + 1 : depthOf(type);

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
