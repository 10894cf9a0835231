import {
  parentIdOf,
  recordParents,
  type Entity,
  type RecordInput,
  type RecordType,
} from '@caravan/schema';
import { useRef, useState } from 'react';
import { i18n } from '@/i18n';
import { changeRecords, dataOf, liveData, newId, type RecordChange } from '@/store/records';
import { confirm } from '../confirm';

/** A record's parent, that one's parent and so on, as they are now. */
function ancestorsOf(type: RecordType, parentId: string | undefined): RecordChange[] {
  const parentType = recordParents[type]?.type;
  const data = parentType && parentId && liveData(parentType, parentId);
  if (!data) return [];
  const parent = { type: parentType, id: parentId, data } as RecordChange;
  return [...ancestorsOf(parentType, parentIdOf(parentType, data)), parent];
}

/** Asks whether to save what another device has deleted meanwhile. */
export const confirmRevival = () =>
  confirm(i18n.t('sync.deletedMeanwhile', { returnObjects: true }));

const isGone = ({ type, id }: Pick<RecordChange, 'type' | 'id'>) => !liveData(type, id);

/**
 * Saves what a form has changed since it opened on `record`, together with `more`. Without a record
 * it makes a new one, under `parentId` if it has a parent. If either was deleted meanwhile the user
 * is asked. Saving resolves to the id, or to undefined if the user declines.
 */
export function useSaveEdits<Type extends RecordType>(
  type: Type,
  record: Entity<Type> | undefined,
  parentId = record && parentIdOf(type, record),
) {
  const [{ id, ancestors }] = useState(() => ({
    id: record?.id ?? newId(),
    ancestors: ancestorsOf(type, parentId),
  }));
  const seen = useRef<object | undefined>(record && dataOf(record));

  return async (
    fields: Partial<RecordInput<Type>>,
    more: (id: string) => readonly RecordChange[] = () => [],
  ): Promise<string | undefined> => {
    const opened = seen.current;
    const wasDeleted = (opened && isGone({ type, id })) || ancestors.some(isGone);
    if (wasDeleted && !(await confirmRevival())) return undefined;
    const data = { ...opened, ...fields };
    const from = isGone({ type, id }) ? undefined : opened;
    const edit = { type, id, data, from } as RecordChange;
    changeRecords([...ancestors.filter(isGone), edit, ...more(id)]);
    seen.current = data;
    return id;
  };
}
