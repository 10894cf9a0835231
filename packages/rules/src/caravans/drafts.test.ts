import { caravanEntrySchema } from '@caravan/schema';
import { caravanFromTemplate, customCaravan, followEntry, withTemplate } from './drafts';
import { findTemplate } from './templates';

const start = { ...customCaravan(), name: 'Ours', emptyMassKg: 1200, gvmKg: 1500 };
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
  expect(enter(start, 'region', 'northAmerica').emptyTongueKg).toBe(120);
  expect(enter(start, 'lengthMm', 7000).axleToCouplingMm).toBe(5050);
});

test('zones follow the dimensions until the owner places one', () => {
  expect(enter(start, 'lengthMm', 7000).zones[0].xMm).toBe(3550);
  const placed = { ...start, zones: start.zones.with(0, { ...start.zones[0], xMm: 3000 }) };
  expect(enter(placed, 'lengthMm', 7000).zones).toEqual(placed.zones);
});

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
  [{ towCar: { emptyMassKg: 2100, gvmKg: 1600 } }, 'towCar.gvmKg'],
  [{ zones: start.zones.with(0, { ...start.zones[0], xMm: 5000 }) }, 'zones.0.xMm'],
  [{ zones: start.zones.with(1, { ...start.zones[1], yMm: 1200 }) }, 'zones.1.yMm'],
])('figures that cannot go together are refused at their field (%#)', (slip, path) => {
  const { error } = caravanEntrySchema.safeParse({ ...start, ...slip });
  expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
});
