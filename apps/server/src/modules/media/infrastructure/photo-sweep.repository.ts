import { Injectable } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { Database } from '../../../core/database/database';
import { discardedFiles } from './photos.table';

@Injectable()
export class PhotoSweepRepository {
  constructor(private readonly database: Database) {}

  /** Attaching a photo moves its `check_at`, so a photo attached meanwhile is passed over. */
  async discardUnused(): Promise<void> {
    const { orm } = this.database;
    const isUsed = sql`exists (select from photo_uses where photo_uses.key = photos.key)`;
    await orm.execute(sql`
      with gone as (
        delete from photos where key in (
          select key from photos
          where owner_id is null or (check_at <= now() and not ${isUsed})
          for update skip locked)
        returning file_id)
      insert into discarded_files (file_id) select file_id from gone where file_id is not null`);
    await orm.execute(sql`
      update photos set check_at = null where key in (
        select key from photos where check_at <= now() and ${isUsed} for update skip locked)`);
  }

  async filesToRemove(limit: number): Promise<string[]> {
    const due = await this.database.orm
      .select()
      .from(discardedFiles)
      .where(lte(discardedFiles.removeAt, sql`now()`))
      .limit(limit);
    return due.map(({ fileId }) => fileId);
  }

  async forgetFile(fileId: string): Promise<void> {
    await this.database.orm.delete(discardedFiles).where(eq(discardedFiles.fileId, fileId));
  }
}
