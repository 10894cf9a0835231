import { planBalance, type BalancePlan } from '@caravan/rules';
import { useMemo, useState } from 'react';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { Planner } from './usePlanner';

const nextPaint = () =>
  new Promise<void>((painted) => requestAnimationFrame(() => setTimeout(painted, 0)));

/** The result of "Balance for me", for as long as the load that it was worked out for stands. */
export function useBalancing({ caravan, items }: Planner) {
  // By stamps, not by identity: a sync that changes nothing must not end the preview.
  const version = useMemo(
    () => [caravan, ...items].map(({ id, updatedAt }) => id + updatedAt).join(),
    [caravan, items],
  );
  const [worked, setWorked] = useState<{ version: string; balance: BalancePlan }>();
  const [isWorking, setWorking] = useState(false);
  const balance = worked?.version === version ? worked.balance : undefined;
  const work = useLatestCallback(() => {
    setWorking(false);
    const result = planBalance(caravan, items);
    setWorked({ version, balance: result });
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
