import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { renderScreen, signedInStore } from '../../../../test/render';
import { sensors } from '../../../../test/sensors';
import { SunOrientation } from './SunOrientation';

const position = { lat: 45.5, lon: 10.72 };
const caravan = { lengthMm: 5000, widthMm: 2300, doorSide: 'left', panelSide: 'roof' };
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const point = (magneticDeg, forMs, accuracy = 1) =>
  act(async () => {
    sensors.heading(magneticDeg, accuracy);
    await jest.advanceTimersByTimeAsync(forMs);
  });

async function open({ magneticDeg = 0, forMs = 1000 } = {}) {
  const store = await signedInStore();
  jest.useFakeTimers({ now: new Date('2027-07-15T09:00:00Z') });
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
  const onRender = jest.fn();
  renderScreen(
    () => (
      <Profiler id="sun" onRender={onRender}>
        <SunOrientation position={position} caravan={caravan} />
      </Profiler>
    ),
    { store },
  );
  await point(magneticDeg, forMs);
  return onRender;
}

afterEach(async () => {
  await wait(1000);
  expect(sensors.running()).toEqual([]);
  jest.useRealTimers();
});

test("the suggestion is for the caravan's own door, from true north", async () => {
  await open();
  expect(screen.getByText(/Now 4°, best 138°/)).toBeTruthy();
  expect(screen.getByText('Turn 134° right')).toBeTruthy();
});

test('no advice is given before the first heading is in', async () => {
  await open({ magneticDeg: 100, forMs: 20 });
  expect(screen.queryByText('Turn 138° right')).toBeNull();
  await wait(250);
  expect(screen.getByText('Turn 34° right')).toBeTruthy();
});

test('a hundred samples in two seconds render at most five times a second', async () => {
  const onRender = await open();
  onRender.mockClear();
  for (let sample = 1; sample <= 100; sample++) {
    await point(sample, 20);
  }
  expect(onRender.mock.calls.length).toBeGreaterThan(5);
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(11);
});

test('wavering at the edge of the band ticks once and stays green', async () => {
  await open();
  trigger.mockClear();
  for (const trueDeg of [126, 129, 127, 128, 126.5, 129]) {
    await point(trueDeg - 4.1, 1000);
  }
  expect(trigger).toHaveBeenCalledTimes(1);
  expect(screen.getByText('On target')).toBeTruthy();
});

test('a poor reading asks for a figure 8 and names the steel', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await open();
  await point(20, 500, 40);
  expect(screen.getByText(/Move in a figure-8.*steel/)).toBeTruthy();
});
