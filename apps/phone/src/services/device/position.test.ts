import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { readDevicePosition } from './position.service';

// The stand-in follows RNCGeolocation.mm and AndroidLocationManager.java.
let watcher, pending, granted;
const fix = (accuracy, ageMs = 0) => ({
  coords: { latitude: 45.5, longitude: 10.7, accuracy },
  timestamp: Date.now() - ageMs,
});

async function report(raw) {
  await jest.advanceTimersByTimeAsync(500);
  // A watch with a distance filter is silent while the phone stands still.
  if (watcher?.options.distanceFilter === 0) watcher.onFix(raw);
  pending.splice(0).forEach((onFix) => onFix(raw));
}

beforeEach(() => {
  jest.useFakeTimers();
  [watcher, pending, granted] = [undefined, [], ['COARSE', 'FINE']];
  Geolocation.getCurrentPosition.mockImplementation((onFix) => {
    if (Platform.OS === 'ios') watcher = undefined;
    pending.push(onFix);
  });
  Geolocation.watchPosition.mockImplementation((onFix, onError, options) => {
    if (options.enableHighAccuracy && !granted.includes('FINE'))
      setTimeout(() => onError({ code: 2 }));
    else watcher = { onFix, onError, options };
    return 0;
  });
  Geolocation.clearWatch.mockImplementation(() => (watcher = undefined));
});
afterEach(() => jest.useRealTimers());

test("a stored position waits past the last campsite's fix and a cell tower's", async () => {
  const reading = readDevicePosition('precise');
  await report(fix(5, 3_600_000));
  await report(fix(5, 3_600_000));
  watcher.onError({ code: 2 });
  for (const accuracy of [1400, 65, 8]) await report(fix(accuracy));
  expect(await reading).toMatchObject({ accuracyM: 8 });
  expect(watcher).toBeUndefined();
});

test('indoors it settles for the best fix, and says how good that is', async () => {
  const reading = readDevicePosition('precise');
  for (const accuracy of [1400, 65, 300]) await report(fix(accuracy));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await reading).toMatchObject({ accuracyM: 65 });
});

test('a rough position takes the first fresh fix, but waits for a watch to end', async () => {
  const precise = readDevicePosition('precise');
  await report(fix(1400));
  await report(fix(1400));
  const rough = readDevicePosition('rough');
  for (const accuracy of [8, 900]) await report(fix(accuracy));
  expect([await precise, await rough]).toMatchObject([{ accuracyM: 8 }, { accuracyM: 900 }]);
});

describe('on Android', () => {
  let prompt;
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async (name) => granted.some((kind) => name.includes(kind)));
    prompt = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockClear().mockResolvedValue({});
  });

  test.each([
    ['rough', 0],
    ['precise', 1],
  ])('approximate permission gives a slow %s fix, after %i prompts', async (need, prompts) => {
    granted = ['COARSE'];
    const reading = readDevicePosition(need);
    await jest.advanceTimersByTimeAsync(6000);
    await report(fix(2000));
    expect(await reading).toMatchObject({ accuracyM: 2000 });
    expect(prompt).toHaveBeenCalledTimes(prompts);
  });

  test('a refusal is told from a missing signal', async () => {
    granted = [];
    expect(await readDevicePosition('rough')).toEqual({ problem: 'denied' });
  });
});
