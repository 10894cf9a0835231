import { caravanFromTemplate, caravanTemplates } from '@caravan/rules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { accelerometer } from 'react-native-sensors';
import { renderScreen, signedInStore } from '../../../../test/render';
import { saveRecord } from '@/store/records';
import { LevelScreen } from './LevelScreen';

jest.mock('react-native-sensors', () => ({
  accelerometer: new (require('rxjs').Subject)(),
  setUpdateIntervalForType: jest.fn(),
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
