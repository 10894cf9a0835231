import type { RecordData, RecordType } from './registry';

type Field<Data> = keyof Data & string;

/** How two edits that were made apart merge. Where nothing is said, each field's newest wins. */
export interface MergeRules<Data = Record<string, unknown>> {
  /** A number of things: its changes add up, and at zero the record is deleted. */
  counter?: {
    field: Field<Data>;
    most: number;
    /** The fields that say where the things are. They merge together. */
    where: Field<Data>[];
    /** Of two places, one that loads the caravan stands. */
    isAboard: (data: Data) => boolean;
  };
  /** Of two values the greater stands, and the user is told. */
  masses?: Field<Data>[];
  /** Of two values the lower stands, and the user is told. */
  limits?: Field<Data>[];
  /** Each group comes whole from one edit. Its first mass or limit that differs decides which. */
  together?: Field<Data>[][];
  /** Sets, maps and lists of fixed length, which merge member by member. */
  byMember?: Field<Data>[];
}

const declared: { [Type in RecordType]?: MergeRules<RecordData<Type>> } = {
  caravan: {
    masses: ['emptyTongueKg', 'emptyMassKg'],
    limits: ['gvmKg', 'carMaxTongueKg', 'couplingMaxTongueKg', 'axleLimitKg'],
    together: [
      ['emptyTongueKg', 'measurement'],
      ['templateId', 'layout'],
      ['region', 'country'],
    ],
    byMember: ['zones', 'estimates', 'towCar'],
  },
  fitting: { masses: ['massKg', 'usual'], limits: ['limitKg'], together: [['spot', 'xMm', 'yMm']] },
  car: {
    masses: ['emptyMassKg', 'emptyRearAxleKg'],
    limits: ['gvmKg', 'trainLimitKg', 'towingLimitKg', 'maxTongueKg', 'rearAxleLimitKg'],
    together: [['emptyMassKg', 'includesDriver']],
  },
  loadPlan: { masses: ['levels'], byMember: ['levels', 'keptTanks'] },
  loadItem: {
    counter: {
      field: 'qty',
      most: 99,
      where: ['zone', 'place', 'advisedToTail'],
      isAboard: ({ place }) => place !== 'car' && place !== 'home',
    },
    masses: ['massKg'],
    together: [['pinned', 'placement']],
    byMember: ['declined'],
  },
  maintenanceTask: { together: [['lastDoneAt', 'lastDoneKm']] },
  checklistItem: { together: [['text', 'defaultKey']] },
  checklistRun: { byMember: ['closedWith'] },
  diaryEntry: { together: [['pitchId', 'pitch']], byMember: ['photoKeys'] },
  plannedStay: { together: [['arrival', 'departure']] },
  trip: { together: [['startDate', 'endDate']] },
};

export const mergeRulesOf = (type: RecordType) => (declared[type] ?? {}) as MergeRules;
