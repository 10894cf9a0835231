import type { DoorSide, PanelSide } from '@caravan/schema';
import { normalBearing, turnBetween } from './angles';
import { isWithin, lengthOf, spellsOf, type Spell } from './daylight';
import { minutesIn, shadeBeside, shadowLengthMm, USEFUL_SHADE_MM } from './shade';
import { energyOn, lightOf, panelTiltsDeg, type PanelMount } from './solar-yield';
import type { Stay } from './stay';
import { bearingOfSide, suggestHeading } from './suggest-heading';
import { isSunUp, sunAtMinute } from './sun-day';

export const BREAKFAST: Spell = { fromMinute: 8 * 60, toMinute: 10 * 60 };
/** A wish for one moment is judged by this long each side of it. */
const AROUND_MINUTES = 60;
/** Smaller differences are lost in the estimate. */
const NOTICEABLE_MINUTES = 15;
const NOTICEABLE_SHARE = 0.03;
const STEP_DEG = 2;
const circle = Array.from({ length: 360 / STEP_DEG }, (_, step) => step * STEP_DEG);

/** Why there is no heading to turn to. */
export type NoHeading = 'polarNight' | 'sunDown' | 'noShade' | 'anyWay';

export interface Parking {
  /** The drawbar's best bearing, or why there is none. */
  best: number | NoHeading;
  /** Minutes of shade a day in the wanted hours, or the share of the best yield on an open pitch. */
  worthAt: (headingDeg: number) => number;
  /** What headings are ranked by: their worth, and any sun at breakfast. */
  scoreAt: (headingDeg: number) => number;
  /** The least difference of two scores that counts. */
  noticeable: number;
  /** When the door side or the panel is in shade, on the day that is drawn. */
  spellsAt: (headingDeg: number) => Spell[];
}

/** The middle of the best stretch of headings. Of two as good, the one nearer `usualDeg`. */
function peakOf(scores: number[], slack: number, usualDeg: number): number {
  const top = Math.max(...scores);
  const isTop = (deg: number) => (scores[normalBearing(deg) / STEP_DEG] ?? 0) >= top - slack;
  const away = (deg: number) => Math.abs(turnBetween(usualDeg, deg));
  const start = circle.filter(isTop).reduce((a, b) => (away(b) < away(a) ? b : a));
  let [left, right] = [start, start];
  while (right - left < 360 && isTop(left - STEP_DEG)) left -= STEP_DEG;
  while (right - left < 360 && isTop(right + STEP_DEG)) right += STEP_DEG;
  return normalBearing((left + right) / 2);
}

const spreadOf = (scores: number[]) => Math.max(...scores) - Math.min(...scores);

export interface ShadeWish {
  doorSide: DoorSide;
  /** Equal ends ask for shade at that moment. */
  hours: Spell;
  sunAtBreakfast: boolean;
}

export const judgedHours = (hours: Spell): Spell =>
  lengthOf(hours) > 0
    ? hours
    : { fromMinute: hours.fromMinute - AROUND_MINUTES, toMinute: hours.toMinute + AROUND_MINUTES };

export function parkForShade(stay: Stay, { doorSide, hours, sunAtBreakfast }: ShadeWish): Parking {
  const judged = judgedHours(hours);
  const wanted = stay.allSteps.filter((step) => isWithin(step, judged));
  const breakfast = stay.allSteps.filter(
    (step) => sunAtBreakfast && isWithin(step, BREAKFAST) && !isWithin(step, judged),
  );
  const [inHours, atBreakfast] = [shadeBeside(wanted), shadeBeside(breakfast)];
  const allDay = shadeBeside(stay.steps);
  const door = (headingDeg: number) => bearingOfSide(headingDeg, doorSide);
  const worthAt = (deg: number) => minutesIn(inHours(door(deg))) / stay.dayCount;
  const scoreAt = (deg: number) =>
    worthAt(deg) + (minutesIn(breakfast) - minutesIn(atBreakfast(door(deg)))) / stay.dayCount;

  function best(): Parking['best'] {
    const shadeMinute = (hours.fromMinute + hours.toMinute) / 2;
    const usual = suggestHeading({ ...stay.day, mode: 'shade', doorSide, shadeMinute });
    if (!usual) return 'polarNight';
    const isMoment = lengthOf(hours) === 0;
    const sun = sunAtMinute(stay.day, shadeMinute);
    if (isMoment ? !isSunUp(sun) : wanted.length === 0) return 'sunDown';

    const isOpen = !wanted.some(({ hidden }) => hidden);
    const scores = circle.map(scoreAt);
    const isTooHigh = isMoment
      ? shadowLengthMm(sun) < USEFUL_SHADE_MM
      : Math.max(...scores) < NOTICEABLE_MINUTES && minutesIn(wanted) > NOTICEABLE_MINUTES;
    if (isOpen && !sunAtBreakfast && isTooHigh) return 'noShade';
    if (spreadOf(scores) < NOTICEABLE_MINUTES) return 'anyWay';
    const gain = Math.max(...scores) - scoreAt(usual.headingDeg);
    const usualStands = isMoment && !sunAtBreakfast && (isOpen || gain < NOTICEABLE_MINUTES);
    return usualStands ? usual.headingDeg : peakOf(scores, 3, usual.headingDeg);
  }

  return {
    best: best(),
    worthAt,
    scoreAt,
    noticeable: NOTICEABLE_MINUTES,
    spellsAt: (deg) => spellsOf(allDay(door(deg))),
  };
}

/** For a panel that is fixed to the caravan. Any other is taken to lie flat. */
export function parkForSolar(stay: Stay, panelSide: PanelSide, mount: PanelMount): Parking {
  const tiltDeg = turnsWithCaravan(panelSide) ? panelTiltsDeg[mount] : 0;
  const aimAt = (deg: number) => ({ facingDeg: bearingOfSide(deg, panelSide), tiltDeg });
  const light = lightOf(stay.allSteps);
  const openLight = lightOf(stay.allSteps.map((step) => ({ ...step, hidden: false })));
  // The peak is broad, so coarse steps find its height.
  const coarse = circle.filter((deg) => deg % 10 === 0);
  const fullYield = Math.max(...coarse.map((deg) => energyOn(openLight, aimAt(deg))));
  const worthAt = (deg: number) =>
    fullYield > 0 ? Math.min(1, energyOn(light, aimAt(deg)) / fullYield) : 0;

  function best(): Parking['best'] {
    const usual = suggestHeading({ ...stay.day, mode: 'solar', panelSide });
    if (!usual) return 'polarNight';
    if (tiltDeg === 0) return 'anyWay';
    const scores = circle.map(worthAt);
    if (spreadOf(scores) < NOTICEABLE_SHARE) return 'anyWay';
    const usualStands = Math.max(...scores) - worthAt(usual.headingDeg) < NOTICEABLE_SHARE;
    return usualStands ? usual.headingDeg : peakOf(scores, 0.003, usual.headingDeg);
  }

  // The sun is behind a panel when it stands lower over its back than the panel is steep.
  const behind = shadeBeside(
    stay.steps,
    tiltDeg > 0 ? shadowLengthMm({ elevationDeg: tiltDeg }) : Infinity,
  );
  return {
    best: best(),
    worthAt,
    scoreAt: worthAt,
    noticeable: NOTICEABLE_SHARE,
    spellsAt: (deg) => spellsOf(behind(aimAt(deg).facingDeg)),
  };
}

export const turnsWithCaravan = (side: PanelSide): boolean =>
  side !== 'none' && side !== 'portable' && side !== 'roof';
