import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { PitchesModule } from '../pitches/pitches.module';
import { SyncModule } from '../sync/sync.module';
import { RouteFiles } from './application/route-files.service';
import { SharedTripsService } from './application/shared-trips.service';
import { TripPreviewService } from './application/trip-preview.service';
import { TripSharingService } from './application/trip-sharing.service';
import { HiddenCirclesRepository } from './infrastructure/hidden-circles.repository';
import { SharedTripsRepository } from './infrastructure/shared-trips.repository';
import { TripsController } from './presentation/trips.controller';

@Module({
  imports: [MediaModule, PitchesModule, SyncModule],
  controllers: [TripsController],
  providers: [
    HiddenCirclesRepository,
    RouteFiles,
    SharedTripsRepository,
    SharedTripsService,
    TripPreviewService,
    TripSharingService,
  ],
})
export class TripsModule {}
