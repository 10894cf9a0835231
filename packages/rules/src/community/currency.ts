// Where caravans go and the euro is not the money.
const ownCurrencies: Partial<Record<string, string>> = {
  AL: 'ALL',
  AU: 'AUD',
  BA: 'BAM',
  CA: 'CAD',
  CH: 'CHF',
  CZ: 'CZK',
  DK: 'DKK',
  FO: 'DKK',
  GB: 'GBP',
  GG: 'GBP',
  HU: 'HUF',
  IM: 'GBP',
  IS: 'ISK',
  JE: 'GBP',
  LI: 'CHF',
  MA: 'MAD',
  MK: 'MKD',
  NO: 'NOK',
  NZ: 'NZD',
  PL: 'PLN',
  RO: 'RON',
  RS: 'RSD',
  SE: 'SEK',
  TR: 'TRY',
  UA: 'UAH',
  US: 'USD',
  ZA: 'ZAR',
};

/** The currency that a campsite in this country most likely charges in. */
export const currencyIn = (country: string | null): string => ownCurrencies[country ?? ''] ?? 'EUR';
