import {
  reportsToHide,
  type Decision,
  type Report,
  type ReportedContent,
  type ReportInput,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { AccountData } from '../../../core/account-data.service';
import { Database, type Orm } from '../../../core/database/database';
import { Refusal } from '../../../core/errors/refusal';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { ReportTargets } from '../../pitches/application/report-targets.service';
import { CasesRepository, type Target } from '../infrastructure/cases.repository';
import { ReportsRepository } from '../infrastructure/reports.repository';

const reportsPerAccount = { name: 'reports', times: 200, perMinutes: 60 };

const noSuchItem = new Refusal(404, {
  en: 'This item is no longer there.',
  de: 'Diesen Beitrag gibt es nicht mehr.',
});
const ownItem = new Refusal(422, {
  en: 'This is yours, so edit or delete it instead of reporting it.',
  de: 'Das ist dein Beitrag. Bearbeite oder lösche ihn, statt ihn zu melden.',
});

@Injectable()
export class ReportsService {
  constructor(
    private readonly allowances: AllowancesService,
    private readonly cases: CasesRepository,
    private readonly database: Database,
    private readonly reports: ReportsRepository,
    private readonly targets: ReportTargets,
    accountData: AccountData,
  ) {
    accountData.add({
      export: async (orm, userId) => ({ reports: await reports.filedBy(orm, userId) }),
    });
  }

  async report(reporter: User, input: ReportInput): Promise<Report> {
    await this.allowances.spend(reportsPerAccount, reporter.id);
    return this.database.orm.transaction(async (tx) => {
      const content = await this.contentOf(tx, input);
      if (content.authorId === reporter.id) throw ownItem;
      const { id: caseId, hidden, status } = await this.cases.lock(tx, input, content.authorId);
      const { reason, category } = input;
      await this.reports.file(
        tx,
        // What a moderator has hidden needs no second decision.
        {
          caseId,
          reporterId: reporter.id,
          reason,
          category,
          status: status === 'hidden' ? 'closed' : 'open',
        },
        content.updatedAt,
      );

      const open = await this.reports.openCategories(tx, caseId);
      const hidesNow = !hidden && open.length >= reportsToHide;
      if (hidesNow) await this.targets.setHidden(tx, input.targetType, input.targetId, true);
      if (open.length > 0 && !hidden) {
        await this.cases.update(tx, caseId, {
          status: 'open',
          ...(hidesNow && { hidden: true, categories: [...new Set(open)], note: '', seen: false }),
        });
      }

      const [report] = await this.reports.filedBy(tx, reporter.id, caseId);
      if (!report) throw noSuchItem;
      return report;
    });
  }

  async decide(decision: Decision): Promise<void> {
    const hidden = decision.action === 'hide';
    await this.database.orm.transaction(async (tx) => {
      const { authorId } = await this.contentOf(tx, decision);
      const { id, categories } = await this.cases.lock(tx, decision, authorId);
      const open = await this.reports.openCategories(tx, id);
      await this.targets.setHidden(tx, decision.targetType, decision.targetId, hidden);
      await this.reports.close(tx, id);
      await this.cases.update(tx, id, {
        status: hidden ? 'hidden' : 'closed',
        hidden,
        categories: hidden ? [...new Set([...categories, ...open])] : [],
        note: decision.note,
        seen: false,
      });
    });
  }

  private async contentOf(tx: Orm, { targetType, targetId }: Target): Promise<ReportedContent> {
    const content = (await this.targets.describe(tx, targetType, [targetId])).get(targetId);
    if (!content) throw noSuchItem;
    return content;
  }
}
