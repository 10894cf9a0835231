import { switchTypes, type RecordType, type Revision } from '@caravan/schema';

/** A stamp may lead the server's clock by this much. A later one counts as "now". */
const mostLeadMs = 5 * 60_000;

export interface Contender extends Revision {
  deleted: boolean;
}

export interface Change extends Contender {
  type: RecordType;
  /** What the device had when it made the change. Undefined if it does not say. */
  base?: Revision | null | undefined;
}

export interface Verdict {
  changeWins: boolean;
  /** Neither side knew of the other, so the loser is somebody's work that nobody replaced. */
  isContested: boolean;
}

/** A device's stamp for an edit: later than the one before, whatever its clock says. */
export function stampAfter(previous: string | undefined, nowMs: number): string {
  return new Date(previous ? Math.max(nowMs, Date.parse(previous) + 1) : nowMs).toISOString();
}

/** The stamp in UTC, kept from a future in which it would beat every honest edit. */
export function boundStamp(stamp: string, nowMs: number): string {
  const claimedMs = Date.parse(stamp);
  return new Date(claimedMs > nowMs + mostLeadMs ? nowMs : Math.max(claimedMs, 0)).toISOString();
}

export function isSameRevision(one: Revision, other: Revision): boolean {
  return one.updatedAt === other.updatedAt && one.deviceId === other.deviceId;
}

function isNewer(one: Revision, other: Revision): boolean {
  return one.updatedAt === other.updatedAt
    ? one.deviceId > other.deviceId
    : one.updatedAt > other.updatedAt;
}

/**
 * A change made in sight of the held record replaces it. Of two made apart, a deletion wins, so
 * that a stale device brings nothing back; otherwise the newest does. Stamps are in UTC.
 */
export function whoWins(held: Contender, change: Change): Verdict {
  const { base } = change;
  const isOwn = held.deviceId === change.deviceId;
  if (base === undefined) return { changeWins: isNewer(change, held), isContested: !isOwn };
  if (isOwn || (base && isSameRevision(base, held)))
    return { changeWins: true, isContested: false };

  // The device has seen something later than the server holds only after a restore.
  const isAhead = base !== null && base.updatedAt > held.updatedAt;
  const deletionDecides = held.deleted !== change.deleted && !switchTypes.includes(change.type);
  return {
    changeWins: isAhead || (deletionDecides ? change.deleted : isNewer(change, held)),
    isContested: true,
  };
}
