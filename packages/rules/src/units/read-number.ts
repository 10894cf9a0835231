export interface NumberRange {
  min: number;
  max: number;
  integer?: boolean;
}

export type NumberReading =
  | { value: number }
  | { problem: 'empty' | 'notNumber' | 'notWhole' | 'outOfRange' }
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

/** Reads a number as people type it. The range decides between two readings, or they are asked. */
export function readNumber(
  typed: string,
  { min, max, integer = false }: NumberRange,
): NumberReading {
  const text = typed.trim();
  if (text === '') return { problem: 'empty' };
  if (text.length > longestNumber) return { problem: 'notNumber' };

  const readings = readingsOf(text.replace(/\s+/g, ' ').replace(/’/g, "'"));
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
