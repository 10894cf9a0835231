import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { factNames } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { readFeatures } from '../infrastructure/geojson-features';
import {
  ImportedPitchesRepository,
  type ImportedPitch,
} from '../infrastructure/imported-pitches.repository';
import {
  columnsOf,
  PitchesRepository,
  type PitchEdit,
  type Place,
} from '../infrastructure/pitches.repository';
import { readPlace } from './osm-place';
import { PitchEditingService } from './pitch-editing.service';

const batchSize = 2000;

export interface ImportSummary {
  read: number;
  added: number;
  updated: number;
  unchanged: number;
  /** Imported earlier, and no longer public. */
  delisted: number;
  /** By reason, with the number of the first such feature in the file. */
  skipped: Map<string, { count: number; first: number }>;
}

/** By OpenStreetMap id. Null is a site that is not to be listed. */
type Batch = Map<string, Place | null>;

function withEdit(place: Place, { field, change }: PitchEdit): Place {
  return factNames.some((name) => name === field)
    ? { ...place, facts: { ...place.facts, ...change } }
    : { ...place, ...change };
}

/** Each batch is one transaction and changes only what differs, so a run can stop and repeat. */
@Injectable()
export class PitchImportService {
  constructor(
    private readonly database: Database,
    private readonly editing: PitchEditingService,
    private readonly imported: ImportedPitchesRepository,
    private readonly pitches: PitchesRepository,
  ) {}

  async import(path: string, onProgress?: (soFar: ImportSummary) => void): Promise<ImportSummary> {
    const summary: ImportSummary = {
      read: 0,
      added: 0,
      updated: 0,
      unchanged: 0,
      delisted: 0,
      skipped: new Map(),
    };
    const skip = (reason: string) => {
      const { count, first } = summary.skipped.get(reason) ?? { count: 0, first: summary.read };
      summary.skipped.set(reason, { count: count + 1, first });
    };
    const seen = new Set<string>();
    const batch: Batch = new Map();
    const flush = async () => {
      await this.database.orm.transaction((tx) => this.store(tx, batch, summary));
      batch.clear();
    };

    for await (const feature of readFeatures(path)) {
      summary.read += 1;
      const reading = readPlace(feature);
      const isRepeat = reading.osmId !== undefined && seen.has(reading.osmId);
      if ('skipped' in reading) skip(reading.skipped);
      else if (isRepeat) skip('same id as an earlier feature');
      if (reading.osmId === undefined || isRepeat) continue;

      if ('place' in reading) seen.add(reading.osmId);
      batch.set(reading.osmId, 'place' in reading ? reading.place : null);
      if (batch.size < batchSize) continue;
      await flush();
      onProgress?.(summary);
    }
    await flush();
    await this.imported.tidy();
    return summary;
  }

  private async store(tx: Orm, batch: Batch, summary: ImportSummary): Promise<void> {
    const rows = await this.imported.lockKnown(tx, [...batch.keys()]);
    const known = new Map(rows.map((row) => [row.osmId, row]));
    const edits = await this.pitches.editsOf(
      tx,
      rows.map(({ id }) => id),
    );

    const changed: ImportedPitch[] = [];
    for (const [osmId, given] of batch) {
      const row = known.get(osmId);
      if (row && (given ? row.delisted : !row.hidden)) {
        await this.editing.setHidden(tx, row.id, !given, 'import');
        if (!given) summary.delisted += 1;
      }
      if (!given) continue;

      const place = edits.filter(({ pitchId }) => pitchId === row?.id).reduce(withEdit, given);
      const isSame = row && !row.delisted && isDeepStrictEqual(columnsOf(row), columnsOf(place));
      summary[isSame ? 'unchanged' : row ? 'updated' : 'added'] += 1;
      if (!isSame) changed.push({ id: row?.id ?? randomUUID(), osmId, place });
    }
    await this.imported.save(tx, changed);
  }
}
