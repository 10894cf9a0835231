import { sql, type SQL } from 'drizzle-orm';
import { allOf, isNotBlocked } from '../../../core/database/conditions';

/** Selects from the most helpful tip of the surrounding row of `pitches`. */
export function bestTip(columns: SQL, condition?: SQL): SQL {
  return sql`(select ${columns} from reviews
    where ${allOf(sql`pitch_id = pitches.id and tip is not null and not reviews.hidden`, condition)}
    order by tip_votes desc, reviews.updated_at desc, reviews.id desc limit 1)`;
}

/** The row's own copy, or the next best tip if the viewer has blocked its author. */
export function topTipColumns(viewerId: string): SQL {
  const shown = (column: SQL) =>
    sql`case when ${isNotBlocked(sql`top_tip_author_id`, viewerId)} then ${column}`;
  const next = (column: SQL) => bestTip(column, isNotBlocked(sql`author_id`, viewerId));
  return sql`${shown(sql`top_tip`)} else ${next(sql`tip`)} end as "topTip",
    ${shown(sql`top_tip_author_id`)} else ${next(sql`author_id`)} end as "topTipAuthorId"`;
}
