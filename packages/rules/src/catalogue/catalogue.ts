import type { Language, Localized, Placement, ZoneCode } from '@caravan/schema';
import { foldText, matcherFor } from '../text/fold';
import { essentialIds, iconByCategory, iconById, placementById, type ItemIcon } from './habits';
import {
  catalogueCategories,
  type CatalogueCategory,
  type FixedKind,
  usualItems,
} from './usual-items';

export interface CatalogueItem {
  id: string;
  category: CatalogueCategory;
  name: Localized;
  /** Typical, for one piece. For water it is a usual filling; ask for the litres. */
  massKg: number;
  zone: ZoneCode;
  pinned: boolean;
  placement: Placement;
  essential: boolean;
  icon: ItemIcon;
  kind: FixedKind | 'loose';
}

/** The fields that give an item a placement. */
export const placedAs = (placement: Placement) => ({ placement, pinned: placement === 'fixed' });

export const catalogue: readonly CatalogueItem[] = (
  Object.keys(usualItems) as CatalogueCategory[]
).flatMap((category) =>
  usualItems[category].map(([id, en, de, massKg, zone, kind]) => ({
    id,
    category,
    name: { en, de },
    massKg,
    zone,
    ...placedAs(kind ? 'fixed' : (placementById.get(id) ?? 'inside')),
    essential: kind !== undefined || essentialIds.has(id),
    icon: iconById.get(id) ?? iconByCategory[category],
    kind: kind ?? 'loose',
  })),
);

const plainName = (name: string) => name.toLowerCase().replace(/\s+/g, ' ').trim();

const byName = new Map(
  catalogue.flatMap((item) => Object.values(item.name).map((name) => [plainName(name), item])),
);

/** The entry of this name, in any language. */
export const catalogueItemNamed = (name: string): CatalogueItem | undefined =>
  byName.get(plainName(name));

export const iconOf = (name: string): ItemIcon => catalogueItemNamed(name)?.icon ?? 'Package';

interface Habits {
  pinned: boolean;
  placement: Placement;
  essential: boolean;
}

const fuel = /gas\W?(bottle|cylinder|flasche)|\b(propan|butan|benzin|(lpg|calor|petrol)\b)/i;

/** The owner's own things stay inside, but advice must never bring fuel into the living space. */
const ownPlacement = (name: string): Placement => (fuel.test(name) ? 'outside' : 'inside');

/** Fills in what an item does not say from the catalogue. */
export function withHabits<Item extends Partial<Habits> & { name: string }>(
  item: Item,
): Item & Habits {
  const usual = catalogueItemNamed(item.name);
  return {
    ...item,
    ...placedAs(
      item.pinned ? 'fixed' : (item.placement ?? usual?.placement ?? ownPlacement(item.name)),
    ),
    essential: item.essential ?? usual?.essential ?? false,
  };
}

/** Items that match in any language: names that start with the query, other names, categories. */
export function searchCatalogue(query: string, language: Language): CatalogueItem[] {
  const matches = matcherFor(query);
  const start = foldText(query);
  const ranks: CatalogueItem[][] = [[], [], [], []];
  for (const item of catalogue) {
    const name = foldText(item.name[language]);
    const rank = [
      name.startsWith(start),
      matches(name),
      matches(foldText(Object.values(item.name).join(' '))),
      matches(foldText(catalogueCategories[item.category][language])),
    ].indexOf(true);
    ranks[rank]?.push(item);
  }
  return ranks.flat();
}
