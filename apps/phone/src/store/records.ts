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

export function changeRecords(changes: readonly RecordChange[]): void {
  accountStorage().records.change(changes);
}

export function seedRecords(defaults: readonly RecordChange[]): void {
  accountStorage().records.seed(defaults);
}

/** Creates or replaces a record, and returns its id. */
export function saveRecord<Type extends RecordType>(
  type: Type,
  data: RecordInput<Type>,
  id = newId(),
): string {
  changeRecords([{ type, id, data } as RecordChange]);
  return id;
}

/** Changes some fields of the record's newest version. A deleted record stays deleted. */
export function updateRecord<Type extends RecordType>(
  type: Type,
  id: string,
  fields: Partial<RecordInput<Type>>,
): void {
  const data = accountStorage().records.get(type, id)?.data;
  if (data) changeRecords([{ type, id, data: { ...data, ...fields } } as RecordChange]);
}

export function deleteRecord(type: RecordType, id: string): void {
  changeRecords([{ type, id, data: null }]);
}
