import { randomUUID } from 'node:crypto';
import { photoSizes, type PhotoSize, type User } from '@caravan/schema';
import { Inject, Injectable } from '@nestjs/common';
import type { Logger } from 'pino';
import { AccountData } from '../../../core/account-data.service';
import { CONFIG, type Config } from '../../../core/config/config';
import { Database } from '../../../core/database/database';
import type { ArchiveFile } from '../../../core/http/zip-stream';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { LOGGER } from '../../../core/logging/logger';
import { FileStore } from '../../../core/files/file-store';
import { fileName } from '../infrastructure/file-name';
import { PhotosRepository } from '../infrastructure/photos.repository';
import { renderPhoto } from '../infrastructure/render-photo';
import { keyTaken, noSuchPhoto, notAPhoto, overQuota, storeAway } from './refusals';

// A phone that was offline for a whole holiday sends its photos in one go.
const uploads = { name: 'photo uploads', times: 1000, perMinutes: 60 };

export interface VisiblePhoto {
  fileId: string;
  isOwn: boolean;
}

@Injectable()
export class PhotosService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly log: Logger,
    private readonly allowances: AllowancesService,
    private readonly database: Database,
    private readonly photos: PhotosRepository,
    private readonly store: FileStore,
    accountData: AccountData,
  ) {
    // Erasure needs nothing here: a photo without an owner is served to nobody, and is swept.
    accountData.add({
      export: async (orm, userId) => ({ photos: await photos.uploadedBy(orm, userId) }),
      files: (userId) => this.filesOf(userId),
    });
  }

  /** A key keeps its first photo: sending it again succeeds and changes nothing. */
  async upload(ownerId: string, file: Buffer, key: string = randomUUID()): Promise<string> {
    await this.allowances.spend(uploads, ownerId);
    if (await this.hasArrived(key, ownerId)) return key;

    const rendered = await renderPhoto(file).catch(() => Promise.reject(notAPhoto));
    const bytes = rendered.full.length + rendered.thumbnail.length;
    this.checkQuota((await this.photos.bytesUsed(ownerId)) + bytes);

    const fileId = randomUUID();
    await this.photos.announceFile(fileId);
    await this.orUnavailable(
      Promise.all(
        photoSizes.map((size) =>
          this.store.write(fileName(fileId, size), rendered[size], 'image/jpeg'),
        ),
      ),
    );
    const isKept = await this.database.orm.transaction(async (tx) => {
      this.checkQuota((await this.photos.lockBytesUsed(tx, ownerId)) + bytes);
      return this.photos.keep(tx, { key, ownerId, fileId, bytes });
    });
    if (isKept || (await this.hasArrived(key, ownerId))) return key;
    throw keyTaken;
  }

  /** A private photo is refused just like one that does not exist. */
  async findFor(viewer: User, key: string): Promise<VisiblePhoto> {
    const photo = await this.photos.findVisible(
      key,
      viewer.id,
      viewer.isModerator ? ['everyone', 'moderators'] : ['everyone'],
    );
    if (!photo?.fileId) throw noSuchPhoto;
    return { fileId: photo.fileId, isOwn: photo.ownerId === viewer.id };
  }

  async read({ fileId }: VisiblePhoto, size: PhotoSize): Promise<Buffer> {
    const jpeg = await this.orUnavailable(this.store.read(fileName(fileId, size)));
    if (!jpeg) throw noSuchPhoto;
    return jpeg;
  }

  private async *filesOf(ownerId: string): AsyncIterable<ArchiveFile> {
    for (const { key } of await this.photos.uploadedBy(this.database.orm, ownerId)) {
      // It may have been swept while the archive was on its way.
      const fileId = (await this.photos.find(key))?.fileId;
      const jpeg = fileId && (await this.store.read(fileName(fileId, 'full')));
      if (jpeg) yield { name: `photos/${key}.jpg`, content: [jpeg] };
    }
  }

  private async hasArrived(key: string, ownerId: string): Promise<boolean> {
    const photo = await this.photos.find(key);
    if (photo && photo.ownerId !== ownerId) throw keyTaken;
    return Boolean(photo?.fileId);
  }

  private checkQuota(bytes: number): void {
    const quotaMb = this.config.PHOTO_QUOTA_MB;
    if (bytes > quotaMb * 2 ** 20) throw overQuota(quotaMb);
  }

  private async orUnavailable<Result>(storeCall: Promise<Result>): Promise<Result> {
    try {
      return await storeCall;
    } catch (error) {
      this.log.error({ err: error }, 'photo store failed');
      throw storeAway;
    }
  }
}
