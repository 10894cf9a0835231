import type { LoadFigures } from '../assess';
import type { Lever } from '../cargo';
import type { LoadCaravan } from '../model';
import { swayDamping } from './damping';

/** Round estimates. They are good for comparing packings of one outfit, and for nothing else. */
const car = { frontAxleM: 1.2, rearAxleM: 1.6, hitchM: 2.7, leastKg: 1500, perCaravanKg: 1.2 };
const stiffnessPerWeight = { front: 9, rear: 13, trailer: 8 };
const speedMs = 100 / 3.6;
const gravity = 9.81;

/** Damping ratios nearer than this change places when the estimates are off. */
export const clearlyBetter = 0.005;

type Packed = Pick<LoadFigures, 'totalKg' | 'tongueKg' | 'inertia' | 'carKg'>;

/** The damping ratio of a packing: the empty body as an even box, plus each mass at its point. */
export function dampingOf(caravan: LoadCaravan, load: Packed): number {
  const { emptyMassKg, emptyTongueKg, gvmKg } = caravan;
  const couplingM = caravan.axleToCouplingMm / 1000;
  const lengthM = caravan.lengthMm ? caravan.lengthMm / 1000 : 1.3 * couplingM;
  const centreM = (load.tongueKg * couplingM) / load.totalKg;
  const emptyInertia =
    (emptyMassKg * (lengthM ** 2 + (caravan.widthMm / 1000) ** 2)) / 12 +
    (emptyTongueKg * couplingM) ** 2 / emptyMassKg;

  const carKg = load.carKg
    ? load.carKg - Math.max(0, load.tongueKg)
    : Math.max(car.leastKg, car.perCaravanKg * gvmKg);
  const weightPerM = (carKg * gravity) / (car.frontAxleM + car.rearAxleM);
  return swayDamping({
    carKg,
    carInertia: carKg * car.frontAxleM * car.rearAxleM,
    frontAxleM: car.frontAxleM,
    rearAxleM: car.rearAxleM,
    hitchM: car.hitchM,
    trailerKg: load.totalKg,
    trailerInertia: emptyInertia + load.inertia - load.totalKg * centreM ** 2,
    hitchToCentreM: couplingM - centreM,
    centreToAxleM: centreM,
    frontStiffness: stiffnessPerWeight.front * weightPerM * car.rearAxleM,
    rearStiffness: stiffnessPerWeight.rear * weightPerM * car.frontAxleM,
    trailerStiffness: stiffnessPerWeight.trailer * gvmKg * gravity,
    speedMs,
  });
}

/** Moves change only the tongue load and the inertia, and damping is nearly linear in both. */
export interface SwaySlopes {
  damping: number;
  perTongueKg: number;
  perInertia: number;
}

/** An assessment never changes, and comparing, searching and advising all ask for its slopes. */
const known = new WeakMap<Packed, SwaySlopes>();

export function swaySlopes(caravan: LoadCaravan, load: Packed): SwaySlopes {
  const slopes = known.get(load) ?? slopesOf(caravan, load);
  known.set(load, slopes);
  return slopes;
}

function slopesOf(caravan: LoadCaravan, load: Packed): SwaySlopes {
  const { totalKg, tongueKg, inertia, carKg } = load;
  const damping = dampingOf(caravan, load);
  const hitched = { totalKg, tongueKg: tongueKg + 1, inertia, carKg: carKg && carKg + 1 };
  return {
    damping,
    perTongueKg: dampingOf(caravan, hitched) - damping,
    perInertia: dampingOf(caravan, { totalKg, tongueKg, inertia: inertia + 1, carKg }) - damping,
  };
}

/** The damping that one kilogram at a lever adds. */
export const calmOf = (slopes: SwaySlopes, lever: Lever): number =>
  slopes.perTongueKg * lever.tongue + slopes.perInertia * lever.inertia;
