import { photoSizes } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Housekeeping } from '../../../core/housekeeping.service';
import { FileStore } from '../../../core/files/file-store';
import { fileName } from '../infrastructure/file-name';
import { PhotoSweepRepository } from '../infrastructure/photo-sweep.repository';

const FILES_PER_ROUND = 1000;

/** Removes photos that nothing uses, those of deleted accounts, and files of failed uploads. */
@Injectable()
export class PhotoSweepService {
  constructor(
    private readonly discards: PhotoSweepRepository,
    private readonly store: FileStore,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('unused photos', () => this.sweep());
  }

  private async sweep(): Promise<void> {
    await this.discards.discardUnused();
    for (const fileId of await this.discards.filesToRemove(FILES_PER_ROUND)) {
      await Promise.all(photoSizes.map((size) => this.store.remove(fileName(fileId, size))));
      await this.discards.forgetFile(fileId);
    }
  }
}
