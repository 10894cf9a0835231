// The built commands as processes.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { assessLoad } from '@caravan/rules';
import { cliPath, scratchFolder } from '@caravan/testkit';
import { read, readAll } from './community';
import { databases, onPostgres, runCommand, startBuiltServer } from './processes';

let server;
afterEach(() => server.close());

test.each(databases)(
  'an import that is killed finishes when run again (%s)',
  async (_, settings) => {
    server = await startBuiltServer(await settings());
    await server.stop();
    const folder = scratchFolder();
    const file = join(folder.path, 'sites.geojson');
    const features = Array.from({ length: 9000 }, (_, index) => ({
      id: `node/${index}`,
      geometry: { coordinates: [index % 100, 40 + index / 1000] },
      properties: { tourism: 'camp_site' },
    }));
    writeFileSync(file, JSON.stringify({ features }));

    const killed = spawn(process.execPath, [cliPath, 'import-pitches', file], { env: server.env });
    await once(killed.stderr, 'data');
    setTimeout(() => killed.kill('SIGKILL'), 100);
    await once(killed, 'exit');
    const { stdout } = await runCommand(server, 'import-pitches', file).finally(folder.remove);
    expect(stdout).toMatch(/[1-7],000 added, 0 updated, [2-8],000 unchanged/);

    await server.start();
    const world = { west: -180, east: 180, south: -90, north: 90 };
    expect(
      (await read(await server.signIn('a@example.com'), '/pitches/clusters', world)).total,
    ).toBe(9000);
  },
  180_000,
);

test('grant-moderator takes effect at once, and only for an existing account', async () => {
  server = await startBuiltServer(await onPostgres());
  await expect(runCommand(server, 'grant-moderator', 'mod@example.com')).rejects.toThrow(
    'Sign in with it',
  );
  const { api } = await server.signIn('mod@example.com');
  await runCommand(server, 'grant-moderator', ' Mod@Example.com');
  await api.get('/moderation/queue').expect(200);
  await runCommand(server, 'grant-moderator', '--revoke', 'mod@example.com');
  await api.get('/moderation/queue').expect(403);
});

test('a server can fill its directory as it starts', async () => {
  const folder = scratchFolder();
  const file = join(folder.path, 'sites.gpx');
  writeFileSync(file, '<gpx><wpt lat="45.5" lon="10.73"><name>Olive Terrace</name></wpt></gpx>');
  server = await startBuiltServer(await onPostgres(), ['--import', file]).finally(() =>
    folder.remove(),
  );
  expect(await readAll(await server.signIn(), '/pitches')).toMatchObject([
    { name: 'Olive Terrace', country: 'IT' },
  ]);
});

test('a wrong path, setting or database is named without a stack trace', async () => {
  server = await startBuiltServer(await onPostgres());
  const readOnly = `${(await onPostgres()).DATABASE_URL}?options=-c+default_transaction_read_only=on`;
  mkdirSync(join(server.env.DATA_DIR, 'database'), { recursive: true });
  writeFileSync(join(server.env.DATA_DIR, 'database/PG_VERSION'), 'damaged');
  for (const [settings, args, cause] of [
    [{ DATABASE_URL: '' }, [], /^Cannot open the database.*\n.*backup.\n$/],
    [{ PHOTO_QUOTA_MB: '2GB' }, [], /without a unit/],
    [{}, ['--import', 'missing.json'], /^There is no file \/.*missing.json.\n$/],
    [{ DATABASE_URL: '', DATA_DIR: cliPath }, [], /^DATA_DIR must be a writable folder.*\n$/],
    [{ DATABASE_URL: readOnly }, [], /^Cannot set up the database.*read-only.*\n$/],
  ]) {
    await expect(
      runCommand({ env: { ...server.env, ...settings } }, 'serve', ...args),
    ).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(cause) });
  }
});

test('the demo has labelled samples and a packed caravan, apart from real data', async () => {
  server = await startBuiltServer(await onPostgres(), ['--demo']);
  await server.stop();
  await server.start();
  expect(existsSync(server.env.DATA_DIR)).toBe(false);
  await expect(runCommand(server, 'grant-moderator', 'demo@example.com')).rejects.toThrow(
    'No account',
  );

  const demo = await server.signIn('demo@example.com');
  const pitches = await readAll(demo, '/pitches');
  expect(pitches).toHaveLength(12);
  for (const { id, name, source } of pitches) {
    const reviews = await readAll(demo, `/pitches/${id}/reviews`);
    const texts = [
      name,
      source,
      ...reviews.flatMap(({ text, tip, authorName }) => [text, tip ?? text, authorName]),
    ];
    for (const text of texts) expect(text).toMatch(/^sample/i);
  }
  expect((await read(demo, '/moderation/queue')).items).toMatchObject([{ hidden: true }]);

  const { records } = await read(demo, '/sync/pull');
  const dataOf = (type) => records.filter((record) => record.type === type).map(({ data }) => data);
  const [caravan] = dataOf('caravan');
  const { totalKg } = assessLoad(caravan, dataOf('loadItem'));
  expect(totalKg).toBeGreaterThan(caravan.emptyMassKg + 100);
  expect(totalKg).toBeLessThanOrEqual(caravan.gvmKg);
}, 180_000);
