import {
  catalogue,
  catalogueCategories,
  fittingKindOf,
  foldText,
  isFittingItem,
  matcherFor,
  searchCatalogue,
} from '@caravan/rules';
import type { CatalogueItem } from '@caravan/rules';
import type { Language, LoadItem } from '@caravan/schema';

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

export type OwnOffer = Offer & { folded: string; planId: string };

const mostOwnShown = 8;

export const offerKey = ({ name, massKg }: Pick<LoadItem, 'name' | 'massKg'>) =>
  `${massKg} ${name}`;

/** What a new item takes over from the offer that it is made from. */
export const habitsOf = ({ zone, pinned, placement, essential }: Offer) => ({
  zone,
  pinned,
  placement,
  essential,
});

const offerOf = (typical: CatalogueItem, language: Language): Offer => {
  const offer = { ...typical, name: typical.name[language] };
  return {
    ...offer,
    key: offerKey(offer),
    typical,
    isFitting: isFitting(typical),
  };
};

/** What the user has packed before, the latest first. An unchanged catalogue item stays typical. */
export function ownOffers(items: readonly LoadItem[], language: Language): OwnOffer[] {
  const usual = new Map(catalogue.map((entry) => [offerOf(entry, language).key, entry]));
  const offers = new Map<string, OwnOffer>();
  for (const item of [...items].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))) {
    const key = offerKey(item);
    if (offers.has(key) || isFittingItem(item)) continue;
    offers.set(key, { ...item, key, folded: foldText(item.name), typical: usual.get(key) });
  }
  return [...offers.values()];
}

interface Search {
  query: string;
  own: readonly OwnOffer[];
  headings: { own: string; fittings: string };
  planId: string;
  language: Language;
}

const isFitting = (entry: CatalogueItem) => fittingKindOf(entry) !== undefined;
const luggageFirst = [
  ...catalogue.filter((entry) => !isFitting(entry)),
  ...catalogue.filter(isFitting),
];

/** Offers under their headings: the user's own, then luggage, then what belongs to the caravan. */
export function offerRows({ query, own, headings, planId, language }: Search): (Offer | string)[] {
  const isSearch = query.trim() !== '';
  const matches = matcherFor(query);
  const mine = own
    .filter((offer) => (isSearch ? matches(offer.folded) : offer.planId !== planId))
    .slice(0, mostOwnShown);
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
