import { parentIdOf, type Entity, type RecordType } from '@caravan/schema';
import { useMemo } from 'react';
import { useAppSelector } from '../store';

/** Every live record of a type, oldest first. */
export function useRecords<Type extends RecordType>(type: Type): Entity<Type>[] {
  const table = useAppSelector((state) => state.records.tables[type]);
  return useMemo(
    () => Object.values<Entity<Type>>(table).sort((a, b) => (a.id < b.id ? -1 : 1)),
    [table],
  );
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): Entity<Type> | undefined {
  return useAppSelector((state) => (id === undefined ? undefined : state.records.tables[type][id]));
}

/** The records of a type that belong to one parent, oldest first. */
export function useChildRecords<Type extends RecordType>(
  type: Type,
  parentId: string | undefined,
): Entity<Type>[] {
  const records = useRecords(type);
  return useMemo(
    () => records.filter((record) => parentIdOf(type, record) === parentId),
    [records, type, parentId],
  );
}
