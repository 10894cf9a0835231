import { licenceCheck } from '../caravans/towing';
import type { LoadFigures } from './assess';
import type { LimitRule } from './limits';
import type { LoadCaravan, Spot } from './model';
import type { LoadStatus } from './tongue';

const statusOf = {
  overloaded: 'red',
  overTowingLimit: 'red',
  noseOverLimit: 'red',
  noseLifting: 'red',
  carOverloaded: 'red',
  trainOverloaded: 'red',
  axleOverloaded: 'red',
  rearAxleOverloaded: 'red',
  placeOverloaded: 'red',
  licence: 'red',
  belowLegal: 'amber',
  noseLight: 'amber',
  noseNearLimit: 'amber',
  noGreenBand: 'amber',
  lopsided: 'amber',
  weighNose: 'green',
  checkLimit: 'green',
  checkMass: 'green',
  checkCar: 'green',
  green: 'green',
} satisfies Record<string, LoadStatus>;

export type VerdictKey = keyof typeof statusOf;

/** What every screen says of a load: its worst finding or, on a guess, what to check next. */
export interface LoadVerdict {
  status: LoadStatus;
  key: VerdictKey;
  /** The overloaded place. */
  spot?: Spot;
  guessed: boolean;
}

/** The limit that each of these verdicts is about. */
export const verdictLimits = {
  overloaded: 'caravan',
  overTowingLimit: 'towing',
  carOverloaded: 'car',
  trainOverloaded: 'train',
  axleOverloaded: 'axle',
  rearAxleOverloaded: 'rearAxle',
} satisfies Partial<Record<VerdictKey, LimitRule>>;

function faultOf(caravan: LoadCaravan, load: LoadFigures): VerdictKey | null {
  const { finding, limit } = load;
  if (load.massStatus === 'red') {
    return load.massLimitedBy === 'car' ? 'overTowingLimit' : 'overloaded';
  }
  if (finding === 'overLimit') return 'noseOverLimit';
  if (finding === 'lifting') return 'noseLifting';
  if (limit.car.status === 'red') return 'carOverloaded';
  if (limit.train.status === 'red') return 'trainOverloaded';
  if (limit.axle.status === 'red') return 'axleOverloaded';
  if (limit.rearAxle.status === 'red') return 'rearAxleOverloaded';
  if (load.overfull.length > 0) return 'placeOverloaded';
  if (licenceCheck(caravan)?.status === 'red') return 'licence';
  if (finding === 'belowLegal') return 'belowLegal';
  if (finding === 'light') return 'noseLight';
  if (finding === 'nearLimit') return load.band.hasGreen ? 'noseNearLimit' : 'noGreenBand';
  return load.sideStatus === 'green' ? null : 'lopsided';
}

function doubtOf({ doubts, towCar }: LoadCaravan, load: LoadFigures): VerdictKey | null {
  if (doubts?.tongueKg) return 'weighNose';
  if (doubts?.limit) return 'checkLimit';
  if (doubts?.mass) return 'checkMass';
  const carKnown = load.limit.car.status !== 'unchecked' && towCar?.occupants;
  return load.placeKg.car > 0 && !carKnown ? 'checkCar' : null;
}

export function verdictOf(caravan: LoadCaravan, load: LoadFigures): LoadVerdict {
  const doubt = doubtOf(caravan, load);
  const key = faultOf(caravan, load) ?? doubt ?? 'green';
  const spot = key === 'placeOverloaded' ? load.overfull[0] : undefined;
  return { status: statusOf[key], key, spot, guessed: doubt !== null };
}
