import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { gpxLimits, readGpx, readGpxFile } from './gpx';
import { isOnEarth, routeLengthKm } from './route';

const gpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">${body}</gpx>`;
const track = (points) => gpx(`<trk><trkseg>${points}</trkseg></trk>`);
const plain = track('<trkpt lat="48.5" lon="-3.25"><time>2026-06-01T10:00:00Z</time></trkpt>');

test.each([
  ['as written', plain],
  ['with a BOM, blank lines and CRLF', `\ufeff\r\n${plain.replaceAll('><', '>\r\n<')}\r\n`],
  ['with decimal commas and spaces', plain.replace('48.5', ' 48,5 ')],
  ['in capitals', plain.toUpperCase()],
  ['with a namespace prefix', plain.replace(/<(\/?)(?=\w)/g, '<$1g:')],
  ['with a time that has no zone', plain.replace('00Z', '00')],
  ['with an offset and fractions', plain.replace('10:00:00Z', '12:00:00.250+0200')],
  ['with an offset in hours', plain.replace('10:00:00Z', '08:00:00-02')],
  ['with a bare ampersand', plain.replace('<trkseg>', '<name>B & B</name><trkseg>')],
  ['with an empty segment', plain.replace('<trkseg>', '<trkseg/><trkseg>')],
  ['after a point without a fix', plain.replace('<trkpt', '<trkpt lat="0" lon="0"/><trkpt')],
  ['beside a plan', plain.replace('<trk>', '<rte><rtept lat="1" lon="2"/></rte><trk>')],
])('reads a track %s', async (_, text) => {
  const seconds = Date.UTC(2026, 5, 1, 10) / 1000;
  expect((await readGpx(text)).points).toEqual([{ lat: 48.5, lon: -3.25, seconds }]);
});

test('three untimed route points import as three points', async () => {
  const text = gpx(`<rte>${[1, 2, 3].map((n) => `<rtept lat="${n}" lon="9"/>`).join('')}</rte>`);
  expect(await readGpx(text)).toEqual({
    points: [1, 2, 3].map((lat) => ({ lat, lon: 9, seconds: null })),
  });
});

test.each(
  [
    ['notGpx', ''],
    ['notGpx', '<kml></kml>'],
    ['damaged', plain.slice(0, 60)],
    ['noPoints', track('')],
    ['badPoint', track('<trkpt lat="91" lon="0"/>')],
    ['badPoint', track('<trkpt lat="" lon="5"/>')],
    ['tooDeep', gpx('<a>'.repeat(100_000))],
    ['tooManyPoints', track('<trkpt lat="1" lon="1"/>'.repeat(gpxLimits.points + 1))],
    ['tooLarge', ' '.repeat(gpxLimits.megabytes * 2 ** 20 + 1)],
  ].map(([problem, text]) => ({ problem, text })),
)('refuses a file as $problem', async ({ problem, text }) => {
  expect(await readGpx(text)).toMatchObject({ problem });
});

const at = (lat, hour?) =>
  `<trkpt lat="${lat}" lon="10">${hour ? `<time>2026-06-01T${hour}:00:00Z</time>` : ''}</trkpt>`;

test('tracks follow their times, and the gaps between them have no length', async () => {
  const { points } = await readGpx(
    track(`${at(59, 15)}${at(59.09, 16)}</trkseg></trk><trk><trkseg>${at(54, 10)}${at(54.09, 11)}`),
  );
  expect(points.map(({ lat }) => lat)).toEqual([54, 54.09, 59, 59.09]);
  expect(routeLengthKm(points)).toBeCloseTo(20, 1);
});

test('waypoints are no way', async () => {
  const { points } = await readGpx(gpx('<wpt lat="1" lon="9"/><wpt lat="2" lon="9"/>'));
  expect([points.length, routeLengthKm(points)]).toEqual([2, 0]);
});

test("a Garmin route keeps the road's shape", async () => {
  const shape = '<extensions><x:rpt lat="2" lon="9"/></extensions>';
  const { points } = await readGpx(
    gpx(`<rte><rtept lat="1" lon="9">${shape}</rtept><rtept lat="3" lon="9"/></rte>`),
  );
  expect(points).toEqual([1, 2, 3].map((lat) => ({ lat, lon: 9, seconds: null })));
});

test('what is whole in a damaged file is kept, and the rest is told', async () => {
  const reading = await readGpx(track(`<trkpt/>${at(1)}${at(91)}${at(2)}${at(3)}`).slice(0, -35));
  expect(reading).toMatchObject({ points: [{ lat: 1 }, { lat: 2 }], leftOut: 2, isCutOff: true });
});

function inPieces(bytes, size) {
  let start = 0;
  return readGpxFile(async () => bytes.subarray(start, (start += size)));
}

test('a file reads the same in pieces of any size, also gzipped', async () => {
  const text = `\ufeff${plain.replace('<trkseg>', '<name>Mühle</name><trkseg>')}`;
  for (const bytes of [Buffer.from(text), gzipSync(text)])
    for (const size of [2, 7, 4096])
      expect(await inPieces(bytes, size)).toEqual(await readGpx(plain));
});

test('the size limit holds for what a gzipped file unpacks to', async () => {
  const bytes = gzipSync(Buffer.alloc(gpxLimits.megabytes * 2 ** 20 + 1, ' '));
  expect(await inPieces(bytes, 2 ** 16)).toEqual({ problem: 'tooLarge' });
});

test('entities that a file declares are not expanded', async () => {
  const text = track('<trkpt lat="&a;" lon="1"/>').replace(
    '<gpx',
    '<!DOCTYPE gpx [<!ENTITY a "1">]><gpx',
  );
  expect(await readGpx(text)).toEqual({ problem: 'badPoint' });
});

test('a mangled file gives real places or a problem', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(plain.length),
      fc.nat(9),
      fc.string({ unit: 'binary' }),
      async (at, cut, noise) => {
        const reading = await readGpx(plain.slice(0, at) + noise + plain.slice(at + cut));
        expect('problem' in reading || reading.points.every(isOnEarth)).toBe(true);
      },
    ),
    { numRuns: 1000 },
  ));
