import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { SyncModule } from '../sync/sync.module';
import { AreaDownloadService } from './application/area-download.service';
import { BlocksService } from './application/blocks.service';
import { ContributionsService } from './application/contributions.service';
import { PitchDetailsService } from './application/pitch-details.service';
import { PitchEditingService } from './application/pitch-editing.service';
import { PitchImportService } from './application/pitch-import.service';
import { PitchPhotosService } from './application/pitch-photos.service';
import { PitchSearchService } from './application/pitch-search.service';
import { ReportTargets } from './application/report-targets.service';
import { ReviewListsService } from './application/review-lists.service';
import { ReviewsService } from './application/reviews.service';
import { SharedTripsService } from './application/shared-trips.service';
import { TripPreviewService } from './application/trip-preview.service';
import { TripSharingService } from './application/trip-sharing.service';
import { BlocksRepository } from './infrastructure/blocks.repository';
import { ContributionsRepository } from './infrastructure/contributions.repository';
import { HiddenCirclesRepository } from './infrastructure/hidden-circles.repository';
import { ImportedPitchesRepository } from './infrastructure/imported-pitches.repository';
import { PitchDetailsRepository } from './infrastructure/pitch-details.repository';
import { PitchPhotosRepository } from './infrastructure/pitch-photos.repository';
import { PitchesRepository } from './infrastructure/pitches.repository';
import { ReportedContentRepository } from './infrastructure/reported-content.repository';
import { ReviewListsRepository } from './infrastructure/review-lists.repository';
import { ReviewsRepository } from './infrastructure/reviews.repository';
import { SearchRepository } from './infrastructure/search.repository';
import { SharedTripsRepository } from './infrastructure/shared-trips.repository';
import { BlocksController } from './presentation/blocks.controller';
import { PitchSearchController } from './presentation/pitch-search.controller';
import { PitchesController } from './presentation/pitches.controller';
import { ReviewsController } from './presentation/reviews.controller';
import { TripsController } from './presentation/trips.controller';
import { VotesController } from './presentation/votes.controller';

@Module({
  imports: [MediaModule, SyncModule],
  controllers: [
    BlocksController,
    PitchSearchController,
    PitchesController,
    ReviewsController,
    TripsController,
    VotesController,
  ],
  providers: [
    AreaDownloadService,
    BlocksRepository,
    BlocksService,
    ContributionsRepository,
    ContributionsService,
    HiddenCirclesRepository,
    ImportedPitchesRepository,
    PitchDetailsRepository,
    PitchDetailsService,
    PitchEditingService,
    PitchImportService,
    PitchPhotosRepository,
    PitchPhotosService,
    PitchSearchService,
    PitchesRepository,
    ReportTargets,
    ReportedContentRepository,
    ReviewListsRepository,
    ReviewListsService,
    ReviewsRepository,
    ReviewsService,
    SearchRepository,
    SharedTripsRepository,
    SharedTripsService,
    TripPreviewService,
    TripSharingService,
  ],
  exports: [ReportTargets],
})
export class CommunityModule {}
