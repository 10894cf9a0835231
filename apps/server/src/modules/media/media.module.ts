import { join } from 'node:path';
import { Module } from '@nestjs/common';
import { CONFIG, type Config } from '../../core/config/config';
import { PhotoSweepService } from './application/photo-sweep.service';
import { PhotoUsesService } from './application/photo-uses.service';
import { PhotosService } from './application/photos.service';
import { DiskPhotoStore } from './infrastructure/disk-photo-store';
import { PhotoStore } from './infrastructure/photo-store';
import { PhotoSweepRepository } from './infrastructure/photo-sweep.repository';
import { PhotoUsesRepository } from './infrastructure/photo-uses.repository';
import { PhotosRepository } from './infrastructure/photos.repository';
import { S3PhotoStore } from './infrastructure/s3-photo-store';
import { MediaController } from './presentation/media.controller';

function openStore(config: Config): PhotoStore {
  return config.S3_BUCKET
    ? new S3PhotoStore(config)
    : new DiskPhotoStore(join(config.DATA_DIR, 'photos'));
}

@Module({
  controllers: [MediaController],
  providers: [
    PhotosRepository,
    PhotosService,
    PhotoSweepRepository,
    PhotoSweepService,
    PhotoUsesRepository,
    PhotoUsesService,
    { provide: PhotoStore, useFactory: openStore, inject: [CONFIG] },
  ],
  exports: [PhotoUsesService],
})
export class MediaModule {}
