import type { Placement } from '@caravan/schema';
import type { CatalogueCategory } from './usual-items';

const words = (ids: string) => ids.trim().split(/\s+/);

/** The value for each id in lists that are keyed by that value. */
function byId<Value extends string>(lists: Partial<Record<Value, string>>) {
  const entries = Object.entries(lists) as [Value, string][];
  return new Map(entries.flatMap(([value, ids]) => words(ids).map((id) => [id, value] as const)));
}

/**
 * The rest travel inside only. `anywhere` is for what fits an outside locker, stands damp and dirt,
 * and is harmless beside gas bottles.
 */
export const placementById = byId<Placement>({
  anywhere: `mains-cable cable-reel adapters water-carrier watering-can hose awning-carpet
    groundsheet pegs mallet storm-straps ramps steady-pads winder step doormat toilet-fluid toolbox
    jack torque-wrench hitch-lock wheel-lock warning-triangle nose-gauge waste-carrier`,
  outside: 'chocks snow-shovel',
  rack: 'bike e-bike bike-child',
  fixed: 'fridge-food extinguisher',
});

/** What nobody can do without, from the mains cable to the clothes. */
export const essentialIds = new Set(
  words(`mains-cable adapters water-carrier waste-carrier watering-can ramps chocks winder step
    crockery cutlery pans kettle washing-up fridge-food clothes-weekend clothes-adult clothes-child
    clothes-winter rainwear shoes bedding sleeping-bag towels wash-bag toilet-fluid toilet-paper
    medicines chargers pushchair travel-cot nappies dog-food dog-bed dog-crate jack hitch-lock
    extinguisher first-aid warning-triangle`),
);

/** Lucide's names. An item that is not listed takes its category's icon. */
const idsByIcon = {
  Backpack: 'rucksack',
  Battery: 'battery-lead battery-lithium power-station',
  BedDouble: 'bedding sleeping-bag topper blanket travel-cot',
  Bike: 'bike e-bike bike-folding bike-child e-scooter helmet bike-rack-drawbar bike-rack-rear',
  BookOpen: 'books',
  BriefcaseMedical: 'medicines first-aid',
  Cable: 'mains-cable cable-reel adapters chargers generator inverter',
  CookingPot: 'pans hotplate air-fryer barbecue-gas barbecue-charcoal charcoal microwave',
  Coffee: 'kettle coffee-machine glasses',
  Dices: 'games toys',
  Dog: 'dog-food dog-bed dog-crate',
  Droplet: `fresh-water heater-water flush-water waste-water water-carrier waste-carrier
    watering-can hose toilet-fluid`,
  Fan: 'air-conditioner fan fan-heater',
  Footprints: 'shoes boots step doormat',
  Hammer: 'pegs mallet storm-straps',
  Lock: 'safe hitch-lock wheel-lock',
  Refrigerator: 'fridge-food cool-box cool-box-compressor',
  SatelliteDish: 'satellite-roof satellite-dish',
  ShowerHead: 'towels',
  Snowflake: 'skis snow-shovel',
  SprayCan: 'cleaning detergent vacuum broom washing-up',
  Sun: 'solar-folding solar-roof lantern',
  Table: 'table camp-cupboard',
  Tent: 'small-tent cassette-awning',
  TriangleRight: 'ramps chocks steady-pads',
  Umbrella: 'parasol beach sun-canopy windbreak rainwear',
  Wine: 'wine beer-crate cans bottled-water milk',
  Wrench: 'winder air-pump',
};

export const iconById = byId<keyof typeof idsByIcon>(idsByIcon);

export const iconByCategory = {
  supplies: 'Flame',
  fitted: 'Cog',
  pitch: 'Tent',
  outdoor: 'Armchair',
  kitchen: 'Utensils',
  food: 'ShoppingBasket',
  personal: 'Shirt',
  care: 'ShowerHead',
  electronics: 'Tv',
  leisure: 'Volleyball',
  family: 'Baby',
  tools: 'Wrench',
} as const satisfies Record<CatalogueCategory, string>;

export type ItemIcon =
  keyof typeof idsByIcon | (typeof iconByCategory)[CatalogueCategory] | 'Package';
