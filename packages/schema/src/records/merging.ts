import { carEntrySchema } from './car';
import { caravanEntrySchema } from './caravan';
import { tripFormSchema } from './diary';
import type { RecordData, RecordType } from './registry';

type Field<Data> = keyof Data & string;
type Member<Value> = Value extends readonly (infer One)[] ? One : Value;
type FieldsOf<Value> = Value extends object
  ? string extends keyof Value
    ? never
    : Field<Value>
  : never;
/** A field of the record, or of a member of one that merges by member. */
type Figure<Data> = Field<Data> | FieldsOf<Member<Data[keyof Data]>>;

/** How two edits that were made apart merge. Where nothing is said, each field's newest wins. */
export interface MergeRules<Data = Record<string, unknown>> {
  /** A number of things: its changes add up, and at zero the record is deleted. */
  counter?: {
    field: Field<Data>;
    most: number;
    /** The fields that say where the things are. They merge together. */
    where: Field<Data>[];
    /** A tick that holds only for the place and the number that it was made for. */
    tick: Field<Data>;
    /** Of two places, one that loads the caravan stands. */
    isAboard: (data: Data) => boolean;
  };
  /** Of two values the greater stands, and the user is told. */
  masses?: Figure<Data>[];
  /** Of two values the lower stands, and the user is told. */
  limits?: Figure<Data>[];
  /** These only rise, so of two values the greater stands. */
  readings?: Field<Data>[];
  /** Neither of two values is the safe one, so the later stands, and the user is told. */
  watched?: Figure<Data>[];
  /** Of two texts both are kept, one below the other. */
  texts?: Field<Data>[];
  /** Filling one of these in beats a deletion that had not seen it. */
  precious?: Field<Data>[];
  /** The list, among `byMember`, in which both sides may have entered the same people. */
  people?: Field<Data>;
  /** Each group comes whole from one edit. Its first mass or limit that differs decides which. */
  together?: Field<Data>[][];
  /** Maps and lists that merge member by member. A member's `id` or `code` says which it is. */
  byMember?: Field<Data>[];
  /** What the form asks of several fields at once. An edit that would break it is left out. */
  fits?: (data: Data) => boolean;
}

const declared: { [Type in RecordType]?: MergeRules<RecordData<Type>> } = {
  caravan: {
    masses: ['emptyTongueKg', 'emptyMassKg'],
    limits: [
      'gvmKg',
      'carMaxTongueKg',
      'couplingMaxTongueKg',
      'axleLimitKg',
      'included',
      'limitKg',
      'towingLimitKg',
    ],
    readings: ['odometerKm'],
    watched: ['axleToCouplingMm', 'lengthMm', 'xMm', 'yMm', 'carId', 'region', 'tyreYear'],
    together: [
      ['emptyTongueKg', 'measurement'],
      ['templateId', 'layout'],
    ],
    byMember: ['zones', 'estimates', 'towCar', 'included'],
    fits: (caravan) => caravanEntrySchema.safeParse(caravan).success,
  },
  fitting: {
    masses: ['massKg', 'usual'],
    limits: ['limitKg'],
    watched: ['spot'],
    together: [['spot', 'xMm', 'yMm']],
    fits: ({ kind, usual, massKg }) => kind !== 'tank' || usual <= massKg,
  },
  weighing: { byMember: ['load', 'fittingsSeen'] },
  car: {
    masses: ['emptyMassKg', 'emptyRearAxleKg'],
    limits: ['gvmKg', 'trainLimitKg', 'towingLimitKg', 'maxTongueKg', 'rearAxleLimitKg'],
    watched: ['includesDriver', 'wheelbaseMm', 'overhangMm', 'licence'],
    together: [['emptyMassKg', 'includesDriver']],
    fits: (car) => carEntrySchema.safeParse(car).success,
  },
  loadPlan: {
    masses: ['levels'],
    watched: ['carId'],
    people: 'occupants',
    byMember: ['levels', 'keptTanks', 'occupants'],
  },
  loadItem: {
    counter: {
      field: 'qty',
      most: 99,
      where: ['zone', 'place', 'advisedToTail'],
      tick: 'packed',
      isAboard: ({ place }) => place !== 'car' && place !== 'home',
    },
    masses: ['massKg'],
    together: [['pinned', 'placement']],
    byMember: ['declined'],
  },
  maintenanceTask: {
    together: [['lastDoneAt', 'lastDoneKm']],
    fits: ({ intervalMonths, intervalKm }) => (intervalMonths ?? intervalKm) !== null,
  },
  checklistItem: { together: [['text', 'defaultKey']] },
  checklistRun: { byMember: ['closedWith'] },
  diaryEntry: { together: [['pitchId', 'pitch']], byMember: ['photoKeys'] },
  plannedStay: {
    watched: ['arrival'],
    texts: ['note'],
    precious: ['arrival', 'departure', 'note'],
    together: [['arrival', 'departure']],
  },
  trip: { fits: (trip) => tripFormSchema.safeParse(trip).success },
};

export const mergeRulesOf = (type: RecordType) => (declared[type] ?? {}) as MergeRules;
