import { randomUUID } from 'node:crypto';
import { oldestStamp, syncLimits } from '@caravan/schema';
import { sql } from 'drizzle-orm';
import { RecordsService } from '../src/modules/sync/application/records.service';
import { useTestServer } from './harness';
import {
  at,
  caravan,
  deleted,
  edited,
  entry,
  item,
  liveRecords,
  plan,
  pull,
  push,
  trip,
} from './sync-records';

const server = useTestServer();
let api, user;
beforeEach(async () => ({ api, user } = await server.signIn()));

const basedOn = (change, { record }) => ({
  ...change,
  base: { updatedAt: record.updatedAt, deviceId: record.deviceId },
});
const titles = async () => (await liveRecords(api, 'trip')).map(({ data }) => data.title);

describe('who wins', () => {
  test('the newest, and the loser is told the winner', async () => {
    const first = trip();
    await push(api, 'phone', edited(first, 2, { title: 'Newer' }));
    const [result] = await push(api, 'tablet', edited(first, 1, { title: 'Older' }));
    expect(result).toMatchObject({ status: 'superseded', record: { data: { title: 'Newer' } } });
  });

  test.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('a tie goes the same way when %s pushes before %s', async (...devices) => {
    const first = trip();
    for (const device of devices) await push(api, device, edited(first, 1, { title: device }));
    expect(await titles()).toEqual(['b']);
  });

  test('stamps are compared as instants, whatever their offset', async () => {
    const first = trip();
    await push(api, 'phone', edited(first, 30, { title: 'Newer' }));
    await push(api, 'tablet', { ...first, updatedAt: '2026-06-01T02:10:00+02:00' });
    expect(await titles()).toEqual(['Newer']);
  });

  test('a far-future stamp is bounded, and repeating it undoes no later edit', async () => {
    const future = { ...trip('Future'), updatedAt: '2099-01-01T00:00:00.000Z', base: null };
    const [first] = await push(api, 'phone', future);
    expect(Date.parse(first.record.updatedAt)).toBeLessThanOrEqual(Date.now());
    await push(api, 'tablet', basedOn(edited(future, 0, { title: 'Slow clock' }), first));
    await push(api, 'phone', future);
    expect(await titles()).toEqual(['Slow clock']);
  });

  test('a seeded default never replaces an edit', async () => {
    const first = trip('Edited');
    await push(api, 'phone', first);
    await push(api, 'tablet', {
      ...edited(first, 0, { title: 'Seed' }),
      updatedAt: oldestStamp,
      base: null,
    });
    expect(await titles()).toEqual(['Edited']);
  });
});

describe('deleting', () => {
  test('a stale device brings nothing back, but one that saw the deletion can undo it', async () => {
    const first = trip();
    const [created] = await push(api, 'phone', first);
    const [removed] = await push(api, 'phone', basedOn(deleted(first, 1), created));
    await push(api, 'old', first);
    await push(api, 'tablet', basedOn(edited(first, 9, { title: 'Stale' }), created));
    expect(await titles()).toEqual([]);
    await push(api, 'tablet', basedOn(edited(first, 10, { title: 'Undone' }), removed));
    expect(await titles()).toEqual(['Undone']);
  });

  test('takes the descendants along, also those that arrive late or early', async () => {
    const [van, other] = [caravan(), caravan('Other')];
    const [summer, late, kept] = [plan(van), plan(van), plan(other)];
    await push(api, 'phone', item(summer), summer, van, other, kept);
    await push(api, 'tablet', item(late));
    const { cursor } = await pull(api);
    await push(api, 'phone', deleted(van, 1));
    expect((await pull(api, cursor)).records).toHaveLength(3);

    const results = await push(api, 'tablet', edited(item(summer), 5, {}), edited(late, 5, {}));
    expect(results.map(({ record }) => record.deleted)).toEqual([true, true]);
    expect((await liveRecords(api)).map(({ id }) => id).sort()).toEqual([other.id, kept.id].sort());
  });
});

describe('a diary entry', () => {
  const versions = async () =>
    (await liveRecords(api, 'diaryEntryVersion')).map(({ data }) => data);
  let journey, day, created;
  beforeEach(async () => {
    journey = trip();
    day = entry(journey);
    [, created] = await push(api, 'phone', journey, day);
  });

  test.each([
    [1, 2],
    [2, 1],
  ])('changed on two devices keeps the loser once (%i, %i)', async (...minutes) => {
    const photoKeys = [randomUUID()];
    for (const minute of [...minutes, ...minutes]) {
      const change = edited(day, minute, { text: `At ${minute}`, photoKeys });
      await push(api, `device ${minute}`, basedOn(change, created));
    }
    expect((await liveRecords(api, 'diaryEntry'))[0].data.text).toBe('At 2');
    expect(await versions()).toMatchObject([
      { entryId: day.id, text: 'At 1', photoKeys, writtenAt: at(1) },
    ]);
  });

  test('loses its pitch when the app of 0.2.0 leaves that out', async () => {
    const pitch = { name: 'Ty Nadan', lat: 47.9, lon: -3.5 };
    const [placed] = await push(api, 'phone', basedOn(edited(day, 1, { pitch }), created));
    const [cleared] = await push(api, 'phone', basedOn(edited(day, 2, {}), placed));
    expect(cleared.record.data).toEqual(day.data);
  });

  test('changed in turn keeps no copy', async () => {
    await push(api, 'tablet', basedOn(edited(day, 1, { text: 'Sun' }), created));
    expect(await versions()).toEqual([]);
  });

  test('written in while deleted elsewhere keeps the text until the trip goes', async () => {
    await push(api, 'phone', basedOn(deleted(day, 1), created));
    await push(api, 'tablet', basedOn(edited(day, 2, { text: 'Sun' }), created));
    expect(await versions()).toMatchObject([{ text: 'Sun' }]);
    await push(api, 'phone', deleted(journey, 3));
    expect(await liveRecords(api)).toEqual([]);
  });
});

describe('pulling', () => {
  test('pages by count and by size, and then has nothing more', async () => {
    const journey = trip();
    await push(
      api,
      'phone',
      ...Array.from({ length: 150 }, () => entry(journey, 'x'.repeat(20_000))),
    );
    for (let batch = 0; batch < 2; batch++)
      await push(api, 'phone', ...Array.from({ length: 500 }, () => trip()));

    const pages = [await pull(api)];
    while (pages.at(-1).more) pages.push(await pull(api, pages.at(-1).cursor));
    expect(pages.map(({ records }) => records.length)).toEqual([104, 1000, 46]);
    const { cursor } = pages.at(-1);
    expect(await pull(api, cursor)).toEqual({ records: [], cursor, more: false, restarted: false });
  });

  test('notices a restore, even once the counter has passed the cursor again', async () => {
    await push(api, 'phone', trip('Backed up'));
    const since = (await pull(api)).cursor;
    const lost = await api
      .post('/sync/push')
      .send({ deviceId: 'phone', since, records: [trip('Lost')] });
    for (const table of ['records', 'sync_commits']) {
      await server.orm.execute(
        sql`delete from ${sql.raw(table)} where owner_id = ${user.id} and version > 1`,
      );
    }
    await push(api, 'tablet', trip('After'));
    expect(await pull(api, since)).toMatchObject({ restarted: false, records: [{}] });
    expect(await pull(api, lost.body.cursor)).toMatchObject({ restarted: true, records: [{}, {}] });
  });

  test.each(['2026-06-01T00:00:00Z', '9.1.x', '5.0.', '\0'])(
    'starts again for the cursor %j',
    async (since) => {
      await push(api, 'phone', trip());
      expect(await pull(api, since)).toMatchObject({ restarted: true, records: [{}] });
    },
  );
});

test('each record is refused alone, with the cause', async () => {
  const results = await push(
    api,
    'constructor',
    null,
    { ...trip(), type: 'user' },
    { ...trip(), updatedAt: 'yesterday' },
    edited(trip(), 0, { title: 'a\0b' }),
    edited(trip(), 0, { shared: true }),
    { ...item(trip()), base: null, edit: { id: 'a', at: {}, from: { qty: 'many' } } },
    { ...trip('Good'), base: null, updatedAt: '9999-12-31T23:59:59-10:00' },
  );
  expect(results.map(({ status }) => status)).toEqual([...Array(6).fill('refused'), 'accepted']);
  expect(results[4].message).toBe('Unknown field: shared.');
  expect(await titles()).toEqual(['Good']);
});

test('too many records are refused, and a full account still takes deletions', async () => {
  const records = Array.from({ length: 501 }, () => trip());
  const tooMany = await api.post('/sync/push').send({ deviceId: 'phone', records }).expect(422);
  expect(tooMany.body.message).toContain('at most 500');

  await push(api, 'phone', records[0]);
  await server.orm.execute(
    sql`update sync_commits set account_bytes = ${syncLimits.bytesPerAccount} where owner_id = ${user.id}`,
  );
  expect(await push(api, 'phone', records[1], deleted(records[0], 1))).toMatchObject([
    { status: 'refused', message: expect.stringContaining('full') },
    { status: 'accepted' },
  ]);
});

test('what merging remembers counts towards the account, also when no record changes', async () => {
  const journey = trip();
  const sizes = async () => {
    const { rows } = await server.orm.execute(sql`select account_bytes::int as counted,
        (select sum(length(replace(concat(data, merge_state, last_sent), ' ', '')))::int
          from records where owner_id = ${user.id}) as stored
      from sync_commits where owner_id = ${user.id} order by version desc limit 1`);
    return rows[0];
  };
  const sendAs = (deviceId) =>
    push(api, deviceId, { ...journey, base: null, edit: { id: deviceId, at: {} } });
  await sendAs('phone');
  const first = await sizes();
  for (const deviceId of ['tablet', 'laptop']) await sendAs(deviceId);
  const later = await sizes();
  expect(later.stored).toBeGreaterThan(first.stored);
  expect(later.counted - first.counted).toBe(later.stored - first.stored);

  for (const [share, status] of [
    [1, 'accepted'],
    [2, 'refused'],
  ]) {
    await server.orm.execute(
      sql`update sync_commits set account_bytes = ${share * syncLimits.bytesPerAccount} where owner_id = ${user.id}`,
    );
    expect(await sendAs(`device ${share}`)).toMatchObject([{ status }]);
  }
  expect(await push(api, 'phone', deleted(journey, 1))).toMatchObject([{ status: 'accepted' }]);
});

test('huge, wide and deep pushes are refused', async () => {
  const send = (photoKeys) =>
    api
      .post('/sync/push')
      .type('json')
      .send(
        JSON.stringify({ deviceId: 'phone', records: [entry(trip(), '', 'KEYS')] }).replace(
          '"KEYS"',
          photoKeys,
        ),
      );
  const list = (count) => JSON.stringify(Array(count).fill(0));
  const nest = (depth) => '['.repeat(depth) + ']'.repeat(depth);
  await send(list(2_200_000)).expect(413);
  await send(list(1_500_000)).expect(413, /more than 150,000 values/);
  await send(nest(149_000)).expect(422, /nested/);
  for (const wrong of [list(149_000), nest(20)]) {
    expect((await send(wrong).expect(200)).body.results[0].message).toContain('photoKeys');
  }
});

test('no account reads or changes the records of another', async () => {
  const mine = trip('Mine');
  await push(api, 'phone', mine, entry(mine));
  const other = (await server.signIn()).api;
  expect((await pull(other, (await pull(api)).cursor)).records).toEqual([]);
  await push(other, 'phone', edited(mine, 5, { title: 'Theirs' }));
  await push(other, 'phone', deleted(mine, 6));
  expect(await liveRecords(api)).toMatchObject([
    { data: { title: 'Mine' } },
    { type: 'diaryEntry' },
  ]);
  expect((await other.get('/me/export')).text).not.toContain('Mine');
  await server.stranger.get('/sync/pull').expect(401);
});

test('other modules read, write and hear of changes inside the push', async () => {
  const records = server.app.get(RecordsService);
  const journey = trip();
  const ownerId = user.id;
  await records.write(ownerId, [journey, entry(journey)]);
  expect(await records.find(server.orm, ownerId, 'trip', journey.id)).toMatchObject(journey.data);
  expect(await records.childrenOf(server.orm, ownerId, 'diaryEntry', [journey.id])).toHaveLength(1);

  const heard = [];
  records.onChange(['trip', 'diaryEntry'], async (_transaction, owner, changes) => {
    if (owner !== ownerId) return;
    heard.push(...changes);
    throw new Error('The listener failed');
  });
  const removal = { ...deleted(journey, 0), updatedAt: new Date(Date.now() + 1000).toISOString() };
  await api
    .post('/sync/push')
    .send({ deviceId: 'phone', records: [removal] })
    .expect(500);
  expect(heard).toMatchObject([{ deleted: true }, { deleted: true, before: { text: 'Rain' } }]);
  expect(await liveRecords(api)).toHaveLength(2);
});
