import type { Language, Localized, ZoneCode } from '@caravan/schema';
import { foldText, matcherFor } from '../text/fold';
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
  kind: FixedKind | 'loose';
}

export const catalogue: readonly CatalogueItem[] = (
  Object.keys(usualItems) as CatalogueCategory[]
).flatMap((category) =>
  usualItems[category].map(([id, en, de, massKg, zone, kind]) => ({
    id,
    category,
    name: { en, de },
    massKg,
    zone,
    pinned: kind !== undefined,
    kind: kind ?? 'loose',
  })),
);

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

/** Makers count some gas and water in the empty mass, so adding these may count them twice. */
export function mayBeInEmptyMass(item: Pick<CatalogueItem, 'kind'>): boolean {
  return item.kind === 'gas' || item.kind === 'water';
}
