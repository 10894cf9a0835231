import type { ModerationCase, Report, ReportCategory } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { idArray } from '../../../core/database/statements';
import { moderationCases as cases, reports } from './moderation.table';

type NewReport = Pick<
  typeof reports.$inferSelect,
  'caseId' | 'reporterId' | 'reason' | 'category' | 'status'
>;
export type CaseReport = ModerationCase['reports'][number] & {
  caseId: string;
  openReports: number;
};

const reportsShown = 20;
const isOpenOn = (caseId: string) => and(eq(reports.caseId, caseId), eq(reports.status, 'open'));

@Injectable()
export class ReportsRepository {
  /** A person's closed report opens again only if the item has been changed since it was closed. */
  async file(tx: Orm, report: NewReport, itemChangedAt: string): Promise<void> {
    const { reason, category, status } = report;
    await tx
      .insert(reports)
      .values(report)
      .onConflictDoUpdate({
        target: [reports.caseId, reports.reporterId],
        set: { reason, category, status, updatedAt: sql`now()` },
        setWhere: sql`${reports.status} = 'open' or ${reports.updatedAt} < ${itemChangedAt}::timestamptz`,
      });
  }

  /** One entry for each open report. */
  async openCategories(tx: Orm, caseId: string): Promise<ReportCategory[]> {
    const rows = await tx
      .select({ category: reports.category })
      .from(reports)
      .where(isOpenOn(caseId));
    return rows.map(({ category }) => category);
  }

  async close(tx: Orm, caseId: string): Promise<void> {
    await tx
      .update(reports)
      .set({ status: 'closed', updatedAt: sql`now()` })
      .where(isOpenOn(caseId));
  }

  async filedBy(orm: Orm, userId: string, caseId?: string): Promise<Report[]> {
    const { id, reporterId, reason, category, status, createdAt } = reports;
    const { targetType, targetId } = cases;
    const rows = await orm
      .select({ id, targetType, targetId, reporterId, reason, category, status, createdAt })
      .from(reports)
      .innerJoin(cases, eq(cases.id, reports.caseId))
      .where(and(eq(reporterId, userId), caseId ? eq(cases.id, caseId) : undefined));
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }

  async latestOn(orm: Orm, caseIds: string[]): Promise<CaseReport[]> {
    const rows = await rowsOf<CaseReport>(
      orm,
      sql`select latest.* from unnest(${idArray(caseIds)}) as wanted, lateral (
          select id, case_id as "caseId", reason, category, status, to_json(created_at) as "createdAt",
            (count(*) filter (where status = 'open') over ())::int as "openReports"
          from reports where case_id = wanted order by updated_at desc limit ${reportsShown}
        ) as latest`,
    );
    return rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() }));
  }
}
