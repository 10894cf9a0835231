import { changesFor, isDone, rearrangement, type Step } from '@caravan/rules';
import { rackCodes, zoneCodes } from '@caravan/schema';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';
import type { Planner } from './usePlanner';

const place = z.enum([...zoneCodes, ...rackCodes, 'car', 'home']);
const worstLast = ['green', 'amber', 'red'] as const;
const keptSchema = z.object({
  promised: z.enum(worstLast),
  steps: z.array(
    z.discriminatedUnion('kind', [
      z.object({
        kind: z.literal('drain'),
        fittingId: z.string(),
        kg: z.number(),
        leftKg: z.number(),
      }),
      z.object({
        kind: z.literal('carry'),
        itemId: z.string(),
        name: z.string(),
        massKg: z.number(),
        qty: z.number(),
        from: place,
        to: place,
        hereBefore: z.number(),
        thereBefore: z.number(),
      }),
    ]),
  ),
});

/** The steps that are still open, and what they lead to; nothing if they can no longer be taken. */
export function progressOf({ caravan, items }: Planner, steps: readonly Step[]) {
  const open = steps.filter((step) => !isDone(caravan, items, step));
  const changes = changesFor(caravan, items, open);
  return changes && { steps, open, rest: rearrangement(caravan, items, changes) };
}

export type Progress = NonNullable<ReturnType<typeof progressOf>>;

/**
 * The steps that the owner has begun, kept on this device. They lapse once they are done, or when
 * the load has changed so that they no longer end as well as they promised.
 */
export function useSteps(planner: Planner) {
  const [kept, store] = usePreference(`steps/${planner.plan.id}`, keptSchema);
  const progress = kept && progressOf(planner, kept.steps);
  const holds =
    progress &&
    progress.open.length > 0 &&
    worstLast.indexOf(progress.rest.after.verdict.status) <= worstLast.indexOf(kept.promised);

  const keep = (next?: Progress) =>
    store(next && { steps: [...next.steps], promised: next.rest.after.verdict.status });

  return {
    begun: holds ? progress : undefined,
    keep,
    /** Makes some of the open steps in the plan, and keeps the list while others remain. */
    take: (of: Progress, taken: readonly Step[]) => {
      const changes = changesFor(planner.caravan, planner.items, taken);
      if (changes) planner.follow(changes);
      keep(taken.length < of.open.length ? of : undefined);
    },
  };
}
