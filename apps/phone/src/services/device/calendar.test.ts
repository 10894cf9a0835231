import { planReminders } from '@caravan/rules';
import { calendarDay } from './calendar';

const Real = Intl.DateTimeFormat;

/** As on Hermes: `Date` and older formatters stay behind, and only a new formatter follows. */
function travelTo(timeZone) {
  jest.advanceTimersByTime(60_000);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new Real(locale, { timeZone, ...options }));
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('the day follows the device across a border', () => {
  const instant = new Date('2027-06-30T22:30:00Z');
  travelTo('Europe/Lisbon');
  expect(calendarDay(instant)).toBe('2027-06-30');
  travelTo('Europe/Madrid');
  expect(calendarDay(instant)).toBe('2027-07-01');
});

// Clocks change on the first of these days in Europe, and on the second in New Zealand.
test.each([
  ['Europe/London', '2027-03-28T08:00', '2027-04-04T08:00'],
  ['Europe/Helsinki', '2027-03-28T06:00', '2027-04-04T06:00'],
  ['Pacific/Auckland', '2027-03-27T20:00', '2027-04-03T21:00'],
  ['America/St_Johns', '2027-03-28T11:30', '2027-04-04T11:30'],
])('reminders fall at 09:00 after a move to %s', (zone, ...times) => {
  travelTo(zone);
  const task = { id: 'brakes', lastDoneAt: '2026-04-04', intervalMonths: 12 };
  const planned = planReminders([task], new Date('2027-01-01'));
  expect(planned.map(({ at }) => at.toISOString().slice(0, 16))).toEqual(times);
});
