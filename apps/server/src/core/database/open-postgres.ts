import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import { OperatorError } from '../errors/operator-error';
import { Refusal } from '../errors/refusal';
import { migrationsFolder } from '../paths';
import { Database, naming, type Orm } from './database';

/**
 * Drizzle's own `transaction` never returns a connection on which `begin` failed, so that outages
 * use up the pool for good, and it does return one on which `rollback` failed.
 */
function ormOn(pool: Pool): Orm {
  const orm: Orm = drizzle(pool, naming);
  orm.transaction = async (work, options) => {
    const client = await pool.connect();
    const onClient: Orm = drizzle(client, naming);
    try {
      const result = await onClient.transaction(work, options);
      client.release();
      return result;
    } catch (error) {
      // Only a refusal shows that the rollback went through.
      client.release(!(error instanceof Refusal));
      throw error;
    }
  };
  return orm;
}

export async function openPostgres(config: Config, log: Logger): Promise<Database> {
  const connection = { connectionString: config.DATABASE_URL, connectionTimeoutMillis: 10_000 };

  const migrating = new Client(connection).on('error', () => undefined);
  await migrating.connect().catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${message || String(code)}`);
  });
  try {
    // Several servers may start at once. Drizzle's commit ends this transaction, and the lock with
    // it. A session's lock would stay behind on a connection of a pooler such as PgBouncer.
    await migrating.query("begin; select pg_advisory_xact_lock(hashtext('migrations'))");
    await migrate(drizzle(migrating), { migrationsFolder });
  } catch (error) {
    // Drizzle's own message is the whole statement. PostgreSQL's names what is missing.
    const { cause = error } = error as Error;
    if (!(cause instanceof DatabaseError)) throw error;
    throw new OperatorError(`Cannot set up the database at DATABASE_URL: ${cause.message}`);
  } finally {
    await migrating.end();
  }

  // A host that vanishes closes no connection, and would leave each of them waiting.
  const pool = new Pool({ ...connection, query_timeout: config.DATABASE_TIMEOUT_SECONDS * 1000 });
  // Unheard, an error on a connection ends the process. The pool replaces the connection.
  pool.on('error', (error) => log.warn({ err: error }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Database(ormOn(pool), false, () => pool.end());
}
