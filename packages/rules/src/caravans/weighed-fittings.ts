// Only the owner knows whether a fitting changed before or after a weighing.
import type { Fitting, WeighedLoad, Weighing } from '@caravan/schema';
import { isSame } from '../sync/values';

export const weighedFields = ['massKg', 'usual', 'spot', 'xMm', 'yMm'] as const;

type Fitted = Pick<Fitting, 'kind' | 'name' | (typeof weighedFields)[number]>;
export type ListedFitting = Fitted & { id: string };
export type Weighed = Pick<Weighing, 'load' | 'fittingsSeen'>;

/** A fitting that one device changed, added or (null) removed while another weighed. */
interface UnseenChange {
  id: string;
  name: string;
  fitting: Fitted | null;
  /** The weighed load, if the change came first. */
  load: WeighedLoad;
}

/** The load as it really was, had this fitting been like this at the time, or (null) not there. */
export function withFittingWeighed(
  load: WeighedLoad,
  id: string,
  fitting: Fitted | null,
  usualBefore?: number,
): WeighedLoad {
  const before = load.fittings.find((other) => other.id === id);
  const others = load.fittings.filter((other) => other !== before);
  if (!fitting) return { ...load, fittings: others };
  const { kind, massKg, spot, xMm, yMm, usual } = fitting;
  // A level that the weighed plan had set for itself stands.
  const amount = before && before.amount !== usualBefore ? before.amount : usual;
  const cargoKg = before?.cargoKg ?? 0;
  return { ...load, fittings: [...others, { id, kind, massKg, spot, xMm, yMm, amount, cargoKg }] };
}

const withId = <One extends { id: string }>(all: readonly One[], id: string) =>
  all.find((one) => one.id === id);

function unseenChange(
  { load, fittingsSeen }: Weighed,
  id: string,
  fitting: Fitted | null,
): UnseenChange | undefined {
  if (!fittingsSeen) return undefined;
  const seen = withId(fittingsSeen, id);
  if (weighedFields.every((field) => seen?.[field] === fitting?.[field])) return undefined;
  const changed = withFittingWeighed(load, id, fitting, seen?.usual);
  if (isSame(withId(changed.fittings, id), withId(load.fittings, id))) return undefined;
  return { id, name: (fitting ?? seen)?.name ?? '', fitting, load: changed };
}

/** What the owner has yet to be asked, given the caravan's fittings of today. */
export function unseenChanges(
  weighing: Weighed,
  fittings: readonly ListedFitting[],
): UnseenChange[] {
  const ids = new Set([...(weighing.fittingsSeen ?? []), ...fittings].map(({ id }) => id));
  return [...ids].flatMap((id) => unseenChange(weighing, id, withId(fittings, id) ?? null) ?? []);
}

export const asSeen = ({ id, name, massKg, usual, spot, xMm, yMm }: ListedFitting) => ({
  id,
  name,
  massKg,
  usual,
  spot,
  xMm,
  yMm,
});

function seenWith({ fittingsSeen = [] }: Weighed, id: string, fitting: Fitted | null) {
  const seen = new Map(fittingsSeen.map((one) => [one.id, one]));
  if (fitting) seen.set(id, asSeen({ ...fitting, id }));
  else seen.delete(id);
  return [...seen.values()];
}

/** `fittingsSeen` after a change in sight of the weighing. An open question stays open. */
export function seenAfter(
  weighing: Weighed,
  id: string,
  before: Fitted | null,
  after: Fitted | null,
) {
  const isFollowed = weighing.fittingsSeen && !unseenChange(weighing, id, before);
  return isFollowed ? seenWith(weighing, id, after) : weighing.fittingsSeen;
}

export const withAnswer = (
  weighing: Weighed,
  change: UnseenChange,
  cameFirst: boolean,
): Weighed => ({
  load: cameFirst ? change.load : weighing.load,
  fittingsSeen: seenWith(weighing, change.id, change.fitting),
});
