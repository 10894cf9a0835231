// A weighing is kept as it was read, and the empty figures are worked back from it each time.
import type { Caravan, Readings, Weighing, WeighedLoad, ZoneCode } from '@caravan/schema';
import type { FittedMass } from '../load/model';
import { cargoPointOf, type Chassis, fittingKg, pointOf, pointOfSpot } from './fittings';
import { type ListedFitting, unseenChanges, type Weighed } from './weighed-fittings';

export type WeighingFacts = Readings & Weighed & Pick<Weighing, 'date'>;
type Weighable = Chassis & Pick<Caravan, 'emptyMassKg' | 'emptyTongueKg'>;
type Mass = Pick<FittedMass, 'massKg' | 'xMm'>;

/** A nose load that is the difference of two weighbridge readings may be off by this much. */
export const ticketDoubtKg = 20;

function massesOf(caravan: Chassis, { zoneKg, fittings }: WeighedLoad): Mass[] {
  return [
    ...Object.entries(zoneKg).map(([code, massKg]) => ({
      massKg,
      ...pointOfSpot(caravan, code as ZoneCode),
    })),
    ...fittings.flatMap((fitting) => [
      { massKg: fittingKg(fitting, fitting.amount), ...pointOf(caravan, fitting) },
      { massKg: fitting.cargoKg, ...cargoPointOf(caravan, fitting) },
    ]),
  ];
}

/** A weighing that the caravan once held itself has a derived id, of UUID version 5. */
const isConverted = ({ id }: { id?: string }) => Number(id?.[14] === '5');

/** The day's order decides, and within a day the order of entry, which a derived id does not show. */
export const newestFirst = <Dated extends { date: string; id?: string }>(
  weighings: readonly Dated[],
): Dated[] =>
  [...weighings]
    .reverse()
    .sort((a, b) => b.date.localeCompare(a.date) || isConverted(a) - isConverted(b));

const axleReading = ({ axleKg, trainKg, carKg }: Readings) =>
  axleKg ?? (trainKg !== null && carKg !== null ? trainKg - carKg : null);

function ticketTongue(readings: Readings): number | null {
  const axleKg = axleReading(readings);
  return readings.totalKg === null || axleKg === null ? null : readings.totalKg - axleKg;
}

/**
 * The empty figures with which each reading's load gives that reading, from the newest weighing
 * that has one. `included` is what the empty mass holds of the fittings. Where the owner has yet to
 * say which load was weighed, each figure takes the one that leaves it heavier.
 */
export function weighedFigures<Facts extends WeighingFacts>(
  caravan: Weighable,
  included: readonly Mass[],
  { weighings, fittings }: { weighings: readonly Facts[]; fittings: readonly ListedFitting[] },
  carId: string | undefined,
) {
  const history = newestFirst(weighings).map((weighing) => {
    const masses = [...massesOf(caravan, weighing.load), ...included];
    const others = unseenChanges(weighing, fittings).map(({ load }) => [
      ...massesOf(caravan, load),
      ...included,
    ]);
    const least = (share: (mass: Mass) => number) => {
      const sumOf = (all: Mass[]) => all.reduce((sum, mass) => sum + share(mass), 0);
      const listed = sumOf(masses);
      return others.reduce((sum, other) => sum + Math.min(0, sumOf(other) - listed), listed);
    };
    return {
      weighing,
      loadKg: least(({ massKg }) => massKg),
      loadTongueKg: least(({ massKg, xMm }) => massKg * xMm) / caravan.axleToCouplingMm,
    };
  });
  type Entry = (typeof history)[number];

  function newest(emptyBy: (entry: Entry) => number | null) {
    for (const entry of history) {
      const emptyKg = emptyBy(entry);
      if (emptyKg !== null) return { emptyKg, weighing: entry.weighing };
    }
    return undefined;
  }
  const less = (readingKg: number | null, kg: number) =>
    readingKg === null ? null : readingKg - kg;

  const gauged = newest((entry) => less(entry.weighing.tongueKg, entry.loadTongueKg));
  const anyNose = newest(({ weighing, loadTongueKg }) =>
    less(weighing.tongueKg ?? ticketTongue(weighing), loadTongueKg),
  );
  // A gauge is finer than a weighbridge, so a later ticket overrules it only by clearly differing.
  const agrees = gauged && anyNose && Math.abs(gauged.emptyKg - anyNose.emptyKg) <= ticketDoubtKg;
  const nose = agrees ? gauged : anyNose;
  const tongueAt = ({ weighing, loadTongueKg }: Entry) =>
    weighing.tongueKg ?? (nose?.emptyKg ?? caravan.emptyTongueKg) + loadTongueKg;

  const mass = newest(
    (entry) =>
      less(entry.weighing.totalKg, entry.loadKg) ??
      less(axleReading(entry.weighing), entry.loadKg - tongueAt(entry)),
  );
  const axleAt = (entry: Entry) =>
    entry.weighing.axleKg ??
    (entry.weighing.totalKg ?? (mass?.emptyKg ?? caravan.emptyMassKg) + entry.loadKg) -
      tongueAt(entry);

  const car = newest((entry) => {
    const { carKg, trainKg, load } = entry.weighing;
    if (load.carId !== carId) return null;
    return less(carKg ?? less(trainKg, axleAt(entry)), tongueAt(entry) + load.carLoadKg);
  });
  return { nose, mass, car };
}
