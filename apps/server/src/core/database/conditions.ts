import { sql, type SQL } from 'drizzle-orm';

type Condition = SQL | false | null | undefined;

export function allOf(...conditions: Condition[]): SQL {
  const given = conditions.filter((condition) => !!condition);
  return given.length > 0 ? sql.join(given, sql` and `) : sql`true`;
}

export function isNotBlocked(authorId: SQL, viewerId: string): SQL {
  return sql`coalesce(${authorId} <> all(array(select blocked_id from blocks where blocker_id = ${viewerId})), true)`;
}
