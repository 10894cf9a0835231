import type { Country, DoorSide, Region, UnitSystem } from '@caravan/schema';

/** Where an owner tows: the region, and the countries whose rules or habits differ within it. */
export const markets = {
  DE: { region: 'europe', country: 'DE', doorSide: 'right', units: 'metric' },
  GB: { region: 'europe', country: 'GB', doorSide: 'left', units: 'metric' },
  europe: { region: 'europe', country: 'other', doorSide: 'right', units: 'metric' },
  northAmerica: { region: 'northAmerica', country: 'other', doorSide: 'right', units: 'imperial' },
  australia: { region: 'australia', country: 'other', doorSide: 'left', units: 'metric' },
} as const satisfies Record<
  string,
  { region: Region; country: Country; doorSide: DoorSide; units: UnitSystem }
>;
export type Market = keyof typeof markets;
export const marketNames = Object.keys(markets) as Market[];

const marketByCountry: Partial<Record<string, Market>> = {
  DE: 'DE',
  GB: 'GB',
  US: 'northAmerica',
  CA: 'northAmerica',
  MX: 'northAmerica',
  AU: 'australia',
  NZ: 'australia',
};

/** The market that a locale such as "en-AU" proposes. */
export function marketOfLocale(locale: string): Market {
  const [language, ...subtags] = locale.split('-');
  const country = subtags.find((subtag) => /^[A-Z]{2}$/.test(subtag));
  if (country) return marketByCountry[country] ?? 'europe';
  return language === 'de' ? 'DE' : 'europe';
}

/** A caravan's market. One that was never asked for its country takes that of `proposed`. */
export function marketOf(
  { region, country }: { region: Region; country: Country | null },
  proposed: Market = 'europe',
): Market {
  if (region !== 'europe') return region;
  const known = country ?? markets[proposed].country;
  return known === 'other' ? 'europe' : known;
}
