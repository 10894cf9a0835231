import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { caravanTemplates } from './templates';

const rows = parse(readFileSync(join(process.env.REFERENCE_DIR, 'caravans.csv')), {
  columns: true,
});

const columns = {
  lengthMm: 'body_length_mm',
  widthMm: 'width_mm',
  emptyMassKg: 'mro_kg',
  gvmKg: 'mtplm_kg',
  axles: 'axles',
  couplingMaxTongueKg: 'max_nose_kg',
};

const makers = caravanTemplates.filter(({ size }) => !size);

test.each(makers)('$id has the figures and the grade of its source', (template) => {
  const row = rows.find(
    ({ manufacturer, model }) =>
      manufacturer.startsWith(template.manufacturer) && model === template.model,
  );
  for (const [figure, column] of Object.entries(columns)) {
    const given = [Number(row[column]), row.grade === 'A' ? 'published' : 'unverified'];
    expect([figure, template[figure], template.provenance[figure]]).toEqual([
      figure,
      ...(row[column] === '' ? [expect.any(Number), 'estimated'] : given),
    ]);
  }
});
