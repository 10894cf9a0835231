import {
  type Caravan,
  caravanEntrySchema,
  type Readings,
  type RecordData,
  type WeighedLoad,
  zoneCodes,
} from '@caravan/schema';
import { assessLoad } from '../load/assess';
import { occupantsOf } from '../load/limits';
import type { Cargo } from '../load/model';
import { followEntry } from './drafts';
import { isRack } from './fittings';
import {
  type CaravanRecords,
  type FittingFacts,
  type Outfit,
  outfitOf,
  type PlanSettings,
} from './outfit';
import { asSeen } from './weighed-fittings';
import type { WeighingFacts } from './weighings';

type Item = Omit<Cargo, 'id'>;

/** A plan, or the caravan with nothing packed. */
interface Packing {
  plan: PlanSettings;
  items: readonly Item[];
}

/** What is on board, in the form that a weighing keeps. */
function weighedLoadOf(records: CaravanRecords, { plan, items }: Packing): WeighedLoad {
  const outfit = outfitOf(records, plan);
  const { placeKg } = assessLoad(outfit, items);
  const peopleKg = occupantsOf(plan.occupants).reduce((sum, { massKg }) => sum + massKg, 0);
  const cargoKgOn = ({ id, kind }: FittingFacts) =>
    isRack(kind) && outfit.racks.some((rack) => rack.id === id) ? placeKg[kind] : 0;
  return {
    zoneKg: Object.fromEntries(zoneCodes.map((code) => [code, placeKg[code]])),
    fittings: records.fittings.map((fitting) => {
      const { id, kind, massKg, usual, spot, xMm, yMm } = fitting;
      const amount = plan.levels?.[id] ?? usual;
      return { id, kind, massKg, spot, xMm, yMm, amount, cargoKg: cargoKgOn(fitting) };
    }),
    carId: outfit.car?.id ?? null,
    carLoadKg: placeKg.car + peopleKg,
  };
}

/**
 * `noseTooLight`: the listed load alone would put more on the nose than was measured.
 * `noseTooHeavy`: the empty caravan would rest on its nose with over a third of its mass.
 * `massTooLow`: the empty caravan would weigh under half of what it was thought to.
 * `massOverPlate`: the empty caravan would weigh as much as its plate allows, or more.
 * `carTooLight`: the empty car would weigh far less than it was thought to, or than any car.
 * `zoneBeyondCoupling`: the taped length is shorter than the way to a zone that the owner placed.
 */
export type WeighingProblem =
  | 'noseTooLight'
  | 'noseTooHeavy'
  | 'massTooLow'
  | 'massOverPlate'
  | 'carTooLight'
  | 'zoneBeyondCoupling';

const lightestCarKg = 400;

function problemWith(before: Outfit, after: Outfit, readings: Readings): WeighingProblem | null {
  const { tongueKg, totalKg, axleKg, carKg, trainKg } = readings;
  if (after.emptyMassKg < before.emptyMassKg / 2) return 'massTooLow';
  if (after.emptyMassKg !== before.emptyMassKg && after.emptyMassKg >= after.gvmKg)
    return 'massOverPlate';
  if (tongueKg ?? totalKg ?? axleKg) {
    if (after.emptyTongueKg <= 0) return 'noseTooLight';
    if (after.emptyTongueKg > after.emptyMassKg / 3) return 'noseTooHeavy';
  }
  const leastCarKg = Math.max(lightestCarKg, 0.75 * (before.car?.emptyMassKg ?? 0));
  const isCarTooLight = (carKg ?? trainKg) && (after.towCar.emptyMassKg ?? Infinity) < leastCarKg;
  return isCarTooLight ? 'carTooLight' : null;
}

/**
 * What a new weighing leads to, and the fields that a taped length changes. Any error in the
 * packing list ends up in the empty figures, so a result that no outfit could have is refused.
 */
export function tryWeighing(
  records: CaravanRecords,
  packing: Packing,
  entry: Readings & { date: string; axleToCouplingMm: number | null },
):
  | { weighing: WeighingFacts; taped: Partial<RecordData<'caravan'>>; after: Outfit }
  | { problem: WeighingProblem } {
  const { axleToCouplingMm, ...readings } = entry;
  const { id, updatedAt, ...stored } = records.caravan;
  const taped = axleToCouplingMm && {
    axleToCouplingMm,
    ...followEntry({ ...stored, axleToCouplingMm }, 'axleToCouplingMm', stored),
  };
  const faults = taped ? caravanEntrySchema.safeParse({ ...stored, ...taped }).error : undefined;
  if (faults?.issues.some(({ path }) => path[0] === 'zones'))
    return { problem: 'zoneBeyondCoupling' };

  const caravan: Caravan = { ...records.caravan, ...(taped || {}) };
  const fittingsSeen = records.fittings.map(asSeen);
  const weighing = { ...readings, load: weighedLoadOf(records, packing), fittingsSeen };
  const weighings = [...records.weighings, weighing];
  const after = outfitOf({ ...records, caravan, weighings }, packing.plan);
  const problem = problemWith(outfitOf(records, packing.plan), after, readings);
  return problem ? { problem } : { weighing, taped: taped || {}, after };
}

const storedPrecisionKg = 0.02;

/**
 * A weighing from before they kept their load, with the packing that still gives its reading.
 * Once that packing has changed there is none, and the stored empty figures stand.
 */
export function recoverWeighing<Named extends Packing>(
  records: CaravanRecords,
  packings: readonly Named[],
): { weighing: WeighingFacts; packing: Named } | undefined {
  const { measurement } = records.caravan;
  if (!measurement) return undefined;
  const { emptyTongueKg, emptyMassKg } = outfitOf({ ...records, weighings: [] });
  const readings = { ...measurement, axleKg: null, carKg: null, trainKg: null };
  return packings
    .map((packing) => ({
      packing,
      weighing: { ...readings, load: weighedLoadOf(records, packing) },
    }))
    .find(({ weighing }) => {
      const derived = outfitOf({ ...records, weighings: [weighing] });
      return (
        Math.abs(derived.emptyTongueKg - emptyTongueKg) < storedPrecisionKg &&
        Math.abs(derived.emptyMassKg - emptyMassKg) < storedPrecisionKg
      );
    });
}
