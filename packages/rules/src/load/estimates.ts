import type { Caravan } from '@caravan/schema';

/** Whether the tongue load is worked out from guesses that no weighing has corrected. */
export const isTongueEstimated = ({
  estimates,
  measurement,
}: Pick<Caravan, 'estimates' | 'measurement'>): boolean =>
  estimates.includes('emptyTongueKg') || (estimates.includes('axleToCouplingMm') && !measurement);

/** Whether the limit may be wrong: the car's is a guess, or the coupling's is one and binds. */
export function isLimitAssumed(
  caravan: Pick<Caravan, 'estimates' | 'carMaxTongueKg' | 'couplingMaxTongueKg'>,
): boolean {
  const { estimates, carMaxTongueKg, couplingMaxTongueKg } = caravan;
  return (
    estimates.includes('carMaxTongueKg') ||
    (estimates.includes('couplingMaxTongueKg') && couplingMaxTongueKg < carMaxTongueKg)
  );
}
