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
import { HealthController } from './health/health.controller';
import { Housekeeping } from './housekeeping.service';
import { AllowancesService } from './limits/allowances.service';
import { LOGGER } from './logging/logger';
import { Mailer } from './mail/mailer.service';

@Module({})
export class CoreModule {
  static with(config: Config, log: Logger): DynamicModule {
    const shared = [
      { provide: CONFIG, useValue: config },
      { provide: LOGGER, useValue: log },
      { provide: Database, useFactory: () => openDatabase(config, log) },
      AccountData,
      AllowancesService,
      Housekeeping,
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
