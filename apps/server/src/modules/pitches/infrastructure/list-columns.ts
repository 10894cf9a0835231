// What a list shows of a pitch, read from its row or from its card in the search index.
import {
  nothingWorkedOut,
  type FactsChange,
  type Pitch,
  type PitchSource,
  type PitchType,
} from '@caravan/schema';
import { sql, type SQL } from 'drizzle-orm';
import type { Spot } from './search/block';
import { topTipColumns } from './top-tip';

export type ListRow = Omit<Pitch, 'facts' | 'hidden'> & { facts: FactsChange };

export function listColumns(viewerId: string): SQL {
  return sql`id, creator_id as "creatorId", source, name, lat, lon, type, description, facts,
    town, country, other_names as "otherNames", open, listed_price as "listedPrice",
    paid_price as "paidPrice", confirmed_length_m as "confirmedLengthM",
    photo_keys as "photoKeys", avg_rating as "avgRating", review_count as "reviewCount",
    ${topTipColumns(viewerId)}`;
}

/** The columns that no search tests, as one line of JSON. */
export const card = sql`json_build_array(creator_id, source, name, type, description, facts,
  photo_keys, review_count, top_tip, top_tip_author_id)::text`;

type Card = [
  creatorId: string | null,
  source: PitchSource,
  name: string,
  type: PitchType,
  description: string,
  facts: FactsChange,
  photoKeys: string[],
  reviewCount: number,
  topTip: string | null,
  topTipAuthorId: string | null,
];

export function listRowAt(
  { block, row }: Spot,
  blockedIds: readonly (string | null)[] = [],
): ListRow {
  const [creatorId, source, name, type, description, facts, photoKeys, reviewCount, tip, author] =
    JSON.parse(block.cardAt(row)) as Card;
  const { lat, lon } = block.positionAt(row);
  return {
    ...nothingWorkedOut,
    id: block.idAt(row),
    creatorId,
    source,
    name,
    lat,
    lon,
    type,
    description,
    facts,
    photoKeys,
    avgRating: block.ratingAt(row),
    reviewCount,
    topTip: blockedIds.includes(author) ? null : tip,
  };
}
