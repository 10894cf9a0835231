import { planBalance, type BalancePlan } from '@caravan/rules';
import { useMemo, useState } from 'react';
import type { Planner } from './usePlanner';

/** The result of "Balance for me", for as long as the load that it was worked out for stands. */
export function useBalancing({ caravan, items }: Planner) {
  // By stamps, not by identity: a sync that changes nothing must not end the preview.
  const version = useMemo(
    () => [caravan, ...items].map(({ id, updatedAt }) => id + updatedAt).join(),
    [caravan, items],
  );
  const [worked, setWorked] = useState<{ version: string; balance: BalancePlan }>();
  const balance = worked?.version === version ? worked.balance : undefined;
  return {
    balance,
    /** Moves that reach green, to preview on the plan. */
    proposal: balance?.obstacle === null ? balance.options[0] : undefined,
    start: () => {
      const result = planBalance(caravan, items);
      setWorked({ version, balance: result });
      return result;
    },
    cancel: () => setWorked(undefined),
  };
}
