import type { PitchSource } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';
import type { PitchRow } from './pitches.repository';
import { pitches } from './pitches.table';
import type { PlaceColumns } from './place-columns';

export interface ImportedPitch extends PlaceColumns {
  id: string;
  source: PitchSource;
  osmId: string | null;
}

/** Imports that run at once take turns, so that both do not add or merge the same place. */
export const importLock = sql`select pg_advisory_xact_lock(hashtext('pitch import'))`;

@Injectable()
export class ImportedPitchesRepository {
  constructor(private readonly database: Database) {}

  async lockKnown(tx: Orm, osmIds: string[], ids: string[]): Promise<PitchRow[]> {
    await tx.execute(importLock);
    return tx
      .select()
      .from(pitches)
      .where(
        sql`${pitches.id} = any(${idArray(ids)} ||
        array(select id from pitches as known where osm_id = any(${sql.param(osmIds)}::text[])))`,
      )
      .orderBy(pitches.id)
      .for('no key update');
  }

  lockOutdated(tx: Orm, most: number): Promise<PitchRow[]> {
    return tx
      .select()
      .from(pitches)
      .where(sql`outdated`)
      .orderBy(pitches.id)
      .limit(most)
      .for('no key update');
  }

  /** `updatedAt` moves only where people can see a change. */
  async save(tx: Orm, rows: ImportedPitch[]): Promise<void> {
    if (rows.length === 0) return;
    const columns = `name, lat, lon, type, description, facts, other_names, town, country,
      folded_name, open, open_days, listed_price, outdated`;
    await tx.execute(sql`
      insert into pitches (id, source, osm_id, ${sql.raw(columns)})
      select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
        id uuid, source text, "osmId" text, name text, lat float8, lon float8, type text,
        description text, facts jsonb, "otherNames" text[], town text, country text,
        "foldedName" text, open jsonb, "openDays" int4multirange, "listedPrice" jsonb, outdated boolean)
      on conflict (id) do update set (${sql.raw(columns)}, updated_at) = (
        ${sql.raw(columns.replace(/\w+/g, 'excluded.$&'))},
        case when pitches.outdated then pitches.updated_at else now() end)`);
  }

  async hasAny(): Promise<boolean> {
    return (await this.database.orm.select({ id: pitches.id }).from(pitches).limit(1)).length > 0;
  }

  /** The embedded database never does this by itself, and plans badly without it. */
  async tidy(): Promise<void> {
    await this.database.orm.execute(sql`vacuum analyze pitches`);
  }
}
