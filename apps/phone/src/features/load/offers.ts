import {
  catalogue,
  catalogueCategories,
  catalogueItemNamed,
  fittingKindOf,
  foldText,
  isFittingItem,
  matcherFor,
  searchCatalogue,
} from '@caravan/rules';
import type { CatalogueItem } from '@caravan/rules';
import type { Language, LoadItem } from '@caravan/schema';
import { weakMapMemoize } from '@reduxjs/toolkit';

/** Something that can be packed with a tap. */
export interface Offer extends Pick<
  LoadItem,
  'name' | 'massKg' | 'zone' | 'pinned' | 'placement' | 'essential'
> {
  key: string;
  /** It belongs to the caravan, and is entered there. */
  isFitting?: boolean;
  /** The catalogue's entry, whose mass is only typical. */
  typical?: CatalogueItem;
}

const mostOwnShown = 8;

const offerKey = ({ name, massKg }: Pick<LoadItem, 'name' | 'massKg'>) => `${massKg} ${name}`;

/** What a new item takes over from the offer that it is made from. */
export const habitsOf = ({ zone, pinned, placement, essential }: Offer) => ({
  zone,
  pinned,
  placement,
  essential,
});

const isFitting = (entry: CatalogueItem) => fittingKindOf(entry) !== undefined;

// An entry stays the same offer, so that its row is not drawn again.
const offerOf = weakMapMemoize((typical: CatalogueItem, language: Language): Offer => {
  const offer = { ...typical, name: typical.name[language] };
  return { ...offer, key: offerKey(offer), typical, isFitting: isFitting(typical) };
});

/** The latest of these items, each once. An unchanged catalogue item stays typical. */
function ownOffers(items: LoadItem[]): Offer[] {
  const offers = new Map<string, Offer>();
  for (const item of items.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))) {
    const key = offerKey(item);
    if (offers.has(key) || isFittingItem(item)) continue;
    const entry = catalogueItemNamed(item.name);
    offers.set(key, { ...item, key, typical: entry?.massKg === item.massKg ? entry : undefined });
    if (offers.size === mostOwnShown) break;
  }
  return [...offers.values()];
}

function notIn(planId: string, everPacked: readonly LoadItem[]): LoadItem[] {
  const others = everPacked.filter((item) => item.planId !== planId);
  if (others.length === 0) return others;
  const names = new Set(
    everPacked.filter((item) => item.planId === planId).map(({ name }) => name),
  );
  return others.filter(({ name }) => !names.has(name));
}

const foldedName = weakMapMemoize(({ name }: LoadItem) => foldText(name));

/** Few people begin with a generator, and fittings are not added here. */
const rankOf = (entry: CatalogueItem) =>
  isFitting(entry) ? 2 : Number(entry.category === 'supplies');
const luggageFirst = [0, 1, 2].flatMap((rank) =>
  catalogue.filter((entry) => rankOf(entry) === rank),
);

interface Search {
  query: string;
  everPacked: readonly LoadItem[];
  headings: { own: string; fittings: string };
  planId: string;
  language: Language;
}

/** Offers under their headings: the user's own, then luggage, then what belongs to the caravan. */
export function offerRows({
  query,
  everPacked,
  headings,
  planId,
  language,
}: Search): (Offer | string)[] {
  const isSearch = query.trim() !== '';
  const matches = matcherFor(query);
  const mine = ownOffers(
    isSearch ? everPacked.filter((item) => matches(foldedName(item))) : notIn(planId, everPacked),
  );
  const shown = new Set(mine.map(({ key }) => key));
  const rows: (Offer | string)[] =
    mine.length > 0 && !isSearch ? [headings.own, ...mine] : [...mine];

  let lastHeading: string | undefined;
  for (const entry of isSearch ? searchCatalogue(query, language) : luggageFirst) {
    const offer = offerOf(entry, language);
    if (shown.has(offer.key)) continue;
    const heading = offer.isFitting
      ? headings.fittings
      : catalogueCategories[entry.category][language];
    if (!isSearch && heading !== lastHeading) rows.push(heading);
    lastHeading = heading;
    rows.push(offer);
  }
  return rows;
}
