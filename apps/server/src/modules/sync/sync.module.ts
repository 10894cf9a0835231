import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { RecordPhotos } from './application/record-photos';
import { RecordWriter } from './application/record-writer.service';
import { RecordsService } from './application/records.service';
import { SyncService } from './application/sync.service';
import { HistoryRepository } from './infrastructure/history.repository';
import { RecordsRepository } from './infrastructure/records.repository';
import { SyncController } from './presentation/sync.controller';

@Module({
  imports: [MediaModule],
  controllers: [SyncController],
  providers: [
    HistoryRepository,
    RecordPhotos,
    RecordsRepository,
    RecordsService,
    RecordWriter,
    SyncService,
  ],
  exports: [RecordsService],
})
export class SyncModule {}
