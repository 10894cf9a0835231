import type { SkyDirection } from './angles';
import { obstacleBefore, type SkyObstacle } from './skyline';
import { DAY_MINUTES, isSunUp, sunAtMinute, type LocalDay } from './sun-day';

/** Local time in minutes from midnight. */
export interface Spell {
  fromMinute: number;
  toMinute: number;
}

/** A few minutes of daylight, with the sun as it stands in their middle. */
export interface Sunlight extends Spell, SkyDirection {
  /** Behind the skyline. */
  hidden: boolean;
}

export const lengthOf = ({ fromMinute, toMinute }: Spell): number => toMinute - fromMinute;

/** The span in steps, leaving out those in which the sun is down. */
export function daylight(
  day: LocalDay,
  span: Spell,
  skyline: readonly SkyObstacle[],
  stepMinutes: number,
): Sunlight[] {
  const steps: Sunlight[] = [];
  for (let fromMinute = span.fromMinute; fromMinute < span.toMinute; fromMinute += stepMinutes) {
    const toMinute = Math.min(span.toMinute, fromMinute + stepMinutes);
    const sun = sunAtMinute(day, (fromMinute + toMinute) / 2);
    if (!isSunUp(sun)) continue;
    const hidden = obstacleBefore(skyline, sun) !== undefined;
    steps.push({ fromMinute, toMinute, ...sun, hidden });
  }
  return steps;
}

/** Whether a step begins within a span on the clock, which repeats every day. */
export const isWithin = ({ fromMinute }: Spell, span: Spell): boolean =>
  (fromMinute - span.fromMinute + 2 * DAY_MINUTES) % DAY_MINUTES < lengthOf(span);

/** Joins the steps that follow each other. */
export function spellsOf(steps: readonly Spell[]): Spell[] {
  const spells: Spell[] = [];
  for (const { fromMinute, toMinute } of steps) {
    const last = spells.at(-1);
    if (last?.toMinute === fromMinute) last.toMinute = toMinute;
    else spells.push({ fromMinute, toMinute });
  }
  return spells;
}

/** Under the midnight sun, a day's last spell may go on in its first. */
export function joinedOverMidnight(spells: readonly Spell[]): readonly Spell[] {
  const [first, last] = [spells[0], spells.at(-1)];
  return first && last && first !== last && last.toMinute - first.fromMinute >= DAY_MINUTES
    ? [...spells.slice(1, -1), { ...last, toMinute: first.toMinute + DAY_MINUTES }]
    : spells;
}
