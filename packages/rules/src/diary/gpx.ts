import { DecodeUTF8, Gunzip } from 'fflate';
import { Parser } from 'htmlparser2';
import { gpxLimits, PointCollector } from './gpx-points';
import type { TrackPoint } from './route';

export { gpxLimits };

export type GpxProblem =
  'notGpx' | 'damaged' | 'noPoints' | 'badPoint' | 'tooLarge' | 'tooManyPoints' | 'tooDeep';

export interface GpxTrack {
  points: TrackPoint[];
  /** How many points had no position. */
  leftOut?: number;
  /** The file ends early, and these are the points before that. */
  isCutOff?: true;
  /** The offset that the file's times name, if any. */
  utcOffsetMinutes?: number;
}

export type GpxReading = GpxTrack | { problem: GpxProblem };

const startOf = (stretch: TrackPoint[]) => stretch.find(({ seconds }) => seconds !== null)?.seconds;

/** Timed stretches take each other's places in the order of their times; the others stay put. */
function inOrderOfTime(stretches: TrackPoint[][]): TrackPoint[][] {
  const starts = new Map(stretches.map((stretch) => [stretch, startOf(stretch) ?? NaN]));
  const isTimed = (stretch: TrackPoint[]) => !Number.isNaN(starts.get(stretch));
  const latestFirst = stretches
    .filter(isTimed)
    .sort((a, b) => Number(starts.get(a)) - Number(starts.get(b)))
    .reverse();
  return stretches.map((stretch) => (isTimed(stretch) && latestFirst.pop()) || stretch);
}

/** Takes a file's text in pieces. */
class GpxReader {
  private readonly found = new PointCollector();
  private readonly parser = new Parser(this.found, {
    xmlMode: true,
    lowerCaseTags: true,
    lowerCaseAttributeNames: true,
  });
  private length = 0;

  get problem(): GpxProblem | undefined {
    return this.length > gpxLimits.megabytes * 2 ** 20 ? 'tooLarge' : this.found.problem;
  }

  write(text: string): void {
    this.length += text.length;
    const step = 2 ** 16;
    for (let start = 0; start < text.length && !this.problem; start += step)
      this.parser.write(text.slice(start, start + step));
  }

  finish(): GpxReading {
    const { problem, found } = this;
    if (problem ?? !found.hasRoot) return { problem: problem ?? 'notGpx' };
    const isCutOff = found.open.length > 0;
    const kinds = [...found.byTag.values()];
    const best = kinds.find(({ stretches }) => stretches.length > 0);
    if (!best) {
      const hadPoints = kinds.some(({ leftOut }) => leftOut > 0);
      return { problem: hadPoints ? 'badPoint' : isCutOff ? 'damaged' : 'noPoints' };
    }
    const stretches = inOrderOfTime(best.stretches);
    for (const [first] of stretches.slice(1)) if (first) first.afterBreak = true;
    return {
      points: stretches.flat(),
      leftOut: best.leftOut || undefined,
      isCutOff: isCutOff || undefined,
      utcOffsetMinutes: best.utcOffsetMinutes,
    };
  }
}

export function readGpx(text: string): Promise<GpxReading> {
  const reader = new GpxReader();
  reader.write(text);
  return Promise.resolve(reader.finish());
}

/** Reads a plain or gzipped file as its pieces arrive, so that it is never held whole. */
export async function readGpxFile(nextPiece: () => Promise<Uint8Array>): Promise<GpxReading> {
  const reader = new GpxReader();
  const text = new DecodeUTF8((piece) => reader.write(piece));
  let piece = await nextPiece();
  const isGzipped = piece[0] === 0x1f && piece[1] === 0x8b;
  const bytes = isGzipped ? new Gunzip((unpacked) => text.push(unpacked)) : text;
  for (; piece.length > 0 && !reader.problem; piece = await nextPiece()) {
    try {
      bytes.push(piece);
    } catch {
      return { problem: 'damaged' };
    }
  }
  return reader.finish();
}
