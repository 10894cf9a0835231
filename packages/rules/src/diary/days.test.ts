import { dayOfTrack, nextEntryDay, nightsOf } from './days';
import { readGpx } from './gpx';

const july = { startDate: '2026-07-10', endDate: '2026-07-20' };

test.each([
  ['during the trip', ['2026-07-11'], '2026-07-15', '2026-07-15'],
  ['before it', [], '2026-06-01', '2026-07-10'],
  ['after it, with no entry', [], '2026-09-01', '2026-07-10'],
  ['after it', ['2026-07-12', '2026-07-10'], '2026-09-01', '2026-07-13'],
  ['after its last day was written', ['2026-07-20'], '2026-09-01', '2026-07-20'],
])('a new entry written %s is dated within the trip', (_, entries, today, day) => {
  expect(nextEntryDay(july, entries, today)).toBe(day);
});

test('nights are counted to the end, or else until today', () => {
  expect(nightsOf(july, '2026-07-12')).toBe(10);
  expect(nightsOf({ ...july, endDate: null }, '2026-07-12')).toBe(2);
  expect(nightsOf({ ...july, endDate: null }, '2026-07-01')).toBe(0);
});

test('a change of the clocks neither adds a day nor drops one', () => {
  const spring = { startDate: '2026-03-01', endDate: '2026-04-30' };
  expect(nightsOf(spring, '2026-05-01')).toBe(60);
  const autumn = { startDate: '2026-10-01', endDate: '2026-11-30' };
  expect(nextEntryDay(autumn, ['2026-10-25'], '2026-12-01')).toBe('2026-10-26');
});

test.each([
  ['2022-03-27T22:32:00+02:00', 52, 13, '2022-03-27'],
  ['2022-03-28T00:32+02', 52, 13, '2022-03-28'],
  ['2022-03-27T22:32:00Z', -33.87, 151.2, '2022-03-28'],
  ['', 52, 13, undefined],
])('a track from %s at %d, %d begins on %s', async (time, lat, lon, day) => {
  const point = `<trkpt lat="${lat}" lon="${lon}"><time>${time}</time></trkpt>`;
  expect(dayOfTrack(await readGpx(`<gpx><trk><trkseg>${point}</trkseg></trk></gpx>`))).toBe(day);
});
