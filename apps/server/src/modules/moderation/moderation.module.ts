import { Module } from '@nestjs/common';
import { CommunityModule } from '../community/community.module';
import { CasesService } from './application/cases.service';
import { ReportsService } from './application/reports.service';
import { CasesRepository } from './infrastructure/cases.repository';
import { ReportsRepository } from './infrastructure/reports.repository';
import { ModerationController } from './presentation/moderation.controller';
import { ReportsController } from './presentation/reports.controller';

@Module({
  imports: [CommunityModule],
  controllers: [ModerationController, ReportsController],
  providers: [CasesRepository, CasesService, ReportsRepository, ReportsService],
})
export class ModerationModule {}
