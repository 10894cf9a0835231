import { caravanTemplates, starterKitItems, starterKits } from '@caravan/rules';
import { contains, planFrame } from '@/components/floor-plan/planFrame';
import { maxBodyWidthIn, planPlaces } from './planPlaces';
import { layOutTokens } from './tokenLayout';

const placesIn = (caravan, width, height) =>
  planPlaces(
    planFrame(caravan, { width, height, maxBodyWidth: maxBodyWidthIn(width, caravan) }),
    [],
  );

test('on a phone, every item of the family kit has a token in its zone, from 4.5 m up', () => {
  const kit = starterKitItems(
    starterKits.find(({ name }) => name.en === 'Family fortnight'),
    'en',
  );
  const hidden = caravanTemplates
    .filter(({ lengthMm }) => lengthMm >= 4500)
    .flatMap((template) =>
      placesIn(template, 358, 370).flatMap(({ place, area }) => {
        const { shown, rest } = layOutTokens(
          area,
          kit.filter(({ zone }) => zone === place),
          [],
          new Set(),
        );
        return rest || !shown.every((token) => contains(area, token))
          ? `${template.id} ${place}`
          : [];
      }),
    );
  expect(hidden).toEqual([]);
});

test('on a small phone, every place of every template is large enough to tap', () => {
  const sides = caravanTemplates.flatMap((template) =>
    placesIn(template, 288, 300).flatMap(({ label }) => [label.width, label.height]),
  );
  expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
});

test('a crowded place shows its heaviest items and a wanted one, and counts the rest', () => {
  const items = Array.from({ length: 300 }, (_, index) => ({
    id: `${index}`,
    massKg: index + 1,
    qty: 1,
  }));
  const area = { x: 0, y: 0, width: 60, height: 90 };
  const { shown, rest } = layOutTokens(area, items, [], new Set(['0']));
  expect(shown.map(({ item }) => item.id)).toEqual(['299', '298', '297', '296', '0']);
  expect(rest.count).toBe(295);
});
