import { caravanFromTemplate, caravanTemplates } from '@caravan/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActivityIndicator, Alert, AppState, Image, Platform } from 'react-native';
import { accelerometer } from 'react-native-sensors';
import { renderScreen, signedInStore } from '../../../../test/render';
import { speaker } from '../../../../test/sound';
import { saveRecord } from '@/store/records';
import { LevelScreen } from './LevelScreen';

jest.mock('react-native-sensors', () => ({
  accelerometer: new (require('rxjs').Subject)(),
  setUpdateIntervalForType: jest.fn(),
}));

// Loaded now: once a test poses as Android, it would ask for files that Jest does not resolve.
void ActivityIndicator;

let mockTurnScreen;
jest.mock('@/services/device/screenRotation', () => ({
  useScreenRotation() {
    const [deg, setDeg] = require('react').useState(0);
    mockTurnScreen = setDeg;
    return deg;
  },
}));

const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
function hold([x, y, z], ms = 3000) {
  act(() => accelerometer.next({ x, y, z }));
  pass(ms);
}
const textOf = (id) => expect(screen.getByTestId(id));

let store;
beforeEach(async () => {
  jest.useRealTimers();
  store = await signedInStore();
  saveRecord('caravan', {
    ...caravanFromTemplate(caravanTemplates[0]),
    carMaxTongueKg: 75,
    lengthMm: 6000,
    widthMm: 2250,
    axleToCouplingMm: 4000,
  });
  jest.useFakeTimers();
  renderScreen(LevelScreen, { store });
});
// Lets the shared sensor go, with its last reading.
afterEach(() => pass(1000));

// Raw readings: Android reports the ground's push in m/s², iOS gravity's pull in g.
describe.each([
  ['android', { flat: [0, 0, 9.81], topUp2: [0, 0.3424, 9.804], rightUp3: [0.5134, 0, 9.7966] }],
  [
    'ios',
    { flat: [0, 0, -1.01], topUp2: [0, -0.0349, -0.9994], rightUp3: [-0.05234, 0, -0.99863] },
  ],
])('on %s', (os, readings) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  test('a flat phone reads level', () => {
    hold(readings.flat);
    textOf('pitch').toHaveTextContent('Pitch0.0°');
    textOf('roll').toHaveTextContent('Roll0.0°');
    expect(screen.getByText('Level')).toBeTruthy();
  });

  test('the top edge 2° up asks for the coupling to come down', () => {
    hold(readings.topUp2);
    textOf('pitch').toHaveTextContent('Pitch2.0° front high');
    textOf('level-advice').toHaveTextContent(/^Lower the coupling140\smm/);
    textOf('corner-rearLeft').toHaveTextContent(/-209\smm/);
  });

  test('the right edge 3° up asks for the left wheel', () => {
    hold(readings.rightUp3);
    textOf('roll').toHaveTextContent('Roll3.0° right high');
    textOf('level-advice').toHaveTextContent(
      /^Raise the left wheel105\smmNext: Raise the coupling by 52\smm/,
    );
    textOf('corner-frontLeft').toHaveTextContent(/-118\smm/);
  });

  test('a phone lying face down gets no advice', () => {
    hold(readings.flat.map((axis) => -axis));
    expect(screen.getByText('The phone is not lying flat')).toBeTruthy();
    expect(screen.queryByTestId('level-advice')).toBeNull();
  });

  test('a calibration during which the phone moves is refused', () => {
    hold(readings.flat);
    fireEvent.press(screen.getByText('Calibrate'));
    pass(1500);
    hold(readings.rightUp3);
    expect(screen.getByText(/The phone moved/)).toBeTruthy();
    textOf('roll').toHaveTextContent(/3\.0°/);
  });
});

describe('on any phone', () => {
  const lay = (topDeg, rightDeg = 0, ms?) => {
    const [y, x] = [topDeg, rightDeg].map((deg) => Math.sin((deg * Math.PI) / 180));
    hold([x, y, Math.sqrt(1 - x * x - y * y)], ms);
  };
  async function tap(words) {
    await act(async () => fireEvent.press(screen.getByText(words)));
    pass(300);
  }
  const answer = (index) =>
    jest.spyOn(Alert, 'alert').mockImplementation((_, __, buttons) => buttons[index].onPress());
  async function calibrateAt(topDeg) {
    lay(topDeg);
    await tap('Calibrate');
    pass(3000);
    // The next samples show it.
    pass(300);
  }
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    [90, 2],
    [270, -2],
  ])('with the screen turned by %i°, a low right wheel is named', (rotationDeg, topDeg) => {
    act(() => mockTurnScreen(rotationDeg));
    lay(topDeg);
    textOf('level-advice').toHaveTextContent(/^Raise the right wheel70\smm/);
    textOf('pitch').toHaveTextContent('Pitch0.0°');
  });

  test('a calibration holds when the screen turns, and its message goes when the phone moves', async () => {
    await calibrateAt(1.5);
    expect(screen.getByText(/now counts as level/)).toBeTruthy();
    act(() => mockTurnScreen(90));
    lay(3.5);
    textOf('roll').toHaveTextContent('Roll2.0° left high');
    expect(screen.queryByText(/now counts as level/)).toBeNull();
  });

  test('a good calibration is replaced only after a question, and that can be undone', async () => {
    await calibrateAt(1);
    answer(0);
    await calibrateAt(5);
    textOf('pitch').toHaveTextContent(/4\.0°/);
    answer(1);
    await calibrateAt(5);
    textOf('pitch').toHaveTextContent(/0\.0°/);
    await tap('Undo');
    textOf('pitch').toHaveTextContent(/4\.0°/);
  });

  test('on a floor that slopes by 3°, measuring both ways round finds a camera bump of 1°', async () => {
    await calibrateAt(3 + 1);
    await tap('It may slope');
    lay(-3 + 1);
    await tap('Measure again');
    pass(3000);
    lay(3 + 1);
    textOf('pitch').toHaveTextContent('Pitch3.0° front high');
    await tap('Undo');
    textOf('pitch').toHaveTextContent('Pitch4.0° front high');
  });

  test('leaving in the middle of a calibration saves nothing', async () => {
    const changeTo = (state) =>
      act(() => {
        AppState.currentState = state;
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
      });
    lay(3);
    await tap('Calibrate');
    pass(1200);
    changeTo('background');
    pass(3000);
    changeTo('active');
    lay(3);
    textOf('pitch').toHaveTextContent(/3\.0°/);
  });

  test('a ramp of 530 mm comes with a caution', () => {
    lay(0, 15.37);
    textOf('level-advice').toHaveTextContent(/530\smmRamps end at about 120\smm/);
  });

  test('the beep quickens as the wheel nears level, until it is off', async () => {
    jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'src_services_device_beep' });
    lay(4, 3);
    await tap('Wheel');
    const counts = [];
    for (const rightDeg of [3, 1, 0.4, 0.1]) {
      lay(4, rightDeg);
      speaker.beeps = 0;
      pass(6000);
      counts.push(speaker.beeps);
    }
    expect(counts).toEqual([4, 10, 17, 50].map((beeps) => expect.closeTo(beeps, -0.5)));
    await tap('Off');
    expect(speaker.players.size).toBe(0);
  });

  test('the screen stays on for as long as the level is open', () => {
    expect(speaker.isScreenKeptOn).toBe(true);
    screen.unmount();
    expect(speaker.isScreenKeptOn).toBe(false);
  });
});
