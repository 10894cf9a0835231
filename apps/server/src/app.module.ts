import { Module, type DynamicModule } from '@nestjs/common';
import type { Logger } from 'pino';
import type { Config } from './core/config/config';
import { CoreModule } from './core/core.module';
import { AccountsModule } from './modules/accounts/accounts.module';
import { PitchesModule } from './modules/pitches/pitches.module';
import { MediaModule } from './modules/media/media.module';
import { ModerationModule } from './modules/moderation/moderation.module';
import { SyncModule } from './modules/sync/sync.module';
import { TripsModule } from './modules/trips/trips.module';

@Module({})
export class AppModule {
  static with(config: Config, log: Logger): DynamicModule {
    return {
      module: AppModule,
      imports: [
        CoreModule.with(config, log),
        AccountsModule,
        ModerationModule,
        TripsModule,
        PitchesModule,
        SyncModule,
        MediaModule,
      ],
    };
  }
}
