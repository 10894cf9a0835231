import fc from 'fast-check';
import { backoffMs, SyncSchedule } from './syncSchedule';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function scheduleOf(outcome = async () => true) {
  const startedAt = [];
  const schedule = new SyncSchedule(() => (startedAt.push(Date.now()), outcome()));
  return { schedule, startedAt };
}

test('edits close together go in one push, and typing on does not put it off', async () => {
  const { schedule, startedAt } = scheduleOf();
  for (let edit = 0; edit < 4; edit++) {
    schedule.soon();
    await jest.advanceTimersByTimeAsync(200);
  }
  expect(startedAt).toEqual([800]);
});

test('it polls while open, and neither in the background nor once stopped', async () => {
  const { schedule, startedAt } = scheduleOf();
  await schedule.now();
  await jest.advanceTimersByTimeAsync(45_000);
  schedule.setPolling(false);
  await schedule.now();
  await jest.advanceTimersByTimeAsync(100_000);
  schedule.stop();
  await schedule.now();
  expect(startedAt).toEqual([0, 20_000, 40_000, 45_000]);
});

test('failures back off, edits do not hurry them, and success resets the wait', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  let isUp = false;
  const { schedule, startedAt } = scheduleOf(async () => isUp);
  await schedule.now();
  schedule.soon();
  await jest.advanceTimersByTimeAsync(55_000);
  isUp = true;
  await jest.advanceTimersByTimeAsync(45_000);
  expect(startedAt).toEqual([0, 2000, 6000, 14_000, 30_000, 54_000, 78_000, 98_000]);
});

test('no backoff is longer than 30 s', () => {
  fc.assert(
    fc.property(
      fc.nat(5000),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (failures, random) => backoffMs(failures, random) <= 30_000,
    ),
  );
});

test('calls during a round share one further round', async () => {
  const { schedule, startedAt } = scheduleOf(
    () => new Promise((done) => setTimeout(done, 500, true)),
  );
  const calls = Promise.all([schedule.now(), schedule.now(), schedule.now()]);
  await jest.advanceTimersByTimeAsync(1000);
  await calls;
  expect(startedAt).toEqual([0, 500]);
});

test('calls after a stop end at once, without a round', async () => {
  const { schedule, startedAt } = scheduleOf(async () => true);
  schedule.stop();
  await Promise.all([schedule.now(), schedule.now()]);
  expect(startedAt).toEqual([]);
});
