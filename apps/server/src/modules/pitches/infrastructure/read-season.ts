import { wholeYear } from '@caravan/rules';
import type { OpenSpan } from '@caravan/schema';
import OpeningHours from 'opening_hours';

const monthNames = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const month = `(?:${monthNames.join('|')})`;
const monthWord =
  /\b(jan(?:uary?)?|feb(?:ruary?)?|march|märz?|apr(?:il)?|mai|jun[ei]?|jul[iy]?|aug(?:ust)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)(?![a-z])\.?/g;
const fromGerman: Partial<Record<string, string>> = {
  mär: 'mar',
  mai: 'may',
  okt: 'oct',
  dez: 'dec',
};

/** Rewrites what people type, such as "1. April bis 31. Oktober 2024", in the library's notation. */
function inNotation(text: string): string {
  return (
    text
      .toLowerCase()
      .replace(/"[^"]*"|\b20\d\d\b|^(open|geöffnet)\b|\b(from|vom|von)\b/g, '')
      .replace(/^\s*(all year( round)?|year[ -]round|ganzjährig( geöffnet)?|24\/7)\s*$/, 'jan-dec')
      // A public holiday says nothing of the season.
      .replace(/(?<=su|sa|fr),ph\b|(^|[,;]) ?ph( [\d:-]+)?( open| off| closed)?(?=$|[,;])/g, '')
      .replace(/^[,; ]+|[,;: ]+$/g, '')
      .replace(/\s*(?:[-–—]|\b(?:to|till|until|bis(?: zum)?)\b)\s*/g, '-')
      .replace(monthWord, (_, name: string) => fromGerman[name.slice(0, 3)] ?? name.slice(0, 3))
      .replace(
        /\b(\d\d?)\.(\d\d?)\./g,
        (_, day: string, nth: string) => `${monthNames[Number(nth) - 1] ?? '?'} ${day}`,
      )
      .replace(new RegExp(`(^|[-,;])\\s*(\\d\\d?)(?:\\.|st|nd|rd|th)? ?(${month})`, 'g'), '$1$3 $2')
      .replace(/(apr|jun|sep|nov) 31/g, '$1 30')
      .replace(/^24\/7,/, '24/7;')
      .replace(new RegExp(`(${month}(?: \\d\\d?)?), (?=\\d\\d:|mo-)`, 'g'), '$1 ')
      .trim()
  );
}

const leapYear = 2028;
const msPerDay = 86_400_000;
/** A shorter closure is the reception's night, day off or holiday. */
const leastClosedDays = 7;
/** Hours such as "sunrise-sunset" need some place. They move no season. */
const anyPlace = { lat: 50, lon: 10, address: { country_code: 'de', state: '' } };

const monthDayOf = (date: Date) =>
  [date.getMonth() + 1, date.getDate()].map((part) => String(part).padStart(2, '0')).join('-');

function openSpans(notation: string): OpenSpan[] {
  const year = [new Date(leapYear, 0), new Date(leapYear + 1, 0)] as const;
  const spans: OpenSpan[] = [];
  let closedSince = -Infinity;
  for (const [start, end] of new OpeningHours(notation, anyPlace).getOpenIntervals(...year)) {
    const isGoingOn = start.getTime() - closedSince < leastClosedDays * msPerDay;
    const from = (isGoingOn && spans.pop()?.from) || monthDayOf(start);
    closedSince = end.getTime();
    spans.push({ from, to: monthDayOf(new Date(closedSince - 1)) });
  }
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last || first === last) return spans;
  return first.from === wholeYear.from && last.to === wholeYear.to
    ? [...spans.slice(1, -1), { from: last.from, to: first.to }]
    : spans;
}

function spansIn(text: string): OpenSpan[] | null {
  const notation = inNotation(text);
  // Easter moves by five weeks.
  if (!new RegExp(`\\b${month}(?![a-z])`).test(notation) || /easter|ostern/.test(notation))
    return null;
  try {
    // "Nov-Mar off" names only the closure, and "May-Sep, Oct-Apr off" is two rules.
    for (const reading of [notation, `24/7; ${notation}`, notation.replace(',', ';')]) {
      const spans = openSpans(reading);
      if (spans.length > 0) return spans;
    }
    return null;
  } catch {
    return null;
  }
}

/** An import meets the same few texts thousands of times. */
const remembered = new Map<string, OpenSpan[] | null>();
const mostRemembered = 2000;

/** The dates in a season's text, as they recur each year. Null unless they can be read for sure. */
export function readSeason(text: string): OpenSpan[] | null {
  if (remembered.size >= mostRemembered) remembered.clear();
  if (!remembered.has(text)) remembered.set(text, spansIn(text));
  return remembered.get(text) ?? null;
}
