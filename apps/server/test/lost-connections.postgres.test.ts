import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { useTestServer } from './harness';

const server = useTestServer();

test('connections that die just before a transaction do not use up the pool', async () => {
  const { query } = Client.prototype;
  const dying = jest.spyOn(Client.prototype, 'query').mockImplementation(function (...args) {
    if (args[0].text === 'begin') this.connection.stream.destroy();
    return query.apply(this, args);
  });
  const transact = () => server.orm.transaction((tx) => tx.execute(sql`select 1 as one`));
  // A pool has ten.
  for (let lost = 0; lost < 10; lost++) await expect(transact()).rejects.toThrow('begin');
  dying.mockRestore();
  expect((await transact()).rows).toEqual([{ one: 1 }]);
});
