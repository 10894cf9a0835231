import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Config } from '../core/config/config';
import { OperatorError } from '../core/errors/operator-error';
import {
  PitchImportService,
  type ImportSummary,
} from '../modules/pitches/application/pitch-import.service';
import { withServices } from './with-services';

const counted = (count: number) => count.toLocaleString('en');

function showProgress({ read, added, updated }: ImportSummary): void {
  const line = `${counted(read)} read, ${counted(added + updated)} saved`;
  process.stderr.write(line + (process.stderr.isTTY ? '\r' : '\n'));
}

export async function importPitches(config: Config, file: string): Promise<void> {
  // Before the database is opened, or even made.
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file ${resolve(file)}.`);
  const { read, added, updated, unchanged, delisted, merged, hasOsmData, skipped } =
    await withServices(config, (services) =>
      services.get(PitchImportService).import(file, showProgress),
    );
  const listed = added + updated + unchanged;
  console.log(
    `Read ${counted(read)} features: ${counted(added)} added, ${counted(updated)} updated, ` +
      `${counted(unchanged)} unchanged, ${counted(read - listed)} skipped.`,
  );
  for (const [reason, { count, first }] of [...skipped].sort((a, b) => b[1].count - a[1].count))
    console.log(`${counted(count).padStart(9)}  ${reason} (first: feature ${first})`);
  if (delisted > 0) console.log(`Taken off the list as no longer public: ${counted(delisted)}.`);
  if (merged > 0) console.log(`Listed once with the site that they repeat: ${counted(merged)}.`);
  if (listed + delisted === 0)
    throw new OperatorError(`${file} holds no place that can be listed.`);
  if (hasOsmData) console.log('Data © OpenStreetMap contributors, ODbL 1.0.');
}
