import {
  type Caravan,
  type Fitting,
  type FittingKind,
  type FittingSpot,
  type Language,
  type RackCode,
  type RecordData,
  type Region,
} from '@caravan/schema';
import { catalogue, type CatalogueItem } from '../catalogue';
import type { FittedMass } from '../load/model';
import { bodyOf, type CaravanSize } from './geometry';

export type Chassis = CaravanSize & Pick<Caravan, 'zones'>;
type Mounted = Pick<Fitting, 'kind' | 'spot' | 'xMm' | 'yMm'>;
type Point = { xMm: number; yMm: number };

const aheadOfWheelsMm = 450;
const behindRearWallMm = 350;

export function pointOfSpot(caravan: Chassis, spot: FittingSpot): Point {
  const zone = caravan.zones.find(({ code }) => code === spot);
  if (zone) return { xMm: zone.xMm, yMm: zone.yMm };
  const { frontMm, rearMm } = bodyOf(caravan);
  const along: Partial<Record<FittingSpot, number>> = {
    drawbar: (frontMm + caravan.axleToCouplingMm) / 2,
    wheels: aheadOfWheelsMm,
    rearWall: rearMm - behindRearWallMm,
  };
  return { xMm: Math.round(along[spot] ?? 0), yMm: 0 };
}

export function pointOf(caravan: Chassis, { spot, xMm, yMm }: Omit<Mounted, 'kind'>): Point {
  const usual = pointOfSpot(caravan, spot);
  return { xMm: xMm ?? usual.xMm, yMm: yMm ?? usual.yMm };
}

const rackSpots: Record<RackCode, FittingSpot> = { drawbarRack: 'drawbar', rearRack: 'rearWall' };

export const isRack = (kind: FittingKind): kind is RackCode => kind in rackSpots;

/** Where a rack's load sits, also for a rack whose own mass a stored plan had put in a zone. */
export const cargoPointOf = (caravan: Chassis, rack: Mounted): Point =>
  pointOf(caravan, { ...rack, spot: isRack(rack.kind) ? rackSpots[rack.kind] : rack.spot });

/** A litre of water is a kilogram. */
export const fittingKg = ({ kind, massKg }: Pick<Fitting, 'kind' | 'massKg'>, amount: number) =>
  kind === 'tank' ? amount : amount * massKg;

export const includableKinds = ['gas', 'tank', 'battery'] as const;

/**
 * What the empty mass already holds, as negative masses. Each is taken off only once the caravan
 * has a fitting of that kind, which then counts in full.
 */
export function includedMasses(
  caravan: Chassis & Pick<Caravan, 'included'>,
  fittings: readonly Mounted[],
): FittedMass[] {
  return includableKinds.flatMap((kind) => {
    const kg = caravan.included?.[kind];
    const first = fittings.find((fitting) => fitting.kind === kind);
    return kg && first ? [{ id: `included-${kind}`, massKg: -kg, ...pointOf(caravan, first) }] : [];
  });
}

const ownKinds: Partial<Record<string, FittingKind>> = {
  'battery-lead': 'battery',
  'battery-lithium': 'battery',
  'bike-rack-drawbar': 'drawbarRack',
  'bike-rack-rear': 'rearRack',
};

/** The kind of fitting that an entry of the catalogue is, unless it is luggage. */
export function fittingKindOf({ id, kind }: CatalogueItem): FittingKind | undefined {
  const usual = { gas: 'gas', water: 'tank', fitted: 'equipment', loose: undefined } as const;
  return ownKinds[id] ?? usual[kind];
}

export const usualFittings: readonly CatalogueItem[] = catalogue.filter(fittingKindOf);

const ownSpots: Partial<Record<string, FittingSpot>> = {
  mover: 'wheels',
  'mover-twin': 'middle',
  'air-conditioner': 'middle',
  'solar-roof': 'middle',
};

/** What common racks allow. The editor asks the owner to check the label. */
export const usualRackLimitsKg: Partial<Record<FittingKind, number>> = {
  drawbarRack: 60,
  rearRack: 50,
};

/** A fitting with the catalogue's typical mass, where caravans of the region have it. */
export function usualFitting(
  item: CatalogueItem,
  region: Region,
  language: Language,
): Omit<RecordData<'fitting'>, 'caravanId'> {
  const kind = fittingKindOf(item) ?? 'equipment';
  const ridesOnDrawbar =
    (kind === 'gas' && region !== 'europe') || (kind === 'battery' && region === 'northAmerica');
  const spot = ridesOnDrawbar ? 'drawbar' : (ownSpots[item.id] ?? item.zone);
  return {
    kind,
    name: item.name[language],
    catalogueId: item.id,
    massKg: item.massKg,
    usual: kind === 'tank' ? item.massKg : 1,
    spot: isRack(kind) ? rackSpots[kind] : spot,
    xMm: null,
    yMm: null,
    limitKg: usualRackLimitsKg[kind] ?? null,
  };
}
