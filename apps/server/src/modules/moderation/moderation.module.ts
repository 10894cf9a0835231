import { Module } from '@nestjs/common';
import { PitchesModule } from '../pitches/pitches.module';
import { CasesService } from './application/cases.service';
import { ReportsService } from './application/reports.service';
import { CasesRepository } from './infrastructure/cases.repository';
import { ReportsRepository } from './infrastructure/reports.repository';
import { ModerationController } from './presentation/moderation.controller';
import { ReportsController } from './presentation/reports.controller';

@Module({
  imports: [PitchesModule],
  controllers: [ModerationController, ReportsController],
  providers: [CasesRepository, CasesService, ReportsRepository, ReportsService],
})
export class ModerationModule {}
