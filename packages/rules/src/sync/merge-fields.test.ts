import { occupantKinds, recordSchemas } from '@caravan/schema';
import fc from 'fast-check';
import { knaus } from '../../test/outfit-fixtures';
import { reapply } from './merge-fields';

const someId = '0198c1f2-7b1c-7def-8a11-0123456789ab';
const { id, updatedAt, ...caravan } = knaus;

/** The merge of two edits of one record, with each as the later. */
function bothWays(type, given, one, other) {
  const start = recordSchemas[type].parse(given);
  const [first, second] = [one, other].map((fields) => ({ ...start, ...fields }));
  return [reapply(type, start, first, second), reapply(type, start, second, first)];
}

test('each zone gets the lower of its limits, and the odometer the higher reading', () => {
  const limits = fc.array(fc.option(fc.integer({ min: 1, max: 99 })), {
    minLength: 7,
    maxLength: 7,
  });
  const edit = fc.record({
    zones: limits.map((all) => caravan.zones.map((zone, at) => ({ ...zone, limitKg: all[at] }))),
    odometerKm: fc.nat(99_999),
  });
  fc.assert(
    fc.property(edit, edit, (one, other) => {
      for (const { data } of bothWays('caravan', caravan, one, other)) {
        expect(data.odometerKm).toBe(Math.max(one.odometerKm, other.odometerKm));
        for (const at of caravan.zones.keys()) {
          const limitOf = ({ zones }) => zones[at].limitKg ?? Infinity;
          expect(limitOf(data)).toBe(Math.min(limitOf(one), limitOf(other)));
        }
      }
    }),
  );
});

describe('the people in the car', () => {
  const person = fc.record({
    kind: fc.constantFrom(...occupantKinds),
    massKg: fc.constantFrom(20, 30, 75, 90),
  });
  const people = fc.array(person, { maxLength: 4 });
  const seated = (from, one, other) =>
    bothWays(
      'loadPlan',
      { caravanId: someId, name: 'Summer', occupants: from },
      { occupants: one },
      { occupants: other },
    );
  const massOf = (all) => all.reduce((sum, { massKg }) => sum + massKg, 0);
  const countOf = (all, kind) => all.filter((one) => one.kind === kind).length;

  test('are as many as the fuller list has, and no lighter than either, if both only add', () => {
    fc.assert(
      fc.property(people, people, people, (from, ...added) => {
        const sides = added.map((more) => [...from, ...more]);
        for (const { data } of seated(from, ...sides)) {
          expect(massOf(data.occupants)).toBeGreaterThanOrEqual(Math.max(...sides.map(massOf)));
          for (const kind of occupantKinds)
            expect(countOf(data.occupants, kind)).toBe(
              Math.max(...sides.map((side) => countOf(side, kind))),
            );
        }
      }),
    );
  });

  test("are one side's list, or the user is told", () => {
    fc.assert(
      fc.property(people, people, people, (from, one, other) => {
        for (const { data, findings } of seated(from, one, other))
          expect([one, other, 'people']).toContainEqual(findings[0]?.reason ?? data.occupants);
      }),
    );
  });

  test("keep a driver's corrected mass beside a new passenger", () => {
    const adults = (...masses) => masses.map((massKg) => ({ kind: 'adult', massKg }));
    for (const { data } of seated(adults(75), adults(60), adults(75, 90)))
      expect(data.occupants).toEqual(adults(60, 90));
  });
});

test('no more things count as packed than somebody ticked in that place', () => {
  const edit = fc.record({
    qty: fc.integer({ min: 1, max: 4 }),
    zone: fc.constantFrom('Z1', 'Z4'),
    packed: fc.boolean(),
  });
  fc.assert(
    fc.property(edit, edit, edit, (start, one, other) => {
      const crates = { planId: someId, name: 'Crate', massKg: 8, ...start };
      for (const { data, parts } of bothWays('loadItem', crates, one, other)) {
        const isVouched = (row) =>
          [one, other].some(
            ({ packed, zone, qty }) => packed && zone === row.zone && qty >= row.qty,
          );
        expect([data, ...parts].filter((row) => row?.packed && !isVouched(row))).toEqual([]);
      }
    }),
  );
});

test("a stay's note keeps each line that either side added", () => {
  const lines = fc.array(fc.constantFrom('Pitch 1', 'Pitch 12', 'Dog', 'Paid'), { maxLength: 3 });
  const stay = {
    listId: someId,
    pitchId: someId,
    name: 'Ty Nadan',
    lat: 48,
    lon: -3,
    note: 'Booked',
  };
  fc.assert(
    fc.property(lines, lines, (...added) => {
      const edits = added.map((more) => ({ note: [stay.note, ...more].join('\n') }));
      for (const { data } of bothWays('plannedStay', stay, ...edits))
        expect(new Set(data.note.split('\n'))).toEqual(new Set([stay.note, ...added.flat()]));
    }),
  );
});
