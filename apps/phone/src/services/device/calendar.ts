import { deviceDay, deviceInstant } from '@caravan/rules';

/** The day on the device's calendar, as YYYY-MM-DD. */
export const calendarDay = (instant = new Date()): string => deviceDay(instant);

/** Local noon, which no clock change moves to another day. */
export const noonOf = (day: string): Date => deviceInstant(day, 12);
