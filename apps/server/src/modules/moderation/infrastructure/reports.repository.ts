import type { ModerationCase, Report, ReportCategory } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Orm } from '../../../core/database/database';
import { isSamePerson } from '../../../core/database/mailboxes';
import { idArray } from '../../../core/database/statements';
import type { CaseRow } from './cases.repository';
import { moderationCases as cases, reports } from './moderation.table';

type NewReport = Pick<
  typeof reports.$inferSelect,
  'caseId' | 'reporterId' | 'reason' | 'category' | 'status'
>;
export type CaseReport = ModerationCase['reports'][number] & {
  caseId: string;
  openReports: number;
};
interface Voice {
  reportId: string;
  /** How many items this person's reports have helped to hide in the last 24 hours. */
  hidesToday: number;
}

const reportsShown = 20;
const isOpenOn = (caseId: string) => and(eq(reports.caseId, caseId), eq(reports.status, 'open'));

@Injectable()
export class ReportsRepository {
  /** It is a repeat if the person's report was closed, and the item has not changed since. */
  async file(tx: Orm, report: NewReport, itemChangedAt: string): Promise<void> {
    const { caseId, reporterId, reason, category, status } = report;
    const isRepeat = sql<boolean>`exists (select from reports as earlier
      where earlier.case_id = ${caseId} and ${isSamePerson(sql`earlier.reporter_id`, reporterId)}
        and (earlier.status = 'closed' or earlier.is_repeat)
        and earlier.updated_at >= ${itemChangedAt}::timestamptz)`;
    await tx
      .insert(reports)
      .values({ ...report, isRepeat })
      .onConflictDoUpdate({
        target: [reports.caseId, reports.reporterId],
        set: { reason, category, status, isRepeat, updatedAt: sql`now()` },
      });
  }

  /** One entry for each person whose open report counts towards hiding the item. */
  voicesOn(tx: Orm, caseId: string): Promise<Voice[]> {
    return rowsOf(
      tx,
      sql`select distinct on (mailbox) reports.id as "reportId",
          (select count(*)::int from reports as other where other.hid_at > now() - interval '1 day'
            and ${isSamePerson(sql`other.reporter_id`, sql`reports.reporter_id`)}) as "hidesToday"
        from reports join users on users.id = reporter_id
        where case_id = ${caseId} and status = 'open' and not is_repeat`,
    );
  }

  /** Items are hidden one at a time, or reports sent at once could pass a person's limit. */
  async lockHiding(tx: Orm): Promise<void> {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('hiding'))`);
  }

  async markHiding(tx: Orm, voices: Voice[]): Promise<void> {
    const ids = voices.map(({ reportId }) => reportId);
    await tx
      .update(reports)
      .set({ hidAt: sql`now()` })
      .where(inArray(reports.id, ids));
  }

  async reporterOf(tx: Orm, reportId: string): Promise<string | undefined> {
    return (await tx.select().from(reports).where(eq(reports.id, reportId)))[0]?.reporterId;
  }

  /** Closes the open reports that match, and gives their cases, which it locks first. */
  private async closeWhere(tx: Orm, which: SQL): Promise<CaseRow[]> {
    const isWanted = and(which, eq(reports.status, 'open'));
    const locked = await tx
      .select()
      .from(cases)
      .where(inArray(cases.id, tx.select({ id: reports.caseId }).from(reports).where(isWanted)))
      .orderBy(cases.id)
      .for('no key update');
    const ids = locked.map(({ id }) => id);
    await tx
      .update(reports)
      .set({ status: 'closed', updatedAt: sql`now()` })
      .where(and(isWanted, sql`${reports.caseId} = any(${idArray(ids)})`));
    return locked;
  }

  /** Each of these cases is open if, and only if, it has an open report. */
  async followReports(tx: Orm, caseIds: string[]): Promise<void> {
    await tx.execute(sql`update moderation_cases set updated_at = now(),
      status = case when exists (select from reports
        where case_id = moderation_cases.id and reports.status = 'open') then 'open' else 'closed' end
      where id = any(${idArray(caseIds)})`);
  }

  closeOfAccount(tx: Orm, userId: string): Promise<CaseRow[]> {
    return this.closeWhere(tx, eq(reports.reporterId, userId));
  }

  closeOfPerson(tx: Orm, userId: string): Promise<CaseRow[]> {
    return this.closeWhere(tx, isSamePerson(sql`${reports.reporterId}`, userId));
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
      sql`with latest as (
          select shown.* from unnest(${idArray(caseIds)}) as wanted, lateral (
            select * from reports where case_id = wanted
            order by updated_at desc limit ${reportsShown}) as shown
        ), senders as materialized (
          select reporter_id, (select count(distinct case_id)::int from reports where status = 'open'
            and ${isSamePerson(sql`reporter_id`, sql`latest.reporter_id`)}) as "openByReporter"
          from latest group by reporter_id
        )
        select id, case_id as "caseId", reason, category, status, "openByReporter",
          to_json(created_at) as "createdAt",
          (select count(distinct mailbox)::int from reports join users on users.id = reporter_id
            where case_id = latest.case_id and status = 'open') as "openReports"
        from latest join senders using (reporter_id) order by updated_at desc`,
    );
    return rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() }));
  }
}
