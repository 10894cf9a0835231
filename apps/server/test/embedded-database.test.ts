import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { useTestServer } from './harness';

const server = useTestServer({ DATABASE_URL: '' });

test('the embedded database gives back the room of deleted rows', async () => {
  const run = async (text) => (await server.orm.execute(sql.raw(text))).rows;
  const size = async () => (await run(`select pg_relation_size('rate_counters')::int as n`))[0].n;
  await run('insert into rate_counters select n, 1, now() from generate_series(1, 5000) as n');
  await run('delete from rate_counters');
  await run('select pg_stat_force_next_flush()');
  expect(await size()).toBeGreaterThan(100_000);
  await server.runJobs();
  expect(await size()).toBe(0);
});

test('it flushes its log before a write is acknowledged', async () => {
  const flush = jest.spyOn(fs, 'fsyncSync');
  await server.orm.execute(sql`insert into rate_counters values ('flushed', 1, now())`);
  const flushedSizes = flush.mock.calls.map(([file]) => fs.fstatSync(file).size);
  expect(flushedSizes).toContain(16 * 2 ** 20);
});
