import { caravanWith, item } from '../../test/load-fixtures';
import { assessLoad } from './assess';
import { balanceLoad, planBalance } from './balance/balance';
import { applyAdvice } from './rearrange';
import { recommend } from './recommend';
import { suggestMoves } from './suggest-moves';

const caravan = caravanWith();

describe('single moves', () => {
  test('green beats amber that is nearer to 6 %', () => {
    const tight = caravanWith({ carMaxTongueKg: 75 });
    const crates = item('Z1', 4, { qty: 8 });
    const [best] = recommend(tight, [crates]);
    expect(best.after).toMatchObject({ status: 'green', tongueKg: 69 });
  });

  test('e-bikes go to the axle, not the tail', () => {
    const bikes = item('Z1', 58);
    const [move] = suggestMoves(caravanWith({ emptyTongueKg: 85 }), [bikes]);
    expect(['Z4', 'Z5']).toContain(move.to);
  });

  test('one piece of advice after another still puts under 20 kg in the tail', () => {
    const noseHeavy = caravanWith({ emptyTongueKg: 100 });
    let items = [1, 2, 3].map(() => item('Z4', 15));
    for (let round = 0; round < 3; round++) {
      const moves = suggestMoves(noseHeavy, items).slice(0, 1);
      items = applyAdvice(noseHeavy, items, { removals: [], moves });
    }
    expect(items.filter(({ zone }) => ['Z6', 'Z7'].includes(zone))).toHaveLength(1);
  });

  test('a move keeps the sides even where one can', () => {
    const items = [item('Z1', 60), item('Z4', 40, { pinned: true })];
    expect(suggestMoves(caravan, items)).toMatchObject([{ to: 'Z3' }]);
  });

  test('a balanced load at its aim gets no advice', () => {
    expect(recommend(caravan, [item('Z1', 16)])).toEqual([]);
  });
});

describe('when moving does not help', () => {
  test('an overload names the least to leave behind and shows the result', () => {
    const water = item('Z4', 1.5, { qty: 12 });
    const items = [item('Z4', 145, { pinned: true }), item('Z5', 145), water];
    expect(recommend(caravan, items)[0]).toMatchObject({
      kind: 'reduce',
      kg: 8,
      removals: [{ itemId: water.id, qty: 6 }],
      after: { totalKg: 1499, status: 'green' },
    });
  });

  test('an overload is not cured from the rear if that breaks the tongue limit', () => {
    const [rear, middle] = [item('Z6', 20), item('Z5', 25)];
    const full = caravanWith({ emptyTongueKg: 103, gvmKg: 1230 });
    expect(recommend(full, [rear, middle])[0].removals).toEqual([{ itemId: middle.id, qty: 1 }]);
  });

  test('more than the car may tow is met like an overload', () => {
    const small = caravanWith({ towCar: { towingLimitKg: 1230 } });
    expect(recommend(small, [item('Z4', 25), item('Z5', 15)])[0]).toMatchObject({
      kind: 'reduce',
      kg: 10,
      after: { totalKg: 1225 },
    });
  });

  test('a heavy nose of pinned items says how much must go', () => {
    expect(recommend(caravan, [item('Z1', 60, { pinned: true })])).toMatchObject([
      { kind: 'reduce', kg: 5 / 0.75, removals: [] },
    ]);
  });

  test('a light nose says how much to add at the front', () => {
    expect(recommend(caravanWith({ emptyTongueKg: 30 }), [])).toMatchObject([
      { kind: 'addAtFront', kg: 26, zone: 'Z1', after: { status: 'green' } },
    ]);
  });
});

describe('balancing', () => {
  test('takes as many moves as it must and no more', () => {
    const items = Array.from({ length: 8 }, () => item('Z1', 10));
    // 120 kg must drop under 95: one item to the tail gives 12.5, each to the axle 7.5.
    expect(balanceLoad(caravan, items)).toHaveLength(3);
    expect(planBalance(caravan, items)).toMatchObject({ obstacle: null, proven: true });
  });

  test('prefers the axle when the tail would do as well', () => {
    const moves = balanceLoad(caravanWith({ emptyTongueKg: 90 }), [item('Z1', 15)]);
    expect(['Z4', 'Z5']).toContain(moves[0].to);
  });

  test('of two equal zones, takes the one that evens the sides', () => {
    const packed = (zone) => [item('Z1', 15), item(zone, 10, { pinned: true })];
    const noseHeavy = caravanWith({ emptyTongueKg: 90 });
    expect(balanceLoad(noseHeavy, packed('Z4'))).toMatchObject([{ to: 'Z5' }]);
    expect(balanceLoad(noseHeavy, packed('Z5'))).toMatchObject([{ to: 'Z4' }]);
  });

  test('shares one item out between two zones when nothing else works', () => {
    const noseHeavy = caravanWith({ emptyTongueKg: 94 });
    const moves = balanceLoad(noseHeavy, [item('Z1', 70, { qty: 2 })]);
    expect(moves.map((move) => move.to).sort()).toEqual(['Z4', 'Z5']);
  });

  test('an overload is met with removals and moves together', () => {
    const items = [item('Z1', 40), item('Z1', 45), item('Z2', 110), item('Z3', 120)];
    const { obstacle, options } = planBalance(caravan, items);
    expect(obstacle).toBe('overloaded');
    expect(options[0].removals).toHaveLength(1);
    expect(options[0].after.status).toBe('green');
  });

  test('more than the car may tow is never called green or balanced', () => {
    const small = caravanWith({ towCar: { towingLimitKg: 1260 } });
    const items = [item('Z1', 60), item('Z4', 12), item('Z5', 10)];
    expect(balanceLoad(small, items)).toEqual([]);
    expect(planBalance(small, items)).toMatchObject({
      obstacle: 'overTowingLimit',
      options: [{ after: { status: 'green' } }],
    });
    expect(planBalance(small, items).options[0].after.totalKg).toBeLessThanOrEqual(1260);
    expect(planBalance(small, [item('Z4', 35), item('Z5', 35)]).obstacle).toBe('overTowingLimit');
  });

  test('without a green band it offers just under the limit, or green with less', () => {
    const heavy = caravanWith({ emptyMassKg: 1700, gvmKg: 2000, carMaxTongueKg: 75 });
    const items = [item('Z1', 2, { qty: 20 }), item('Z4', 30), item('Z5', 30)];
    const { obstacle, options } = planBalance(heavy, items);
    expect(obstacle).toBe('noGreenBand');
    expect(options.map(({ after }) => after.finding)).toEqual(['nearLimit', 'good']);
    expect(options[0].removals).toEqual([]);
  });

  test('a way that needs more moves than the search tries is not called impossible', () => {
    const items = Array.from({ length: 600 }, () => item('Z1', 0.1));
    const plan = planBalance(caravanWith({ emptyTongueKg: 70 }), items);
    expect(plan).toMatchObject({ obstacle: 'noseHeavy', proven: false });
  });

  test('2,000 light items are balanced too', () => {
    const items = Array.from({ length: 2000 }, (_, n) =>
      item(n < 520 ? 'Z1' : `Z${4 + (n % 2)}`, 0.1),
    );
    const moves = balanceLoad(caravan, items);
    expect(assessLoad(caravan, applyAdvice(caravan, items, { removals: [], moves })).status).toBe(
      'green',
    );
  });
});
