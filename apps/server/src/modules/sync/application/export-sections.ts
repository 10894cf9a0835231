import { routeOf, toRoutePoint, withLastService } from '@caravan/rules';
import {
  recordTypes,
  type MaintenanceTask,
  type RecordType,
  type RoutePart,
  type ServiceRecord,
} from '@caravan/schema';
import type { RecordRow } from '../infrastructure/records.repository';

type Exported = Record<string, unknown>;

const irregularNames: Partial<Record<RecordType, string>> = {
  settings: 'settings',
  diaryEntry: 'diaryEntries',
  savedPitch: 'savedPitches',
};

/** Fields that the data model has and a synced record leaves to the server. */
const serverFields: Partial<Record<RecordType, (ownerId: string) => Exported>> = {
  caravan: (ownerId) => ({ ownerId, deleted: false }),
  checklistItem: (ownerId) => ({ ownerId }),
  trip: (ownerId) => ({ ownerId, shared: false, hidden: false }),
};

/** Children that sync on their own, and that the data model holds inside their parent. */
const nestings: {
  parent: RecordType;
  child: RecordType;
  field: string;
  values: (children: Exported[], parent: Exported) => unknown[];
}[] = [
  { parent: 'loadPlan', child: 'loadItem', field: 'items', values: (items) => items },
  {
    parent: 'checklistRun',
    child: 'checklistTick',
    field: 'tickedIds',
    values: (ticks) => ticks.map((tick) => tick.itemId),
  },
  {
    parent: 'diaryEntry',
    child: 'routePart',
    field: 'route',
    values: (parts, entry) => routeOf(entry, parts as RoutePart[]).map(toRoutePoint),
  },
];

/** Live records as sections of the export, such as `caravans` and `loadPlans`. */
export function exportSections(ownerId: string, rows: readonly RecordRow[]): Exported {
  const nested = new Map<string, Exported[]>();
  for (const { type, id } of rows) {
    for (const { parent, child } of nestings) if (parent === type) nested.set(child + id, []);
  }

  const sections = new Map(recordTypes.map((type) => [type, [] as Exported[]]));
  for (const { type, id, parentId, data, updatedAt } of rows) {
    // A child whose parent has not arrived yet stays in a section of its own.
    const home = nested.get(type + (parentId ?? '')) ?? sections.get(type);
    home?.push({ id, ...serverFields[type]?.(ownerId), ...data, updatedAt });
  }
  for (const { parent, child, field, values } of nestings) {
    for (const record of sections.get(parent) ?? []) {
      record[field] = values(nested.get(child + String(record.id)) ?? [], record);
    }
    if (sections.get(child)?.length === 0) sections.delete(child);
  }
  const tasks = sections.get('maintenanceTask') as MaintenanceTask[];
  const services = sections.get('serviceRecord') as ServiceRecord[];
  sections.set('maintenanceTask', withLastService(tasks, services));
  return Object.fromEntries(
    [...sections].map(([type, records]) => [irregularNames[type] ?? `${type}s`, records]),
  );
}
