import {
  bearingOfSide,
  lengthOf,
  shadeDepthMm,
  type SkyDirection,
  type Spell,
} from '@caravan/rules';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { Dates, SunPlan } from '../sunPlan';

const tenthsOfHours = (minutes: number) => Math.round(minutes / 6) / 10;

export function useSunWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const hour = (minute: number) => format.clock(minute).replace(':00', '');
  const day = (date: string) => format.date(date, 'dayAndMonth');
  return {
    /** "today", "15 Jul" or "15–29 Jul". */
    dates: ({ from, to }: Dates, today: string) => {
      if (from === to) return from === today ? t('sun.today') : day(from);
      const isOneMonth = from.slice(0, 7) === to.slice(0, 7);
      const leadingDay = isOneMonth ? /^\d+\.?/.exec(day(from))?.[0] : undefined;
      return `${leadingDay ?? day(from)}–${day(to)}`;
    },
    /** "at 15:00" or "13–18". */
    hours: (hours: Spell) =>
      lengthOf(hours) === 0
        ? t('sun.at', { time: format.clock(hours.fromMinute) })
        : `${hour(hours.fromMinute)}–${hour(hours.toMinute)}`,
    /** "4.6" or "5". */
    hoursIn: (minutes: number) => format.number(tenthsOfHours(minutes), 1),
    /** "4.6 h", "93 %", or nothing without a fixed panel. */
    worth: ({ question: { mode, panelSide }, parking }: SunPlan, headingDeg: number) => {
      const worth = parking.worthAt(headingDeg);
      if (mode === 'shade') return t('sun.hours', { value: format.fixed(tenthsOfHours(worth), 1) });
      const isFixed = panelSide !== 'none' && panelSide !== 'portable';
      return isFixed ? t('sun.percent', { value: format.number(worth * 100) }) : '';
    },
    /** "1.4 m" of shade at the door. */
    depth: ({ question }: SunPlan, sun: SkyDirection, headingDeg: number) =>
      format.quantity(shadeDepthMm(sun, bearingOfSide(headingDeg, question.doorSide)), 'span', 1),
  };
}
