import fc from 'fast-check';
import { boundStamp, stampAfter, whoWins } from './who-wins';

const at = (ms) => new Date(ms).toISOString();
const base = { updatedAt: at(0), deviceId: 'first' };
const changeBy = (deviceId) =>
  fc.record({
    updatedAt: fc.integer({ min: 1, max: 4 }).map(at),
    deleted: fc.boolean(),
    deviceId: fc.constant(deviceId),
  });

test('of two changes made apart, the same one wins whichever arrives first', () => {
  fc.assert(
    fc.property(
      changeBy('a'),
      changeBy('b'),
      fc.constantFrom('trip', 'checklistTick'),
      (a, b, type) => {
        expect(whoWins(a, { ...b, type, base }).changeWins).toBe(
          !whoWins(b, { ...a, type, base }).changeWins,
        );
      },
    ),
  );
});

test('a later tick beats an untick, where a later edit does not beat a deletion', () => {
  const held = { updatedAt: at(1), deviceId: 'a', deleted: true };
  const change = { updatedAt: at(2), deviceId: 'b', deleted: false, base };
  expect(whoWins(held, { ...change, type: 'checklistTick' }).changeWins).toBe(true);
  expect(whoWins(held, { ...change, type: 'trip' }).changeWins).toBe(false);
});

test('stamps rise on a slow clock, and lead the server by at most five minutes', () => {
  expect(stampAfter(at(5000), 1000)).toBe(at(5001));
  expect(boundStamp(at(301_000), 1000)).toBe(at(301_000));
  expect(boundStamp(at(301_001), 1000)).toBe(at(1000));
});
