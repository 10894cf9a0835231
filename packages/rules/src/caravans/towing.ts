import { type Caravan, type Licence, licences } from '@caravan/schema';

export interface TowingCheck {
  /**
   * `towingLimit`: the actual mass against the car's limit. `licence`: the plated masses of car
   * and caravan together. `massRatio`: the caravan's plated mass against 85 % of the empty car.
   */
  rule: 'towingLimit' | 'licence' | 'massRatio';
  kind: 'law' | 'advice';
  /** Breaking the law is red; going against advice is amber. */
  status: 'green' | 'amber' | 'red';
  valueKg: number;
  limitKg: number;
  /** For `licence`: the lowest class that covers the outfit, or null if none of the three does. */
  needs?: Licence | null;
  /** For `massRatio`. */
  percent?: number;
}

const lightTrailerKg = 750;
const heaviestVehicleKg = 3500;
const licenceSumKg: Record<Licence, number> = { B: 3500, B96: 4250, BE: 7000 };
const guidePercent = 85;
// Sums of decimal masses carry rounding noise, which must not break a limit that is just met.
const noiseKg = 1e-6;

function sumAllowedKg(licence: Licence, trailerGvmKg: number): number {
  const withLightTrailer = trailerGvmKg <= lightTrailerKg ? heaviestVehicleKg + lightTrailerKg : 0;
  return Math.max(licenceSumKg[licence], withLightTrailer);
}

/** The lowest EU licence class for these plated masses, or null beyond BE. */
export function licenceNeeded(carGvmKg: number, trailerGvmKg: number): Licence | null {
  if (Math.max(carGvmKg, trailerGvmKg) > heaviestVehicleKg) return null;
  const sumKg = carGvmKg + trailerGvmKg;
  return licences.find((licence) => sumKg <= sumAllowedKg(licence, trailerGvmKg)) ?? null;
}

/** The checks that the known figures of the tow car allow. The last two are European. */
export function checkTowing(
  caravan: Pick<Caravan, 'gvmKg'> & Partial<Pick<Caravan, 'towCar' | 'region'>>,
  totalKg: number,
): TowingCheck[] {
  const { towCar: car, gvmKg, region = 'europe' } = caravan;
  const checks: TowingCheck[] = [];
  if (car?.towingLimitKg) {
    checks.push({
      rule: 'towingLimit',
      kind: 'law',
      status: totalKg > car.towingLimitKg + noiseKg ? 'red' : 'green',
      valueKg: totalKg,
      limitKg: car.towingLimitKg,
    });
  }
  if (region !== 'europe') return checks;

  if (car?.gvmKg && car.licence) {
    const needs = licenceNeeded(car.gvmKg, gvmKg);
    const covered = needs !== null && licences.indexOf(needs) <= licences.indexOf(car.licence);
    checks.push({
      rule: 'licence',
      kind: 'law',
      status: covered ? 'green' : 'red',
      valueKg: car.gvmKg + gvmKg,
      limitKg: sumAllowedKg(car.licence, gvmKg),
      needs,
    });
  }
  if (car?.emptyMassKg) {
    const limitKg = (car.emptyMassKg * guidePercent) / 100;
    checks.push({
      rule: 'massRatio',
      kind: 'advice',
      status: gvmKg > limitKg ? 'amber' : 'green',
      valueKg: gvmKg,
      limitKg,
      percent: (100 * gvmKg) / car.emptyMassKg,
    });
  }
  return checks;
}
