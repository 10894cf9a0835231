import { Module } from '@nestjs/common';
import { PhotoSweepService } from './application/photo-sweep.service';
import { PhotoUsesService } from './application/photo-uses.service';
import { PhotosService } from './application/photos.service';
import { PhotoSweepRepository } from './infrastructure/photo-sweep.repository';
import { PhotoUsesRepository } from './infrastructure/photo-uses.repository';
import { PhotosRepository } from './infrastructure/photos.repository';
import { MediaController } from './presentation/media.controller';
import { UploadIntake } from './presentation/upload-intake';

@Module({
  controllers: [MediaController],
  providers: [
    PhotosRepository,
    PhotosService,
    PhotoSweepRepository,
    PhotoSweepService,
    PhotoUsesRepository,
    PhotoUsesService,
    UploadIntake,
  ],
  exports: [PhotoUsesService],
})
export class MediaModule {}
