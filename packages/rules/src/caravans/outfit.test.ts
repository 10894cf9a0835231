import { car, fitting, knaus, recordsOf } from '../../test/outfit-fixtures';
import { assessLoad } from '../load/assess';
import { adoptFittings } from './adopt-fittings';
import { bodyOf } from './geometry';
import { outfitOf } from './outfit';

const addedKg = (records, plan?) =>
  outfitOf(records, plan).fitted.reduce((sum, { massKg }) => sum + massKg, 0);

const gas = fitting('gas-steel-11', { usual: 2 });
const tank = fitting('fresh-water', { massKg: 45, usual: 20 });

test('fittings count in every plan, which sets only the bottles and litres', () => {
  const records = recordsOf({ fittings: [gas, tank, fitting('mover')] });
  expect(addedKg(records)).toBe(48 + 20 + 34);
  expect(addedKg(records, { levels: { [gas.id]: 1, [tank.id]: 45 } })).toBe(24 + 45 + 34);
});

test('what the empty mass includes counts once, and is only taken off what is listed', () => {
  const caravan = { ...knaus, included: { gas: 24, tank: 20, battery: null } };
  expect(addedKg(recordsOf({ caravan }))).toBe(0);
  expect(addedKg(recordsOf({ caravan, fittings: [gas] }))).toBe(24);
  expect(addedKg(recordsOf({ caravan, fittings: [tank] }), { levels: { [tank.id]: 0 } })).toBe(-20);
});

test('racks carry their load ahead of the front wall and behind the rear wall', () => {
  const fittings = [fitting('bike-rack-drawbar', { spot: 'Z1' }), fitting('bike-rack-rear')];
  const [drawbar, rear] = outfitOf(recordsOf({ fittings })).racks;
  expect(drawbar.xMm).toBeGreaterThan(bodyOf(knaus).frontMm + 400);
  expect(rear.xMm).toBeLessThan(bodyOf(knaus).rearMm);
});

test('the limit entered for the usual car is a guess for any other', () => {
  const records = recordsOf({
    caravan: { ...knaus, carId: 'estate', carMaxTongueKg: 90, estimates: [] },
    cars: [car('estate'), car('hatchback'), car('van', { maxTongueKg: 80 })],
  });
  const limitWith = (carId) => {
    const { carMaxTongueKg, doubts } = outfitOf(records, { carId });
    return [carMaxTongueKg, doubts.limit];
  };
  expect([undefined, 'sold', 'hatchback', 'van'].map(limitWith)).toEqual([
    [90, false],
    [90, false],
    [90, true],
    [80, false],
  ]);
});

test('a template is in doubt all round', () => {
  expect(outfitOf(recordsOf()).doubts).toEqual({ tongueKg: 15, limit: true, mass: true });
});

describe('gas, water and equipment in stored plans', () => {
  const lines = [
    ['summer', 'Gas, 11 kg steel bottle', 'Z1', 24, 2],
    ['summer', 'Frischwasser', 'Z4', 25, 1],
    ['summer', 'Motor mover', 'Z5', 34, 1],
    ['summer', 'Bike rack on the drawbar', 'Z1', 8, 1],
    ['summer', 'Awning', 'Z4', 32, 1],
    ['winter', 'Gas, 11 kg aluminium bottle', 'Z1', 16.5, 1],
    ['winter', 'Fresh water', 'Z4', 40, 1],
    ['winter', 'mover', 'Z5', 34, 1],
    ['winter', 'Bike rack on the drawbar', 'Z1', 8, 1],
  ];
  const items = lines.map(([planId, name, zone, massKg, qty], index) => ({
    ...{ planId, name, zone, massKg, qty },
    id: `item-${index}`,
    place: 'caravan',
  }));
  const plans = [{ id: 'summer' }, { id: 'winter' }, { id: 'bare' }];
  const { fittings, itemIds, plans: changed } = adoptFittings('van', [], plans, items, (id) => id);
  const outfitFor = (id) =>
    outfitOf(recordsOf({ fittings }), {
      levels: changed.find(({ plan }) => plan.id === id)?.levels,
    });

  test.each(['summer', 'winter'])('move to the caravan with the same figures in %s', (id) => {
    const before = items.filter(({ planId }) => planId === id);
    const left = before.filter((item) => !itemIds.includes(item.id));
    const outfit = outfitFor(id);
    const { totalKg, tongueKg, sideKg } = assessLoad(knaus, before);
    expect(left.map(({ name }) => name)).toEqual(id === 'summer' ? ['Awning'] : []);
    expect(assessLoad(outfit, left)).toMatchObject({
      totalKg: expect.closeTo(totalKg),
      tongueKg: expect.closeTo(tongueKg),
      sideKg: expect.closeTo(sideKg),
    });
  });

  test('then count in a plan that had forgotten them', () => {
    expect(outfitFor('bare').fittings.map(({ kg }) => kg)).toEqual([48, 25, 34, 8, 0]);
  });

  test('keep the greater number where plans disagree', () => {
    const mover = items.find(({ name }) => name === 'Motor mover');
    const listed = [mover, { ...mover, id: 'two', planId: 'winter', qty: 2 }];
    expect(adoptFittings('van', [], plans, listed, (id) => id).fittings).toMatchObject([
      { usual: 2 },
    ]);
  });

  test('are not added a second time', () => {
    expect(adoptFittings('van', fittings, plans, items, (id) => id).fittings).toEqual([]);
  });
});
