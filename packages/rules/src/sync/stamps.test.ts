import { boundStamp, stampAfter } from './stamps';

const at = (ms) => new Date(ms).toISOString();

test('stamps rise on a slow clock, and lead the server by at most five minutes', () => {
  expect(stampAfter(at(5000), 1000)).toBe(at(5001));
  expect(boundStamp(at(301_000), 1000)).toBe(at(301_000));
  expect(boundStamp(at(301_001), 1000)).toBe(at(1000));
});
