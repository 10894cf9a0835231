import { sql, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { digest } from '../digest';
import { naming, type Orm } from './database';

const dialect = new PgDialect(naming);

export function compile(query: SQL): Query {
  return dialect.sqlToQuery(query);
}

/**
 * Like `rowsOf`, but each connection plans the query once. Only for hot queries whose text comes
 * in few forms, since a connection keeps every one of them.
 */
export async function preparedRowsOf<Row>(orm: Orm, query: SQL): Promise<Row[]> {
  const compiled = compile(query);
  const statement = orm._.session.prepareQuery(compiled, undefined, digest(compiled.sql), false);
  return ((await statement.execute()) as { rows: Row[] }).rows;
}

/** A list of ids as one parameter, so that the query's text does not depend on its length. */
export function idArray(ids: readonly string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}
