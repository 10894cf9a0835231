import { statfs } from 'node:fs/promises';
import { Controller, Get, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { CONFIG, type Config } from '../config/config';
import { Database } from '../database/database';
import { Refusal } from '../errors/refusal';
import { OpenToAll } from '../http/caller';

/** The database's log grows by a file of 16 MB at a time. */
const leastFreeBytes = 32 * 2 ** 20;

const diskFull = new Refusal(503, {
  en: 'The server’s disk is full.',
  de: 'Der Speicher des Servers ist voll.',
});

@Controller('health')
export class HealthController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
  ) {}

  @OpenToAll()
  @Get()
  async check(): Promise<{ status: 'ok'; memoryMb: number }> {
    // Changes nothing, but fails on a database that only reads.
    await this.database.orm.execute(sql`delete from rate_counters where false`);
    if (this.database.isEmbedded || !this.config.S3_BUCKET) {
      // On PostgreSQL the folder comes with the first file.
      const disk = await statfs(this.config.DATA_DIR).catch(() => undefined);
      if (disk && disk.bavail * disk.bsize < leastFreeBytes) throw diskFull;
    }
    return { status: 'ok', memoryMb: Math.round(process.memoryUsage.rss() / 2 ** 20) };
  }
}
