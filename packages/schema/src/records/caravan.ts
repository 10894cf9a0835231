import { z } from 'zod';
import { dateField, idField, odometerField, textField } from '../fields';
import { saying } from '../problems';
import { aboveEmptyMass, carFigures, tongueLimitKg } from './car';

export const zoneCodes = ['Z1', 'Z2', 'Z3', 'Z4', 'Z5', 'Z6', 'Z7'] as const;
export const zoneCodeField = z.enum(zoneCodes);
export type ZoneCode = z.infer<typeof zoneCodeField>;

export const offsetMm = z.int().min(-12_000).max(12_000);

/** x is the distance ahead of the axle and y to the left of the centre line; polygon is [x, y][]. */
export const zoneSchema = z.strictObject({
  code: zoneCodeField,
  label: textField(0, 40),
  xMm: offsetMm,
  yMm: offsetMm,
  polygon: z.array(z.tuple([z.number(), z.number()])).max(16),
  /** Reached from outside. Left out, only the front locker is. */
  outside: z.boolean().optional(),
  /** The most that the owner allows there. */
  limitKg: z.number().min(1).max(1_000).nullish(),
});
export type Zone = z.infer<typeof zoneSchema>;

export const regions = ['europe', 'northAmerica', 'australia'] as const;
export type Region = (typeof regions)[number];
/** European countries with towing rules or habits of their own. */
export const countries = ['DE', 'GB', 'other'] as const;
export type Country = (typeof countries)[number];
export const doorSides = ['left', 'right'] as const;
export type DoorSide = (typeof doorSides)[number];
/** `roof` is a flat roof panel, which gains nothing from turning. */
export const panelSides = ['none', 'portable', 'roof', 'left', 'right', 'front', 'rear'] as const;
export type PanelSide = (typeof panelSides)[number];

/** The car as caravans held it before it was a record of its own. */
const towCarSchema = carFigures.pick({
  towingLimitKg: true,
  emptyMassKg: true,
  gvmKg: true,
  licence: true,
});

/** Figures that a template can only guess. Each stays marked until the owner enters or measures it. */
export const estimableFigures = [
  'emptyMassKg',
  'gvmKg',
  'emptyTongueKg',
  'axleToCouplingMm',
  'couplingMaxTongueKg',
  'carMaxTongueKg',
  'lengthMm',
  'widthMm',
] as const;
export type EstimableFigure = (typeof estimableFigures)[number];

/** The kinds of floor plan that the app can draw. `open` has no furniture. */
export const layoutFamilies = [
  'endBedroom',
  'islandBed',
  'frenchBed',
  'twinBeds',
  'frontTwinBeds',
  'bunks',
  'endWashroom',
  'rearLounge',
  'compact',
  'open',
] as const;
export type LayoutFamily = (typeof layoutFamilies)[number];

export const caravanMassKg = z.number().min(100).max(10_000);

/** A weighing from before they were records. The stored empty figures already reflect it. */
const measurementSchema = z.strictObject({
  date: dateField,
  tongueKg: z.number().min(1).max(1_500),
  totalKg: caravanMassKg.nullable().default(null),
});

const includedKg = z.number().min(0).max(500).nullable().default(null);

/** What the maker counts in the empty mass, by kind of fitting. */
export const includedSchema = z.strictObject({
  gas: includedKg,
  tank: includedKg,
  battery: includedKg,
});

export const caravanSchema = z
  .strictObject({
    name: textField(1, 60),
    templateId: textField(1, 80).nullable().default(null),
    zones: z
      .array(zoneSchema)
      .length(zoneCodes.length)
      .refine(
        (zones) => new Set(zones.map((zone) => zone.code)).size === zones.length,
        saying({ en: 'Each zone may appear once.', de: 'Jede Zone darf nur einmal vorkommen.' }),
      ),
    emptyMassKg: caravanMassKg,
    gvmKg: caravanMassKg,
    axleToCouplingMm: z.int().min(2000).max(6000),
    emptyTongueKg: z.number().positive().max(1_500),
    carMaxTongueKg: tongueLimitKg,
    couplingMaxTongueKg: tongueLimitKg,
    /** The body, without the drawbar. */
    lengthMm: z.int().min(1500).max(12_000),
    widthMm: z.int().min(1000).max(3000),
    odometerKm: odometerField.nullable().default(null),
    axles: z.literal([1, 2]).default(1),
    layout: z.enum(layoutFamilies).default('open'),
    doorSide: z.enum(doorSides).default('right'),
    panelSide: z.enum(panelSides).default('roof'),
    region: z.enum(regions).default('europe'),
    /** Null until the owner is asked; the device's locale stands in. */
    country: z.enum(countries).nullable().default(null),
    axleLimitKg: caravanMassKg.nullable().default(null),
    /** A stabiliser coupling or the trailer's own ESP. */
    stabiliser: z.boolean().nullable().default(null),
    /** The year on the older tyre. */
    tyreYear: z.int().min(1970).max(2100).nullable().default(null),
    /** Null until the owner is asked. */
    included: includedSchema.nullable().default(null),
    /** The car that tows it where a plan names none. */
    carId: idField.nullable().default(null),
    towCar: towCarSchema.nullable().default(null),
    measurement: measurementSchema.nullable().default(null),
    estimates: z.array(z.enum(estimableFigures)).max(estimableFigures.length).default([]),
  })
  .refine((caravan) => caravan.gvmKg > caravan.emptyMassKg, {
    path: ['gvmKg'],
    ...aboveEmptyMass,
  });

export const beyondTheCaravan = saying({
  en: 'This lies outside the caravan.',
  de: 'Das liegt außerhalb des Wohnwagens.',
});

export type CaravanExtent = Record<'axleToCouplingMm' | 'lengthMm' | 'widthMm', number>;

/** Which of a point's two distances cannot be on the caravan. */
export function fieldsBeyond(caravan: CaravanExtent, { xMm, yMm }: Pick<Zone, 'xMm' | 'yMm'>) {
  return [
    ...(xMm > caravan.axleToCouplingMm || xMm < -caravan.lengthMm ? ['xMm'] : []),
    ...(Math.abs(yMm) > caravan.widthMm / 2 ? ['yMm'] : []),
  ];
}

/** The editor also catches slips of the finger: figures that are valid alone but not together. */
export const caravanEntrySchema = caravanSchema.superRefine((caravan, context) => {
  const refuse = (path: PropertyKey[], wording: ReturnType<typeof saying>) =>
    context.addIssue({ code: 'custom', path, ...wording });

  caravan.zones.forEach((zone, index) => {
    for (const field of fieldsBeyond(caravan, zone))
      refuse(['zones', index, field], beyondTheCaravan);
  });
  if (caravan.emptyTongueKg > caravan.emptyMassKg / 3)
    refuse(
      ['emptyTongueKg'],
      saying({
        en: 'That is over a third of the empty mass. Check both figures.',
        de: 'Das ist mehr als ein Drittel der Leermasse. Prüfe beide Werte.',
      }),
    );
});
