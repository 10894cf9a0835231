import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { factNames } from '@caravan/schema';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Database, type Orm } from '../../../core/database/database';
import { readFeatures } from '../infrastructure/place-files';
import {
  ImportedPitchesRepository,
  type ImportedPitch,
} from '../infrastructure/imported-pitches.repository';
import {
  PitchesRepository,
  type PitchEdit,
  type PitchRow,
} from '../infrastructure/pitches.repository';
import { columnsOf, type Place, type PlaceColumns } from '../infrastructure/place-columns';
import { isOsmId, readPlace } from './osm-place';
import { PitchEditingService } from './pitch-editing.service';
import { RepeatedSitesService } from './repeated-sites.service';

const batchSize = 2000;

export interface ImportSummary {
  read: number;
  added: number;
  updated: number;
  unchanged: number;
  /** Imported earlier, and no longer public. */
  delisted: number;
  /** Found to repeat another pitch, which alone is listed now. */
  merged: number;
  hasOsmData: boolean;
  /** By reason, with the number of the first such feature in the file. */
  skipped: Map<string, { count: number; first: number }>;
}

/** By the key of the reading. Null is a site that is not to be listed. */
type Batch = Map<string, Place | null>;

function withEdit(place: Place, { field, change }: PitchEdit): Place {
  return factNames.some((name) => name === field)
    ? { ...place, facts: { ...place.facts, ...change } }
    : { ...place, ...change };
}

/** The database writes `openDays` in a form of its own. It follows from `open`. */
function isStored(row: PitchRow, { openDays, ...columns }: PlaceColumns): boolean {
  return isDeepStrictEqual({ ...row, ...columns }, { ...row });
}

/** Each batch is one transaction and changes only what differs, so a run can stop and repeat. */
@Injectable()
export class PitchImportService implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly editing: PitchEditingService,
    private readonly imported: ImportedPitchesRepository,
    private readonly pitches: PitchesRepository,
    private readonly repeats: RepeatedSitesService,
  ) {}

  /** The part of an upgrade that SQL cannot do: it works out anew what a migration marked. */
  async onApplicationBootstrap(): Promise<void> {
    const renewSome = () =>
      this.database.orm.transaction(async (tx) => {
        const rows = await this.imported.lockOutdated(tx, batchSize);
        const renewed = rows.map(({ id, source, osmId, ...place }) => ({
          id,
          source,
          osmId,
          ...columnsOf(place),
        }));
        await this.imported.save(tx, renewed);
        return rows.length > 0;
      });
    let batches = 0;
    while (await renewSome())
      if (++batches === 2)
        console.error('Bringing the stored pitches up to date. This happens once.');
    if (batches > 0) await this.imported.tidy();
  }

  async isDirectoryEmpty(): Promise<boolean> {
    return !(await this.imported.hasAny());
  }

  async import(path: string, onProgress?: (soFar: ImportSummary) => void): Promise<ImportSummary> {
    const summary: ImportSummary = {
      read: 0,
      added: 0,
      updated: 0,
      unchanged: 0,
      delisted: 0,
      merged: 0,
      hasOsmData: false,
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
      const isRepeat = reading.key !== undefined && seen.has(reading.key);
      if ('skipped' in reading) skip(reading.skipped);
      else if (isRepeat) skip('same id as an earlier feature');
      if (reading.key === undefined || isRepeat) continue;

      if ('place' in reading) seen.add(reading.key);
      batch.set(reading.key, 'place' in reading ? reading.place : null);
      if (batch.size < batchSize) continue;
      await flush();
      onProgress?.(summary);
    }
    await flush();
    summary.merged = await this.repeats.mergeAll();
    await this.imported.tidy();
    return summary;
  }

  private async store(tx: Orm, batch: Batch, summary: ImportSummary): Promise<void> {
    const keys = [...batch.keys()];
    const osmIds = keys.filter(isOsmId);
    summary.hasOsmData ||= osmIds.length > 0;
    const rows = await this.imported.lockKnown(
      tx,
      osmIds,
      keys.filter((key) => !isOsmId(key)),
    );
    const known = new Map(rows.map((row) => [row.osmId ?? row.id, row]));
    const edits = await this.pitches.editsOf(
      tx,
      rows.map(({ id }) => id),
    );

    const changed: ImportedPitch[] = [];
    for (const [key, given] of batch) {
      const row = known.get(key);
      if (row && (given ? row.delisted : !row.hidden)) {
        await this.editing.setHidden(tx, row.id, !given, 'import');
        if (!given) summary.delisted += 1;
      }
      if (!given) continue;

      const place = edits.filter(({ pitchId }) => pitchId === row?.id).reduce(withEdit, given);
      const columns = columnsOf(place);
      const isSame = row && !row.delisted && isStored(row, columns);
      summary[isSame ? 'unchanged' : row ? 'updated' : 'added'] += 1;
      const origin = isOsmId(key)
        ? ({ id: row?.id ?? randomUUID(), source: 'osm', osmId: key } as const)
        : ({ id: key, source: 'community', osmId: null } as const);
      if (!isSame) changed.push({ ...origin, ...columns });
    }
    await this.imported.save(tx, changed);
  }
}
