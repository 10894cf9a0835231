import fc from 'fast-check';
import { findIn, withChanges } from './recordTable';

const id = fc.constantFrom(...'abcdefgh');
const change = fc.record({
  id,
  updatedAt: fc.string(),
  data: fc.option(fc.record({ value: fc.integer() })),
});

test('a table holds the last version of each live record, in the order of the ids', () => {
  fc.assert(
    fc.property(fc.array(fc.array(change)), id, (batches, sought) => {
      const live = new Map();
      for (const { id, updatedAt, data } of batches.flat()) {
        if (data) live.set(id, { ...data, id, updatedAt });
        else live.delete(id);
      }
      const table = batches.reduce(withChanges, []);
      expect(table).toEqual([...live.keys()].sort().map((key) => live.get(key)));
      expect(findIn(table, sought)).toEqual(live.get(sought));
    }),
  );
});
