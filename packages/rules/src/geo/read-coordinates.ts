import type { Position } from '@caravan/schema';
import { coordinatesInLink, coordinatesInPlusCode, linkPattern } from './map-links';

export type CoordinateProblem =
  | 'empty'
  | 'incomplete'
  | 'unreadable'
  | 'linkWithoutPlace'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'minutesRange';

export type CoordinateReading =
  | { position: Position }
  | { problem: CoordinateProblem }
  | { problem: 'eastOrWest'; readings: [east: Position, west: Position] };

const longest = { text: 120, link: 4000 };

const whole = String.raw`\d{1,3}`;
const decimal = String.raw`\d{1,3}(?:\.\d+)?`;
// Degrees, then perhaps minutes and seconds. Only the last of them may have decimals.
const angle = `(?:${decimal}°?|${whole}(?:° ?| )${decimal}'?|${whole}(?:° ?| )${whole}(?:' ?| )${decimal}"?)`;
const markedAngle = `(?:${decimal}°?|${whole}° ?${decimal}'|${whole}° ?${whole}' ?${decimal}")`;
const part = (pattern: string) => `(${pattern})`;
const signed = (pattern: string) => part(`[-+]?${pattern}`);

const layouts = [
  `${part(`${angle}[NSEWO]`)}[,;/]?${part(`${angle}[NSEWO]`)}`,
  `${part(`[NSEWO]${angle}`)}[,;/]?${part(`[NSEWO]${angle}`)}`,
  `${signed(angle)}[,;/]${signed(angle)}`,
  // With only a space between the halves, "52 31 13 24" could be cut in three places.
  `${signed(markedAngle)} ${signed(markedAngle)}`,
].map((layout) => new RegExp(`^${layout}$`));
const oneHalf = new RegExp(`^[-+NSEWO]?${markedAngle}[NSEWO]?[,;/]?$`);

/** One spelling for each mark, decimal points, and spaces only where they part two numbers. */
function tidy(typed: string): string {
  const marked = typed
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“„]|''/g, '"')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[\s\p{Cf}]+/gu, ' ')
    .trim()
    .replace(/^(GPS|GEO|[CK]OORD\p{L}*|POSITION)\b[ :]*|^\(|\)$/gu, '')
    .replace(
      /^(?:LAT|LATITUDE|BREITE)\b[ .:=]*(.+?)[ ,;]+(?:LON|LONG|LNG|LONGITUDE|L\u00C4NGE)\b[ .:=]*/,
      '$1; ',
    );
  // "52,52,13" could be 52.52 and 13, or 52 and 52.13; left as it is, no layout matches it.
  if (/^[-+]?\d+,\d+,\d+$/.test(marked)) return marked;
  // A comma between two whole numbers is their point. Beside a decimal point it parts the halves.
  return marked
    .replace(/[\d.]+,[\d.]+/g, (number) =>
      number.includes('.') ? number : number.replace(',', '.'),
    )
    .replace(/ ?([,;/NSEWO]) ?/g, '$1')
    .replace(/ (?=[°'"])/g, '')
    .replace(/([-+]) /g, '$1')
    .trim();
}

function halvesOf(text: string): [string, string] | null {
  for (const layout of layouts) {
    const [, first, second] = layout.exec(text) ?? [];
    if (first && second) return [first, second];
  }
  return null;
}

function degreesOf(half: string): number | null {
  const [degrees = 0, minutes = 0, seconds = 0] = (half.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds >= 60) return null;
  return (/[-SW]/.test(half) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600) + 0;
}

/** O is the German east and the French west. Here, the west would lie far out in the Atlantic. */
const canOnlyBeEast = ({ lat, lon }: Position) => lat > 40 && lat < 62 && lon > 11 && lon < 50;

/**
 * Reads a position as people type or paste it: decimal degrees with a point or a comma, degrees,
 * minutes and seconds with signs or compass letters, a map app's link, or a plus code. Latitude comes
 * first unless the letters say otherwise. Text that could mean two places is refused.
 */
export function readCoordinates(pasted: string): CoordinateReading {
  if (pasted.trim() === '') return { problem: 'empty' };
  if (pasted.length > longest.link) return { problem: 'unreadable' };
  const [link] = linkPattern.exec(pasted) ?? [];
  const typed = (link && coordinatesInLink(link)) ?? coordinatesInPlusCode(pasted) ?? pasted;
  if (link && typed === pasted) return { problem: 'linkWithoutPlace' };
  if (typed.length > longest.text) return { problem: 'unreadable' };

  const text = tidy(typed);
  const halves = halvesOf(text);
  if (!halves) return { problem: oneHalf.test(text) ? 'incomplete' : 'unreadable' };

  const [north, east] = /[EWO]/.test(halves[0]) ? [halves[1], halves[0]] : halves;
  if (/[EWO]/.test(north) || /[NS]/.test(east)) return { problem: 'unreadable' };

  const lat = degreesOf(north);
  const lon = degreesOf(east);
  if (lat === null || lon === null) return { problem: 'minutesRange' };
  if (Math.abs(lat) > 90) return { problem: 'latitudeRange' };
  if (Math.abs(lon) > 180) return { problem: 'longitudeRange' };
  const position = { lat, lon };
  return east.includes('O') && lon > 0 && !canOnlyBeEast(position)
    ? { problem: 'eastOrWest', readings: [position, { lat, lon: -lon }] }
    : { position };
}
