// How screens write personal records. Each call shows at once, is kept on the device and syncs.
import type { Entity, RecordData, RecordInput, RecordType } from '@caravan/schema';
import { v5, v7 } from 'uuid';
import { accountStorage } from '@/services/storage/accountStorage';
import type { RecordChange } from '@/services/storage/localRecords';

export type { RecordChange };

/** Ids sort in the order of their making. */
export const newId = (): string => v7();

/** The same id on every device, for a record that two of them may create offline. */
export const derivedId = (ownerId: string, name: string): string => v5(name, ownerId);

export function dataOf<Type extends RecordType>({
  id,
  updatedAt,
  ...data
}: Entity<Type>): RecordData<Type> {
  return data as unknown as RecordData<Type>;
}

/** Undefined if the record is deleted or unknown. Screens read through `useRecord`. */
export function liveData(type: RecordType, id: string): object | undefined {
  return accountStorage().records.get(type, id)?.data ?? undefined;
}

/** Makes the changes as one action, and returns those that undo it. */
export function changeRecords(changes: readonly RecordChange[]): RecordChange[] {
  return accountStorage().records.change(changes);
}

export function seedRecords(defaults: readonly RecordChange[]): void {
  accountStorage().records.seed(defaults);
}

/** Creates a record, and returns its id. A form edits one through `useSaveEdits`. */
export function saveRecord<Type extends RecordType>(
  type: Type,
  data: RecordInput<Type>,
  id = newId(),
): string {
  changeRecords([{ type, id, data } as RecordChange]);
  return id;
}

/**
 * Turns a record as the user saw it into one with these fields, or with null deletes it. What has
 * changed since is kept, and a counter changes by the difference.
 */
export function editOf<Type extends RecordType>(
  type: Type,
  seen: Entity<Type>,
  fields: Partial<RecordInput<Type>> | null,
): RecordChange {
  const from = dataOf(seen);
  const data = fields && dataOf<Type>({ ...seen, ...fields });
  return { type, id: seen.id, from, data } as RecordChange;
}

/** Changes some fields of the record's newest version. A deleted record stays deleted. */
export function updateRecord<Type extends RecordType>(
  type: Type,
  id: string,
  fields: Partial<RecordInput<Type>>,
): void {
  const data = liveData(type, id);
  if (data) changeRecords([{ type, id, data: { ...data, ...fields } } as RecordChange]);
}

export function deleteRecord(type: RecordType, id: string): void {
  changeRecords([{ type, id, data: null }]);
}
