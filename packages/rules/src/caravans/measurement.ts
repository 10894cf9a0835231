import type { Caravan, EstimableFigure, Measurement } from '@caravan/schema';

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
