import fc from 'fast-check';
import { displayUnit, storedValue, typedValue } from './quantities';

test.each([
  ['distance', true, 1],
  ['distance', false, 10],
  ['length', true, 4],
  ['length', true, 10],
  ['span', true, 10],
  ['mass', false, 1000],
  ['volume', false, 100],
])('an imperial %s comes back as typed (stored whole: %s, in 1/%d)', (quantity, integer, parts) => {
  const { size } = displayUnit(quantity, 'imperial');
  fc.assert(
    fc.property(fc.nat(500_000), (count) => {
      expect(typedValue(storedValue(count / parts, size, integer), size, integer)).toBe(
        count / parts,
      );
    }),
  );
});
