import {
  hidesPerReporter,
  reportsToHide,
  type Decision,
  type Dismissal,
  type Dismissed,
  type Report,
  type ReportInput,
  type User,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { AccountData } from '../../../core/account-data.service';
import { Database, type Orm } from '../../../core/database/database';
import { Refusal } from '../../../core/errors/refusal';
import { Journal, type Note } from '../../../core/journal/journal.service';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { ReportTargets } from '../../pitches/application/report-targets.service';
import { CasesRepository, type CaseRow, type Target } from '../infrastructure/cases.repository';
import { ReportsRepository } from '../infrastructure/reports.repository';

const reportsPerAccount = { name: 'reports', times: 200, perMinutes: 60 };

const noSuchItem = new Refusal(404, {
  en: 'This item is no longer there.',
  de: 'Diesen Beitrag gibt es nicht mehr.',
});
const noSuchReport = new Refusal(404, {
  en: 'There is no such report. Its sender may have deleted their account.',
  de: 'Diese Meldung gibt es nicht. Vielleicht hat die Person ihr Konto gelöscht.',
});
const ownItem = new Refusal(422, {
  en: 'This is yours, so edit or delete it instead of reporting it.',
  de: 'Das ist dein Beitrag. Bearbeite oder lösche ihn, statt ihn zu melden.',
});

@Injectable()
export class ReportsService {
  private readonly noteDecision: Note<Decision>;

  constructor(
    private readonly allowances: AllowancesService,
    private readonly cases: CasesRepository,
    private readonly database: Database,
    private readonly reports: ReportsRepository,
    private readonly targets: ReportTargets,
    accountData: AccountData,
    journal: Journal,
  ) {
    accountData.add({
      export: async (orm, userId) => ({ reports: await reports.filedBy(orm, userId) }),
      // Its reports go with the account, and nothing stays hidden without reports to read.
      erase: async (tx, userId) => this.reconsider(tx, await reports.closeOfAccount(tx, userId)),
    });
    this.noteDecision = journal.keep('decision', (tx, decision) => this.apply(tx, decision));
  }

  async report(reporter: User, input: ReportInput): Promise<Report> {
    await this.allowances.spend(reportsPerAccount, reporter.id);
    return this.database.orm.transaction(async (tx) => {
      const content = await this.contentOf(tx, input);
      if (!content) throw noSuchItem;
      if (content.authorId === reporter.id) throw ownItem;
      const reported = await this.cases.lock(tx, input, content.authorId);
      const { reason, category } = input;
      // What a moderator has hidden needs no second decision.
      const status = reported.status === 'hidden' ? 'closed' : 'open';
      await this.reports.file(
        tx,
        { caseId: reported.id, reporterId: reporter.id, reason, category, status },
        content.updatedAt,
      );
      if (!reported.hidden) {
        const hiding = await this.hideIfAgreed(tx, reported);
        await this.cases.update(tx, reported.id, { status: 'open', ...hiding });
      }

      const [report] = await this.reports.filedBy(tx, reporter.id, reported.id);
      if (!report) throw noSuchItem;
      return report;
    });
  }

  async decide(decision: Decision): Promise<void> {
    await this.database.orm.transaction(async (tx) => {
      if (!(await this.apply(tx, decision))) throw noSuchItem;
      await this.noteDecision(tx, decision, `case:${decision.targetId}`);
    });
  }

  dismissReporter({ reportId }: Dismissal): Promise<Dismissed> {
    return this.database.orm.transaction(async (tx) => {
      const reporterId = await this.reports.reporterOf(tx, reportId);
      if (!reporterId) throw noSuchReport;
      const affected = await this.reports.closeOfPerson(tx, reporterId);
      return { dismissed: affected.length, restored: await this.reconsider(tx, affected) };
    });
  }

  private async hideIfAgreed(tx: Orm, reported: CaseRow): Promise<Partial<CaseRow>> {
    if ((await this.reports.voicesOn(tx, reported.id)).length < reportsToHide) return {};
    await this.reports.lockHiding(tx);
    const voices = (await this.reports.voicesOn(tx, reported.id)).filter(
      ({ hidesToday }) => hidesToday < hidesPerReporter,
    );
    if (voices.length < reportsToHide) return {};
    await this.reports.markHiding(tx, voices);
    return { ...(await this.setHidden(tx, reported, true)), note: '' };
  }

  /** False if the item is gone. */
  private async apply(tx: Orm, decision: Decision): Promise<boolean> {
    const content = await this.contentOf(tx, decision);
    if (!content) return false;
    const decided = await this.cases.lock(tx, decision, content.authorId);
    const hidden = decision.action === 'hide';
    const change = await this.setHidden(tx, decided, hidden);
    await this.reports.close(tx, decided.id);
    const status = hidden ? 'hidden' : 'closed';
    await this.cases.update(tx, decided.id, { ...change, status, note: decision.note });
    return true;
  }

  /** For cases that have lost a report. Gives how many items are visible again. */
  private async reconsider(tx: Orm, affected: CaseRow[]): Promise<number> {
    const restored: CaseRow[] = [];
    for (const one of affected.filter(({ hidden }) => hidden)) {
      const isBacked = (await this.reports.voicesOn(tx, one.id)).length >= reportsToHide;
      // The case of a deleted item stays as it is, since the item is still hidden if it comes back.
      if (isBacked || !(await this.contentOf(tx, one))) continue;
      await this.cases.update(tx, one.id, await this.setHidden(tx, one, false));
      restored.push(one);
    }
    const visible = [...affected.filter(({ hidden }) => !hidden), ...restored].map(({ id }) => id);
    await this.reports.followReports(tx, visible);
    return restored.length;
  }

  /** Gives the change to the case, which is what the item's author is told. */
  private async setHidden(tx: Orm, one: CaseRow, hidden: boolean): Promise<Partial<CaseRow>> {
    await this.targets.setHidden(tx, one.targetType, one.targetId, hidden);
    if (!hidden)
      return one.hidden ? { hidden, categories: [], seen: false, restoredAt: new Date() } : {};
    const open = await this.reports.openCategories(tx, one.id);
    const categories = [...new Set([...one.categories, ...open])];
    return { hidden, categories, seen: false, restoredAt: null };
  }

  private async contentOf(tx: Orm, { targetType, targetId }: Target) {
    return (await this.targets.describe(tx, targetType, [targetId])).get(targetId);
  }
}
