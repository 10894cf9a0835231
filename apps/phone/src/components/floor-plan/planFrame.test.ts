import { caravanTemplates, findTemplate } from '@caravan/rules';
import { planFrame, toFloor, toScreen, zoneAt } from './planFrame';

const smallPhone = { width: 288, height: 200 };
const caravan = findTemplate('knaus-sudwind-500-fu');

test('on a small phone every zone of every template has room and holds its own point', () => {
  for (const template of caravanTemplates) {
    const frame = planFrame(template, smallPhone);
    expect(Math.min(...frame.zones.map((zone) => zone.height))).toBeGreaterThan(47.9);
    expect(Math.min(...frame.zones.map((zone) => zone.width))).toBeGreaterThan(125);
    for (const { code, xMm, yMm } of template.zones) {
      const { x, y } = toScreen(frame, xMm, yMm);
      expect(zoneAt(frame, x, y)).toBe(code);
    }
  }
});

test('the nose is up, left is left, and the mapping goes both ways', () => {
  const frame = planFrame(caravan, smallPhone);
  const { x, y } = toScreen(frame, 1500, 600);
  expect(x).toBeLessThan(frame.origin.x);
  expect(y).toBeLessThan(frame.origin.y);
  expect(toFloor(frame, x, y)).toEqual({ xMm: expect.closeTo(1500), yMm: expect.closeTo(600) });
  expect(zoneAt(frame, 0, 0)).toBeNull();
});

test('given room, the body has its true proportions and fits', () => {
  const frame = planFrame(caravan, { width: 600, height: 950 });
  expect(frame.pxPerMmAcross).toBeCloseTo(frame.pxPerMmAlong, 6);
  expect(frame.height).toBeCloseTo(950);
});
