import { planBalance, type BalancePlan } from '@caravan/rules';
import type { Caravan, LoadItem } from '@caravan/schema';
import { useState } from 'react';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { Planner } from './usePlanner';

const nextPaint = () =>
  new Promise<void>((painted) => requestAnimationFrame(() => setTimeout(painted, 0)));

/** By stamps, not by identity: a sync that changes nothing must not end the preview. */
const versionOf = (caravan: Caravan, items: readonly LoadItem[]) =>
  [caravan, ...items].map(({ id, updatedAt }) => id + updatedAt).join();

/** The result of "Balance for me", for as long as the load that it was worked out for stands. */
export function useBalancing({ caravan, items }: Planner) {
  const [worked, setWorked] = useState<{ version: string; balance: BalancePlan }>();
  const [isWorking, setWorking] = useState(false);
  const balance =
    worked && worked.version === versionOf(caravan, items) ? worked.balance : undefined;
  const work = useLatestCallback(() => {
    setWorking(false);
    const result = planBalance(caravan, items);
    setWorked({ version: versionOf(caravan, items), balance: result });
    return result;
  });
  return {
    balance,
    /** Moves that reach green, to preview on the plan. */
    proposal: balance?.obstacle === null ? balance.options[0] : undefined,
    isWorking,
    start: async () => {
      setWorking(true);
      await nextPaint();
      return work();
    },
    cancel: () => setWorked(undefined),
  };
}
