import {
  decisionSchema,
  dismissalSchema,
  dismissedSchema,
  moderationCaseSchema,
  pageSchema,
  queueQuerySchema,
  type Decision,
  type Dismissal,
  type Dismissed,
  type ModerationCase,
  type Page,
  type QueueQuery,
} from '@caravan/schema';
import { Controller, Get, HttpCode, Post, UseGuards } from '@nestjs/common';
import { Replies, ValidBody, ValidQuery } from '../../../core/http/validated';
import { CasesService } from '../application/cases.service';
import { ReportsService } from '../application/reports.service';
import { ModeratorGuard } from './moderator.guard';

@Controller('moderation')
@UseGuards(ModeratorGuard)
export class ModerationController {
  constructor(
    private readonly cases: CasesService,
    private readonly reports: ReportsService,
  ) {}

  @Get('queue')
  @Replies(pageSchema(moderationCaseSchema))
  queue(@ValidQuery(queueQuerySchema) query: QueueQuery): Promise<Page<ModerationCase>> {
    return this.cases.queue(query);
  }

  @Post('decisions')
  @HttpCode(204)
  decide(@ValidBody(decisionSchema) decision: Decision): Promise<void> {
    return this.reports.decide(decision);
  }

  @Post('dismissals')
  @HttpCode(200)
  @Replies(dismissedSchema)
  dismiss(@ValidBody(dismissalSchema) dismissal: Dismissal): Promise<Dismissed> {
    return this.reports.dismissReporter(dismissal);
  }
}
