import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { leaveDeletedAccount } from '@/store/session';
import { setSyncPolling, startSync, stopSync, syncAfresh } from '@/store/sync';
import { useInForeground } from './useInForeground';
import { useOnline } from './useOnline';

/** Keeps the open account in step with the server. */
export function useSync(): void {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(
    (state) => state.session.phase === 'signedIn' && state.records.allLoaded,
  );
  const online = useOnline();
  const inForeground = useInForeground();

  useEffect(() => {
    if (!isReady) return undefined;
    dispatch(startSync(() => void dispatch(leaveDeletedAccount())));
    return stopSync;
  }, [dispatch, isReady]);

  // Also on leaving the foreground, which is the last chance to send the latest edits.
  useEffect(() => {
    setSyncPolling(inForeground);
    void syncAfresh();
  }, [isReady, online, inForeground]);
}
