import { join } from 'node:path';
import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import type { Logger } from 'pino';
import { AccountData } from './account-data.service';
import { CONFIG, type Config } from './config/config';
import { Database } from './database/database';
import { EmbeddedVacuum } from './database/embedded-vacuum.service';
import { openDatabase } from './database/open-database';
import { RefusalFilter } from './errors/refusal.filter';
import { DiskFileStore } from './files/disk-file-store';
import { FileStore } from './files/file-store';
import { S3FileStore } from './files/s3-file-store';
import { HealthController } from './health/health.controller';
import { Housekeeping } from './housekeeping.service';
import { Journal } from './journal/journal.service';
import { AllowancesService } from './limits/allowances.service';
import { LOGGER } from './logging/logger';
import { Mailer } from './mail/mailer.service';

const openFileStore = (config: Config): FileStore =>
  config.S3_BUCKET ? new S3FileStore(config) : new DiskFileStore(join(config.DATA_DIR, 'photos'));

@Module({})
export class CoreModule {
  static with(config: Config, log: Logger): DynamicModule {
    const shared = [
      { provide: CONFIG, useValue: config },
      { provide: LOGGER, useValue: log },
      { provide: Database, useFactory: () => openDatabase(config, log) },
      { provide: FileStore, useFactory: () => openFileStore(config) },
      AccountData,
      AllowancesService,
      Housekeeping,
      Journal,
      Mailer,
    ];
    return {
      module: CoreModule,
      global: true,
      imports: [ScheduleModule.forRoot()],
      controllers: [HealthController],
      providers: [...shared, EmbeddedVacuum, { provide: APP_FILTER, useClass: RefusalFilter }],
      exports: shared,
    };
  }
}
