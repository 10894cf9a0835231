import type { FactsChange, Pitch } from '@caravan/schema';
import { sql, type SQL } from 'drizzle-orm';
import { topTipColumns } from './top-tip';

export type ListRow = Omit<Pitch, 'facts' | 'hidden'> & { facts: FactsChange };

export function listColumns(viewerId: string): SQL {
  return sql`id, creator_id as "creatorId", source, name, lat, lon, type, description, facts,
    town, country, other_names as "otherNames", open, listed_price as "listedPrice",
    paid_price as "paidPrice", confirmed_length_m as "confirmedLengthM",
    photo_keys as "photoKeys", avg_rating as "avgRating", review_count as "reviewCount",
    ${topTipColumns(viewerId)}`;
}
