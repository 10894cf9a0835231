import { ownShareSchema, type OwnShare } from '@caravan/schema';
import { useEffect } from 'react';
import { usePreference } from '@/hooks/usePreference';
import { tripsApi } from '@/store/community/tripsApi';

const sharesSchema = ownShareSchema.array();

/** Which of the user's trips are public. With no signal, as last heard. */
export function useOwnShares(): OwnShare[] {
  const fresh = tripsApi.useOwnSharesQuery(undefined).data?.items;
  const [remembered, remember] = usePreference('sharedTrips', sharesSchema);
  useEffect(() => fresh && remember(fresh), [fresh, remember]);
  return fresh ?? remembered ?? [];
}
