import { parentIdOf, type Entity, type RecordType } from '@caravan/schema';
import { useAppSelector } from '@/store';
import { findIn } from '@/store/recordTable';

/** Every live record of a type, oldest first. */
export function useRecords<Type extends RecordType>(type: Type): readonly Entity<Type>[] {
  return useAppSelector((state) => state.records.tables[type]);
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): Entity<Type> | undefined {
  return useAppSelector((state) =>
    id === undefined ? undefined : findIn<Entity<Type>>(state.records.tables[type], id),
  );
}

/** The records of a type that belong to one parent, oldest first. */
export function useChildRecords<Type extends RecordType>(
  type: Type,
  parentId: string | undefined,
): Entity<Type>[] {
  return useRecords(type).filter((record) => parentIdOf(type, record) === parentId);
}
