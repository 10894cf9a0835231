import type { NightlyPrice } from '@caravan/schema';

const codes = new Set(Intl.supportedValuesOf('currency'));

/** A sign that several currencies share is read by the pitch's country. */
const signs: Partial<Record<string, string | Partial<Record<string, string>>>> = {
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  '£': 'GBP',
  $: { US: 'USD', CA: 'CAD', AU: 'AUD', NZ: 'NZD' },
  KR: { DK: 'DKK', IS: 'ISK', NO: 'NOK', SE: 'SEK' },
};

const currency = '([€£$]|euros?|kr|[a-z]{3})';
const amount = '(\\d{1,3}(?:[., ]\\d{3})|\\d{1,6}(?:[.,]\\d\\d?)?)(?:[.,]-)?';
const aNight =
  '(?:/|per|pro|a|la|par|je)? ?(?:(?:1 )?(?:night|day|d|nacht|tag|nuit)|2[34] ?(?:h|hours))';
const nightly = new RegExp(
  `^(?:${currency} ?)?(?:${amount} ?[-–] ?)?${amount}(?: ?${currency})?(?: ?${aNight})?(?: \\(.*| incl.*|[,;] .*)?$`,
  'i',
);

/** The price of a night, or the top of its range. One by the person, hour or month is not that. */
export function readPrice(text: string, country: string | null): NightlyPrice | null {
  const [, before, , digits, after] = nightly.exec(text) ?? [];
  const written = (before ?? after ?? '').toUpperCase();
  const sign = signs[written] ?? written;
  const code = typeof sign === 'string' ? sign : sign[country ?? ''];
  if (!digits || !code || !codes.has(code)) return null;
  return { amount: Number(digits.replace(/[., ](?=\d{3})/, '').replace(',', '.')), currency: code };
}
