import type {
  AdviceKind,
  ItemPlace,
  Licence,
  Occupant,
  Placement,
  RackCode,
  Region,
  ZoneCode,
} from '@caravan/schema';

/** A place on the caravan that takes luggage. */
export type Spot = ZoneCode | RackCode;
export type Place = Spot | 'car' | 'home';

/** A figure that the owner may not know. */
type Figure = number | null;

/** Rooms with things of their own. Advice avoids the washroom where another zone does as well. */
export type Room = 'kitchen' | 'washroom';

export interface ZonePosition {
  code: ZoneCode;
  xMm: number;
  yMm: number;
  outside?: boolean;
  room?: Room;
  limitKg?: Figure;
}

/** Where a rack's load sits. The rack's own mass is among the fitted masses. */
export interface RackPosition {
  code: RackCode;
  xMm: number;
  yMm: number;
  limitKg?: Figure;
}

/** Equipment, gas or water. The mass is negative where the empty mass includes more than is there. */
export interface FittedMass {
  id: string;
  massKg: number;
  xMm: number;
  yMm: number;
  /** The water that advice may let out. */
  drainableKg?: number;
}

export interface TowCar {
  emptyMassKg?: Figure;
  /** The empty mass includes 75 kg for the driver. */
  includesDriver?: boolean;
  gvmKg?: Figure;
  trainLimitKg?: Figure;
  towingLimitKg?: Figure;
  rearAxleLimitKg?: Figure;
  /** What the empty car puts on its rear axle. */
  emptyRearAxleKg?: Figure;
  wheelbaseMm?: Figure;
  /** From the rear axle to the tow ball. */
  overhangMm?: Figure;
  licence?: Licence | null;
  /** Left out until the owner has said who rides along. */
  occupants?: readonly Occupant[];
}

/** Which figures are still guesses. */
export interface Doubts {
  /** How far off the tongue load may be, either way; 0 once it is weighed. */
  tongueKg?: number;
  /** The tongue load's limit. */
  limit?: boolean;
  /** The empty or the permitted mass. */
  mass?: boolean;
}

/** What the load rules read of a caravan, as it is fitted and hitched for one plan. */
export interface LoadCaravan {
  zones: readonly ZonePosition[];
  widthMm: number;
  axleToCouplingMm: number;
  emptyMassKg: number;
  gvmKg: number;
  emptyTongueKg: number;
  carMaxTongueKg: number;
  couplingMaxTongueKg: number;
  /** The body, without the drawbar. */
  lengthMm?: number;
  /** For all axles together. */
  axleLimitKg?: Figure;
  region?: Region;
  /** ISO 3166, such as DE or GB. It chooses the national rules within Europe. */
  country?: string | null;
  stabiliser?: boolean | null;
  /** The year on the older tyre. */
  tyreYear?: Figure;
  fitted?: readonly FittedMass[];
  racks?: readonly RackPosition[];
  towCar?: TowCar | null;
  doubts?: Doubts;
}

/** What the load rules read of an item. One that names no placement may go in any zone. */
export interface Cargo {
  id: string;
  zone: ZoneCode;
  massKg: number;
  qty: number;
  pinned?: boolean;
  place?: ItemPlace;
  placement?: Placement;
  essential?: boolean;
  declined?: readonly AdviceKind[];
  /** Advice put it in the tail, so it counts against what later advice may put there. */
  advisedToTail?: boolean;
  packed?: boolean;
}
