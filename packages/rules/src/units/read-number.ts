import { unitsPer } from './typed-units';

export interface NumberRange {
  min: number;
  max: number;
  integer?: boolean;
}

export type NumberReading =
  | { value: number }
  | { problem: 'empty' | 'notNumber' | 'otherUnit' | 'notWhole' | 'outOfRange' }
  | { problem: 'ambiguous'; readings: [number, number] };

const longestNumber = 40;
const plainDecimal = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Groups of three behind one kind of separator, then perhaps decimals behind another.
const grouped = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Every value that the text could mean: "1.350" is 1350 in Germany and 1.35 in Britain. */
function readingsOf(text: string): number[] {
  const sign = /^[-−–]/.test(text) ? -1 : 1;
  const digits = text.replace(/^[-−–+] ?/, '');
  const readings: number[] = [];
  if (plainDecimal.test(digits)) readings.push(Number(digits.replace(',', '.')));
  const [, whole, , decimals = ''] = grouped.exec(digits) ?? [];
  if (whole) readings.push(Number(`${whole.replace(/\D/g, '')}.${decimals}`));
  return readings.map((value) => sign * value + 0);
}

/** Where the digits of Arabic, Persian, Devanagari, Bengali and Thai begin. */
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function westernDigit(digit: string): string {
  const values = zeros.map((zero) => digit.charCodeAt(0) - zero);
  return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
}

const currency = '(?:[€£$]|euro?|chf|gbp|usd|aud)';
const moneyMarks = new RegExp(`^${currency} ?| ?${currency}$|[.,][-–]+(?= ?${currency}?$)`, 'g');

const tidy = (typed: string) =>
  typed
    .replace(/[’′]/g, "'")
    .replace(/[”″]/g, '"')
    // Not all of NFKC, which would turn 1½ into 11⁄2.
    .replace(/[\uFF00-\uFF5E]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\p{Nd}/gu, westernDigit)
    .replace(/\u066B/g, '.')
    .replace(/\u066C/g, "'")
    .replace(/[\s\p{Cf}]+/gu, ' ')
    .toLowerCase()
    .trim()
    .replace(moneyMarks, '');

/** A number with its unit, then perhaps a smaller one: "12 kg", "2 lb 4 oz". */
const unitName = `([a-z]+(?: [a-z]+)?|['"])\\.?`;
const withUnits = new RegExp(`^(.*?\\d) ?${unitName}(?: ?([\\d.,]+) ?${unitName})?$`);

/** Undefined for a unit that the field cannot take. */
function readingsIn(unit: string, text: string): number[] | undefined {
  const [, amount, name, rest, restName] = withUnits.exec(text) ?? [];
  if (!amount || !name) return readingsOf(text);
  const [size, restSize] = [unitsPer(name, unit), restName ? unitsPer(restName, unit) : 0];
  if (size === undefined || restSize === undefined) return undefined;
  const [added] = rest ? readingsOf(rest) : [0];
  if (added === undefined || restSize >= size) return [];
  return readingsOf(amount).map((value) =>
    Number((value * size + (value < 0 ? -added : added) * restSize).toPrecision(12)),
  );
}

/**
 * Reads a number as people type it, in the field's `unit`. The range decides between two readings,
 * or they are asked.
 */
export function readNumber(
  typed: string,
  { min, max, integer = false }: NumberRange,
  unit = 'kg',
): NumberReading {
  if (typed.trim() === '') return { problem: 'empty' };
  if (typed.trim().length > longestNumber) return { problem: 'notNumber' };

  const readings = readingsIn(unit, tidy(typed));
  if (!readings) return { problem: 'otherUnit' };
  if (readings.length === 0) return { problem: 'notNumber' };
  const inRange = readings.filter((value) => value >= min && value <= max);
  if (inRange.length === 0) return { problem: 'outOfRange' };

  // Nobody writes a whole number with three decimals: "15.000" km is never 15.
  const [first, second] = integer
    ? readings.slice(-1).filter((value) => inRange.includes(value))
    : inRange;
  if (first === undefined) return { problem: 'outOfRange' };
  if (second !== undefined) return { problem: 'ambiguous', readings: [first, second] };
  return integer && !Number.isInteger(first) ? { problem: 'notWhole' } : { value: first };
}
