import { ownShareSchema, type OwnShare } from '@caravan/schema';
import { useEffect } from 'react';
import { usePreference } from '@/hooks/usePreference';
import { useAppSelector } from '@/store';
import { tripsApi } from '@/store/community/tripsApi';

const sharesSchema = ownShareSchema.array();

/** Which of the user's trips are public. With no signal, as last heard. */
export function useOwnShares(): OwnShare[] {
  const [remembered, remember] = usePreference('sharedTrips', sharesSchema);
  // Asks again once edits have arrived, since they can outdate a shared trip.
  const skip = useAppSelector(({ sync }) => sync.waiting > 0 && !!remembered?.length);
  const { fresh } = tripsApi.useOwnSharesQuery(undefined, {
    skip,
    selectFromResult: ({ data }) => ({ fresh: data?.items }),
  });
  useEffect(() => fresh && remember(fresh), [fresh, remember]);
  return fresh ?? remembered ?? [];
}
