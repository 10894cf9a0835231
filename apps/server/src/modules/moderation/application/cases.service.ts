import {
  idField,
  targetTypes,
  type ModerationCase,
  type Notice,
  type NoticesQuery,
  type Page,
  type QueueQuery,
  type ReportedContent,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../../core/database/database';
import { cursorInstant, pageOf, readCursor } from '../../../core/http/paging';
import { ReportTargets } from '../../pitches/application/report-targets.service';
import { CasesRepository, type CaseKey, type CaseRow } from '../infrastructure/cases.repository';
import { ReportsRepository } from '../infrastructure/reports.repository';

const pageSize = 50;
const caseKeySchema = z.tuple([cursorInstant, idField]);
const keyOf = ({ updatedAt, id }: CaseRow): CaseKey => [updatedAt.toISOString(), id];

type DescribedCase = CaseRow & { content: ReportedContent };

/** Cases as moderators see them in their queue, and as authors see them in notices. */
@Injectable()
export class CasesService {
  constructor(
    private readonly cases: CasesRepository,
    private readonly database: Database,
    private readonly reports: ReportsRepository,
    private readonly targets: ReportTargets,
  ) {}

  async queue({ status, cursor }: QueueQuery): Promise<Page<ModerationCase>> {
    const page = await this.page(cursor, (limit, after) =>
      this.cases.inQueue(status, limit, after),
    );
    const latest = await this.reports.latestOn(
      this.database.orm,
      page.items.map(({ id }) => id),
    );
    const items = page.items.map(
      ({ id, targetType, targetId, hidden, content, note, updatedAt }) => {
        const reports = latest.filter(({ caseId }) => caseId === id);
        return {
          targetType,
          targetId,
          hidden,
          content,
          note,
          updatedAt: updatedAt.toISOString(),
          openReports: reports[0]?.openReports ?? 0,
          reports: reports.map(({ caseId, openReports, ...report }) => report),
        };
      },
    );
    return { ...page, items };
  }

  async notices(author: User, { cursor, include }: NoticesQuery): Promise<Page<Notice>> {
    const page = await this.page(cursor, (limit, after) =>
      this.cases.toTell(author.id, include === 'restored', limit, after),
    );
    const items = page.items.map(
      ({
        id,
        targetType,
        targetId,
        content,
        status,
        categories,
        note,
        seen,
        updatedAt,
        restoredAt,
      }): Notice => ({
        id,
        targetType,
        targetId,
        categories,
        note,
        seen,
        title: content.title,
        pitchId: content.pitchId,
        hiddenBy: status === 'hidden' ? 'moderator' : 'reports',
        hiddenAt: (restoredAt ?? updatedAt).toISOString(),
        restoredAt: restoredAt?.toISOString() ?? null,
      }),
    );
    return { ...page, items };
  }

  markSeen(author: User, id: string): Promise<void> {
    return this.cases.markSeen(id, author.id);
  }

  /** Passes over cases whose item its author has since deleted. */
  private async page(
    cursor: string | undefined,
    fetch: (limit: number, after?: CaseKey) => Promise<CaseRow[]>,
  ): Promise<Page<DescribedCase>> {
    const found: DescribedCase[] = [];
    let after = readCursor(cursor, caseKeySchema);
    do {
      const rows = await fetch(pageSize + 1, after);
      found.push(...(await this.describe(rows)));
      const last = rows[pageSize];
      after = last && keyOf(last);
    } while (after && found.length <= pageSize);
    return pageOf(found, pageSize, keyOf);
  }

  private async describe(rows: CaseRow[]): Promise<DescribedCase[]> {
    const contents = new Map<CaseRow, ReportedContent | undefined>();
    for (const type of targetTypes) {
      const ofType = rows.filter(({ targetType }) => targetType === type);
      if (ofType.length === 0) continue;
      const ids = ofType.map(({ targetId }) => targetId);
      const described = await this.targets.describe(this.database.orm, type, ids);
      for (const row of ofType) contents.set(row, described.get(row.targetId));
    }
    const gone = rows.filter((row) => !contents.get(row)).map(({ id }) => id);
    if (gone.length > 0) await this.cases.closeUnlessHidden(gone);
    return rows.flatMap((row) => {
      const content = contents.get(row);
      return content ? [{ ...row, content }] : [];
    });
  }
}
