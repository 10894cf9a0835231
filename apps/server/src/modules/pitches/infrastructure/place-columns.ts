import { pitchSearchText } from '@caravan/rules';
import { nearestTown } from '@caravan/rules/places';
import type { FactsChange, Pitch, PitchInput } from '@caravan/schema';
import { readPrice } from './read-price';
import { readSeason } from './read-season';
import { dayRangesOf } from './search-conditions';

/** What a person or an import says about a place. */
export type Place = Omit<PitchInput, 'id' | 'photoKeys'> &
  Partial<Pick<Pitch, 'otherNames' | 'town' | 'country'>>;

/** To about a centimetre. PostgreSQL refuses to multiply a number as small as 5e-324. */
const rounded = (degrees: number) => Math.round(degrees * 1e7) / 1e7 + 0;

/** All that is stored about a place, with what is worked out from it. */
export function columnsOf(place: Place) {
  const { name, type, description, otherNames = [] } = place;
  const position = { lat: rounded(place.lat), lon: rounded(place.lon) };
  const facts: FactsChange = Object.fromEntries(
    Object.entries(place.facts).filter(([, value]) => value !== null),
  );
  const nearest = place.town && place.country ? undefined : nearestTown(position);
  const town = place.town ?? nearest?.name ?? null;
  const country = place.country ?? (nearest?.country || null);
  const open = facts.season ? readSeason(facts.season) : null;
  return {
    ...position,
    name,
    type,
    description,
    facts,
    otherNames,
    town,
    country,
    foldedName: pitchSearchText({ name, otherNames, town }),
    open,
    openDays: open && dayRangesOf(open),
    listedPrice: facts.price ? readPrice(facts.price, country) : null,
    outdated: false,
  };
}

export type PlaceColumns = ReturnType<typeof columnsOf>;
