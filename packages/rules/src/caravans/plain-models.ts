import type { LayoutFamily, Region } from '@caravan/schema';

/** Round figures for a caravan of that size, and no maker's. North American sizes are overall. */
export type PlainLine = readonly [
  size: string,
  layout: LayoutFamily,
  bodyLengthMm: number,
  emptyMassKg: number,
  gvmKg: number,
  axles: 1 | 2,
];

export const plainModels: Record<Region, { widthMm: number; lines: readonly PlainLine[] }> = {
  europe: {
    widthMm: 2300,
    lines: [
      ['4 m', 'compact', 4000, 850, 1100, 1],
      ['5 m', 'endWashroom', 5000, 1100, 1350, 1],
      ['5 m', 'rearLounge', 5000, 1100, 1350, 1],
      ['5 m', 'bunks', 5000, 1100, 1400, 1],
      ['6 m', 'frenchBed', 6000, 1300, 1600, 1],
      ['6 m', 'frontTwinBeds', 6000, 1300, 1600, 1],
      ['6.5 m', 'bunks', 6500, 1400, 1750, 1],
      ['7 m', 'islandBed', 7000, 1650, 2000, 2],
    ],
  },
  northAmerica: {
    widthMm: 2440,
    lines: [
      ['16 ft', 'compact', 3700, 1100, 1500, 1],
      ['19 ft', 'endWashroom', 4600, 1400, 1800, 1],
      ['21 ft', 'bunks', 5200, 1550, 2050, 1],
      ['23 ft', 'endBedroom', 5800, 1950, 2600, 2],
      ['26 ft', 'bunks', 6700, 2200, 3000, 2],
      ['26 ft', 'rearLounge', 6700, 2300, 3100, 2],
      ['30 ft', 'bunks', 7900, 2700, 3500, 2],
      ['32 ft', 'rearLounge', 8500, 3050, 4000, 2],
    ],
  },
  australia: {
    widthMm: 2400,
    lines: [
      ['14 ft', 'compact', 4300, 1250, 1650, 1],
      ['16 ft', 'endWashroom', 4900, 1650, 2100, 1],
      ['18 ft', 'endWashroom', 5500, 2100, 2650, 2],
      ['19 ft', 'bunks', 5800, 2250, 2850, 2],
      ['20 ft', 'islandBed', 6100, 2350, 2950, 2],
      ['22 ft', 'bunks', 6700, 2600, 3300, 2],
    ],
  },
};
