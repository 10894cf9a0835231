import { applyAdvice, drained } from './rearrange';
import { changesFor, isDone, leadingTo, stepsOf } from './steps';

const caravan = {
  zones: [3000, 1000, 1000, 0, 0, -1500, -1500].map((xMm, index) => ({
    code: `Z${index + 1}`,
    xMm,
    yMm: 0,
  })),
  widthMm: 2300,
  axleToCouplingMm: 4000,
  fitted: [{ id: 'tank', massKg: 40, drainableKg: 40, xMm: 0, yMm: 0 }],
};
const chairs = { id: 'chairs', name: 'Chair', massKg: 4, qty: 4, zone: 'Z2' };
const items = [chairs, { ...chairs, id: 'spare', qty: 1, zone: 'Z4' }];
const steps = stepsOf(caravan, items, {
  drains: [{ fittingId: 'tank', kg: 30 }],
  removals: [{ itemId: 'chairs', qty: 1, to: 'car' }],
  moves: [{ itemId: 'chairs', qty: 3, from: 'Z2', to: 'Z4' }],
});

function take(load, step) {
  const changes = changesFor(load.caravan, load.items, [step]);
  const newId = () => `part for ${step.to}`;
  return {
    caravan: drained(load.caravan, changes.drains),
    items: applyAdvice(load.caravan, load.items, changes, { newId }),
  };
}

test.each([[[0, 1, 2]], [[2, 1, 0]], [[1, 0, 2]]])(
  'taken in the order %p, just those taken are done',
  (order) => {
    let load = { caravan, items };
    order.forEach((index, count) => {
      load = take(load, steps[index]);
      const done = steps.flatMap((step, at) => (isDone(load.caravan, load.items, step) ? at : []));
      expect(done).toEqual(order.slice(0, count + 1).sort());
    });
    expect(load.caravan.fitted[0].massKg).toBe(10);
  },
);

test('a step that leads home instead is not done by putting the item in the car', () => {
  const home = leadingTo(caravan, items, steps[1], 'home');
  expect(isDone(caravan, take({ caravan, items }, steps[1]).items, home)).toBe(false);
  expect(isDone(caravan, take({ caravan, items }, home).items, home)).toBe(true);
});

test('steps lapse when their item has gone elsewhere', () => {
  expect(changesFor(caravan, [{ ...chairs, zone: 'Z7' }], steps)).toBeUndefined();
});
