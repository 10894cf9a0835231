import { caravanWith, item } from '../../../test/load-fixtures';
import { assessLoad } from '../assess';
import { problemOf } from './problem';
import { fewestShifts } from './search';

const caravan = caravanWith({
  zones: caravanWith().zones.filter(({ code }) => code === 'Z1' || code === 'Z4'),
});
const level = { damping: 0, perTongueKg: 0, perInertia: 0 };

/** Looks for a drop in tongue load within this range, with the sides left out of it. */
function search(masses, [least, most]) {
  const items = masses.map((massKg) => item('Z1', massKg));
  const now = assessLoad(caravan, items);
  const goal = { fromKg: now.tongueKg - most, toKg: now.tongueKg - least, sideKg: 1e6 };
  return fewestShifts(problemOf(caravan, items, now, goal, level));
}

describe('past 200 items', () => {
  // Moving a kilogram takes 0.75 kg off the nose.
  test('an item that branching leaves out still solves it', () => {
    expect(search([...Array(200).fill(8), 4], [2.9, 3.1]).shifts).toMatchObject([{ kg: 4 }]);
  });

  test('a plan is called the fewest only if all items together allow no fewer', () => {
    expect(search(Array(300).fill(1), [2.9, 3.1])).toMatchObject({ proven: true });
    const roundabout = search([...Array(198).fill(8), 2, 2, 0.1], [2.9, 3.1]);
    expect(roundabout.shifts).toHaveLength(2);
    expect(roundabout.proven).toBe(false);
  });
});

test('a search that runs out of work between two depths proves nothing', () => {
  // No subset of even masses sums to an odd one, which the bounds cannot see.
  const outcomes = Array.from({ length: 9 }, (_, extra) => {
    const masses = Array(10 + extra).fill(2);
    return search(masses, [0.75 * 10.9, 0.75 * 11.1]);
  });
  expect(outcomes.every(({ shifts }) => shifts === null)).toBe(true);
  expect(outcomes[0].proven).toBe(true);
  expect(outcomes.at(-1).proven).toBe(false);
});
