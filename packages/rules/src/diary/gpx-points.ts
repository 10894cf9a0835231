import { isOnEarth, type TrackPoint } from './route';

export const gpxLimits = { megabytes: 50, points: 250_000, depth: 32 } as const;

/** Best first: a file often holds a plan and its stops beside the track that was driven. */
const pointTags = ['trkpt', 'rtept', 'wpt'];
/** Garmin keeps the road between two route points in these. */
const shapeTag = 'rpt';
const stretchTags = ['trk', 'trkseg', 'rte'];
const decimal = /^[-+]?(\d{1,3}([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i;
const isoTime =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,]\d+)?(?:Z|([-+])(\d\d):?(\d\d)?)?$/i;

const localName = (tag: string) => tag.slice(tag.indexOf(':') + 1);

function degreesOf(text = ''): number {
  const trimmed = text.trim();
  return decimal.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

/** GPX times are UTC unless they name an offset. */
function readTime(text: string): { seconds: number | null; offsetMinutes?: number } {
  const [, day, time, sign, hours, minutes = 0] = isoTime.exec(text.trim()) ?? [];
  const offsetMinutes = sign
    ? Number(`${sign}1`) * (60 * Number(hours) + Number(minutes))
    : undefined;
  const seconds = Date.parse(`${day}T${time}Z`) / 1000 - 60 * (offsetMinutes ?? 0);
  return { seconds: day && seconds >= 0 ? seconds : null, offsetMinutes };
}

/** The points of one kind, in stretches that were each recorded or planned without a gap. */
export interface Stretches {
  stretches: TrackPoint[][];
  /** How many of them had no position. */
  leftOut: number;
  utcOffsetMinutes?: number;
}

/** Takes the parser's events and keeps only the points. */
export class PointCollector {
  problem: 'notGpx' | 'tooDeep' | 'tooManyPoints' | undefined;
  hasRoot = false;
  readonly open: string[] = [];
  readonly byTag = new Map<string, Stretches>(
    pointTags.map((tag) => [tag, { stretches: [], leftOut: 0 }]),
  );
  private count = 0;
  private stretch: TrackPoint[] | undefined;
  private point: TrackPoint | undefined;
  private kind: Stretches | undefined;
  private time: string | undefined;

  onopentag(tag: string, attributes: Record<string, string>): void {
    const name = localName(tag);
    const isInPoint = this.byTag.has(this.open[this.open.length - 1] ?? '');
    if (this.open.length === 0 && name !== 'gpx') this.problem ??= 'notGpx';
    if (this.open.push(name) > gpxLimits.depth) this.problem ??= 'tooDeep';
    this.hasRoot = true;
    this.time = name === 'time' && isInPoint ? '' : undefined;
    if (stretchTags.includes(name)) this.stretch = undefined;

    const kind = this.byTag.get(name === shapeTag ? 'rtept' : name);
    if (!kind) return;
    if (++this.count > gpxLimits.points) this.problem ??= 'tooManyPoints';
    if (kind !== this.kind) [this.kind, this.stretch] = [kind, undefined];
    const point = { lat: degreesOf(attributes.lat), lon: degreesOf(attributes.lon), seconds: null };
    if (name !== shapeTag) this.point = point;
    // Loggers write 0, 0 until they have a fix. As the start, it would leave the real one unhidden.
    if (!isOnEarth(point) || (point.lat === 0 && point.lon === 0)) {
      kind.leftOut++;
      return;
    }
    if (!this.stretch || name === 'wpt') kind.stretches.push((this.stretch = []));
    this.stretch.push(point);
  }

  ontext(text: string): void {
    if (this.time !== undefined) this.time += text;
  }

  onclosetag(): void {
    if (this.kind && this.point && this.time !== undefined) {
      const { seconds, offsetMinutes } = readTime(this.time);
      this.point.seconds = seconds;
      this.kind.utcOffsetMinutes ??= offsetMinutes;
    }
    this.time = undefined;
    this.open.pop();
  }
}
