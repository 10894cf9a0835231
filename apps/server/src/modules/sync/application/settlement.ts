import { boundStamp, isSame, noteOn, stampAfter, type Fields } from '@caravan/rules';
import { parentTypes } from '@caravan/schema';
import { v7 as newId } from 'uuid';
import type { RecordRow } from '../infrastructure/records.repository';
import type { AccountDraft, RecordKey } from './account-draft';
import type { Change, CheckedRecord, Outcome } from './check-record';
import { dropDoubles, joinSource, notePart, passOnMasses } from './counted-parts';
import type { RecordState } from './field-writes';
import { rescue, versionOf } from './kept-writing';
import { freshPart, mergeEdit, replacement, type FreshChange } from './merge-edit';
import { mergeByStamp, withInferredEdit } from './merge-whole';

/** Merges one push into the draft of its account. */
export class Settlement {
  /** The trip of each entry whose deletion overruled another device's writing. */
  private readonly overruledEntries = new Map<string, string>();
  /** Parents deleted by a device that has also deleted all that it knew of in them. */
  private readonly emptied = new Map<string, Fields>();
  private readonly now: string;

  constructor(
    private readonly draft: AccountDraft,
    private readonly deviceId: string,
  ) {
    this.now = new Date(draft.nowMs).toISOString();
  }

  settle(record: CheckedRecord): void {
    const { draft, deviceId } = this;
    const held = draft.held(record);
    const sentAt = new Date(record.updatedAt).toISOString();
    const change = { deviceId, ...record, updatedAt: boundStamp(sentAt, draft.nowMs) };
    if (record.base === undefined) {
      if (!held) draft.put({ ...change, mergeState: {} });
      else if (held.updatedAt !== change.updatedAt || !isSame(held.data, change.data))
        this.apply(held, mergeByStamp(held, change));
    } else if (!draft.hasHeard(record, deviceId, sentAt)) {
      this.settleEdit(held, change, sentAt);
    }
    this.followDeletedParent(change, change);
  }

  /** Deletes or rescues the record if its parent, as far as the draft knows it, is deleted. */
  followDeletedParent(record: RecordKey, arrival?: Change): void {
    const row = this.draft.held(record);
    const parent = row?.data && this.draft.parentOf(row.type, row.data);
    if (!row || parent?.data !== null) return;

    const emptied = this.emptied.get(parent.id);
    const isLate = arrival?.base !== undefined && parent.deviceId !== this.deviceId;
    if ((emptied ?? isLate) && rescue(this.draft, row, emptied ?? arrival?.parent)) return;
    const updatedAt = stampAfter(row.updatedAt, Date.parse(parent.updatedAt));
    this.put({ ...row, data: null, updatedAt, deviceId: parent.deviceId, mergeState: {} });
  }

  private settleEdit(held: RecordRow | undefined, change: Change, sentAt: string): void {
    const { draft } = this;
    const { edit } = change;
    if (!edit) {
      if (!held) draft.put({ ...change, mergeState: {} });
      else this.merge(held, withInferredEdit(held, change));
      draft.noteHeard(change, this.deviceId, sentAt);
      return;
    }
    const { fresh, applied } = freshPart(held, { ...change, edit }, this.now);
    if (held?.data && parentTypes.has(held.type) && !change.data)
      this.emptied.set(held.id, held.data);
    if (held) {
      this.merge(held, fresh);
    } else {
      draft.put(replacement(held, fresh));
      joinSource(draft, fresh);
    }
    draft.noteHeard(change, this.deviceId, sentAt, applied);
  }

  private merge(held: RecordRow, change: FreshChange): void {
    const { draft } = this;
    // A device has seen something later than the server holds only after a restore.
    const outcome: Outcome =
      (change.base?.updatedAt ?? '') > held.updatedAt
        ? { next: replacement(held, change), loser: held }
        : mergeEdit(held, change);
    this.apply(held, outcome, change);
    passOnMasses(draft, held, change);
    dropDoubles(draft, held, change, outcome.shortfall ?? 0);
    for (const data of outcome.parts ?? []) {
      const part = { type: held.type, id: newId(), data };
      draft.add(part);
      notePart(draft, held, { id: part.id, deviceId: 'server' });
      this.followDeletedParent(part, change);
    }
    for (const finding of outcome.findings ?? [])
      draft.tell(noteOn(held.id, change.data ?? {}, finding));
  }

  private apply(held: RecordRow, { next, loser }: Outcome, arrival?: Change): void {
    if (next) this.put(next);
    if (held.type !== 'diaryEntry' || !loser?.data) return;
    if (isSame(loser.data, (next ?? held).data)) return;
    if (next?.data === null && held.parentId) this.overruledEntries.set(held.id, held.parentId);
    const version = versionOf(loser);
    this.draft.add(version);
    this.followDeletedParent(version, arrival);
  }

  /** The version that lost to a deletion can be restored, and then needs its route. */
  private put(next: RecordState): void {
    const held = this.draft.held(next);
    const isLostRoute = held?.type === 'routePart' && next.data === null;
    const tripId = isLostRoute && this.overruledEntries.get(held.parentId ?? '');
    this.draft.put(next);
    if (!tripId) return;
    const kept = { type: 'keptRoutePart' as const, id: held.id, data: { ...held.data, tripId } };
    this.draft.add(kept);
    this.followDeletedParent(kept);
  }
}
