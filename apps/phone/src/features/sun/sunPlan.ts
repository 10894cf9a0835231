import {
  bestPanelAim,
  isWithin,
  judgedHours,
  lengthOf,
  lightOf,
  parkForShade,
  parkForSolar,
  sunAtMinute,
  sunDay,
  sunOfStay,
  sunPath,
  type PanelMount,
  type ShadeWish,
  type Stay,
  type SunMode,
} from '@caravan/rules';
import type { PanelSide, Position } from '@caravan/schema';
import type { SkylinePart } from '@/components/dial/useSkyline';

/** YYYY-MM-DD, both days included. */
export interface Dates {
  from: string;
  to: string;
}

export interface SunQuestion extends ShadeWish, Dates {
  position: Position;
  skyline: SkylinePart[];
  mode: SunMode;
  panelSide: PanelSide;
  mount: PanelMount;
  /** The time from which a portable panel is set up today. */
  nowMinute: number | null;
}

/** Below this tilt, the way that a panel faces hardly matters. */
const FLAT_DEG = 10;

/** For what is left of today or, once no sun is left, for a whole day. */
function aimPortable({ allSteps }: Stay, nowMinute: number | null) {
  const rest = allSteps.filter(({ toMinute }) => nowMinute !== null && toMinute > nowMinute);
  const forRest = bestPanelAim(lightOf(rest));
  const aim = forRest ?? bestPanelAim(lightOf(allSteps));
  return aim && { ...aim, isForRest: forRest !== null, isFlat: aim.tiltDeg < FLAT_DEG };
}

/** The part of a plan that no wish changes. */
export function skyOver(position: Position, dates: Dates, skyline: SkylinePart[]) {
  const stay = sunOfStay(position, dates, skyline);
  return { stay, events: sunDay(stay.day), path: sunPath(stay.day) };
}

/** What follows from the sun: worked out once for each question, not for each turn. */
export function planSun(sky: ReturnType<typeof skyOver>, question: SunQuestion) {
  const { mode, hours, panelSide, mount, nowMinute } = question;
  const { stay, events } = sky;
  const isShade = mode === 'shade';
  const parking = isShade ? parkForShade(stay, question) : parkForSolar(stay, panelSide, mount);
  const isPortable = !isShade && panelSide === 'portable';
  const portable = isPortable ? aimPortable(stay, nowMinute) : null;
  const isMoment = isShade && lengthOf(hours) === 0;
  const isOpenMoment =
    isMoment &&
    !question.sunAtBreakfast &&
    !stay.steps.some((step) => step.hidden && isWithin(step, judgedHours(hours)));
  const bestDeg = typeof parking.best === 'number' ? parking.best : null;

  return {
    ...sky,
    question,
    parking,
    isPortable,
    portable,
    targetDeg: portable && !portable.isFlat ? portable.facingDeg : bestDeg,
    /** The hours that shade is judged by. */
    judged: isShade ? judgedHours(hours) : null,
    /** Shade is wished for at one time of day, not for a span. */
    isMoment,
    /** The sun that the best heading turns its back on, where the deepest shade is all that counts. */
    sunToAvoid: isOpenMoment && bestDeg !== null ? sunAtMinute(stay.day, hours.fromMinute) : null,
    /** The time at which the sun and the shadow are first drawn. */
    firstShownMinute: isShade
      ? (hours.fromMinute + hours.toMinute) / 2
      : (nowMinute ?? events.noonMinute),
  };
}

export type SunPlan = ReturnType<typeof planSun>;
