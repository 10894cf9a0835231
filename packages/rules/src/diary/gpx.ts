import { Parser } from 'htmlparser2';
import { isOnEarth, type TrackPoint } from './route';

export const gpxLimits = { megabytes: 50, points: 250_000, depth: 32 } as const;

export type GpxProblem =
  'notGpx' | 'damaged' | 'noPoints' | 'badPoint' | 'tooLarge' | 'tooManyPoints' | 'tooDeep';

/** For `badPoint`, `at` counts the file's points from 1. */
export type GpxReading = { points: TrackPoint[] } | { problem: GpxProblem; at?: number };

/** Best first: a file often holds a plan and its stops beside the track that was driven. */
const pointTags = ['trkpt', 'rtept', 'wpt'];
const charactersPerStep = 2 ** 16;
const decimal = /^[-+]?(\d{1,3}([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i;
const isoTime = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,]\d+)?(Z|[-+]\d\d:?\d\d)?$/i;

const localName = (tag: string) => tag.slice(tag.indexOf(':') + 1);

function degreesOf(text = ''): number {
  const trimmed = text.trim();
  return decimal.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

/** GPX times are UTC unless they name an offset. */
function secondsOf(text: string): number | null {
  const [, day, time, zone = 'Z'] = isoTime.exec(text.trim()) ?? [];
  const ms = Date.parse(`${day}T${time}${zone.toUpperCase().replace(/(\d\d)(\d\d)/, '$1:$2')}`);
  return day && ms >= 0 ? ms / 1000 : null;
}

/** Takes the parser's events and keeps only the points. */
class PointCollector {
  failure: GpxReading | undefined;
  hasRoot = false;
  readonly open: string[] = [];
  readonly byTag = new Map(pointTags.map((tag) => [tag, [] as TrackPoint[]]));
  private count = 0;
  private point: TrackPoint | undefined;
  private time: string | undefined;

  onopentag(tag: string, attributes: Record<string, string>): void {
    const name = localName(tag);
    const isInPoint = this.byTag.has(this.open[this.open.length - 1] ?? '');
    if (this.open.length === 0 && name !== 'gpx') this.failure ??= { problem: 'notGpx' };
    if (this.open.push(name) > gpxLimits.depth) this.failure ??= { problem: 'tooDeep' };
    this.hasRoot = true;
    this.time = name === 'time' && isInPoint ? '' : undefined;

    const points = this.byTag.get(name);
    if (!points) return;
    this.point = { lat: degreesOf(attributes.lat), lon: degreesOf(attributes.lon), seconds: null };
    if (++this.count > gpxLimits.points) this.failure ??= { problem: 'tooManyPoints' };
    if (!isOnEarth(this.point)) this.failure ??= { problem: 'badPoint', at: this.count };
    // Loggers write 0, 0 until they have a fix. As the start, it would leave the real one unhidden.
    if (this.point.lat !== 0 || this.point.lon !== 0) points.push(this.point);
  }

  ontext(text: string): void {
    if (this.time !== undefined) this.time += text;
  }

  onclosetag(): void {
    if (this.point && this.time !== undefined) this.point.seconds = secondsOf(this.time);
    this.time = undefined;
    this.open.pop();
  }
}

/** Reads in steps, and waits for `pause` after each so that the screen stays alive. */
export async function readGpx(text: string, pause?: () => unknown): Promise<GpxReading> {
  if (text.length > gpxLimits.megabytes * 2 ** 20) return { problem: 'tooLarge' };
  const found = new PointCollector();
  const parser = new Parser(found, {
    xmlMode: true,
    lowerCaseTags: true,
    lowerCaseAttributeNames: true,
  });
  for (let start = 0; start < text.length; start += charactersPerStep) {
    parser.write(text.slice(start, start + charactersPerStep));
    if (found.failure) return found.failure;
    await pause?.();
  }
  if (!found.hasRoot) return { problem: 'notGpx' };
  if (found.open.length > 0) return { problem: 'damaged' };
  const points = [...found.byTag.values()].find(({ length }) => length > 0);
  return points ? { points } : { problem: 'noPoints' };
}
