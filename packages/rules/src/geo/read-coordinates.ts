import type { Position } from '@caravan/schema';

export type CoordinateProblem =
  'empty' | 'incomplete' | 'unreadable' | 'latitudeRange' | 'longitudeRange' | 'minutesRange';

export type CoordinateReading = { position: Position } | { problem: CoordinateProblem };

const longestText = 120;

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
    .replace(/^GEO:|^\(|\)$/g, '');
  // "52,52,13" could be 52.52 and 13, or 52 and 52.13; left as it is, no layout matches it.
  if (/^[-+]?\d+,\d+,\d+$/.test(marked)) return marked;
  // Beside decimal points a comma parts the halves; without them, one between digits is the point.
  const pointed = marked.includes('.') ? marked : marked.replace(/(\d+),(\d+)/g, '$1.$2');
  return pointed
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

/**
 * Reads a position as people type or paste it: decimal degrees with a point or a comma, or degrees,
 * minutes and seconds, with signs or compass letters. O is the German east. Latitude comes first
 * unless the letters say otherwise. Text that could mean two places is refused.
 */
export function readCoordinates(typed: string): CoordinateReading {
  if (typed.trim() === '') return { problem: 'empty' };
  if (typed.length > longestText) return { problem: 'unreadable' };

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
  return { position: { lat, lon } };
}
