import type { Language, LoadItem, Localized } from '@caravan/schema';
import type { LoadCaravan } from '../load/model';
import { usualZone } from '../load/usual-place';
import { catalogue } from './catalogue';

export interface StarterKit {
  id: string;
  name: Localized;
  /** Quantities by catalogue id. Gas and water belong to the caravan. */
  contents: Readonly<Record<string, number>>;
}

const essentials = {
  'mains-cable': 1,
  ramps: 1,
  chocks: 1,
  winder: 1,
  step: 1,
  'watering-can': 1,
  'toilet-fluid': 1,
  'first-aid': 1,
  crockery: 1,
  cutlery: 1,
  pans: 1,
  kettle: 1,
  'washing-up': 1,
};

const forEach = (people: number) => ({ bedding: people, towels: people, 'wash-bag': people });

const holiday = {
  ...essentials,
  awning: 1,
  'awning-carpet': 1,
  pegs: 1,
  table: 1,
  chair: 2,
  'fridge-food': 1,
  groceries: 1,
  'clothes-adult': 2,
  cleaning: 1,
  toolbox: 1,
};

export const starterKits: readonly StarterKit[] = [
  {
    id: 'essentials',
    name: { en: 'Just the essentials', de: 'Nur die Grundausstattung' },
    contents: essentials,
  },
  {
    id: 'weekend',
    name: { en: 'Weekend for two', de: 'Wochenende zu zweit' },
    contents: {
      ...essentials,
      ...forEach(2),
      'clothes-weekend': 2,
      'fridge-food': 1,
      chair: 2,
      table: 1,
    },
  },
  {
    id: 'couple',
    name: { en: 'Fortnight for two', de: 'Zwei Wochen zu zweit' },
    contents: { ...holiday, ...forEach(2), shoes: 4, 'barbecue-gas': 1, books: 1 },
  },
  {
    id: 'family',
    name: { en: 'Family fortnight', de: 'Zwei Wochen mit Familie' },
    contents: {
      ...holiday,
      ...forEach(4),
      'clothes-child': 2,
      'chair-child': 2,
      shoes: 8,
      toys: 1,
      games: 1,
      beach: 1,
    },
  },
  {
    id: 'winter',
    name: { en: 'Winter week for two', de: 'Winterwoche zu zweit' },
    contents: {
      ...essentials,
      ...forEach(2),
      'awning-porch': 1,
      'clothes-adult': 2,
      'clothes-winter': 2,
      'fan-heater': 1,
      'fridge-food': 1,
      'snow-shovel': 1,
      groceries: 1,
      skis: 2,
    },
  },
];

/** The kit as load items, each in its usual zone or, given a caravan, where its layout has room. */
export function starterKitItems(
  kit: StarterKit,
  language: Language,
  caravan: Pick<LoadCaravan, 'zones'> = { zones: [] },
): Pick<LoadItem, 'name' | 'massKg' | 'qty' | 'zone' | 'pinned' | 'placement' | 'essential'>[] {
  return catalogue.flatMap(({ id, name, massKg, zone, pinned, placement, essential }) => {
    const qty = kit.contents[id];
    const item = { name: name[language], massKg, zone, pinned, placement, essential };
    return qty ? [{ ...item, qty, zone: usualZone(caravan, item) }] : [];
  });
}
