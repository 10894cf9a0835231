// Bad values, and every way to put one into a request that otherwise works.
import fc from 'fast-check';

/** Values as JSON text, since some of them cannot be written by `JSON.stringify`. */
const json = (values) => values.map((value) => JSON.stringify(value));
export const repeated = (element, times) => `[${Array(times).fill(element).join()}]`;
export const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** No field of a body takes these. */
export const neverValid = [
  ...json(['a\0b', 'a\ud800b', 'x'.repeat(100_000), { toString: 1, length: 1e9 }]),
  '{"__proto__":{"isModerator":true}}',
  '1e999',
  nested(20_000),
  repeated('0', 50_000),
];

const instant = '2026-06-01T00:00:00.000Z';
const id = '00000000-0000-4000-8000-000000000000';
const forgedCursors = [
  [1e308, id],
  [5e-324, id],
  [2 ** 31, instant, id],
  [0, '0000-01-01T00:00:00Z', id],
  [0, `2026-06-01T00:00:00.${'1'.repeat(70)}Z`, id],
  ['9999-12-31T23:59:59.9999999Z', id],
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Some fields take these. */
export const extreme = [
  ...json([null, true, [], {}, '', ' ', "'; --%_\\", '\u202e\ufffd𝕏', id]),
  ...json([-1, 0, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324, -1e-200, 1e-160]),
  ...json(['0000-01-01', '2026-02-30', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59']),
  ...json(fc.sample(fc.jsonValue({ stringUnit: 'binary' }), 4)),
];

/** Already escaped, for paths and queries. */
export const badInAddress = [
  ...[...json([0, -1, 90, -180, 1e308, 5e-324, 1e-200]), '1e999', 'NaN', '0x10', '%20', id],
  ...['a%00b', '%ED%A0%80', '%ff', '%', '%27%3B--%25_%5C', 'x'.repeat(8000), '1&__proto__=1'],
  ...['999999999999999.999999999999999.x', ...forgedCursors],
  ...fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), 3).map(encodeURIComponent),
];

const hole = '\u0001hole';

function* withHoles(value, path = '') {
  yield [path, hole];
  if (typeof value !== 'object' || value === null) return;
  // The elements of an array are alike.
  for (const key of Object.keys(value).slice(0, Array.isArray(value) ? 1 : undefined)) {
    for (const [at, inner] of withHoles(value[key], `${path}.${key}`))
      yield [at, Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: inner })];
  }
}

/** For the whole and each of its parts: its path, and the JSON with a given text in its place. */
export function placesIn(value) {
  return [...withHoles(value)].map(([path, holed]) => ({
    path,
    fill: (text) => JSON.stringify(holed).replace(JSON.stringify(hole), () => text),
  }));
}

const extremeNumber = fc.oneof(
  fc.constantFrom(0, 1, 90, -90, 180, -180, 5e-324, -1e-160, 2 ** 31, 1e308),
  fc.double({ min: -90, max: 90, noNaN: true }),
);

/** The value with some of its numbers, at any depth, replaced. */
export function withExtremeNumbers(value) {
  if (typeof value === 'number')
    return fc.oneof({ arbitrary: fc.constant(value), weight: 3 }, extremeNumber);
  if (typeof value !== 'object' || value === null) return fc.constant(value);
  if (Array.isArray(value)) return fc.tuple(...value.map(withExtremeNumbers));
  const fields = Object.entries(value).map(([key, inner]) => [key, withExtremeNumbers(inner)]);
  return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
}
