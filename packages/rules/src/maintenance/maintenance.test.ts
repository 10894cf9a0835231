import fc from 'fast-check';
import { dueDate } from './due-date';
import { withLastService } from './history';
import { planReminders } from './reminders';
import { assessTask, rankTasks } from './task-status';

const task = (fields) => ({
  id: 'a',
  intervalMonths: null,
  intervalKm: null,
  lastDoneAt: null,
  lastDoneKm: null,
  ...fields,
});
const yearly = (lastDoneAt, fields = {}) => task({ intervalMonths: 12, lastDoneAt, ...fields });
const byKm = { intervalKm: 5000, lastDoneKm: 10_000 };

describe('dueDate', () => {
  test.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2026-08-31', 6, '2027-02-28'],
    ['2026-12-15', 1, '2027-01-15'],
    ['2027-02-28', 1, '2027-03-28'],
  ])('%s + %d months is %s', (lastDoneAt, months, due) => {
    expect(dueDate(lastDoneAt, months)).toBe(due);
  });

  test('never spills into the following month', () => {
    const day = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2060-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(day, fc.integer({ min: 1, max: 240 }), (done, months) => {
        const month = new Date(Date.UTC(done.getUTCFullYear(), done.getUTCMonth() + months));
        expect(dueDate(done.toISOString().slice(0, 10), months).slice(0, 7)).toBe(
          month.toISOString().slice(0, 7),
        );
      }),
    );
  });
});

describe('the state on 10 June 2027', () => {
  test.each([
    ['a day past', yearly('2026-06-09'), null, 'overdue'],
    ['due today', yearly('2026-06-10'), null, 'dueSoon'],
    ['14 days left', yearly('2026-06-24'), null, 'dueSoon'],
    ['15 days left', yearly('2026-06-25'), null, 'ok'],
    ['1 km past', task(byKm), 15_001, 'overdue'],
    ['on the km', task(byKm), 15_000, 'dueSoon'],
    ['500 km left', task(byKm), 14_500, 'dueSoon'],
    ['501 km left', task(byKm), 14_499, 'ok'],
    ['km before date', yearly('2027-06-01', byKm), 16_000, 'overdue'],
    ['date before km', yearly('2026-01-01', byKm), 10_000, 'overdue'],
    ['last done at 0 km', task({ intervalKm: 1000, lastDoneKm: 0 }), 0, 'ok'],
    ['never done', yearly(null), 5000, 'neverDone'],
    ['a reading but no date', yearly(null, byKm), 11_000, 'unknown'],
    ['no odometer', task(byKm), null, 'unknown'],
    ['no reading when done', task({ intervalKm: 5000, lastDoneAt: '2027-01-01' }), 9000, 'unknown'],
  ])('%s', (_, subject, odometerKm, state) => {
    expect(assessTask(subject, '2027-06-10', odometerKm).state).toBe(state);
  });

  test('an odometer behind the last service leaves the whole interval, not more', () => {
    expect(assessTask(task(byKm), '2027-06-10', 2000).kmLeft).toBe(5000);
  });

  test('urgent tasks come first, then the earlier due date', () => {
    const tasks = [
      yearly('2027-03-01', { id: 'later' }),
      yearly('2027-01-01', { id: 'sooner' }),
      yearly(null, { id: 'never' }),
      yearly('2026-06-12', { id: 'soon' }),
      yearly('2027-05-01', { id: 'driven', ...byKm }),
    ];
    const order = rankTasks(tasks, '2027-06-10', 20_000).map(({ id }) => id);
    expect(order).toEqual(['driven', 'soon', 'never', 'sooner', 'later']);
  });
});

describe('last done', () => {
  const service = (doneAt, km, taskId = 'a') => ({ taskId, doneAt, km });
  const typed = yearly('2026-01-01', byKm);

  test('follows the newest record of that task, in whatever order they were entered', () => {
    const records = [
      service('2027-01-05', 14_000),
      service('2026-07-01', 12_000),
      service('2027-05-01', 1, 'b'),
    ];
    expect(withLastService([typed], records)).toMatchObject([
      { lastDoneAt: '2027-01-05', lastDoneKm: 14_000 },
    ]);
  });

  test('is not moved back by an older record', () => {
    expect(withLastService([typed], [service('2025-01-01', 500)])).toEqual([typed]);
  });

  test('a record without a reading leaves the task neither overdue by distance nor OK', () => {
    const [done] = withLastService([typed], [service('2027-06-10', null)]);
    expect(assessTask(done, '2027-06-10', 20_000).state).toBe('unknown');
  });
});

describe('reminders', () => {
  const timesOf = (tasks, now) => planReminders(tasks, now).map(({ at }) => at);

  test('fall at 09:00 a week before and on the day, across a month end', () => {
    expect(timesOf([yearly('2026-04-01')], new Date(2027, 0, 1))).toEqual([
      new Date(2027, 2, 25, 9),
      new Date(2027, 3, 1, 9),
    ]);
  });

  test('leave out times that have passed and tasks without a due date', () => {
    const tasks = [yearly('2026-04-01'), yearly(null), task(byKm)];
    expect(timesOf(tasks, new Date(2027, 3, 1, 8, 59))).toEqual([new Date(2027, 3, 1, 9)]);
    expect(timesOf(tasks, new Date(2027, 3, 1, 9))).toEqual([]);
  });

  test('40 tasks get the earliest 48, and the rest follow later', () => {
    const tasks = Array.from({ length: 40 }, (_, index) =>
      task({ id: `t${40 - index}`, lastDoneAt: '2027-01-15', intervalMonths: 40 - index }),
    );
    const first = planReminders(tasks, new Date(2027, 0, 15));
    expect(new Set(first.map(({ id }) => id)).size).toBe(48);
    expect([first[0].id, first[47].id]).toEqual(['t1:weekBefore', 't24:dueDay']);
    expect(planReminders(tasks, new Date(2028, 6, 1)).at(-1).id).toBe('t40:dueDay');
  });
});
