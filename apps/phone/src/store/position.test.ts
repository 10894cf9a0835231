import Geolocation from '@react-native-community/geolocation';
import { createStore } from '.';
import { freshenPosition, locateDevice } from './position';
import { positionChosen } from './positionSlice';

const minute = 60_000;
const garda = { lat: 45.5, lon: 10.7 };
const fix = (onFix) =>
  onFix({
    coords: { latitude: garda.lat, longitude: garda.lon, accuracy: 30 },
    timestamp: Date.now(),
  });
const fail = (code) => (_onFix, onError) => onError({ code });
const device = Geolocation.getCurrentPosition;

let store;
const state = () => store.getState().position;
async function freshenAfter(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  store.dispatch(freshenPosition(true));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  device.mockReset();
  store = createStore();
});
afterEach(() => jest.useRealTimers());

test('a picked place outlives a restart, but not its twelve hours', async () => {
  device.mockImplementation(fail(1));
  const picked = { position: garda, at: Date.now() };
  store.dispatch(freshenPosition(true, picked));
  expect(state().known).toEqual({ ...picked, source: 'manual' });
  await jest.advanceTimersByTimeAsync(13 * 60 * minute);
  store.dispatch(freshenPosition(false, picked));
  expect(state().known).toBeNull();
});

test('gives up on a device that never calls back', async () => {
  const answer = store.dispatch(locateDevice());
  await jest.advanceTimersByTimeAsync(21_000);
  expect(await answer).toBeNull();
  expect(state()).toMatchObject({ isLocating: false, problem: 'timeout' });
});

test("a fix outlasts a short gap in reception, but the last campsite's does not", async () => {
  device.mockImplementationOnce(fix).mockImplementation(fail(2));
  await freshenAfter(0);
  await freshenAfter(5 * minute);
  expect(state().known.position).toEqual(garda);
  await freshenAfter(6 * minute);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(state()).toMatchObject({ known: null, problem: 'timeout' });
});

test('does not ask again by itself after a refusal', async () => {
  device.mockImplementation(fail(1));
  await freshenAfter(0);
  await freshenAfter(5 * minute);
  expect(device).toHaveBeenCalledTimes(1);
});

test('a picked place beats a late fix, and lasts half a day', async () => {
  const picked = { lat: 52, lon: 13 };
  device.mockImplementation((onFix) => setTimeout(() => fix(onFix), 2000));
  await freshenAfter(0);
  await jest.advanceTimersByTimeAsync(1000);
  store.dispatch(positionChosen({ position: picked, at: Date.now() }));
  await freshenAfter(11 * 60 * minute);
  expect(state().known).toMatchObject({ position: picked, source: 'manual' });
  await freshenAfter(2 * 60 * minute);
  expect(state()).toMatchObject({ known: null, isLocating: true });
});
