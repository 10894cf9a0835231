import fc from 'fast-check';
import { formatCoordinates, plainCoordinates } from './format-coordinates';
import { readCoordinates } from './read-coordinates';

const expectPosition = (text, lat, lon) =>
  expect(readCoordinates(text)).toEqual({
    position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  });

test.each([
  '52,52 13,40',
  '52.52N 13.40E',
  '52.52, 13.4',
  '52.52,13.4',
  '52,52, 13,40',
  '52,52,13,40',
  '52,52; 13,40',
  '\uFEFF 52.52\u00A0\t13.40\r\n',
  '(52.52, 13.40)',
  'geo:52.52,13.4',
  '+52.52 +13.4',
  '52.52° 13.4°',
  '52,52° n 13,40° o',
  'N52.52 E13.4',
  '13.40E 52.52N',
  "N 52° 31.2' E 013° 24.0'",
  'N 52° 31.200 E 013° 24.000',
  '52°31,2′N, 13°24′O',
  '52 31.2 N 13 24 E',
  '52 31 12, 13 24 0',
  `52°31'12"N 13°24'0"E`,
  '52º 31’ 12” N 13º 24’ 00” E',
  `52° 31' 12'' 13° 24' 0''`,
  "52° 31.2' 13° 24'",
  '５２.５２ １３.４',
])('reads %j as Berlin', (text) => expectPosition(text, 52.52, 13.4));

test.each([
  ['-33.87 151.21', -33.87, 151.21],
  ['−33,87 −70,65', -33.87, -70.65],
  ["0°30'S 0°15'W", -0.5, -0.25],
  ["-0°30' -0°15'", -0.5, -0.25],
  ['52 13', 52, 13],
  ['52, 13', 52, 13],
  ['52° 13°', 52, 13],
  ['90 -180', 90, -180],
])('reads %j', expectPosition);

test.each([
  [' ', 'empty'],
  ['52.52', 'incomplete'],
  ['52,13', 'incomplete'],
  ['52.52 N', 'incomplete'],
  ["52° 31'", 'incomplete'],
  ['Berlin', 'unreadable'],
  ['52 31 13 24', 'unreadable'],
  ['52,52,13', 'unreadable'],
  ['52N 13S', 'unreadable'],
  ['52E 13W', 'unreadable'],
  ['-52S 13E', 'unreadable'],
  ['1e5 2', 'unreadable'],
  ['1'.repeat(100_000), 'unreadable'],
  ['91 13', 'latitudeRange'],
  ['52 181', 'longitudeRange'],
  ["52°61'N 13°E", 'minutesRange'],
])('refuses bad input %#', (text, problem) => expect(readCoordinates(text)).toEqual({ problem }));

test('reads back whatever it writes', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expectPosition(plainCoordinates({ lat, lon }), lat, lon);
      expectPosition(formatCoordinates({ lat, lon }, 'en', 5), lat, lon);
      expectPosition(formatCoordinates({ lat, lon }, 'de', 5), lat, lon);
    }),
    { seed: 4 },
  );
  expect(formatCoordinates({ lat: -0.001, lon: 10.72 }, 'de')).toBe('0,00° N 10,72° O');
});

test('generated input gives a problem or a place on Earth', () => {
  const nearMisses = fc.string({ unit: fc.constantFrom(...`0159 .,;-°'"NSEWO`), maxLength: 14 });
  fc.assert(
    fc.property(fc.oneof(nearMisses, fc.string({ unit: 'binary' })), (text) => {
      const { position, problem } = readCoordinates(text);
      return problem ? !position : Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180;
    }),
    { seed: 4, numRuns: 5000 },
  );
});

test.each(['1', '1 ', '1,', '1° ', 'N', ' ', '@', '\0'])(
  'a million of %j is a problem',
  (piece) => {
    expect(readCoordinates(`1${piece.repeat(1e6)}x`).problem).toBeDefined();
  },
);
