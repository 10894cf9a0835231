import { AppState, Platform } from 'react-native';
import { watchHeading } from './heading.service';
import { watchUp } from './motion.service';
import { sensors } from '../../../test/sensors';

let stop;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

async function watching(platform, expectedField = null) {
  jest.replaceProperty(Platform, 'OS', platform);
  const seen = { deg: undefined, condition: undefined };
  stop = watchHeading({
    expectedField: () => expectedField,
    onHeading: (deg) => (seen.deg = deg),
    onCondition: (condition) => (seen.condition = condition),
  });
  await wait(0);
  return seen;
}

async function point(heading, accuracy = 1) {
  sensors.heading(heading, accuracy);
  await wait(2500);
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  stop();
  await wait(1000);
  expect(sensors.running()).toEqual([]);
});

test("iOS's negative landscape heading is a bearing like any other", async () => {
  const seen = await watching('ios');
  await point(-80, 5);
  expect(seen.deg).toBe(280);
});

test('one reading across north is followed the short way, to its end', async () => {
  const seen = await watching('android');
  await point(359);
  await point(1);
  expect(seen.deg).toBeCloseTo(361, 0);
});

test('iOS prompts for a figure 8 by its reported accuracy, and leaves the magnetometer off', async () => {
  const seen = await watching('ios');
  const prompts = [];
  for (const accuracy of [10, 35, 12, -1]) {
    await point(90, accuracy);
    prompts.push(seen.condition.disturbed);
  }
  expect(prompts).toEqual([false, true, false, true]);
  expect(sensors.running()).toEqual(['accelerometer', 'compass']);
});

test('an uncalibrated iPhone asks for a figure 8, and its bearing is not used', async () => {
  const seen = await watching('ios');
  await point(-1, -1);
  await wait(3000);
  expect(seen).toMatchObject({ deg: undefined, condition: { sensor: 'waiting', disturbed: true } });
  await point(90, 10);
  expect(seen).toMatchObject({ deg: 90, condition: { sensor: 'live', disturbed: false } });
});

test('an iPhone with Location Services off still has its compass', async () => {
  jest.replaceProperty(sensors, 'locationServices', false);
  const seen = await watching('ios');
  await point(90, 10);
  expect(seen.deg).toBe(90);
});

test('Android prompts by field strength, whatever its accuracy says', async () => {
  const seen = await watching('android', 50);
  const prompts = [];
  for (const z of [-40, -70, -40]) {
    for (let sample = 0; sample < 25; sample++) {
      sensors.send('magnetometer', { x: 0, y: 30, z });
      sensors.heading(90, 1);
      await wait(100);
    }
    prompts.push(seen.condition.disturbed);
  }
  expect(prompts).toEqual([false, true, false]);
});

test('a phone raised past upright keeps its heading instead of flipping', async () => {
  const seen = await watching('android');
  await point(90);
  sensors.send('accelerometer', { x: 0, y: 9.66, z: -1.7 });
  await point(270);
  expect(seen).toMatchObject({ deg: 90, condition: { tilted: true } });
  await point(100);
  sensors.send('accelerometer', { x: 0, y: 0, z: 9.81 });
  await wait(2500);
  expect(seen.deg).toBeCloseTo(100, 0);
});

test('three seconds of silence mean no compass, until a reading comes; a still phone keeps it', async () => {
  const seen = await watching('android');
  await wait(3000);
  expect(seen.condition.sensor).toBe('missing');
  await point(10);
  await wait(60_000);
  expect(seen.condition.sensor).toBe('live');
});

test.each([
  ['android', { x: 1.703, y: 0, z: 9.661 }],
  ['ios', { x: -0.1754, y: 0, z: -0.9947 }],
])('a right edge raised by 10° is the same up vector on %s', async (platform, reading) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onReading = jest.fn();
  stop = watchUp({ onReading, onMissing: jest.fn() });
  await wait(0);
  sensors.send('accelerometer', reading);
  expect(onReading).toHaveBeenLastCalledWith({
    x: expect.closeTo(0.174, 3),
    y: expect.closeTo(0),
    z: expect.closeTo(0.985, 3),
  });
});

test('watchers share the sensors, which survive a stop and start in one tick', async () => {
  const watcher = { expectedField: () => null, onHeading: jest.fn(), onCondition: jest.fn() };
  watchHeading(watcher)();
  const seen = await watching('android');
  await point(40);
  const stopSecond = watchHeading(watcher);
  await wait(100);
  expect(watcher.onHeading).toHaveBeenLastCalledWith(40);
  stopSecond();
  await point(50);
  expect(seen.deg).toBeCloseTo(50, 0);
});

test('the sensors rest in the background', async () => {
  await watching('android');
  const changeTo = (state) =>
    AppState.addEventListener.mock.calls.slice(-3).forEach(([, listener]) => listener(state));
  changeTo('background');
  await wait(0);
  expect(sensors.running()).toEqual([]);
  changeTo('active');
  await wait(0);
  expect(sensors.running()).toEqual(['accelerometer', 'compass', 'magnetometer']);
});
