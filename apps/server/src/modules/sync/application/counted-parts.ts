// Moving some of a counted record splits it. These rules hold across the records that result.
import { noteOn, type Fields } from '@caravan/rules';
import { mergeRulesOf, type RecordType } from '@caravan/schema';
import type { Part } from '../infrastructure/merge-state';
import type { AccountDraft } from './account-draft';
import type { Change } from './check-record';
import { amended, isUnseen, withDefaults, type RecordState } from './field-writes';
import type { FreshChange } from './merge-edit';

const partsRemembered = 30;

const massesOf = ({ data, mergeState }: RecordState): Fields => data ?? mergeState.masses ?? {};

function partsSince({ mergeState }: RecordState, { base }: Change): Part[] {
  return (mergeState.parts ?? []).filter(({ sourceAt }) => sourceAt >= (base?.updatedAt ?? ''));
}

export function notePart(draft: AccountDraft, source: RecordState, part: Omit<Part, 'sourceAt'>) {
  const earlier = draft.held(source)?.mergeState.parts ?? [];
  const parts = [...earlier, { ...part, sourceAt: source.updatedAt }].slice(-partsRemembered);
  draft.remember(source, { parts });
}

/** Gives these records, and all that were split from them, at least this mass. */
function raise(draft: AccountDraft, type: RecordType, ids: string[], field: string, kg: number) {
  // A set also visits what is added to it meanwhile.
  const line = new Set(ids);
  for (const id of line) {
    const row = draft.held({ type, id });
    for (const part of row?.mergeState.parts ?? []) line.add(part.id);
    if (row?.data && Number(row.data[field]) < kg)
      draft.put(amended(row, { [field]: kg }, draft.nowMs));
  }
}

/** A new part gets a correction of its source's mass that its device had not seen. */
export function joinSource(draft: AccountDraft, { type, id, deviceId, edit }: FreshChange): void {
  const source = edit.partOf && draft.held({ type, id: edit.partOf.id });
  if (!source) return;
  notePart(draft, source, { id, deviceId });
  for (const field of mergeRulesOf(type).masses ?? []) {
    if (isUnseen(source, field, { deviceId, base: edit.partOf?.base }))
      raise(draft, type, [id], field, Number(massesOf(source)[field]));
  }
}

/** A corrected mass also goes to the parts that its device had not seen split off. */
export function passOnMasses(draft: AccountDraft, source: RecordState, change: FreshChange): void {
  const { type, deviceId, data, edit } = change;
  const unseen = partsSince(source, change).filter((part) => part.deviceId !== deviceId);
  const ids = unseen.map(({ id }) => id);
  for (const field of mergeRulesOf(type).masses ?? []) {
    if (data && field in edit.at) raise(draft, type, ids, field, Number(data[field]));
  }
}

/** Two devices moved the same things. Each counts once, and where it loads the caravan. */
export function dropDoubles(
  draft: AccountDraft,
  source: RecordState,
  change: Change,
  most: number,
) {
  const { type, deviceId } = change;
  const { counter } = mergeRulesOf(type);
  if (!counter || most === 0) return;
  const parts = partsSince(source, change).flatMap((part) => {
    const row = draft.held({ type, id: part.id });
    if (!row?.data || part.deviceId === 'server') return [];
    const data = withDefaults(type, row.data);
    return { row, data, count: Number(data[counter.field]), isOwn: part.deviceId === deviceId };
  });
  const countOf = (isOwn: boolean) =>
    parts.reduce((sum, part) => sum + (part.isOwn === isOwn ? part.count : 0), 0);
  let doubles = Math.min(most, countOf(true), countOf(false));
  const loadOf = ({ data }: { data: Fields }) => Number(counter.isAboard(data));
  for (const { row, data, count } of parts.reverse().sort((a, b) => loadOf(a) - loadOf(b))) {
    if (doubles === 0) return;
    const left = Math.max(0, count - doubles);
    const lowered = amended(row, { [counter.field]: left }, draft.nowMs);
    draft.put(left > 0 ? lowered : { ...lowered, data: null });
    draft.tell(noteOn(source.id, data, { reason: 'overdrawn' }));
    doubles -= count - left;
  }
}
