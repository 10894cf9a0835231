import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assessLoad } from './assess';
import { balanceLoad } from './balance/balance';
import { planBalance } from './balance/plan';
import { applyAdvice } from './rearrange';

const cases = readFileSync(join(process.env.REFERENCE_DIR, 'balance-cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const solvable = cases.filter(({ fewestMoves }) => fewestMoves !== null);

test('every solvable packing ends green with even sides', () => {
  expect(solvable.length).toBeGreaterThan(100);
  for (const { caravan, items } of solvable) {
    const moves = balanceLoad(caravan, items);
    expect(assessLoad(caravan, applyAdvice(caravan, items, { removals: [], moves }))).toMatchObject(
      {
        status: 'green',
        sideStatus: 'green',
      },
    );
  }
});

// Two packings take a move less than recorded: they end within 0.05 kg of a boundary.
test('at least 99 % take no more than the fewest moves that HiGHS found', () => {
  const fewest = solvable.filter(
    ({ caravan, items, fewestMoves }) => balanceLoad(caravan, items).length <= fewestMoves,
  );
  expect(fewest.length / solvable.length).toBeGreaterThanOrEqual(0.99);
});

test('an impossible packing is named as one', () => {
  for (const { caravan, items } of cases.filter(({ fewestMoves }) => fewestMoves === null)) {
    expect(balanceLoad(caravan, items)).toEqual([]);
    expect(planBalance(caravan, items).obstacle).not.toBeNull();
  }
});
