import {
  noticeSchema,
  noticesQuerySchema,
  pageSchema,
  reportInputSchema,
  reportSchema,
  type Notice,
  type NoticesQuery,
  type Page,
  type Report,
  type ReportInput,
  type User,
} from '@caravan/schema';
import { Controller, Get, HttpCode, Post, Put } from '@nestjs/common';
import { Caller } from '../../../core/http/caller';
import { Replies, ValidBody, ValidParam, ValidQuery } from '../../../core/http/validated';
import { CasesService } from '../application/cases.service';
import { ReportsService } from '../application/reports.service';

@Controller()
export class ReportsController {
  constructor(
    private readonly cases: CasesService,
    private readonly reports: ReportsService,
  ) {}

  @Post('reports')
  @Replies(reportSchema, 201)
  report(
    @Caller() caller: User,
    @ValidBody(reportInputSchema) input: ReportInput,
  ): Promise<Report> {
    return this.reports.report(caller, input);
  }

  @Get('me/notices')
  @Replies(pageSchema(noticeSchema))
  notices(
    @Caller() caller: User,
    @ValidQuery(noticesQuerySchema) query: NoticesQuery,
  ): Promise<Page<Notice>> {
    return this.cases.notices(caller, query);
  }

  @Put('me/notices/:id/seen')
  @HttpCode(204)
  markSeen(@Caller() caller: User, @ValidParam('id') id: string): Promise<void> {
    return this.cases.markSeen(caller, id);
  }
}
