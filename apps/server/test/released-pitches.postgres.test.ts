// Pitches stored by 0.1.0 have no town, and a search text that is out of date.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { scratchFolder } from '@caravan/testkit';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../src/core/database/database';
import { idsOf, read, readAll, review } from './community';
import { startTestServer } from './harness';

test('the pitches of 0.1.0 are all found, and search follows what happens to them', async () => {
  const folder = scratchFolder();
  const archive = join(__dirname, '../../../e2e/releases/0.1.0/server.tar.xz');
  execFileSync('tar', ['-xJf', archive, '-C', folder.path]);
  const server = await startTestServer({ DATA_DIR: folder.path, DATABASE_URL: undefined });
  try {
    const person = await server.signIn();
    const stored = await rowsOf(
      server.orm,
      sql`select id from pitches where not hidden order by id`,
    );
    const found = await readAll(person, '/pitches');
    expect(idsOf(found).toSorted()).toEqual(idsOf(stored));

    const [pitch] = found;
    expect(pitch.town).toEqual(expect.any(String));
    expect(idsOf(await readAll(person, '/pitches', { q: pitch.town }))).toContain(pitch.id);
    await review(person, pitch, { stars: 5 });
    const [again] = (await read(person, '/pitches', { lat: pitch.lat, lon: pitch.lon })).items;
    expect(again).toMatchObject({ id: pitch.id, reviewCount: pitch.reviewCount + 1 });
  } finally {
    await server.close();
    folder.remove();
  }
});
