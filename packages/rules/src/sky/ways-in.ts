import { normalBearing } from './angles';
import type { Parking } from './parking';

/** The drawbar's turn from the direction in which the owner points into the pitch. */
const turns = { thisWay: 0, reversed: 180, acrossLeft: -90, acrossRight: 90 };
export type Way = keyof typeof turns;
export const ways = Object.keys(turns) as Way[];

export const headingOfWay = (pitchDeg: number, way: Way): number =>
  normalBearing(pitchDeg + turns[way]);

export interface Verdict {
  way: Way;
  /** The better of the two ways along the pitch, for a pitch too narrow to stand across. */
  lengthwise: 'thisWay' | 'reversed' | 'either';
}

/** Which of a pitch's four ways is best. Standing across has to be noticeably better. */
export function judgeWays({ scoreAt, noticeable }: Parking, pitchDeg: number): Verdict {
  const score = (way: Way) => scoreAt(headingOfWay(pitchDeg, way));
  const along = score('reversed') > score('thisWay') ? 'reversed' : 'thisWay';
  const across = score('acrossRight') > score('acrossLeft') ? 'acrossRight' : 'acrossLeft';
  return {
    way: score(across) - score(along) >= noticeable ? across : along,
    lengthwise: Math.abs(score('reversed') - score('thisWay')) < noticeable ? 'either' : along,
  };
}
