// The rules for advice, written out again from their wording and not from the code that gives it.
import { applyAdvice, assessLoad, balanceLoad, placeOf, planBalance, recommend } from '../src';
import { placesOf, suggestMoves } from '../src';

const noise = 1e-6;
const spotOf = (caravan, code) =>
  [...caravan.zones, ...(caravan.racks ?? [])].find((spot) => spot.code === code);

const isWashroom = (caravan, code) =>
  (caravan.layout ? placesOf(caravan) : caravan.zones).some(
    (zone) => zone.code === code && zone.room === 'washroom',
  );

export function maySit(caravan, { pinned, placement = 'anywhere' }, code) {
  const spot = spotOf(caravan, code);
  if (!spot || pinned || isWashroom(caravan, code)) return false;
  if (code.endsWith('Rack')) return placement === 'rack';
  if (spot.outside) return placement === 'outside' || placement === 'anywhere';
  return placement === 'rack' ? Math.abs(spot.xMm) <= 750 : /inside|anywhere/.test(placement);
}

function* faultsOfChanges(caravan, items, { drains = [], removals = [], moves = [], after }) {
  const itemOf = ({ itemId }) => items.find(({ id }) => id === itemId);
  for (const line of [...removals, ...moves]) {
    const item = itemOf(line);
    const taken = [...removals, ...moves]
      .filter(({ itemId, to }) => itemId === line.itemId && to !== 'caravan')
      .reduce((sum, { qty }) => sum + qty, 0);
    if (!item || line.qty < 1 || taken > item.qty) yield 'names what is not there';
    else if (item.pinned || item.placement === 'fixed') yield `touches fixed ${item.id}`;
    else if (item.declined?.includes(line.from ? 'move' : 'remove')) yield 'was declined';
    else if (line.to === 'home' && item.essential) yield `leaves ${item.id} at home`;
    else if (line.from && !maySit(caravan, item, line.to)) yield `puts ${item.id} in ${line.to}`;
    else if (line.to === 'caravan' && !maySit(caravan, item, item.zone))
      yield `puts ${item.id} back in ${item.zone}`;
  }
  const inTail = (code) => spotOf(caravan, code).xMm < -1500;
  const tailKg = moves
    .filter(({ from, to }) => inTail(to) && !inTail(from))
    .reduce((sum, move) => sum + move.qty * itemOf(move).massKg, 0);
  if (tailKg >= 20) yield 'loads the tail';

  const fitted = caravan.fitted?.map((tank) => {
    const drain = drains.find(({ fittingId }) => fittingId === tank.id);
    return { ...tank, massKg: tank.massKg - Math.min(drain?.kg ?? 0, tank.drainableKg ?? 0) };
  });
  const now = assessLoad(caravan, items);
  const real = assessLoad({ ...caravan, fitted }, applyAdvice(caravan, items, { removals, moves }));
  if (
    after &&
    (Math.abs(after.tongueKg - real.tongueKg) > noise || after.verdict.key !== real.verdict.key)
  ) {
    yield 'promises another result';
  }
  if (moves.length > 0 && real.tongueStatus === 'red') yield 'ends with a red nose';
  for (const { rule, leftKg } of real.limits) {
    if (leftKg < Math.min(0, now.limit[rule].leftKg) - noise) yield `overloads the ${rule}`;
  }
  for (const spot of real.overfull) {
    if (real.placeKg[spot] > now.placeKg[spot] + noise) yield `overfills ${spot}`;
  }
  const offCaravan = removals.some((line) => placeOf(caravan, itemOf(line)) !== 'car');
  const wet = fitted?.some((tank) => tank.drainableKg > 0 && tank.massKg > 0);
  const drainedKg = drains.reduce((sum, { kg }) => sum + kg, 0);
  if (offCaravan && wet && drainedKg < -now.payloadLeftKg) {
    yield 'takes luggage before water';
  }
}

/** Every way in which any advice for this load breaks a rule. */
export function faultsOfAdvice(caravan, items) {
  const advice = recommend(caravan, items);
  const { options, steadiest } = planBalance(caravan, items);
  const balancing = balanceLoad(caravan, items);
  const faults = [
    ...advice.filter((step) => step.moves),
    ...options,
    ...(steadiest ? [steadiest] : []),
    ...suggestMoves(caravan, items).map((move) => ({ moves: [move] })),
    { moves: balancing },
  ].flatMap((changes) => [...faultsOfChanges(caravan, items, changes)]);

  const [first] = advice;
  const { verdict } = assessLoad(caravan, items);
  const settled = (load) => load.verdict.status === 'green' || load.verdict.key === 'licence';
  if (!settled({ verdict }) && (!first || first.fineTuning)) faults.push('rests on a bad load');
  if (balancing.length > 0 && !(['move', 'plan'].includes(first.kind) && settled(first.after))) {
    faults.push(`says ${first.kind} although moves reach green`);
  }
  if (
    advice.some((step) => step.kind === 'reduce' && step.drains.length + step.removals.length === 0)
  ) {
    faults.push('says to reduce and names nothing');
  }
  if (advice.some((step) => step.kg <= 0)) faults.push('names a mass that is not positive');
  if (steadiest && steadiest.moves.length > balancing.length + 3) faults.push('moves too much');
  if (steadiest && !settled(steadiest.after)) faults.push('steadies out of the green');
  return faults;
}
