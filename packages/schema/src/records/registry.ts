import type { z } from 'zod';
import { carSchema } from './car';
import { caravanSchema } from './caravan';
import { checklistItemSchema, checklistRunSchema, checklistTickSchema } from './checklist';
import { diaryEntrySchema, routePartSchema, tripSchema } from './diary';
import { diaryEntryVersionSchema, keptRoutePartSchema } from './diary-version';
import { fittingSchema } from './fitting';
import { loadItemSchema, loadPlanSchema } from './load';
import { maintenanceTaskSchema, serviceRecordSchema } from './maintenance';
import { mergeNoteSchema } from './merge-note';
import { pitchListSchema, plannedStaySchema, savedPitchSchema } from './saved-pitch';
import { settingsSchema } from './settings';
import { weighingSchema } from './weighing';

/** Every kind of personal record. An entry here is stored, synced, exported and erased. */
export const recordSchemas = {
  settings: settingsSchema,
  caravan: caravanSchema,
  fitting: fittingSchema,
  weighing: weighingSchema,
  car: carSchema,
  loadPlan: loadPlanSchema,
  loadItem: loadItemSchema,
  maintenanceTask: maintenanceTaskSchema,
  serviceRecord: serviceRecordSchema,
  checklistItem: checklistItemSchema,
  checklistRun: checklistRunSchema,
  checklistTick: checklistTickSchema,
  trip: tripSchema,
  diaryEntry: diaryEntrySchema,
  diaryEntryVersion: diaryEntryVersionSchema,
  routePart: routePartSchema,
  keptRoutePart: keptRoutePartSchema,
  savedPitch: savedPitchSchema,
  pitchList: pitchListSchema,
  plannedStay: plannedStaySchema,
  mergeNote: mergeNoteSchema,
};

export type RecordType = keyof typeof recordSchemas;
export const recordTypes = Object.keys(recordSchemas) as RecordType[];

export type RecordData<Type extends RecordType> = z.output<(typeof recordSchemas)[Type]>;
export type RecordInput<Type extends RecordType> = z.input<(typeof recordSchemas)[Type]>;

/** A live record as screens see it. */
export type Entity<Type extends RecordType> = RecordData<Type> & { id: string; updatedAt: string };

/** Deleting a parent deletes its children. `field` holds the parent's id and never changes. */
export const recordParents: {
  [Type in RecordType]?: { type: RecordType; field: keyof RecordData<Type> & string };
} = {
  fitting: { type: 'caravan', field: 'caravanId' },
  weighing: { type: 'caravan', field: 'caravanId' },
  loadPlan: { type: 'caravan', field: 'caravanId' },
  loadItem: { type: 'loadPlan', field: 'planId' },
  maintenanceTask: { type: 'caravan', field: 'caravanId' },
  serviceRecord: { type: 'maintenanceTask', field: 'taskId' },
  checklistTick: { type: 'checklistRun', field: 'runId' },
  diaryEntry: { type: 'trip', field: 'tripId' },
  diaryEntryVersion: { type: 'trip', field: 'tripId' },
  routePart: { type: 'diaryEntry', field: 'entryId' },
  keptRoutePart: { type: 'trip', field: 'tripId' },
  plannedStay: { type: 'pitchList', field: 'listId' },
};

export const parentTypes = new Set(Object.values(recordParents).map(({ type }) => type));

/** The id of the record's parent, if its type has one. */
export function parentIdOf(type: RecordType, data: object): string | undefined {
  const parent = recordParents[type];
  return parent && (data as Record<string, string>)[parent.field];
}

/** How many ancestors a record of this type has. Sync handles parents first. */
export function depthOf(type: RecordType): number {
  const parent = recordParents[type];
  return parent ? depthOf(parent.type) + 1 : 0;
}

/**
 * What is added to one of these out of sight of its deletion moves to a copy of it. A caravan is not
 * among them: a copy without its fittings and weighings would read light.
 */
export const rescuingTypes: readonly RecordType[] = [
  'trip',
  'loadPlan',
  'pitchList',
  'maintenanceTask',
];

/** Types that are switched on and off under a derived id, where deleting only means "off". */
export const switchTypes: readonly RecordType[] = ['checklistTick', 'savedPitch', 'plannedStay'];

export type Caravan = Entity<'caravan'>;
export type Fitting = Entity<'fitting'>;
export type Weighing = Entity<'weighing'>;
export type Car = Entity<'car'>;
export type LoadItem = Entity<'loadItem'>;
export type MaintenanceTask = Entity<'maintenanceTask'>;
export type ServiceRecord = Entity<'serviceRecord'>;
export type ChecklistItem = Entity<'checklistItem'>;
export type Trip = Entity<'trip'>;
export type DiaryEntry = Entity<'diaryEntry'>;
export type RoutePart = Entity<'routePart'>;
export type ChecklistRun = Entity<'checklistRun'>;
