import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readConfig } from '../src/core/config/config';
import { openDatabase } from '../src/core/database/open-database';
import { createLogger } from '../src/core/logging/logger';
import { migrationsFolder } from '../src/core/paths';

const cache = join(__dirname, '../node_modules/.cache/migrated');

function nameOfMigrations() {
  const hash = createHash('sha1').update(require.resolve('@electric-sql/pglite'));
  for (const file of readdirSync(migrationsFolder).filter((name) => name.endsWith('.sql')))
    hash.update(readFileSync(join(migrationsFolder, file)));
  return hash.digest('hex');
}

/** Creating an embedded database takes seconds, so tests start on a copy of an empty one. */
export async function copyMigratedDatabase(dataFolder) {
  const template = join(cache, nameOfMigrations());
  if (!existsSync(template)) {
    mkdirSync(cache, { recursive: true });
    const config = readConfig({ DATA_DIR: mkdtempSync(join(cache, 'draft-')) });
    await (await openDatabase(config, createLogger(config))).close();
    // Another worker may have been quicker.
    await rename(config.DATA_DIR, template).catch(() => rm(config.DATA_DIR, { recursive: true }));
  }
  cpSync(join(template, 'database'), join(dataFolder, 'database'), { recursive: true });
}
