import { caravanEntrySchema } from '@caravan/schema';
import { caravanFromTemplate, customCaravan, followEntry, inMarket, withTemplate } from './drafts';
import { marketOfLocale } from './regions';
import { findTemplate } from './templates';

const start = { ...customCaravan('europe'), name: 'Ours', emptyMassKg: 1200, gvmKg: 1500 };
function enter(caravan, field, value) {
  const draft = { ...caravan, [field]: value };
  return { ...draft, ...followEntry(draft, field, caravan) };
}

test('an entered figure is no estimate, and is never estimated again', () => {
  const weighed = enter(start, 'emptyTongueKg', 62);
  expect(weighed.estimates).not.toContain('emptyTongueKg');
  expect(enter(weighed, 'emptyMassKg', 1750).emptyTongueKg).toBe(62);
});

test('estimates follow what they rest on', () => {
  expect(enter(start, 'emptyMassKg', 1750).emptyTongueKg).toBe(70);
  expect(enter(start, 'gvmKg', 2000).carMaxTongueKg).toBe(100);
  expect(enter(start, 'lengthMm', 7000).axleToCouplingMm).toBe(5050);
});

test('zones follow the dimensions until the owner places one', () => {
  expect(enter(start, 'lengthMm', 7000).zones[0].xMm).toBe(3550);
  const placed = { ...start, zones: start.zones.with(0, { ...start.zones[0], xMm: 3000 }) };
  expect(enter(placed, 'lengthMm', 7000).zones).toEqual(placed.zones);
});

test('a zone keeps its name and limit while it follows the dimensions', () => {
  const named = { ...start.zones[0], label: 'Gas box', limitKg: 40 };
  const longer = enter({ ...start, zones: start.zones.with(0, named) }, 'lengthMm', 7000);
  expect(longer.zones[0]).toMatchObject({ label: 'Gas box', limitKg: 40, xMm: 3550 });
});

test('the market sets the guesses and the door, and another model keeps it', () => {
  const australian = inMarket(start, 'australia');
  const inAustralia = { region: 'australia', doorSide: 'left', carMaxTongueKg: 200 };
  expect(australian).toMatchObject({ ...inAustralia, emptyTongueKg: 100 });
  expect(withTemplate(australian, findTemplate('knaus-sudwind-500-fu'))).toMatchObject(inAustralia);
  expect(withTemplate(inMarket(start, 'GB'), findTemplate('eriba-touring-530'))).toMatchObject({
    country: 'GB',
    doorSide: 'right',
  });
});

test.each([
  ['en-US', 'northAmerica'],
  ['fr-CA', 'northAmerica'],
  ['en-AU', 'australia'],
  ['en-GB-u-ca-gregory', 'GB'],
  ['de', 'DE'],
  ['de-AT', 'europe'],
  ['sr-Latn-RS', 'europe'],
])('the locale %s proposes %s', (locale, market) => expect(marketOfLocale(locale)).toBe(market));

test.each([null, NaN])('a half-typed figure (%s) changes nothing else', (value) => {
  const { zones, axleToCouplingMm, emptyTongueKg } = start;
  expect(enter(start, 'lengthMm', value)).toMatchObject({ zones, axleToCouplingMm });
  expect(enter(start, 'emptyMassKg', value)).toMatchObject({ emptyTongueKg });
});

test('another model keeps the car and the name that the owner gave', () => {
  const eriba = findTemplate('eriba-touring-530');
  const changed = withTemplate(enter(start, 'carMaxTongueKg', 90), eriba);
  expect(changed).toMatchObject({ name: 'Ours', carMaxTongueKg: 90, gvmKg: 1300 });
  expect(changed.estimates).not.toContain('carMaxTongueKg');
  const unnamed = caravanFromTemplate(findTemplate('knaus-sport-450-fu'));
  expect(withTemplate(unnamed, eriba).name).toBe('Eriba Touring 530');
});

test.each([
  [{ emptyTongueKg: 600 }, 'emptyTongueKg'],
  [{ zones: start.zones.with(0, { ...start.zones[0], xMm: 5000 }) }, 'zones.0.xMm'],
  [{ zones: start.zones.with(1, { ...start.zones[1], yMm: 1200 }) }, 'zones.1.yMm'],
])('figures that cannot go together are refused at their field (%#)', (slip, path) => {
  const { error } = caravanEntrySchema.safeParse({ ...start, ...slip });
  expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
});
