import { layoutFamilies } from '@caravan/schema';
import fc from 'fast-check';
import { car, fitting, knaus, recordsOf } from '../../test/outfit-fixtures';
import { starterKitItems, starterKits } from '../catalogue';
import { assessLoad } from '../load/assess';
import { adoptFittings } from './adopt-fittings';
import { followEntry, withTemplate } from './drafts';
import { recoverWeighing, tryWeighing } from './new-weighing';
import { outfitOf } from './outfit';
import { caravanTemplates } from './templates';
import { unseenChanges, withAnswer, withFittingWeighed } from './weighed-fittings';

const unread = { tongueKg: null, totalKg: null, axleKg: null, carKg: null, trainKg: null };
const family = { plan: {}, items: starterKitItems(starterKits[3], 'en') };
const nothing = { plan: {}, items: [] };

const attempt = (records, packing, readings) =>
  tryWeighing(records, packing, {
    ...unread,
    date: '2027-05-01',
    axleToCouplingMm: null,
    ...readings,
  });

function weighed(records, packing, readings) {
  const { weighing } = attempt(records, packing, readings);
  return { ...records, weighings: [...records.weighings, weighing] };
}

const loadOf = (records, { plan, items }) => assessLoad(outfitOf(records, plan), items);

test('the weighed load reads what the scales showed, whatever is edited afterwards', () => {
  const mm = (min, max) => fc.integer({ min, max });
  const edits = fc.array(
    fc.oneof(
      fc.tuple(fc.constant('axleToCouplingMm'), mm(3800, 5200)),
      fc.tuple(fc.constant('lengthMm'), mm(4500, 7000)),
      fc.tuple(fc.constant('layout'), fc.constantFrom(...layoutFamilies)),
      fc.tuple(fc.constant('emptyMassKg'), mm(1100, 1500)),
      fc.tuple(fc.constant('included'), fc.record({ gas: mm(0, 30) })),
    ),
    { maxLength: 4 },
  );
  const fittings = [fitting('gas-steel-5'), fitting('mover'), fitting('bike-rack-drawbar')];
  const bike = { zone: 'Z4', place: 'drawbarRack', massKg: 15, qty: 1 };
  fc.assert(
    fc.property(fc.constantFrom(...starterKits), edits, (kit, changes) => {
      const packing = { plan: {}, items: [...starterKitItems(kit, 'en'), bike] };
      const records = weighed(recordsOf({ fittings }), packing, { tongueKg: 97, totalKg: 1600 });
      const caravan = changes.reduce((before, [field, value]) => {
        const draft = { ...before, [field]: value };
        return { ...draft, ...followEntry(draft, field, before) };
      }, knaus);
      expect(loadOf({ ...records, caravan }, packing)).toMatchObject({
        tongueKg: expect.closeTo(97),
        totalKg: expect.closeTo(1600),
      });
    }),
  );
});

test('each figure rests on the newest weighing that has it, and is no longer a guess', () => {
  let records = weighed(recordsOf(), nothing, { tongueKg: 70, date: '2027-06-01' });
  records = weighed(records, nothing, { tongueKg: 50, totalKg: 1400, date: '2027-05-01' });
  expect(outfitOf(records)).toMatchObject({
    emptyTongueKg: 70,
    emptyMassKg: 1400,
    weighedOn: '2027-06-01',
    massWeighedOn: '2027-05-01',
    doubts: { tongueKg: 0 },
  });
});

test('a fitting adds to the reading only if it came after the weighing', () => {
  const mover = fitting('mover');
  const records = { ...weighed(recordsOf(), family, { totalKg: 1550 }), fittings: [mover] };
  expect(loadOf(records, family).totalKg).toBeCloseTo(1584);
  const weighings = records.weighings.map((weighing) => ({
    ...weighing,
    load: withFittingWeighed(weighing.load, mover.id, mover),
  }));
  expect(loadOf({ ...records, weighings }, family).totalKg).toBeCloseTo(1550);
});

describe('a weighbridge ticket', () => {
  const hitched = recordsOf({
    caravan: { ...knaus, carId: 'estate' },
    cars: [car('estate', { emptyMassKg: 1600, includesDriver: true }), car('hatchback')],
  });
  const holiday = {
    plan: {
      occupants: [
        { kind: 'adult', massKg: 90 },
        { kind: 'pet', massKg: 20 },
      ],
    },
    items: [...family.items, { zone: 'Z4', place: 'car', massKg: 40, qty: 1 }],
  };

  test.each([
    { axleKg: 1500 },
    { carKg: 1960 },
    { trainKg: 3500 },
    { carKg: 1960, trainKg: 3500 },
    { axleKg: 1500, trainKg: 3500 },
    { totalKg: 1580, trainKg: 3500 },
    { totalKg: 1580, axleKg: 1500 },
    { tongueKg: 77, axleKg: 1500, carKg: 1960 },
  ])('with %j is what the load then reads', (readings) => {
    const load = loadOf(weighed(hitched, holiday, readings), holiday);
    for (const [name, kg] of Object.entries(readings)) expect(load[name]).toBeCloseTo(kg);
  });

  test('says nothing about another car', () => {
    const records = weighed(hitched, holiday, { carKg: 1960 });
    expect(outfitOf(records, { carId: 'hatchback' }).towCar.emptyMassKg).toBeNull();
  });

  test('overrules a nose gauge only where they clearly differ', () => {
    const gauged = weighed(hitched, holiday, { tongueKg: 77 });
    const noseBy = (axleKg) => loadOf(weighed(gauged, holiday, { totalKg: 1580, axleKg }), holiday);
    expect(noseBy(1510).tongueKg).toBeCloseTo(77);
    expect(noseBy(1460).tongueKg).toBeCloseTo(120);
  });

  test.each([
    [{ tongueKg: 1 }, 'noseTooLight'],
    [{ tongueKg: 800 }, 'noseTooHeavy'],
    [{ totalKg: 155 }, 'massTooLow'],
    [{ axleKg: 3100 }, 'massOverPlate'],
    [{ trainKg: 1960 }, 'carTooLight'],
  ])('with %j is refused as %s', (readings, problem) => {
    const noseHeavy = { plan: {}, items: [{ zone: 'Z1', massKg: 30, qty: 1 }] };
    expect(attempt(hitched, noseHeavy, readings)).toEqual({ problem });
  });
});

test('a taped length that the editor would refuse is refused', () => {
  const zones = knaus.zones.with(0, { ...knaus.zones[0], xMm: 4000 });
  const readings = { tongueKg: 60, axleToCouplingMm: 3900 };
  expect(attempt(recordsOf({ caravan: { ...knaus, zones } }), nothing, readings)).toEqual({
    problem: 'zoneBeyondCoupling',
  });
  expect(attempt(recordsOf(), nothing, readings).after.axleToCouplingMm).toBe(3900);
});

test('a weighing stored by 0.2.0 finds its load again while a plan still gives its reading', () => {
  const cargoKg = assessLoad(knaus, family.items).tongueKg - knaus.emptyTongueKg;
  const caravan = {
    ...knaus,
    emptyTongueKg: Math.round((77 - cargoKg) * 100) / 100,
    measurement: { date: '2026-07-02', tongueKg: 77, totalKg: null },
  };
  expect(recoverWeighing(recordsOf({ caravan }), [nothing, family]).packing).toBe(family);
  expect(recoverWeighing(recordsOf({ caravan }), [nothing])).toBeUndefined();
});

test('what the maker includes is not taken off a weighing stored by 0.2.0', () => {
  const measurement = { date: '2026-07-02', tongueKg: 77, totalKg: 1550 };
  const fittings = [fitting('gas-steel-11')];
  const asWeighed = loadOf(recordsOf({ caravan: { ...knaus, measurement }, fittings }), family);
  const caravan = {
    ...knaus,
    measurement: { ...measurement, tongueKg: asWeighed.tongueKg, totalKg: asWeighed.totalKg },
    included: { gas: 24, tank: null, battery: null },
  };
  expect(loadOf(recordsOf({ caravan, fittings }), family)).toMatchObject({
    tongueKg: expect.closeTo(asWeighed.tongueKg),
    totalKg: expect.closeTo(asWeighed.totalKg),
  });
  expect(recoverWeighing(recordsOf({ caravan, fittings }), [family]).packing).toBe(family);
});

test.each([
  ['no fittings', []],
  ['the same gas and mover', [fitting('gas-steel-11'), fitting('mover')]],
])('handing items over to a caravan with %s keeps the reading', (_, existing) => {
  const items = [
    { id: 'gas', name: 'Gas, 11 kg steel bottle', zone: 'Z1', massKg: 24, qty: 2 },
    { id: 'mover', name: 'Motor mover', zone: 'Z5', massKg: 34, qty: 1 },
  ].map((item) => ({ ...item, planId: 'summer', place: 'caravan' }));
  const readings = { tongueKg: 97, totalKg: 1550 };
  const records = weighed(recordsOf({ fittings: existing }), { plan: {}, items }, readings);
  const { fittings, plans } = adoptFittings('van', existing, [{ id: 'summer' }], items, (id) => id);
  const [{ levels, weighedLoad }] = plans;
  const after = recordsOf({
    fittings: [...existing, ...fittings],
    weighings: records.weighings.map((old) => ({ ...old, load: weighedLoad(old.load) })),
  });
  expect(loadOf(after, { plan: { levels }, items: [] })).toMatchObject({
    tongueKg: expect.closeTo(97),
    totalKg: expect.closeTo(1550),
  });
});

test('the weighed load keeps its reading as another model', () => {
  const records = weighed(recordsOf({ fittings: [fitting('mover')] }), family, { tongueKg: 77 });
  const caravan = withTemplate(knaus, caravanTemplates[0]);
  expect(loadOf({ ...records, caravan }, family).tongueKg).toBeCloseTo(77);
});

test('fittings that changed unseen leave the load no lighter than any answers would', () => {
  const names = ['gas-steel-5', 'mover', 'bike-rack-rear'];
  const state = fc.record({
    massKg: fc.constantFrom(10, 25),
    usual: fc.constantFrom(0, 1, 2),
    spot: fc.constantFrom('Z1', 'wheels', 'rearWall'),
  });
  const fitted = fc
    .tuple(...names.map((name) => fc.option(state.map((fields) => fitting(name, fields)))))
    .map((all) => all.filter(Boolean));
  fc.assert(
    fc.property(fitted, fitted, fc.subarray(names), (before, fittings, alreadySo) => {
      const records = {
        ...weighed(recordsOf({ fittings: before }), nothing, { tongueKg: 150, totalKg: 1500 }),
        fittings,
      };
      let [weighing] = records.weighings;
      for (const name of names) {
        const open = unseenChanges(weighing, fittings).find(({ id }) => id === name);
        if (open)
          weighing = { ...weighing, ...withAnswer(weighing, open, alreadySo.includes(name)) };
      }
      expect(unseenChanges(weighing, fittings)).toEqual([]);
      const answered = loadOf({ ...records, weighings: [weighing] }, nothing);
      for (const figure of ['tongueKg', 'totalKg']) {
        expect(loadOf(records, nothing)[figure]).toBeGreaterThan(answered[figure] - 1e-6);
        expect(loadOf(records, nothing)[figure]).toBeGreaterThan(weighing[figure] - 1e-6);
      }
    }),
  );
});

test('a converted weighing gives way to one entered on its day, however their ids sort', () => {
  fc.assert(
    fc.property(fc.uuid({ version: 5 }), fc.uuid({ version: 7 }), (convertedId, enteredId) => {
      const weighings = [
        [convertedId, 60],
        [enteredId, 90],
      ]
        .sort()
        .map(([id, tongueKg]) => ({ ...attempt(recordsOf(), nothing, { tongueKg }).weighing, id }));
      expect(loadOf(recordsOf({ weighings }), nothing).tongueKg).toBeCloseTo(90);
    }),
  );
});
