import type { Caravan, EstimableFigure, Measurement, RecordData } from '@caravan/schema';
import { assessLoad } from '../load/assess';
import { followEntry } from './drafts';

type EmptyFigures = Pick<Caravan, 'emptyMassKg' | 'emptyTongueKg' | 'estimates'>;

/**
 * `noseTooLight`: the listed load alone would put more on the nose than was measured.
 * `noseTooHeavy`: the empty caravan would rest on its nose with over a third of its mass.
 * `massTooLow`: the empty caravan would weigh under half of what it was thought to.
 * `massOverPlate`: the empty caravan would weigh as much as its plate allows, or more.
 */
export type MeasurementProblem = 'noseTooLight' | 'noseTooHeavy' | 'massTooLow' | 'massOverPlate';

export type Correction =
  { figures: EmptyFigures & { measurement: Measurement } } | { problem: MeasurementProblem };

const toTenGrams = (kg: number) => Math.round(kg * 100) / 100;

/**
 * The empty figures with which the load on board gives what the scales showed. `calculated` is
 * the assessment of that load. Any error in the packing list ends up in the empty figures, so a
 * result that no caravan could have is refused.
 */
export function correctEmptyFigures(
  caravan: EmptyFigures & Pick<Caravan, 'gvmKg'>,
  calculated: { tongueKg: number; totalKg: number },
  measurement: Measurement,
): Correction {
  const { tongueKg, totalKg } = measurement;
  const emptyTongueKg = toTenGrams(caravan.emptyTongueKg + tongueKg - calculated.tongueKg);
  const emptyMassKg =
    totalKg === null
      ? caravan.emptyMassKg
      : toTenGrams(caravan.emptyMassKg + totalKg - calculated.totalKg);

  if (emptyMassKg < caravan.emptyMassKg / 2) return { problem: 'massTooLow' };
  if (emptyMassKg >= caravan.gvmKg) return { problem: 'massOverPlate' };
  if (emptyTongueKg <= 0) return { problem: 'noseTooLight' };
  if (emptyTongueKg > emptyMassKg / 3) return { problem: 'noseTooHeavy' };

  const measured: EstimableFigure[] =
    totalKg === null ? ['emptyTongueKg'] : ['emptyTongueKg', 'emptyMassKg'];
  const estimates = caravan.estimates.filter((figure) => !measured.includes(figure));
  return { figures: { emptyMassKg, emptyTongueKg, estimates, measurement } };
}

/** The caravan corrected by a weighing of it with `items` on board, and perhaps by a tape. */
export function applyWeighing(
  before: RecordData<'caravan'>,
  items: Parameters<typeof assessLoad>[1],
  { axleToCouplingMm, ...measurement }: Measurement & { axleToCouplingMm: number | null },
): { caravan: RecordData<'caravan'> } | { problem: MeasurementProblem } {
  let caravan = before;
  // The lever comes first, because it changes what the items contribute.
  if (axleToCouplingMm !== null) {
    const taped = { ...before, axleToCouplingMm };
    caravan = { ...taped, ...followEntry(taped, 'axleToCouplingMm', before) };
  }
  const correction = correctEmptyFigures(caravan, assessLoad(caravan, items), measurement);
  return 'problem' in correction ? correction : { caravan: { ...caravan, ...correction.figures } };
}
