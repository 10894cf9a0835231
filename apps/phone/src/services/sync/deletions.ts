// What a device does about records that another one has deleted.
import { noteOn, type Fields } from '@caravan/rules';
import { oldestStamp, parentIdOf, rackCodes, recordParents, rescuingTypes } from '@caravan/schema';
import type { RecordType } from '@caravan/schema';
import { v5 } from 'uuid';
import type { LocalRecord, LocalRecords } from '../storage/localRecords';

/** Every plan's figures rest on these, and no plan lists them. */
const groundTypes: readonly RecordType[] = ['car', 'fitting', 'weighing'];

function parentOf(records: LocalRecords, { type, data }: LocalRecord): LocalRecord | undefined {
  const parent = recordParents[type];
  return parent && data ? records.get(parent.type, String(data[parent.field])) : undefined;
}

/** What the server makes a copy from, should the record's parent turn out to be deleted. */
export function parentToRescue(records: LocalRecords, record: LocalRecord): Fields | undefined {
  const parent = parentOf(records, record);
  if (!parent || !rescuingTypes.includes(parent.type)) return undefined;
  return parent.data ?? parent.deletedData;
}

/** The data of a deleted parent, if children of it have yet to be sent. */
export function dataForOrphans(records: LocalRecords, parent: LocalRecord): Fields | undefined {
  if (!rescuingTypes.includes(parent.type)) return undefined;
  for (const { type, data } of records.outbox.waiting())
    if (data && parentIdOf(type, data) === parent.id) return parent.data ?? parent.deletedData;
  return undefined;
}

/** The note is never sent, since the device that deleted the record knows. */
export function noteOnRemoval(
  records: LocalRecords,
  removed: LocalRecord,
): LocalRecord | undefined {
  const { type, id, data, base } = removed;
  if (!data || !base || !groundTypes.includes(type) || parentOf(records, removed)?.data === null)
    return undefined;
  return {
    ...{ type: 'mergeNote', id: v5('removed', id), updatedAt: oldestStamp },
    data: noteOn(id, data, {
      reason: 'removed',
      field: rackCodes.some((code) => code === data.kind) ? 'rack' : type,
    }),
    pending: false,
    base: null,
  };
}
