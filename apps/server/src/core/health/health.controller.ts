import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { OpenToAll } from '../http/caller';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @OpenToAll()
  @Get()
  async check(): Promise<{ status: 'ok'; memoryMb: number }> {
    await this.database.orm.execute(sql`select 1`);
    return { status: 'ok', memoryMb: Math.round(process.memoryUsage.rss() / 2 ** 20) };
  }
}
