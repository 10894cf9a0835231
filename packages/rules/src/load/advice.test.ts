import { caravanWith, item, zonesWith } from '../../test/load-fixtures';
import { assessLoad } from './assess';
import { balanceLoad } from './balance/balance';
import { planBalance } from './balance/plan';
import { applyAdvice, decline } from './rearrange';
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

  test('a green load is only fine-tuned', () => {
    expect(recommend(caravan, [item('Z4', 10)])[0]).toMatchObject({ fineTuning: true });
  });

  test('indoor things stay out of the gas locker, and a limit holds', () => {
    const light = caravanWith({ emptyTongueKg: 45, zones: zonesWith({ Z2: { limitKg: 5 } }) });
    const to = (placement) => suggestMoves(light, [item('Z4', 20, { placement })])[0]?.to;
    expect(['anywhere', 'inside', 'fixed', 'rack'].map(to)).toEqual([
      'Z1',
      'Z3',
      undefined,
      undefined,
    ]);
  });

  test('the washroom is not used where the zone opposite does as well', () => {
    const light = caravanWith({
      emptyTongueKg: 45,
      zones: zonesWith({ Z3: { room: 'washroom' } }),
    });
    const items = [item('Z4', 20, { placement: 'inside' }), item('Z4', 10, { pinned: true })];
    expect([suggestMoves(light, items)[0].to, balanceLoad(light, items)[0].to]).toEqual([
      'Z2',
      'Z2',
    ]);
  });

  test('a bike leaves an overloaded rack for the floor over the axle', () => {
    const racked = caravanWith({
      racks: [{ code: 'drawbarRack', xMm: 3400, yMm: 0, limitKg: 40 }],
      emptyTongueKg: 45,
    });
    const bikes = item('Z4', 25, { qty: 2, placement: 'rack', place: 'drawbarRack' });
    const [{ moves, after }] = recommend(racked, [bikes]);
    expect(moves).toMatchObject([{ qty: 1, from: 'drawbarRack', to: 'Z4' }]);
    expect(after.verdict.key).toBe('green');
  });

  test('"Not that one" brings the next best', () => {
    const items = [item('Z1', 30), item('Z1', 25)];
    const [{ itemId }] = suggestMoves(caravan, items);
    const refused = items.map((each) =>
      each.id === itemId ? { ...each, ...decline(each, 'move') } : each,
    );
    const named = [...suggestMoves(caravan, refused), ...balanceLoad(caravan, refused)];
    expect(named.map((move) => move.itemId === itemId)).toEqual([false, false]);
  });

  test('where no single move is enough, the full plan comes first', () => {
    const [first] = recommend(
      caravan,
      Array.from({ length: 8 }, () => item('Z1', 10)),
    );
    expect(first).toMatchObject({ kind: 'plan', after: { status: 'green' } });
  });

  test('a balanced load at its aim gets no advice', () => {
    expect(recommend(caravan, [item('Z1', 16)])).toEqual([]);
  });
});

describe('when moving does not help', () => {
  test('an overload names what to take out, with 3 kg to spare, and shows the result', () => {
    const water = item('Z4', 1.5, { qty: 12 });
    const items = [item('Z4', 145, { pinned: true }), item('Z5', 145), water];
    expect(recommend(caravan, items)[0]).toMatchObject({
      kind: 'reduce',
      kg: 8,
      removals: [{ itemId: water.id, qty: 8 }],
      after: { totalKg: 1496, status: 'green' },
    });
  });

  test('an overload is not cured from the rear if that breaks the tongue limit', () => {
    const [rear, middle] = [item('Z6', 20), item('Z5', 25)];
    const full = caravanWith({ emptyTongueKg: 103, gvmKg: 1230 });
    expect(recommend(full, [rear, middle])[0].removals).toEqual([
      { itemId: middle.id, qty: 1, to: 'car' },
    ]);
  });

  describe('an overload is met in order', () => {
    const tank = { id: 'tank', massKg: 30, drainableKg: 30, xMm: 0, yMm: 0 };
    // The car has 40 kg to spare beside its driver and the nose.
    const towCar = { emptyMassKg: 1500, gvmKg: 1675, occupants: [] };
    const clothes = item('Z4', 40, { essential: true });
    const [awning, food] = [item('Z5', 30), item('Z5', 10, { placement: 'fixed' })];
    const adviceAt = (overKg) =>
      recommend(caravanWith({ fitted: [tank], towCar, gvmKg: 1310 - overKg }), [
        clothes,
        awning,
        food,
      ])[0];
    const line = ({ id }, to) => ({ itemId: id, qty: 1, to });

    test.each([
      [25, []],
      [55, [line(awning, 'car')]],
      [95, [line(awning, 'home'), line(clothes, 'car')]],
    ])('%d kg: water, then the car, then what is optional', (kg, removals) => {
      expect(adviceAt(kg)).toMatchObject({
        kind: 'reduce',
        kg,
        drains: [{ fittingId: 'tank', kg: 30 }],
        removals,
        after: { verdict: { key: 'green' } },
      });
    });

    test('and explained where that is not enough', () => {
      expect(adviceAt(105)).toMatchObject({ kind: 'explain', obstacle: 'emptyOverloaded' });
    });
  });

  test('an overloaded car hands things back to the caravan', () => {
    const hitched = caravanWith({ towCar: { emptyMassKg: 1500, gvmKg: 1650 } });
    const box = item('Z4', 30, { place: 'car' });
    expect(recommend(hitched, [box])[0]).toMatchObject({
      kind: 'reduce',
      kg: 15,
      removals: [{ itemId: box.id, to: 'caravan' }],
      after: { verdict: { key: 'green' } },
    });
  });

  test('a light nose is not cured with more than the car can carry', () => {
    const full = caravanWith({ emptyTongueKg: 40, towCar: { emptyMassKg: 1500, gvmKg: 1620 } });
    const items = [item('Z4', 40)];
    expect(balanceLoad(full, items)).toEqual([]);
    expect(recommend(full, items)).toMatchObject([{ kind: 'explain', obstacle: 'noseLight' }]);
  });

  test('more than the car may tow is met like an overload', () => {
    const small = caravanWith({ towCar: { towingLimitKg: 1230 } });
    expect(recommend(small, [item('Z4', 25), item('Z5', 15)])[0]).toMatchObject({
      kind: 'reduce',
      kg: 10,
      after: { totalKg: 1225 },
    });
  });

  test('a nose that is over its limit with no luggage is explained', () => {
    expect(recommend(caravan, [item('Z1', 60, { pinned: true })])).toMatchObject([
      { kind: 'explain', obstacle: 'emptyNoseHeavy', kg: 5 },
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

  test('keeps as much on the nose as is green, and never prefers the tail', () => {
    const moves = balanceLoad(caravanWith({ emptyTongueKg: 90 }), [item('Z1', 15)]);
    expect(['Z2', 'Z3']).toContain(moves[0].to);
  });

  test('of two equal zones, takes the one that evens the sides', () => {
    const packed = (zone) => [item('Z1', 15), item(zone, 10, { pinned: true })];
    const noseHeavy = caravanWith({ emptyTongueKg: 90 });
    expect(balanceLoad(noseHeavy, packed('Z4'))).toMatchObject([{ to: 'Z3' }]);
    expect(balanceLoad(noseHeavy, packed('Z5'))).toMatchObject([{ to: 'Z2' }]);
  });

  test('shares one item out between two zones when nothing else works', () => {
    const noseHeavy = caravanWith({ emptyTongueKg: 94 });
    const moves = balanceLoad(noseHeavy, [item('Z1', 70, { qty: 2 })]);
    expect(moves.map((move) => move.to).sort()).toEqual(['Z4', 'Z5']);
  });

  test('an overload is met with removals and moves together', () => {
    const items = [item('Z1', 40), item('Z1', 45), item('Z2', 110), item('Z3', 120)];
    const { obstacle, options } = planBalance(caravan, items);
    expect(obstacle).toMatchObject({ obstacle: 'overloaded', kg: 15 });
    expect(options[0].removals).toHaveLength(1);
    expect(options[0].after.status).toBe('green');
  });

  test('more than the car may tow is never called green or balanced', () => {
    const small = caravanWith({ towCar: { towingLimitKg: 1260 } });
    const items = [item('Z1', 60), item('Z4', 12), item('Z5', 10)];
    expect(balanceLoad(small, items)).toEqual([]);
    expect(planBalance(small, items)).toMatchObject({
      obstacle: { obstacle: 'overTowingLimit' },
      options: [{ after: { status: 'green' } }],
    });
    expect(planBalance(small, items).options[0].after.totalKg).toBeLessThanOrEqual(1260);
    expect(planBalance(small, [item('Z4', 35), item('Z5', 35)]).obstacle).toEqual({
      obstacle: 'overTowingLimit',
      kg: 10,
    });
  });

  test('without a green band it offers just under the limit, or green with less', () => {
    const heavy = caravanWith({ emptyMassKg: 1700, gvmKg: 2000, carMaxTongueKg: 75 });
    const items = [item('Z1', 2, { qty: 20 }), item('Z4', 30), item('Z5', 30)];
    const { obstacle, options } = planBalance(heavy, items);
    expect(obstacle.obstacle).toBe('noGreenBand');
    expect(options.map(({ after }) => after.finding)).toEqual(['nearLimit', 'good']);
    expect(options[0].removals).toEqual([]);
  });

  test('a way that needs more moves than branching tries is still found', () => {
    const items = Array.from({ length: 600 }, () => item('Z1', 0.1));
    const plan = planBalance(caravanWith({ emptyTongueKg: 70 }), items);
    expect(plan).toMatchObject({ obstacle: null, options: [{ after: { status: 'green' } }] });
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
