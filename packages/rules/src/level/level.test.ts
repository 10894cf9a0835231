import fc from 'fast-check';
import { planLevelling } from './levelling';
import { calibrateLevel, liesFlat, noTilt, tiltOf } from './tilt';

const caravan = { lengthMm: 6000, widthMm: 2250, axleToCouplingMm: 4000 };
const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const upFor = (pitchDeg, rollDeg) => ({
  x: -sin(rollDeg),
  y: sin(pitchDeg),
  z: Math.sqrt(1 - sin(pitchDeg) ** 2 - sin(rollDeg) ** 2),
});
const angle = fc.double({ min: -6, max: 6, noNaN: true });

test('a raised top edge is positive pitch, a raised right edge negative roll', () => {
  expect(tiltOf({ x: 0, y: 0.0349, z: 0.9994 }).pitchDeg).toBeCloseTo(2, 2);
  expect(tiltOf({ x: 0.0523, y: 0, z: 0.9986 }).rollDeg).toBeCloseTo(-3, 2);
});

test('a phone held upright or lying face down does not count as flat', () => {
  expect(liesFlat(upFor(5, -5))).toBe(true);
  expect(liesFlat(upFor(60, 0))).toBe(false);
  expect(liesFlat({ x: 0, y: 0, z: -1 })).toBe(false);
});

test('calibration takes the tilt of the phone out of later readings', () => {
  fc.assert(
    fc.property(angle, angle, angle, (pitch, roll, slope) => {
      const { zero } = calibrateLevel([upFor(pitch + 0.2, roll), upFor(pitch - 0.2, roll)]);
      const tilt = tiltOf(upFor(pitch + slope, roll), zero);
      expect(tilt.pitchDeg).toBeCloseTo(slope, 2);
      expect(tilt.rollDeg).toBeCloseTo(0, 2);
    }),
  );
});

test.each([
  ['noReading', []],
  ['moved', [upFor(0, 0), upFor(3, 0)]],
  ['notFlat', [upFor(15, 0)]],
  ['notFlat', [{ x: 0, y: 0, z: -1 }]],
])('calibration is refused: %s', (problem, samples) => {
  expect(calibrateLevel(samples)).toEqual({ problem });
});

test('a level caravan needs nothing', () => {
  expect(planLevelling(caravan, noTilt)).toEqual({
    cornerDropMm: { frontLeft: 0, frontRight: 0, rearLeft: 0, rearRight: 0 },
    wheel: null,
    coupling: null,
  });
});

test('nose 1° high and left side 2° high: ramp under the right wheel, then lower the nose', () => {
  const { cornerDropMm, wheel, coupling } = planLevelling(caravan, { pitchDeg: 1, rollDeg: 2 });
  expect(cornerDropMm).toEqual({
    frontLeft: 0,
    frontRight: expect.closeTo(78.5, 1),
    rearLeft: expect.closeTo(104.7, 1),
    rearRight: expect.closeTo(183.2, 1),
  });
  expect(wheel).toEqual({ side: 'right', raiseMm: expect.closeTo(69.8, 1) });
  expect(coupling).toEqual({ direction: 'lower', byMm: expect.closeTo(34.9, 1) });
});

test('following the advice leaves both wheels and the coupling level', () => {
  fc.assert(
    fc.property(angle, angle, (pitchDeg, rollDeg) => {
      const { wheel, coupling } = planLevelling(caravan, { pitchDeg, rollDeg });
      const height = { left: 1000 * sin(rollDeg), right: -1000 * sin(rollDeg) };
      if (wheel) height[wheel.side] += wheel.raiseMm;
      const wound = coupling ? coupling.byMm * (coupling.direction === 'raise' ? 1 : -1) : 0;
      const nose = 4000 * sin(pitchDeg) + wound;
      expect(Math.abs(height.left - height.right)).toBeLessThan(2000 * sin(0.31));
      expect(Math.abs(nose - (height.left + height.right) / 2)).toBeLessThan(4000 * sin(0.31));
    }),
  );
});
