import { displayUnit, type Quantity } from '@caravan/rules';
import type { Language, UnitSystem } from '@caravan/schema';
import { localeFor } from '@/i18n';
import de from '@/i18n/de/countries.json';
import en from '@/i18n/en/countries.json';
import { calendarDay } from './device/calendar';

/** Intl formatters are slow to make, above all on Hermes. */
function remembered<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

/** From the Unicode CLDR. Hermes has no `Intl.DisplayNames`. */
const countries: Record<Language, Partial<Record<string, string>>> = { de, en };

const dateStyles = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
  monthAndYear: { month: 'short', year: 'numeric' },
  clock: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Rounded here, halves away from zero: on iOS, Hermes's Intl rounds them to even. Never -0. */
const rounded = (value: number, decimals: number) =>
  (Math.sign(value) * Math.round(Math.abs(value) * 10 ** decimals)) / 10 ** decimals + 0;

function createFormatter(language: Language, units: UnitSystem) {
  const locale = localeFor(language);
  // Four digits stay ungrouped, as on a caravan's plate: "1.350" is read two ways.
  const digitsFormat = (useGrouping: boolean) =>
    remembered(
      (decimals: number) =>
        new Intl.NumberFormat(locale, { maximumFractionDigits: decimals, useGrouping }),
    );
  const [plain, grouped] = [digitsFormat(false), digitsFormat(true)];
  // In UTC, because a formatter keeps the zone that the device had when it was made.
  const dates = remembered(
    (style: keyof typeof dateStyles) =>
      new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone: 'UTC' }),
  );

  const moneyWith = (digits: number) =>
    remembered(
      (currency: string) =>
        new Intl.NumberFormat(locale, {
          style: 'currency',
          currency,
          minimumFractionDigits: digits,
          maximumFractionDigits: digits,
        }),
    );
  const [wholeMoney, exactMoney] = [moneyWith(0), moneyWith(2)];

  const unit = (quantity: Quantity) => displayUnit(quantity, units);
  const number = (value: number, decimals = 0) =>
    (Math.abs(value) < 10_000 ? plain : grouped)(decimals).format(rounded(value, decimals));
  const amount = (value: number, quantity: Quantity, decimals = unit(quantity).decimals) =>
    number(value / unit(quantity).size, decimals);

  return {
    language,
    locale,
    units,
    unit,
    /** With at most this many decimals, and never "-0". */
    number,
    /** With exactly this many decimals. */
    fixed: (value: number, decimals: number) =>
      value
        .toFixed(decimals)
        .replace(/^-(?=[0.]+$)/, '')
        .replace('.', number(1.1, 1).charAt(1)),
    /** Without grouping, to be edited. */
    editable: (value: number, decimals: number) => plain(decimals).format(rounded(value, decimals)),
    /** A stored metric value in the user's unit, without the symbol. */
    amount,
    /** As `amount`, with the symbol: "75 kg". */
    quantity: (value: number, quantity: Quantity, decimals?: number) =>
      `${amount(value, quantity, decimals)}\u00a0${unit(quantity).symbol}`,
    /** "€38" or "€38.50". */
    money: (sum: { amount: number; currency: string }) =>
      (Number.isInteger(sum.amount) ? wholeMoney : exactMoney)(sum.currency).format(
        rounded(sum.amount, 2),
      ),
    /** The name for an ISO 3166 code. */
    country: (code: string) => countries[language][code] ?? code,
    /** Minutes from midnight as a time of day. */
    clock: (minute: number) => dates('clock').format(Math.round(minute) * 60_000),
    /** A YYYY-MM-DD day or an ISO instant. */
    date: (iso: string, style: Exclude<keyof typeof dateStyles, 'clock'> = 'full') =>
      dates(style).format(Date.parse(iso.includes('T') ? calendarDay(new Date(iso)) : iso)),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters = remembered((language: Language) =>
  remembered((units: UnitSystem) => createFormatter(language, units)),
);

export const formatterFor = (language: Language, units: UnitSystem): Formatter =>
  formatters(language)(units);
