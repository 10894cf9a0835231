import {
  historyByTask,
  pickedPoints,
  toRoutePoint,
  unpackPoints,
  withLastService,
} from '@caravan/rules';
import {
  recordTypes,
  type MaintenanceTask,
  type RecordType,
  type DiaryEntry,
  type RoutePart,
  type ServiceRecord,
} from '@caravan/schema';
import type { Batches } from '../../../core/http/json-stream';
import type { ExportCursors, ExportRow } from '../infrastructure/export-cursors';
import { withDefaults } from './field-writes';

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

/** A type whose export needs its children, which sync on their own. */
interface Family {
  child: RecordType;
  order: 'version' | 'id';
  /** The data model holds the children inside their parent, and not in a section of their own. */
  isNested: boolean;
  complete: (parent: Exported, children: Batches<Exported>) => Exported | Promise<Exported>;
}

async function* tickedIds(ticks: Batches<Exported>) {
  for await (const batch of ticks) yield batch.map((tick) => tick.itemId);
}

async function* routePoints(entry: Exported, parts: Batches<Exported>) {
  for await (const batch of parts) {
    for (const part of batch) yield unpackPoints(part as RoutePart).map(toRoutePoint);
  }
  yield pickedPoints(entry.route as DiaryEntry['route'], false).map(toRoutePoint);
}

async function withNewestService(task: MaintenanceTask, services: Batches<Exported>) {
  let newest: ServiceRecord[] = [];
  for await (const batch of services) {
    const history = historyByTask([...newest, ...(batch as ServiceRecord[])]).get(task.id);
    newest = history?.slice(0, 1) ?? [];
  }
  return withLastService([task], newest)[0] ?? task;
}

const families: Partial<Record<RecordType, Family>> = {
  loadPlan: {
    child: 'loadItem',
    order: 'version',
    isNested: true,
    complete: (plan, items) => ({ ...plan, items }),
  },
  checklistRun: {
    child: 'checklistTick',
    order: 'version',
    isNested: true,
    complete: (run, ticks) => ({ ...run, tickedIds: tickedIds(ticks) }),
  },
  diaryEntry: {
    child: 'routePart',
    order: 'id',
    isNested: true,
    complete: (entry, parts) => ({ ...entry, route: routePoints(entry, parts) }),
  },
  maintenanceTask: {
    child: 'serviceRecord',
    order: 'version',
    isNested: false,
    complete: (task, services) => withNewestService(task as MaintenanceTask, services),
  },
};

const nestedTypes = Object.values(families).flatMap(({ child, isNested }) =>
  isNested ? child : [],
);

/** Live records as sections of the export, such as `caravans`. Each is read as it is written. */
export async function exportSections(cursors: ExportCursors): Promise<Record<string, Batches>> {
  async function* exported(type: RecordType, rows: Batches<ExportRow>): Batches<Exported> {
    const fields = serverFields[type]?.(cursors.ownerId);
    for await (const batch of rows) {
      yield batch.map(({ id, data, updatedAt }) => ({
        id,
        ...fields,
        ...withDefaults(type, data ?? {}),
        updatedAt,
      }));
    }
  }

  async function* section(type: RecordType): Batches<Exported> {
    const records = exported(type, cursors.all(type).batches());
    const family = families[type];
    if (!family) {
      yield* records;
      return;
    }
    const children = cursors.byParent(family.child, family.order);
    for await (const batch of records) {
      for (const parent of batch) {
        const own = children.batches(({ parentId }) => parentId === parent.id);
        yield [await family.complete(parent, exported(family.child, own))];
      }
    }
  }

  const sections: Record<string, Batches> = {};
  for (const type of recordTypes) {
    const name = irregularNames[type] ?? `${type}s`;
    if (nestedTypes.includes(type)) {
      const orphans = cursors.orphans(type);
      if (await orphans.hasMore()) sections[name] = exported(type, orphans.batches());
    } else {
      sections[name] = section(type);
    }
  }
  return sections;
}
