const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The day on the device's calendar, as YYYY-MM-DD. */
export function calendarDay(instant = new Date()): string {
  return `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;
}

/** Local noon, which no clock change moves to another day. */
export function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}
