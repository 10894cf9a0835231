import { caravanTemplates, findTemplate } from '@caravan/rules';
import { contains, planFrame, toFloor, toScreen } from './planFrame';

const phone = { width: 374, height: 400, maxBodyWidth: 138 };
const tablet = { width: 600, height: 950 };

test.each([phone, tablet])('in %p every template fits, to scale within 15 %', (room) => {
  for (const template of caravanTemplates) {
    const frame = planFrame(template, room);
    const stretch = frame.body.width / frame.body.height / (template.widthMm / template.lengthMm);
    expect(Math.abs(stretch - 1)).toBeLessThan(0.15);
    expect(frame.height).toBeLessThan(room.height + 0.01);
    expect(frame.coupling.y).toBeGreaterThan(0);
    for (const { code, xMm, yMm } of template.zones) {
      const point = toScreen(frame, xMm, yMm);
      expect(frame.zones.find((zone) => contains(zone, point)).code).toBe(code);
    }
  }
});

test('the nose is up, left is left, and the mapping goes both ways', () => {
  const frame = planFrame(findTemplate('knaus-sudwind-500-fu'), phone);
  const { x, y } = toScreen(frame, 1500, 600);
  expect(x).toBeLessThan(frame.origin.x);
  expect(y).toBeLessThan(frame.origin.y);
  expect(toFloor(frame, x, y)).toEqual({ xMm: expect.closeTo(1500), yMm: expect.closeTo(600) });
});
