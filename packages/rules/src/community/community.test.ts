import { nothingWorkedOut, unknownFacts } from '@caravan/schema';
import { caravanFit, markersFor, outfitLengthM, rankingRating, searchPitches } from '.';

const pitch = (id, fields = {}) => ({
  ...nothingWorkedOut,
  id,
  name: id,
  lat: 0,
  lon: 0,
  type: 'campsite',
  facts: unknownFacts,
  avgRating: 0,
  reviewCount: 0,
  hidden: false,
  ...fields,
});
const found = (pitches, search) => searchPitches(pitches, search).map(({ id }) => id);

test('one five-star review does not beat two hundred at 4.8, and unrated comes last', () => {
  const pitches = [
    pitch('unrated'),
    pitch('poor', { avgRating: 1, reviewCount: 50 }),
    pitch('once', { avgRating: 5, reviewCount: 1 }),
    pitch('proven', { avgRating: 4.8, reviewCount: 200 }),
  ];
  expect(found(pitches, { sort: 'rating' })).toEqual(['proven', 'once', 'poor', 'unrated']);
  expect(rankingRating(pitches[2])).toBe(3.75);
});

test('"4 and up" keeps what reads 4.0', () => {
  const pitches = [pitch('a', { avgRating: 3.96 }), pitch('b', { avgRating: 3.94 })];
  expect(found(pitches, { minRating: 4 })).toEqual(['a']);
});

test.each([
  [true, 12, 'fits', true],
  [true, null, 'lengthUnknown', true],
  [null, 15, 'unknown', true],
  [null, 11.9, 'tooLong', false],
  [false, 15, 'noCaravans', false],
])(
  'caravans %s and %s m, for an outfit of 12 m: %s',
  (caravansAllowed, maxLengthM, fit, isKept) => {
    const facts = { ...unknownFacts, caravansAllowed, maxLengthM };
    expect(caravanFit(pitch('a', { facts }), 12)).toBe(fit);
    expect(found([pitch('a', { facts })], { outfitM: 12 })).toHaveLength(Number(isKept));
  },
);

test('an outfit is the body, the drawbar and a car', () => {
  expect(outfitLengthM({ lengthMm: 5620 })).toBe(11.6);
});

test('an unknown facility is not taken for present', () => {
  const pitches = [pitch('a'), pitch('b', { facts: { ...unknownFacts, power: true } })];
  expect(found(pitches, { facilities: ['power'] })).toEqual(['b']);
});

test('searches and clusters reach across 180°', () => {
  const pitches = [179.5, -179.95, -179.951, 170].map((lon) =>
    pitch(String(lon), { lat: 0.1, lon }),
  );
  expect(found(pitches, { lat: 0, lon: 179.99, radius: 100 })).toEqual([
    '-179.951',
    '-179.95',
    '179.5',
  ]);
  expect(markersFor(pitches, { west: 178, east: -178, south: -1, north: 1 })).toMatchObject({
    total: 3,
    clusters: [{ count: 2 }],
    pitches: [{ id: '179.5' }],
  });
  const street = { west: -179.96, east: -179.94, south: 0.095, north: 0.105 };
  expect(markersFor(pitches, street)).toMatchObject({ clusters: [], pitches: [{}, {}] });
});

test('a typing error is forgiven only when nothing else matches', () => {
  const pitches = [
    pitch('Rosental'),
    pitch('Rosenthal', { town: 'München', otherNames: ['Rose Valley'] }),
  ];
  expect(found(pitches, { q: 'rosental' })).toEqual(['Rosental']);
  expect(found(pitches, { q: 'rosental muenchen' })).toEqual(['Rosenthal']);
  expect(found(pitches, { q: 'valley' })).toEqual(['Rosenthal']);
});

test.each([
  ['2027-10-31', undefined, ['summer', 'unknown']],
  ['2027-10-30', '2027-11-01', ['unknown']],
  ['2027-12-28', '2028-01-03', ['unknown', 'winter']],
  ['2027-07-01', '2028-07-02', ['unknown']],
])('from %s to %s, %j may be open', (openOn, openUntil, ids) => {
  const pitches = [
    pitch('summer', { open: [{ from: '04-01', to: '10-31' }] }),
    pitch('winter', { open: [{ from: '12-15', to: '03-31' }] }),
    pitch('unknown'),
  ];
  expect(found(pitches, { openOn, openUntil })).toEqual(ids);
});

test('a price passes only if it is known, and what campers paid counts first', () => {
  const price = (amount, currency = 'EUR') => ({ amount, currency });
  const pitches = [
    pitch('cheap', { listedPrice: price(20) }),
    pitch('dearer now', { listedPrice: price(20), paidPrice: price(38) }),
    pitch('francs', { listedPrice: price(10, 'CHF') }),
    pitch('free', { type: 'free' }),
    pitch('unknown'),
  ];
  expect(found(pitches, { maxPrice: 20 })).toEqual(['cheap', 'free']);
});

test('pitches on the way come in order of travel, each once', () => {
  const at = (lat, lon) => ({ lat, lon });
  const pitches = [
    pitch('second leg', at(1, 2.05)),
    pitch('first leg', at(0.05, 1)),
    pitch('past the corner', at(-0.05, 2.05)),
    pitch('between the legs', at(1, 1)),
    pitch('behind the start', at(0, -0.2)),
  ];
  const search = { via: [at(0, 0), at(0, 2), at(2, 2), at(0, 2)], within: 10 };
  expect(found(pitches, search)).toEqual(['first leg', 'past the corner', 'second leg']);
  expect(searchPitches(pitches, search)[2].way).toEqual({
    alongKm: expect.closeTo(333.7, 1),
    offKm: expect.closeTo(5.56, 2),
  });
});
