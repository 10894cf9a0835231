import { sql, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { digest } from '../digest';
import { naming, type Orm } from './database';

const dialect = new PgDialect(naming);

export function compile(query: SQL): Query {
  return dialect.sqlToQuery(query);
}

/**
 * Like `rowsOf`, for a hot query with placeholders: its text is built once, and each connection
 * plans it once.
 */
export function prepare<Row>(
  orm: Orm,
  query: SQL,
): (values: Record<string, unknown>) => Promise<Row[]> {
  const compiled = compile(query);
  const statement = orm._.session.prepareQuery(compiled, undefined, digest(compiled.sql), false);
  return async (values) => ((await statement.execute(values)) as { rows: Row[] }).rows;
}

/** A list of ids as one parameter, so that the query's text does not depend on its length. */
export function idArray(ids: readonly string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}
