import type { LayoutFamily, Localized } from '@caravan/schema';

export type FurnitureKind =
  'locker' | 'double' | 'single' | 'bunk' | 'seat' | 'table' | 'kitchen' | 'washroom' | 'wardrobe';

/** In per cent: from the front wall to the rear wall, then from the door's wall to the far wall. */
type Piece = readonly [kind: FurnitureKind, front: number, rear: number, near: number, far: number];

export interface Layout {
  name: Localized;
  /** What else owners call it, in any language, for the search. */
  words: string;
  furniture: readonly Piece[];
  /** The middle of the door, in per cent from the front wall. */
  doorAt: number;
  /** Where the front and the rear storage have their middle, in per cent from the front wall. */
  storageAt: readonly [front: number, rear: number];
}

const locker: Piece = ['locker', 2, 12, 14, 86];

const frontLounge: Piece[] = [
  locker,
  ['seat', 17, 36, 3, 28],
  ['seat', 17, 36, 72, 97],
  ['table', 19, 32, 37, 63],
];

const rearLounge: Piece[] = [
  ['seat', 76, 98, 3, 26],
  ['seat', 76, 98, 74, 97],
  ['seat', 91, 98, 28, 72],
  ['table', 77, 88, 36, 64],
];

export const layouts: Record<LayoutFamily, Layout> = {
  endBedroom: {
    name: { en: 'End bedroom', de: 'Querbett im Heck' },
    words: 'fixed double rear bed couple Doppelbett Festbett',
    furniture: [
      ...frontLounge,
      ['kitchen', 48, 68, 3, 30],
      ['wardrobe', 39, 49, 72, 97],
      ['washroom', 51, 71, 62, 97],
      ['double', 74, 98, 3, 97],
    ],
    doorAt: 42,
    storageAt: [27, 86],
  },
  islandBed: {
    name: { en: 'Island bed', de: 'Queensbett' },
    words: 'fixed queen double couple Doppelbett Festbett Inselbett',
    furniture: [
      ...frontLounge,
      ['kitchen', 38, 54, 70, 97],
      ['washroom', 55, 68, 62, 97],
      ['wardrobe', 50, 66, 3, 26],
      ['double', 70, 98, 21, 79],
      ['wardrobe', 89, 98, 3, 18],
      ['wardrobe', 89, 98, 82, 97],
    ],
    doorAt: 42,
    storageAt: [27, 84],
  },
  frenchBed: {
    name: { en: 'French bed', de: 'Französisches Bett' },
    words: 'fixed corner double couple Doppelbett Festbett',
    furniture: [
      ...frontLounge,
      ['kitchen', 40, 63, 70, 97],
      ['wardrobe', 51, 64, 3, 26],
      ['double', 68, 98, 3, 60],
      ['washroom', 76, 98, 63, 97],
    ],
    doorAt: 42,
    storageAt: [27, 83],
  },
  twinBeds: {
    name: { en: 'Twin beds', de: 'Einzelbetten im Heck' },
    words: 'fixed singles couple Festbett',
    furniture: [
      ...frontLounge,
      ['kitchen', 38, 57, 70, 97],
      ['single', 59, 85, 3, 36],
      ['single', 59, 85, 64, 97],
      ['washroom', 87, 98, 3, 97],
    ],
    doorAt: 42,
    storageAt: [27, 79],
  },
  frontTwinBeds: {
    name: { en: 'Front twin beds', de: 'Einzelbetten im Bug' },
    words: 'fixed singles couple Festbett',
    furniture: [
      locker,
      ['single', 15, 43, 3, 37],
      ['single', 15, 43, 63, 97],
      ['washroom', 45, 62, 3, 38],
      ['kitchen', 47, 72, 70, 97],
      ...rearLounge,
    ],
    doorAt: 69,
    storageAt: [28, 87],
  },
  bunks: {
    name: { en: 'Bunk beds', de: 'Etagenbetten' },
    words: 'bunks bunkhouse family kids children Stockbetten Familie Kinder',
    furniture: [
      locker,
      ['double', 15, 36, 3, 97],
      ['seat', 39, 46, 60, 97],
      ['table', 48, 58, 64, 97],
      ['seat', 60, 67, 60, 97],
      ['kitchen', 41, 62, 3, 30],
      ['bunk', 70, 98, 63, 97],
      ['washroom', 80, 98, 3, 42],
    ],
    doorAt: 71,
    storageAt: [26, 85],
  },
  endWashroom: {
    name: { en: 'End washroom', de: 'Heckbad' },
    words: 'rear bathroom ensuite shower couple Dusche',
    furniture: [
      locker,
      ['seat', 17, 46, 3, 29],
      ['seat', 17, 46, 71, 97],
      ['table', 20, 36, 38, 62],
      ['kitchen', 50, 76, 70, 97],
      ['wardrobe', 49, 62, 3, 25],
      ['washroom', 80, 98, 3, 97],
    ],
    doorAt: 71,
    storageAt: [30, 86],
  },
  rearLounge: {
    name: { en: 'Rear lounge', de: 'Rundsitzgruppe im Heck' },
    words: 'living club seating Hecksitzgruppe',
    furniture: [
      locker,
      ['double', 15, 44, 3, 60],
      ['washroom', 15, 36, 63, 97],
      ['wardrobe', 47, 61, 3, 26],
      ['kitchen', 47, 72, 70, 97],
      ...rearLounge,
    ],
    doorAt: 69,
    storageAt: [28, 87],
  },
  compact: {
    name: { en: 'Compact with dinette', de: 'Kompakt mit Sitzgruppe' },
    words: 'small light klein leicht',
    furniture: [
      locker,
      ['seat', 17, 55, 3, 30],
      ['seat', 17, 55, 70, 97],
      ['table', 21, 46, 37, 63],
      ['wardrobe', 60, 78, 70, 97],
      ['kitchen', 83, 98, 25, 97],
    ],
    doorAt: 75,
    storageAt: [31, 85],
  },
  open: {
    name: { en: 'No furniture', de: 'Ohne Möbel' },
    words: '',
    furniture: [],
    doorAt: 71,
    storageAt: [27, 84],
  },
};
