import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { swayDamping } from './damping';

test('the damping ratio of 100 outfits is right within 0.001', () => {
  const rows = parse(readFileSync(join(process.env.REFERENCE_DIR, 'sway.csv')), {
    columns: true,
    cast: true,
  });
  expect(rows).toHaveLength(100);
  for (const { dampingRatio, ...outfit } of rows) {
    expect(Math.abs(swayDamping(outfit) - dampingRatio)).toBeLessThan(0.001);
  }
});
