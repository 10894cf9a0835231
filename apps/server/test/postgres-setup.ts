import { startPostgres } from '@caravan/testkit';

export default async function setUp() {
  globalThis.postgres = await startPostgres({ fsync: 'off' });
  process.env.TEST_POSTGRES_URL = globalThis.postgres.url;
}
