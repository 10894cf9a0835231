import type { Caravan } from '@caravan/schema';
import { updateRecord } from '@/store/records';

/** A reading given with a service shows that the caravan has come at least that far. */
export function raiseOdometer({ id, odometerKm }: Caravan, km: number | null): void {
  if (km !== null && km > (odometerKm ?? -1)) updateRecord('caravan', id, { odometerKm: km });
}
