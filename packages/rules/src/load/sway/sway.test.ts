import { caravanWith, item } from '../../../test/load-fixtures';
import { assessLoad } from '../assess';
import { balanceLoad } from '../balance/balance';
import { planBalance } from '../balance/plan';
import { recommend } from '../recommend';
import { compareSway } from './compare';
import { swayDamping } from './damping';
import { dampingOf } from './estimate';
import { swayOutlook } from './outlook';

const outfit = {
  ...{ carKg: 1685, carInertia: 3125, frontAxleM: 1.17, rearAxleM: 1.54, hitchM: 2.47 },
  ...{ trailerKg: 1660, trailerInertia: 5623, hitchToCentreM: 5.287, centreToAxleM: 0.084 },
  ...{ frontStiffness: 75469, rearStiffness: 102502, trailerStiffness: 127207, speedMs: 25 },
};

test('the damping ratio is that of the single-track model', () => {
  expect(swayDamping(outfit)).toBeCloseTo(0.11821, 4);
  expect(swayDamping({ ...outfit, centreToAxleM: -0.3, speedMs: 35 })).toBeLessThan(0);
  expect(swayDamping({ ...outfit, speedMs: 0 })).toBeNaN();
});

const caravan = caravanWith({ lengthMm: 5500, carMaxTongueKg: 75 });
const [front, rear] = [item('Z1', 50), item('Z6', 60)];
const atBothEnds = [front, rear, item('Z5', 40)];
const overTheAxle = [item('Z4', 70), item('Z5', 70), item('Z1', 10)];

test('mass at both ends damps less than over the axle, with the same nose', () => {
  const [ends, axle] = [atBothEnds, overTheAxle].map((items) => assessLoad(caravan, items));
  expect(ends.tongueKg).toBe(axle.tongueKg);
  expect(dampingOf(caravan, ends)).toBeLessThan(0.85 * dampingOf(caravan, axle));
  expect(compareSway(caravan, overTheAxle).word).toBe('good');
  expect(compareSway(caravan, atBothEnds).word).not.toBe('good');
  expect(swayOutlook(caravan, atBothEnds).blamed[0]).toBe(rear);
});

test('a green load with its mass at both ends is advised to gather it', () => {
  const [advice] = recommend(caravan, atBothEnds);
  expect(advice).toMatchObject({ kind: 'steady', after: { verdict: { key: 'green' } } });
  expect(advice.after.placeKg).toMatchObject({ Z1: 0, Z6: 0 });
  expect(planBalance(caravan, atBothEnds)).toMatchObject({
    options: [],
    steadiest: { moves: advice.moves },
  });
  expect(planBalance(caravan, overTheAxle).steadiest).toBeNull();
});

test('what may not move is not held against a packing', () => {
  const pinned = atBothEnds.map((each) => ({ ...each, pinned: true }));
  expect(compareSway(caravan, pinned).word).toBe('good');
});

test('of two single moves to green, balancing takes the better damped', () => {
  const light = caravanWith({ emptyTongueKg: 55, carMaxTongueKg: 70 });
  const items = [item('Z5', 20), item('Z6', 20)];
  expect(balanceLoad(light, items)).toMatchObject([{ from: 'Z6', to: 'Z2' }]);
});

test('the outlook names the moves that help most, and calls small differences the same', () => {
  expect(swayOutlook(caravan, overTheAxle).better).toBeNull();
  const { damping, better } = swayOutlook(caravan, atBothEnds);
  expect(better.moves[0].itemId).toBe(rear.id);
  expect(better.sooner).toBeCloseTo(1 - damping / better.damping);
});
