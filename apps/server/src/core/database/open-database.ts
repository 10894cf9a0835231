import type { Logger } from 'pino';
import type { Config } from '../config/config';
import type { Database } from './database';
import { openEmbedded } from './open-embedded';
import { openPostgres } from './open-postgres';

/** Connects and migrates. */
export function openDatabase(config: Config, log: Logger): Promise<Database> {
  return config.DATABASE_URL ? openPostgres(config, log) : openEmbedded(config.DATA_DIR);
}
