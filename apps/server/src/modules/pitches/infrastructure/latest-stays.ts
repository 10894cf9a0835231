import { reviewsSummedUp } from '@caravan/rules';
import { sql } from 'drizzle-orm';

/** Those that count for the surrounding row of `pitches`, newest first. */
export const latestStays = sql`to_jsonb(array(select stay from reviews
  where pitch_id = pitches.id and is_rated and not reviews.hidden
  order by reviews.updated_at desc, reviews.id desc limit ${reviewsSummedUp}))`;
