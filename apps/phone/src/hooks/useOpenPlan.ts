import { idField } from '@caravan/schema';
import { usePreference } from './usePreference';
import { useChildRecords } from './useRecords';

/** A caravan's plans, and the one that is open on this device. None until something is packed. */
export function useOpenPlan(caravanId: string) {
  const plans = useChildRecords('loadPlan', caravanId);
  const [openId, open] = usePreference(`openPlan/${caravanId}`, idField);
  return { plans, openPlan: plans.find(({ id }) => id === openId) ?? plans[0], open };
}
