import { type Licence, licences } from '@caravan/schema';
import type { LoadCaravan } from '../load/model';

type Towed = Pick<
  LoadCaravan,
  'gvmKg' | 'towCar' | 'region' | 'country' | 'stabiliser' | 'tyreYear'
>;

/** Breaking the law is red; missing a privilege or going against advice is amber. */
type LawStatus = 'green' | 'amber' | 'red' | 'unchecked';

export type Tempo100Problem = 'heavyCar' | 'massRatio' | 'overCarLimits' | 'oldTyres';

export type LawCheck = { status: LawStatus } & (
  | {
      rule: 'licence';
      /** The lowest class that covers the plated masses: null beyond BE, undefined if unknown. */
      needs?: Licence | null;
    }
  /** British advice: the caravan's plated mass against 85 % of the empty car. */
  | { rule: 'massRatio'; percent?: number }
  /** German law. `limitKg` is the plated mass that the car's empty mass allows. */
  | { rule: 'tempo100'; problem?: Tempo100Problem; limitKg?: number }
);

const lightTrailerKg = 750;
const heaviestVehicleKg = 3500;
const licenceSumKg: Record<Licence, number> = { B: 3500, B96: 4250, BE: 7000 };
const guidePercent = 85;
const tempo100 = { plainRatio: 0.8, stabilisedRatio: 1, tyreYears: 6 };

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

/** Null outside Europe. */
export function licenceCheck(caravan: Towed): LawCheck | null {
  const { towCar: car, gvmKg, region = 'europe', country } = caravan;
  if (region !== 'europe') return null;
  if (!car?.gvmKg) return { rule: 'licence', status: 'unchecked' };
  const inEurope = licenceNeeded(car.gvmKg, gvmKg);
  // Since 16 December 2021, a British car licence covers what BE does.
  const needs = country === 'GB' && inEurope ? 'B' : inEurope;
  const held = car.licence ?? (needs === 'B' ? 'B' : null);
  if (needs && !held) return { rule: 'licence', status: 'unchecked', needs };
  const covered = needs && held && licences.indexOf(needs) <= licences.indexOf(held);
  return { rule: 'licence', status: covered ? 'green' : held ? 'red' : 'unchecked', needs };
}

function massRatioCheck({ towCar: car, gvmKg }: Towed): LawCheck {
  if (!car?.emptyMassKg) return { rule: 'massRatio', status: 'unchecked' };
  const percent = (100 * gvmKg) / car.emptyMassKg;
  return { rule: 'massRatio', status: percent > guidePercent ? 'amber' : 'green', percent };
}

function tempo100Check(
  { towCar: car, gvmKg, stabiliser, tyreYear }: Towed,
  year: number,
): LawCheck {
  const rule = 'tempo100';
  if (!car?.emptyMassKg) return { rule, status: 'unchecked' };
  const limitKg = car.emptyMassKg * (stabiliser ? tempo100.stabilisedRatio : tempo100.plainRatio);
  const problems: Record<Tempo100Problem, boolean> = {
    heavyCar: (car.gvmKg ?? 0) > heaviestVehicleKg,
    massRatio: gvmKg > limitKg + 1e-6,
    overCarLimits: gvmKg > Math.min(car.gvmKg ?? Infinity, car.towingLimitKg ?? Infinity),
    // Only the year is known, so tyres count as old from the start of their sixth.
    oldTyres: year - (tyreYear ?? year) >= tempo100.tyreYears,
  };
  const problem = (Object.keys(problems) as Tempo100Problem[]).find((each) => problems[each]);
  const known = car.gvmKg && car.towingLimitKg;
  return { rule, status: problem ? 'amber' : known ? 'green' : 'unchecked', problem, limitKg };
}

/** The rules that go by the plates where the owner lives. North America and Australia have none here. */
export function towingLaw(caravan: Towed, year: number): LawCheck[] {
  const licence = licenceCheck(caravan);
  if (!licence) return [];
  if (caravan.country === 'DE') return [licence, tempo100Check(caravan, year)];
  return caravan.country === 'GB' ? [licence, massRatioCheck(caravan)] : [licence];
}
