import fc from 'fast-check';
import { caravanWith } from '../../test/load-fixtures';
import { checkTowing } from '../caravans/towing';
import { assessLoad } from './assess';
import { balanceLoad, planBalance } from './balance/balance';
import { applyAdvice } from './rearrange';
import { recommend } from './recommend';
import { suggestMoves } from './suggest-moves';

const codes = caravanWith().zones.map((zone) => zone.code);
const tail = ['Z6', 'Z7'];

const caravans = fc
  .record({
    emptyMassKg: fc.integer({ min: 900, max: 1490 }),
    emptyTongueKg: fc.integer({ min: 20, max: 90 }),
    carMaxTongueKg: fc.constantFrom(60, 75, 90, 100),
    axleToCouplingMm: fc.integer({ min: 3200, max: 5200 }),
    towCar: fc.option(fc.record({ towingLimitKg: fc.integer({ min: 1000, max: 1600 }) })),
  })
  .map(caravanWith);

const packings = (maxLength, maxQty) =>
  fc
    .array(
      fc.record({
        zone: fc.constantFrom(...codes),
        massKg: fc.integer({ min: 1, max: 400 }).map((tenths) => tenths / 10),
        qty: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: maxQty })),
        pinned: fc.constantFrom(false, false, false, true),
        place: fc.constantFrom('caravan', 'caravan', 'caravan', 'caravan', 'car'),
      }),
      { maxLength, size: 'max' },
    )
    .map((items) => items.map((item, index) => ({ ...item, id: `item-${index}` })));

const moved = (caravan, items, moves) =>
  assessLoad(caravan, applyAdvice(caravan, items, { removals: [], moves }));
const isBalanced = (load) => load.status === 'green' && load.sideStatus === 'green';

function expectSafe(caravan, items, moves) {
  let intoTailKg = 0;
  for (const move of moves) {
    const item = items.find(({ id }) => id === move.itemId);
    expect(item).toMatchObject({ pinned: false, place: 'caravan', zone: move.from });
    const taken = moves.filter(({ itemId }) => itemId === item.id);
    expect(taken.reduce((sum, { qty }) => sum + qty, 0)).toBeLessThanOrEqual(item.qty);
    if (tail.includes(move.to) && !tail.includes(move.from)) intoTailKg += move.qty * item.massKg;
  }
  expect(intoTailKg).toBeLessThan(20);
  const after = moved(caravan, items, moves);
  expect(after.totalKg).toBeCloseTo(assessLoad(caravan, items).totalKg, 9);
  if (moves.length > 0) expect(after.tongueStatus).not.toBe('red');
}

test('no move touches a pinned item, loads the tail, changes the mass or ends past a limit', () => {
  fc.assert(
    fc.property(caravans, packings(14, 4), (caravan, items) => {
      for (const move of suggestMoves(caravan, items)) expectSafe(caravan, items, [move]);
      const moves = balanceLoad(caravan, items);
      expectSafe(caravan, items, moves);
      if (moves.length > 0) expect(isBalanced(moved(caravan, items, moves))).toBe(true);
    }),
    { numRuns: 300 },
  );
});

test('the figure promised is the figure after applying, and pinned items stay', () => {
  fc.assert(
    fc.property(caravans, packings(14, 4), (caravan, items) => {
      const advice = [...recommend(caravan, items), ...planBalance(caravan, items).options];
      for (const step of advice) {
        const applied =
          step.kind === 'addAtFront'
            ? [...items, { zone: step.zone, massKg: step.kg, qty: 1 }]
            : applyAdvice(caravan, items, step);
        const after = assessLoad(caravan, applied);
        expect(after.tongueKg).toBeCloseTo(step.after.tongueKg, 9);
        expect(after.status).toBe(step.after.status);
        if (after.status !== 'red') {
          expect(checkTowing(caravan, after.totalKg)).not.toMatchObject([{ status: 'red' }]);
        }
        expect(applied).toEqual(expect.arrayContaining(items.filter((item) => item.pinned)));
      }
    }),
    { numRuns: 200 },
  );
});

test('balancing never needs more moves than trying every arrangement does', () => {
  function fewestByTrial(caravan, placed, [next, ...rest], tailKg) {
    if (!next) return isBalanced(assessLoad(caravan, placed)) ? 0 : Infinity;
    const free = !next.pinned && next.place === 'caravan';
    const tries = (free ? codes : [next.zone]).map((zone) => {
      const kg = tailKg + (tail.includes(zone) && !tail.includes(next.zone) ? next.massKg : 0);
      if (kg >= 20 - 1e-9) return Infinity;
      const others = fewestByTrial(caravan, [...placed, { ...next, zone }], rest, kg);
      return others + (zone === next.zone ? 0 : 1);
    });
    return Math.min(...tries);
  }
  fc.assert(
    fc.property(caravans, packings(5, 1), (caravan, items) => {
      const fewest = fewestByTrial(caravan, [], items, 0);
      expect(balanceLoad(caravan, items)).toHaveLength(fewest === Infinity ? 0 : fewest);
    }),
    { numRuns: 200 },
  );
});
