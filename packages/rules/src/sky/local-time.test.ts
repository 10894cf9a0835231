import { localTimeAt, utcOffsetAt } from '.';

const places = [
  ['the Algarve in summer', 37.1, -8.25, '2027-07-15', 60],
  ['Huelva, across the border', 37.26, -6.95, '2027-07-15', 120],
  ['Perth', -31.95, 115.86, '2027-01-15', 480],
  ['Darwin', -12.46, 130.84, '2027-07-15', 570],
  ['Berlin on the day that summer time begins', 52.5, 13.4, '2027-03-28', 120],
  ['Berlin on the day before', 52.5, 13.4, '2027-03-27', 60],
  ['Sydney on the day that summer time ends', -33.87, 151.21, '2027-04-04', 600],
  ["St John's", 47.56, -52.71, '2027-01-15', -210],
  ['Kyiv', 50.45, 30.52, '2027-07-15', 180],
  ['Kiritimati, a day ahead of its longitude', 1.87, -157.4, '2027-06-13', 840],
  ['Honolulu', 21.3, -157.86, '2027-06-13', -600],
  ['the open Atlantic', 30, -45, '2027-06-13', -180],
];

test.each(places)('the UTC offset of %s', (_, lat, lon, date, expected) => {
  expect(utcOffsetAt({ lat, lon }, date)).toBe(expected);
});

test("today is the place's own", () => {
  const instant = new Date('2027-07-15T22:30:00Z');
  expect(localTimeAt({ lat: 37.1, lon: -8.25 }, instant)).toEqual({
    date: '2027-07-15',
    minute: 23 * 60 + 30,
  });
  expect(localTimeAt({ lat: 52.5, lon: 13.4 }, instant)).toEqual({
    date: '2027-07-16',
    minute: 30,
  });
});

describe("with Hermes's Intl", () => {
  const Real = Intl.DateTimeFormat;
  // Only `format`, and a RangeError for a zone that the system lacks, as in DateTimeFormat.java.
  function offsetWith({ unknown = [], forced = {} }) {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (unknown.includes(options.timeZone)) throw new RangeError('Invalid timezone name!');
      return { format: new Real(locale, { ...options, ...forced }).format };
    });
    jest.resetModules();
    return require('./local-time').utcOffsetAt;
  }
  afterEach(() => jest.restoreAllMocks());

  test.each(['h12', 'h23', 'h24'])('every place is right on a clock of kind %s', (hourCycle) => {
    const offsetAt = offsetWith({ unknown: ['Europe/Kyiv'], forced: { hourCycle } });
    expect(places.map(([, lat, lon, date]) => offsetAt({ lat, lon }, date))).toEqual(
      places.map((place) => place[4]),
    );
  });

  test('a zone that is newer than the phone goes by the longitude', () => {
    const offsetAt = offsetWith({ unknown: ['Australia/Perth'] });
    expect(offsetAt({ lat: -31.95, lon: 115.86 }, '2027-01-15')).toBe(480);
  });
});
