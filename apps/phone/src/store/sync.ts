import type { AppThunk } from '.';
import { failureOf } from '@/api/http';
import { provesDeletionOf } from '@/services/account.service';
import { accountStorage } from '@/services/storage/accountStorage';
import { SyncEngine } from '@/services/sync/syncEngine';
import { SyncSchedule } from '@/services/sync/syncSchedule';
import { syncServer } from '@/services/sync/syncServer';
import { resendDiaryPhotos } from './photos/photoQueue';
import { syncChanged } from './syncSlice';

let active: { engine: SyncEngine; schedule: SyncSchedule; stopping: AbortController } | undefined;
/** Ends the requests of the round that is under way. */
let round = new AbortController();

/** Needs all records loaded. */
export const startSync =
  (onAccountDeleted: () => void): AppThunk =>
  (dispatch, getState) => {
    stopSync();
    const { user } = getState().session;
    const storage = accountStorage();
    const { records, syncState } = storage;
    const stopping = new AbortController();
    let { signal } = stopping;
    const engine = new SyncEngine(
      storage,
      syncServer(() => signal),
      () => dispatch(resendDiaryPhotos(stopping.signal)),
    );
    const report = (status: Parameters<typeof syncChanged>[0] = {}) => {
      if (stopping.signal.aborted) return;
      const { waitingCount: waiting, refused } = records.outbox;
      dispatch(
        syncChanged({ ...status, waiting, refused, hasPulled: syncState.current.hasPulled }),
      );
    };

    // A cursor that the server cannot know starts a full sync, which replaces damaged records.
    const { unreadable } = getState().records;
    if (unreadable !== syncState.current.unreadable) {
      syncState.change({ unreadable, ...(unreadable > 0 && { cursor: 'damaged' }) });
    }

    const schedule = new SyncSchedule(async () => {
      round = new AbortController();
      ({ signal } = round);
      const failure = await engine.sync().then(
        () => null,
        (error: unknown) => {
          if (user && !stopping.signal.aborted && provesDeletionOf(user.id, error))
            onAccountDeleted();
          return failureOf(error);
        },
      );
      // A round that was cut short has shown nothing, and the next is on its way.
      if (signal.aborted) return true;
      report({ failure, hasTried: true });
      return failure === null;
    });
    const unsubscribe = records.subscribe((changed) => {
      if (!changed.some(({ pending }) => pending)) return;
      report();
      schedule.soon();
    });
    stopping.signal.addEventListener('abort', () => {
      unsubscribe();
      schedule.stop();
    });
    active = { engine, schedule, stopping };
    report();
  };

export function stopSync(): void {
  active?.stopping.abort();
  round.abort();
  active = undefined;
}

/** Never rejects: the outcome is in the sync slice. */
export async function syncNow(): Promise<void> {
  await active?.schedule.now();
}

/** Does not wait for a request that may be hanging in a dead spot. Every request can be repeated. */
export function syncAfresh(): Promise<void> {
  round.abort();
  return syncNow();
}

export function retrySync(): Promise<void> {
  active?.engine.retryRefused();
  return syncAfresh();
}

export function setSyncPolling(isPolling: boolean): void {
  active?.schedule.setPolling(isPolling);
}
