import { Injectable } from '@nestjs/common';
import { and, eq, exists, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { afterGracePeriod, discardedFiles, photos, photoUses, type Audience } from './photos.table';

export interface Upload {
  key: string;
  ownerId: string;
  fileId: string;
  bytes: number;
}

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  async find(key: string) {
    const [photo] = await this.database.orm.select().from(photos).where(eq(photos.key, key));
    return photo;
  }

  async findVisible(key: string, viewerId: string, audiences: Audience[]) {
    const { orm } = this.database;
    const useForViewer = orm
      .select()
      .from(photoUses)
      .where(and(eq(photoUses.key, key), inArray(photoUses.audience, audiences)));
    const [photo] = await orm
      .select()
      .from(photos)
      .where(
        and(
          eq(photos.key, key),
          isNotNull(photos.ownerId),
          or(eq(photos.ownerId, viewerId), exists(useForViewer)),
        ),
      );
    return photo;
  }

  uploadedBy(orm: Orm, ownerId: string) {
    return orm
      .select({ key: photos.key, bytes: photos.bytes })
      .from(photos)
      .where(and(eq(photos.ownerId, ownerId), isNotNull(photos.fileId)));
  }

  /** Unless `keep` follows, the sweep removes the file. */
  async announceFile(fileId: string): Promise<void> {
    await this.database.orm
      .insert(discardedFiles)
      .values({ fileId, removeAt: sql`now() + interval '1 hour'` });
  }

  /** Holds back the owner's other uploads until the transaction ends, so that the sum stays true. */
  async lockBytesUsed(tx: Orm, ownerId: string): Promise<number> {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`photos:${ownerId}`}, 0))`,
    );
    return this.bytesUsed(ownerId, tx);
  }

  async bytesUsed(ownerId: string, orm = this.database.orm): Promise<number> {
    const [used] = await orm
      .select({ bytes: sql<number>`coalesce(sum(${photos.bytes}), 0)::float8` })
      .from(photos)
      .where(eq(photos.ownerId, ownerId));
    return used?.bytes ?? 0;
  }

  /** False if the key already has a file, or is someone else's. */
  async keep(tx: Orm, upload: Upload): Promise<boolean> {
    const row = { ...upload, checkAt: afterGracePeriod };
    const kept = await tx
      .insert(photos)
      .values(row)
      .onConflictDoUpdate({
        target: photos.key,
        set: row,
        setWhere: and(eq(photos.ownerId, upload.ownerId), isNull(photos.fileId)),
      })
      .returning({ key: photos.key });
    if (kept.length === 0) return false;
    await tx.delete(discardedFiles).where(eq(discardedFiles.fileId, upload.fileId));
    return true;
  }
}
