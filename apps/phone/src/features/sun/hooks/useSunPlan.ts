import { localTimeAt } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useDeferredValue } from 'react';
import { useNow } from '@/components/dial/useNow';
import { useSkyline } from '@/components/dial/useSkyline';
import { planSun, skyOver, type Dates, type SunPlan, type SunQuestion } from '../sunPlan';
import type { SunChoices } from './useSunChoices';

/** A portable panel's advice is renewed this often. */
const RENEW_MINUTES = 15;

/** Memoised by itself, so that a new wish neither works out nor draws the sun's path again. */
function useSky({ position, from, to, skyline }: SunQuestion) {
  'use memo';
  return skyOver(position, { from, to }, skyline);
}

/** Without dates, the plan is for the day that it is at the place. */
export function useSunPlan(
  position: Position,
  dates: Dates | undefined,
  choices: SunChoices,
): { plan: SunPlan; today: string } {
  const { mode, doorSide, panelSide, mount, fromMinute, toMinute, sunAtBreakfast } = choices;
  const [skyline] = useSkyline(position);
  const { date: today, minute } = localTimeAt(position, useNow());
  const from = dates?.from ?? today;
  const to = dates?.to ?? today;
  const isSetUpNow = mode === 'solar' && panelSide === 'portable' && from === today && to === today;
  // A control shows its new setting first; the drawing and the figures follow together.
  const question = useDeferredValue({
    position,
    from,
    to,
    skyline,
    mode,
    doorSide,
    panelSide,
    mount,
    hours: { fromMinute, toMinute },
    sunAtBreakfast,
    nowMinute: isSetUpNow ? minute - (minute % RENEW_MINUTES) : null,
  });
  const sky = useSky(question);
  return { plan: planSun(sky, question), today };
}
