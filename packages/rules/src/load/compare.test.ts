import { item } from '../../test/load-fixtures';
import { packingDifferences } from './compare';

test('lists what was added, left or moved, and nothing that is the same', () => {
  const named = (name, zone, kg, rest = {}) => item(zone, kg, { name, ...rest });
  const summer = [
    named('Awning', 'Z2', 32),
    named('Chair', 'Z4', 4, { qty: 2 }),
    named('SUP', 'Z6', 9),
  ];
  const autumn = [
    named('awning', 'Z4', 32),
    named('Chair', 'Z4', 4),
    named('Chair', 'Z4', 4),
    named('SUP', 'Z6', 9, { place: 'home' }),
  ];
  expect(packingDifferences(summer, autumn)).toMatchObject([
    { name: 'Awning', first: { zones: ['Z2'] }, second: { zones: ['Z4'] } },
    { name: 'SUP', first: { kg: 9 }, second: { kg: 0, zones: [] } },
  ]);
});
