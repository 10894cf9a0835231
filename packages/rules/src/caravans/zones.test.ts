import { layoutFamilies, zoneCodes } from '@caravan/schema';
import fc from 'fast-check';
import { bodyOf, doorOf, furnitureOf } from './geometry';
import { placesOf, zoneName } from './places';
import { caravanTemplates } from './templates';
import { hasOwnZones, standardZones, zoneAreas } from './zones';

const shape = { lengthMm: 6000, widthMm: 2300, axleToCouplingMm: 4500, layout: 'bunks' };

const overlap = (a, b) =>
  Math.min(a.frontMm, b.frontMm) - Math.max(a.rearMm, b.rearMm) > 1e-6 &&
  Math.min(a.leftMm, b.leftMm) - Math.max(a.rightMm, b.rightMm) > 1e-6;
const overlapping = (areas) => areas.filter((a, i) => areas.slice(0, i).some((b) => overlap(a, b)));

test('zones run from the front locker to the rear, with left positive', () => {
  expect(standardZones(shape).map(({ code, xMm, yMm }) => [code, xMm, yMm])).toEqual([
    ['Z1', 3000, 0],
    ['Z2', 1740, 580],
    ['Z3', 1740, -580],
    ['Z4', 0, 580],
    ['Z5', 0, -580],
    ['Z6', -1800, 580],
    ['Z7', -1800, -580],
  ]);
});

test("each template's zones lie in their own areas, behind the coupling", () => {
  for (const template of caravanTemplates) {
    for (const { zone, frontMm, rearMm, leftMm, rightMm } of zoneAreas(template, template.zones)) {
      expect([
        rearMm < zone.xMm,
        zone.xMm < frontMm,
        frontMm < template.axleToCouplingMm,
      ]).not.toContain(false);
      expect([rightMm < zone.yMm, zone.yMm < leftMm]).toEqual([true, true]);
    }
  }
});

test('wherever zones are placed, their areas tile the floor and stay large enough to use', () => {
  const mm = (min, max) => fc.integer({ min, max });
  const sizes = fc.record({
    lengthMm: mm(1500, 12_000),
    widthMm: mm(1000, 3000),
    axleToCouplingMm: mm(2000, 6000),
  });
  const point = fc.record({ xMm: mm(-12_000, 12_000), yMm: mm(-1500, 1500) });
  fc.assert(
    fc.property(sizes, fc.tuple(...zoneCodes.map(() => point)), (size, points) => {
      const areas = zoneAreas(size, points);
      const shares = areas.map(
        (a) => ((a.frontMm - a.rearMm) * (a.leftMm - a.rightMm)) / size.lengthMm / size.widthMm,
      );
      expect(overlapping(areas)).toEqual([]);
      expect(shares.reduce((sum, share) => sum + share)).toBeCloseTo(1);
      expect(Math.min(...shares)).toBeGreaterThan(0.119);
      expect(bodyOf(size).frontMm).toBeLessThan(size.axleToCouplingMm);
    }),
  );
});

test.each(layoutFamilies)('in %s no furniture overlaps or blocks the door', (layout) => {
  for (const doorSide of ['left', 'right']) {
    const caravan = { ...shape, layout, doorSide };
    const { xMm, yMm } = doorOf(caravan);
    const doorway = {
      frontMm: xMm + 250,
      rearMm: xMm - 250,
      leftMm: yMm + 400,
      rightMm: yMm - 400,
    };
    expect(overlapping([...furnitureOf(caravan), doorway])).toEqual([]);
    expect(yMm > 0).toBe(doorSide === 'left');
  }
});

test('a moved zone counts as the owner’s', () => {
  const [first, ...rest] = standardZones(shape);
  expect(hasOwnZones({ ...shape, zones: [{ ...first, label: 'Bikes' }, ...rest] })).toBe(false);
  expect(hasOwnZones({ ...shape, zones: [{ ...first, xMm: 2900 }, ...rest] })).toBe(true);
});

test('zones are named for their furniture, unless the owner has named them', () => {
  // As 0.2.0 stored them.
  const zones = standardZones(shape).map(({ outside, ...zone }) => zone);
  const places = placesOf({ ...shape, doorSide: 'right', zones });
  expect(places.map((place) => [zoneName(place, 'en'), place.outside])).toEqual([
    ['Front locker', true],
    ['Under the bed, left', false],
    ['Under the bed, right', false],
    ['Dinette, left', false],
    ['Kitchen, right', false],
    ['Under the bunks, left', false],
    ['Washroom, right', false],
  ]);
  expect(zoneName(places[0], 'de')).toBe('Deichselkasten');
  expect(zoneName({ ...places[0], label: 'Bikes' }, 'de')).toBe('Bikes');
});

test('no two zones of a template share a name', () => {
  for (const template of caravanTemplates) {
    const names = placesOf(template).map((place) => zoneName(place, 'en'));
    expect([template.id, new Set(names).size, names.some((name) => /Z\d/.test(name))]).toEqual([
      template.id,
      7,
      false,
    ]);
  }
});
