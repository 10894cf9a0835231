import type { Revision } from '@caravan/schema';

/** A stamp may lead the server's clock by this much. A later one counts as "now". */
const mostLeadMs = 5 * 60_000;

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

/** Stamps are in UTC. */
export function isNewer(one: Revision, other: Revision): boolean {
  return one.updatedAt === other.updatedAt
    ? one.deviceId > other.deviceId
    : one.updatedAt > other.updatedAt;
}
