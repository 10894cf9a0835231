import { caravanFromTemplate, caravanTemplates } from '@caravan/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler, useState } from 'react';
import { Alert, Platform, View } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { renderScreen, signedInStore } from '../../../../test/render';
import { sensors } from '../../../../test/sensors';
import { preferencesChanged } from '@/store/preferencesSlice';
import { saveRecord, updateRecord } from '@/store/records';
import { SunHereScreen } from '../screens/SunHereScreen';
import { SunOrientation } from './SunOrientation';

const garda = { lat: 45.5, lon: 10.72 };
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const tap = async (name) => {
  fireEvent.press(screen.getAllByLabelText(name).at(-1));
  await wait(500);
};
const tapWords = async (words) => {
  fireEvent.press(screen.getByText(words));
  await wait(500);
};
const expectText = (id) => expect(screen.getByTestId(id));

const point = (magneticDeg, forMs, accuracy = 1) =>
  act(async () => {
    sensors.heading(magneticDeg, accuracy);
    await jest.advanceTimersByTimeAsync(forMs);
  });

let caravanId;

async function open({ magneticDeg = 0, forMs = 1000, at = garda, caravan = {}, stored = {} } = {}) {
  const store = await signedInStore();
  const template = caravanFromTemplate(caravanTemplates[0]);
  caravanId = saveRecord('caravan', {
    ...template,
    carMaxTongueKg: 75,
    doorSide: 'left',
    ...caravan,
  });
  for (const [name, value] of Object.entries(stored))
    store.dispatch(preferencesChanged({ [name]: JSON.stringify(value) }));
  jest.useFakeTimers({ now: new Date('2027-07-15T09:00:00Z') });
  const onRender = jest.fn();
  function Planner() {
    const [place, setPlace] = useState({ position: at, name: 'Here' });
    const [dates, setDates] = useState();
    return (
      <Profiler id="sun" onRender={onRender}>
        <View testID="trip" onLayout={(position) => setPlace({ position, name: 'There' })} />
        <SunOrientation place={place} dates={dates} onDates={setDates} />
      </Profiler>
    );
  }
  renderScreen(Planner, { store });
  await wait(0);
  if (magneticDeg !== null) await point(magneticDeg, forMs);
  return onRender;
}

async function moveTo(position) {
  fireEvent(screen.getByTestId('trip'), 'layout', position);
  await wait(500);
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

test("0.2.0's shade hour still stands, and judges the ways: 11° is the better one at 19:00", async () => {
  const caravan = { doorSide: 'right' };
  await open({
    at: { lat: 52, lon: 13 },
    magneticDeg: 6,
    caravan,
    stored: { shadeMinute: 19 * 60 },
  });
  expectText('headline').toHaveTextContent('On target');
  await tapWords('Hold heading');
  expectText('headline').toHaveTextContent('Nose in first');
  expectText('worth-reversed').toHaveTextContent(/0\.0 h/);
});

test('where no heading gives shade, it says so', async () => {
  await open({ at: { lat: 41.39, lon: 2.17 }, stored: { shadeMinute: 14 * 60 } });
  expectText('headline').toHaveTextContent('No way gives shade');
  expect(screen.queryByTestId('dial-band')).toBeNull();
});

test('a turn that gains almost nothing is not asked for', async () => {
  await open({ magneticDeg: 160, stored: { shadeMinute: 17 * 60, shadeUntil: 20 * 60 } });
  expectText('headline').toHaveTextContent('Good as it is');
});

test('a phone that was never flat has no heading to hold', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await open({ magneticDeg: null });
  act(() => sensors.send('accelerometer', { x: 0, y: 9.8, z: 0.5 }));
  await point(90, 1000);
  await tapWords('Hold heading');
  expectText('headline').toHaveTextContent('Hold it flat');
  expect(screen.queryByTestId('worth-reversed')).toBeNull();
});

test('a door side tried here gives way to a later edit of the caravan', async () => {
  await open();
  await tap('Hours and door');
  await tapWords('Right');
  expect(screen.getByText(/best 318°/)).toBeTruthy();
  await tapWords('Left');
  act(() => updateRecord('caravan', caravanId, { doorSide: 'right' }));
  await wait(500);
  expect(screen.getByText(/best 318°/)).toBeTruthy();
});

test('with no panel it opens on shade and draws none; a portable one gets direction and tilt', async () => {
  await open({ caravan: { panelSide: 'none' }, stored: { sunMode: 'solar' } });
  expect(screen.getByText(/best 138°/)).toBeTruthy();
  await tapWords('Solar');
  expectText('headline').toHaveTextContent('No solar panel');
  expect(screen.queryByTestId('solar-panel')).toBeNull();
  await tap('Your panel');
  await tapWords('Portable');
  expectText('headline-detail').toHaveTextContent(/rest of today: face 240° SW, tilt 31°/);
});

test('another place has its own clocks, and the sun is drawn for the hour wanted', async () => {
  await open({ at: { lat: -78, lon: 166 } });
  expectText('headline').toHaveTextContent('No sun that day');
  await moveTo({ lat: 37.1, lon: -8.25 });
  expectText('timeZone').toHaveTextContent(/UTC\+1$/);
  expectText('shown-time').toHaveTextContent(/^(15|3):00/);
  await moveTo({ lat: -31.95, lon: 115.86 });
  expectText('timeZone').toHaveTextContent(/UTC\+8$/);
});

test('a correction of 80° from the sun is taken only after a question', async () => {
  const ask = jest.spyOn(Alert, 'alert').mockImplementation((_, __, [cancel]) => cancel.onPress());
  await open({ magneticDeg: 213 });
  await tap('Align on sun');
  await tapWords('It points that way now');
  expect(ask.mock.calls[0][0]).toBe('Correct the compass by 80°?');
  expect(screen.queryByText(/Aligned on the sun/)).toBeNull();
});

test('"Sun here" plans for that place and its dates', async () => {
  const store = await signedInStore();
  jest.useFakeTimers({ now: new Date('2027-07-15T09:00:00Z') });
  const position = { lat: 37.1, lon: -8.25 };
  const params = { name: 'Olive Terrace', position, from: '2027-12-10', to: '2027-12-14' };
  const { unmount } = renderScreen(SunHereScreen, { store, params });
  await wait(500);
  expect(screen.getByText(/^Olive Terrace · .*10.*14/)).toBeTruthy();
  expectText('timeZone').toHaveTextContent(/UTC\+0$/);
  expectText('noon').toHaveTextContent(/12:27/);
  unmount();
});
