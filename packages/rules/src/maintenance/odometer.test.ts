import { doubtAbout, highestReading, taskReadings } from './odometer';
import { usualTasks } from './usual-tasks';

const brakes = { id: 'brakes', name: 'Brakes', lastDoneAt: '2025-04-01', lastDoneKm: 4000 };
const service = (id, doneAt, km, taskId = 'brakes') => ({ id, taskId, doneAt, km });
const lastYear = service('lastYear', '2026-04-01', 12_000);

test("the odometer is the highest of its own caravan's readings, and falls when that one goes", () => {
  const rest = [
    lastYear,
    service('blank', '2027-01-01', null),
    service('x', '2027-01-01', 9e5, 'other'),
  ];
  const slip = service('slip', '2027-04-01', 125_000);
  expect(highestReading(taskReadings([brakes], [slip, ...rest]))).toBe(125_000);
  expect(highestReading(taskReadings([brakes], rest))).toBe(12_000);
  expect(highestReading(taskReadings([brakes], []))).toBe(4000);
  expect(highestReading([])).toBeNull();
});

test.each([
  ['far below an earlier one', 'new', 1250, '2027-04-01', { kind: 'below', km: 12_000 }],
  ['a little below', 'new', 11_600, '2027-04-01', undefined],
  ['lower, on an earlier day', 'new', 8000, '2025-10-01', undefined],
  ['with a digit too many', 'new', 125_000, '2027-04-01', { kind: 'above', km: 12_000 }],
  ['correcting itself', 'lastYear', 6000, '2026-04-01', undefined],
])('a reading %s', (_, id, km, on, doubt) => {
  expect(doubtAbout({ id, km, on }, taskReadings([brakes], [lastYear]))).toEqual(doubt);
});

test('of the usual tasks only the tyres are dated, and only by a known year', () => {
  const dated = (tyreYear) => usualTasks({ tyreYear }, 'en').filter((task) => task.lastDoneAt);
  expect(dated(2021)).toMatchObject([{ key: 'tyres', lastDoneAt: '2021-01-01' }]);
  expect(dated(null)).toEqual([]);
});
