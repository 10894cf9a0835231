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
  '52,52 13.4',
  '52.52 13,4',
  '52,52, 13.4',
  'GPS: 52.52, 13.4',
  'Koordinaten 52,52 13,4',
  'Lat: 52.52 Lon: 13.4',
  'Breite 52,52, Länge 13,4',
  'geo:52.52,13.4?z=15',
  'geo:0,0?q=52.52,13.4(Camp)',
  'https://www.google.com/maps/@52.52,13.4,15z',
  'https://www.google.com/maps/place/Camp/@52.1,13.1,9z/data=!3m1!4b1!8m2!3d52.52!4d13.4',
  'https://www.google.com/maps/search/?api=1&query=52.52%2C13.4',
  'Look: https://maps.apple.com/?address=Berlin&ll=52.52,13.4&q=Camp',
  'https://maps.apple.com/place?coordinate=52.52,13.4&name=Camp',
  'https://www.openstreetmap.org/#map=15/52.52/13.4',
  'https://www.openstreetmap.org/?mlat=52.52&mlon=13.4#map=9/52.1/13.1',
  'https://waze.com/ul?ll=52.52%2C13.4&navigate=yes',
  'https://www.bing.com/maps?cp=52.52~13.4&lvl=11',
  'https://mapy.com/en/zakladni?x=13.4&y=52.52&z=12',
  'https://yandex.com/maps/?ll=13.4%2C52.52&z=12',
])('reads %j as Berlin', (text) => expectPosition(text, 52.52, 13.4));

test.each([
  ['-33.87 151.21', -33.87, 151.21],
  ['−33,87 −70,65', -33.87, -70.65],
  ["0°30'S 0°15'W", -0.5, -0.25],
  ["-0°30' -0°15'", -0.5, -0.25],
  ['8FVH4HF9+94', 47.12344, 11.56781],
  ['8fvh4hf9+94', 47.12344, 11.56781],
  ['52,13.4', 52, 13.4],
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
  ['4HF9+94 Steinach', 'unreadable'],
  ['https://maps.app.goo.gl/Ab12', 'linkWithoutPlace'],
  ['https://www.google.com/maps/@95.1,13.4,15z', 'latitudeRange'],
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

test('an O that may be the French west offers both places', () => {
  expect(readCoordinates(`48°23'24"N 4°30'0"O`)).toEqual({
    problem: 'eastOrWest',
    readings: [4.5, -4.5].map((lon) => ({ lat: expect.closeTo(48.39), lon })),
  });
});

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
  expect(formatCoordinates({ lat: -0.001, lon: 10.72 }, 'de')).toBe('0,00° N 10,72° E');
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
