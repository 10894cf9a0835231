import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { columnsOf, type PitchRow, type Place } from './pitches.repository';
import { pitches } from './pitches.table';

export interface ImportedPitch {
  id: string;
  osmId: string;
  place: Place;
}

@Injectable()
export class ImportedPitchesRepository {
  constructor(private readonly database: Database) {}

  /** Imports that run at once take turns, so that both do not add the same place. */
  async lockKnown(tx: Orm, osmIds: string[]): Promise<PitchRow[]> {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('pitch import'))`);
    return tx
      .select()
      .from(pitches)
      .where(sql`${pitches.osmId} = any(${sql.param(osmIds)}::text[])`)
      .orderBy(pitches.id)
      .for('no key update');
  }

  async save(tx: Orm, imported: ImportedPitch[]): Promise<void> {
    if (imported.length === 0) return;
    const rows = imported.map(({ id, osmId, place }) => ({ id, osmId, ...columnsOf(place) }));
    await tx.execute(sql`
      insert into pitches (source, id, osm_id, name, folded_name, lat, lon, type, description, facts)
      select 'osm', * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
        id uuid, "osmId" text, name text, "foldedName" text, lat float8, lon float8,
        type text, description text, facts jsonb)
      on conflict (id) do update set (name, folded_name, lat, lon, type, description, facts, updated_at) = (
        excluded.name, excluded.folded_name, excluded.lat, excluded.lon,
        excluded.type, excluded.description, excluded.facts, now())`);
  }

  /** The embedded database never does this by itself, and plans badly without it. */
  async tidy(): Promise<void> {
    await this.database.orm.execute(sql`vacuum analyze pitches, pitch_changes`);
  }
}
