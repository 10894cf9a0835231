import type { Car, Caravan, EstimableFigure, Fitting, RecordData, Zone } from '@caravan/schema';
import type { Doubts, FittedMass, LoadCaravan, RackPosition, TowCar } from '../load/model';
import { cargoPointOf, fittingKg, includedMasses, isRack, pointOf } from './fittings';
import { doubtsOf } from './guesses';
import { placesOf, type ZonePlace } from './places';
import { ticketDoubtKg, weighedFigures, type WeighingFacts } from './weighings';

export type CarFacts = Omit<Car, 'updatedAt'>;
export type FittingFacts = Omit<Fitting, 'updatedAt'>;

/** Everything that is stored about one caravan, and the household's cars. */
export interface CaravanRecords {
  caravan: Caravan;
  fittings: readonly FittingFacts[];
  weighings: readonly WeighingFacts[];
  cars: readonly CarFacts[];
}

export type PlanSettings = Pick<
  RecordData<'loadPlan'>,
  'carId' | 'occupants' | 'levels' | 'keptTanks'
>;

/** A fitting as one plan has it: its litres or pieces, their mass, and its point on the caravan. */
export type FittingAboard = FittingFacts & { amount: number; kg: number; xMm: number; yMm: number };

/** A caravan as it is fitted, weighed and hitched for one plan: what the load rules take. */
export interface Outfit extends Omit<Caravan, 'zones' | 'towCar'> {
  zones: (Zone & ZonePlace)[];
  fittings: FittingAboard[];
  fitted: FittedMass[];
  racks: (RackPosition & { id: string; name: string })[];
  /** The record of the car that tows. `towCar` has its figures as the weighbridge corrected them. */
  car: CarFacts | undefined;
  towCar: TowCar;
  doubts: Required<Doubts>;
  /** The day of the weighing that the tongue load rests on. */
  weighedOn: string | null;
  /** The day of the weighing that the mass rests on. */
  massWeighedOn: string | null;
}

function fittingsAboard({ caravan, fittings }: CaravanRecords, plan: PlanSettings) {
  return fittings.map((fitting): FittingAboard => {
    const amount = plan.levels?.[fitting.id] ?? fitting.usual;
    return { ...fitting, ...pointOf(caravan, fitting), amount, kg: fittingKg(fitting, amount) };
  });
}

function racksOf({ caravan, fittings }: CaravanRecords): Outfit['racks'] {
  return fittings.flatMap((rack) => {
    const { id, kind, name, limitKg } = rack;
    const isFirst = rack === fittings.find((other) => other.kind === kind);
    return isRack(kind) && isFirst
      ? [{ id, code: kind, name, limitKg, ...cargoPointOf(caravan, rack) }]
      : [];
  });
}

/** The empty figures that the caravan holds. What the maker includes is not taken off a weighing. */
function heldFigures(caravan: Caravan, included: readonly FittedMass[]) {
  const { measurement, emptyTongueKg, emptyMassKg, axleToCouplingMm } = caravan;
  const moment = included.reduce((sum, { massKg, xMm }) => sum + massKg * xMm, 0);
  const kg = included.reduce((sum, { massKg }) => sum + massKg, 0);
  return {
    emptyTongueKg: emptyTongueKg - (measurement ? moment / axleToCouplingMm : 0),
    emptyMassKg: emptyMassKg - (measurement?.totalKg ? kg : 0),
  };
}

export function outfitOf(records: CaravanRecords, plan: PlanSettings = {}) {
  const { caravan, cars } = records;
  const usualCar = cars.find(({ id }) => id === caravan.carId);
  const car = cars.find(({ id }) => id === plan.carId) ?? usualCar;
  const fittings = fittingsAboard(records, plan);
  const included = includedMasses(caravan, records.fittings);
  const held = { ...caravan, ...heldFigures(caravan, included) };
  const weighed = weighedFigures(held, included, records, car?.id);
  const { nose, mass } = weighed;

  const estimates = new Set<EstimableFigure>(caravan.estimates);
  if (nose) estimates.delete('emptyTongueKg');
  if (mass) estimates.delete('emptyMassKg');
  // The limit that the caravan holds was entered for its usual car, and says nothing of another.
  if (car?.maxTongueKg) estimates.delete('carMaxTongueKg');
  else if (usualCar && car !== usualCar) estimates.add('carMaxTongueKg');

  const figures = {
    ...caravan,
    emptyTongueKg: nose?.emptyKg ?? held.emptyTongueKg,
    emptyMassKg: mass?.emptyKg ?? held.emptyMassKg,
    carMaxTongueKg: car?.maxTongueKg ?? caravan.carMaxTongueKg,
    estimates: [...estimates],
    weighedOn: nose?.weighing.date ?? caravan.measurement?.date ?? null,
    massWeighedOn:
      mass?.weighing.date ?? (caravan.measurement?.totalKg ? caravan.measurement.date : null),
  };
  const outfit: Outfit = {
    ...figures,
    zones: placesOf(caravan),
    fittings,
    fitted: [
      ...fittings.map(({ id, kind, kg, xMm, yMm }) => ({
        ...{ id, massKg: kg, xMm, yMm },
        ...(kind === 'tank' && !plan.keptTanks?.includes(id) && { drainableKg: kg }),
      })),
      ...included,
    ],
    racks: racksOf(records),
    car,
    towCar: {
      ...car,
      ...(weighed.car && { emptyMassKg: weighed.car.emptyKg, includesDriver: false }),
      occupants: plan.occupants,
    },
    doubts: {
      ...doubtsOf(figures),
      ...(nose?.weighing.tongueKg === null && { tongueKg: ticketDoubtKg }),
    },
  };
  return outfit satisfies LoadCaravan;
}
