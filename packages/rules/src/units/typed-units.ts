import { displayUnit, type DisplayUnit, type Quantity } from './quantities';

const sizeOf = (quantity: Quantity) => displayUnit(quantity, 'imperial').size;

/** Kinds of unit that can stand for each other: in kg, in mm and in litres, by how people write them. */
const kinds: Partial<Record<string, number>>[] = [
  {
    kg: 1,
    kilo: 1,
    kilos: 1,
    g: 0.001,
    t: 1000,
    lb: sizeOf('mass'),
    lbs: sizeOf('mass'),
    oz: sizeOf('mass') / 16,
  },
  {
    mm: 1,
    cm: 10,
    m: 1000,
    km: 1e6,
    in: sizeOf('length'),
    '"': sizeOf('length'),
    ft: sizeOf('span'),
    feet: sizeOf('span'),
    "'": sizeOf('span'),
    mi: sizeOf('distance') * 1e6,
    miles: sizeOf('distance') * 1e6,
  },
  { l: 1, liter: 1, litres: 1, 'us gal': sizeOf('volume') },
];

/** How many of a field's unit make one of the typed unit, or undefined if it measures something else. */
export function unitsPer(typed: string, field: DisplayUnit['symbol']): number | undefined {
  const own = field.toLowerCase();
  if (typed === own) return 1;
  const kind = kinds.find((sizes) => Object.hasOwn(sizes, own) && Object.hasOwn(sizes, typed));
  return kind && Number(kind[typed]) / Number(kind[own]);
}
