import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { AreaDownloadService } from './application/area-download.service';
import { BlocksService } from './application/blocks.service';
import { ContributionsService } from './application/contributions.service';
import { CorrectionsService } from './application/corrections.service';
import { PitchDetailsService } from './application/pitch-details.service';
import { PitchEditingService } from './application/pitch-editing.service';
import { PitchImportService } from './application/pitch-import.service';
import { PitchPagesService } from './application/pitch-pages.service';
import { PitchPhotosService } from './application/pitch-photos.service';
import { PitchSearchService } from './application/pitch-search.service';
import { RepeatedSitesService } from './application/repeated-sites.service';
import { ReportTargets } from './application/report-targets.service';
import { ReviewListsService } from './application/review-lists.service';
import { ReviewsService } from './application/reviews.service';
import { BlocksRepository } from './infrastructure/blocks.repository';
import { ContributionsRepository } from './infrastructure/contributions.repository';
import { FactClaimsRepository } from './infrastructure/fact-claims.repository';
import { ImportedPitchesRepository } from './infrastructure/imported-pitches.repository';
import { PitchDetailsRepository } from './infrastructure/pitch-details.repository';
import { PitchPhotosRepository } from './infrastructure/pitch-photos.repository';
import { PitchesRepository } from './infrastructure/pitches.repository';
import { RepeatedSitesRepository } from './infrastructure/repeated-sites.repository';
import { ReportedContentRepository } from './infrastructure/reported-content.repository';
import { ReviewListsRepository } from './infrastructure/review-lists.repository';
import { ReviewsRepository } from './infrastructure/reviews.repository';
import { SearchRepository } from './infrastructure/search.repository';
import { BlocksController } from './presentation/blocks.controller';
import { PitchSearchController } from './presentation/pitch-search.controller';
import { PitchesController } from './presentation/pitches.controller';
import { ReviewsController } from './presentation/reviews.controller';
import { VotesController } from './presentation/votes.controller';

@Module({
  imports: [MediaModule],
  controllers: [
    BlocksController,
    PitchSearchController,
    PitchesController,
    ReviewsController,
    VotesController,
  ],
  providers: [
    AreaDownloadService,
    BlocksRepository,
    BlocksService,
    ContributionsRepository,
    ContributionsService,
    CorrectionsService,
    FactClaimsRepository,
    ImportedPitchesRepository,
    PitchDetailsRepository,
    PitchDetailsService,
    PitchEditingService,
    PitchImportService,
    PitchPagesService,
    PitchPhotosRepository,
    PitchPhotosService,
    PitchSearchService,
    PitchesRepository,
    RepeatedSitesRepository,
    RepeatedSitesService,
    ReportTargets,
    ReportedContentRepository,
    ReviewListsRepository,
    ReviewListsService,
    ReviewsRepository,
    ReviewsService,
    SearchRepository,
  ],
  exports: [PitchDetailsService, ReportTargets],
})
export class PitchesModule {}
