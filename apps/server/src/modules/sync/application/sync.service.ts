import { isSame, pickFields } from '@caravan/rules';
import {
  syncLimits,
  type Language,
  type PullReply,
  type PushReply,
  type PushRequest,
  type PushResult,
} from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { HistoryRepository, type Cursor } from '../infrastructure/history.repository';
import { toSynced } from './account-draft';
import { checkRecord, refuse, type CheckedRecord } from './check-record';
import { fromTheTop, readCursor, writeCursor } from './cursor';
import { withDefaults, type RecordState } from './field-writes';
import { RecordWriter, type Written } from './record-writer.service';

const pushesPerAccount = { name: 'pushes per account', times: 1200, perMinutes: 1 };

const mostMegabytes = syncLimits.bytesPerAccount / 2 ** 20;
const accountFull = {
  en: `Your account is full (${mostMegabytes} MB). Delete old trips or routes to make room.`,
  de: `Dein Konto ist voll (${mostMegabytes} MB). Lösche alte Reisen oder Routen, um Platz zu schaffen.`,
};

function holds({ type, data }: RecordState, pushed: CheckedRecord): boolean {
  if (!data || !pushed.data || data === pushed.data) return data === pushed.data;
  return isSame(pickFields(withDefaults(type, data), Object.keys(pushed.data)), pushed.data);
}

function resultFor(record: CheckedRecord, written: Written, language: Language): PushResult {
  const winner = written.draft.held(record);
  if (!winner || written.withoutRoom.has(record)) return refuse(record, accountFull[language]);
  const status = holds(winner, record) ? 'accepted' : 'superseded';
  return { type: record.type, id: record.id, status, record: toSynced(winner) };
}

/** A device that was up to date, and learns of every change from the reply, need not pull them. */
function cursorAfter({ position }: Cursor, pushed: CheckedRecord[], written: Written): Cursor {
  const { before, after, draft } = written;
  const answered = new Set(pushed.map(({ type, id }) => type + id));
  const knowsAll =
    position === before.version &&
    written.withoutRoom.size === 0 &&
    draft.changedRows.every(({ type, id }) => answered.has(type + id));
  return { position: knowsAll ? after.version : position, seen: after };
}

@Injectable()
export class SyncService {
  constructor(
    private readonly writer: RecordWriter,
    private readonly history: HistoryRepository,
    private readonly allowances: AllowancesService,
  ) {}

  async push(ownerId: string, request: PushRequest, language: Language): Promise<PushReply> {
    await this.allowances.spend(pushesPerAccount, ownerId);
    const checked = request.records.map((pushed) => checkRecord(pushed, language));
    const valid = checked.filter((record): record is CheckedRecord => !('status' in record));
    const since = readCursor(request.since);

    return this.writer.inTurn(ownerId, async (transaction) => {
      const isKnown = since && (await this.history.knows(transaction, ownerId, since.seen));
      const written = await this.writer.write(transaction, ownerId, request.deviceId, valid);
      return {
        results: checked.map((record) =>
          'status' in record ? record : resultFor(record, written, language),
        ),
        // An unknown cursor stays as it is, for the next pull to notice.
        cursor: isKnown ? writeCursor(cursorAfter(since, valid, written)) : (request.since ?? ''),
      };
    });
  }

  async pull(ownerId: string, sinceText: string | undefined): Promise<PullReply> {
    const since = readCursor(sinceText);
    const asked = since && (await this.history.pageAfter(ownerId, since));
    const page = asked?.isKnown ? asked : await this.history.pageAfter(ownerId, fromTheTop);
    const position = page.lastVersion ?? page.head.version;
    return {
      records: page.records,
      cursor: writeCursor({ position, seen: page.head }),
      more: position < page.head.version,
      restarted: page !== asked,
    };
  }
}
