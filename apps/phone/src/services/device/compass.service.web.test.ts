import { watchMagneticHeading } from './compass.service.web';

function headingFor(screenDeg, event) {
  jest.useFakeTimers();
  let send;
  Object.assign(window, {
    screen: { orientation: { angle: screenDeg } },
    addEventListener: (_, listener) => (send = listener),
    removeEventListener: jest.fn(),
  });
  let result;
  const stop = watchMagneticHeading({
    onReading: ({ deg }) => (result = Math.round(deg) % 360),
    onMissing: () => (result = 'missing'),
  });
  send({ absolute: true, beta: 0, gamma: 0, ...event });
  stop();
  jest.runAllTimers();
  return result;
}

test.each([0, 90, 180, 270])(
  "the screen's top facing north reads 0° with the screen turned by %i°",
  (deg) => {
    expect(headingFor(deg, { alpha: deg })).toBe(0);
  },
);

test('tilting toward the reader changes nothing, upright or on its side', () => {
  expect(headingFor(0, { alpha: 300, beta: 40 })).toBe(60);
  expect(headingFor(90, { alpha: 30, gamma: -40 })).toBe(60);
});

test("Safari's own heading is used, and angles from an arbitrary north are not", () => {
  expect(headingFor(90, { absolute: false, alpha: 7, webkitCompassHeading: 300 })).toBe(30);
  expect(headingFor(0, { absolute: false, alpha: 7 })).toBe('missing');
  expect(headingFor(0, { alpha: null, beta: null, gamma: null })).toBe('missing');
});
