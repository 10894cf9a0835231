import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/store';
import { communityApi } from '@/store/community/communityApi';
import { deviceApi, readOnce } from '@/store/community/deviceApi';
import { areasApi } from '@/store/community/keptAreas';
import { selectSavedIds } from '@/store/community/savedPitches';
import { trustApi } from '@/store/community/trustApi';
import { resumePhotos, uploadPhoto } from '@/store/photos/photoQueue';
import { failuresForgotten, selectNextUpload } from '@/store/photos/photosSlice';
import { useInForeground } from './useInForeground';
import { useOnline } from './useOnline';

const retryDelayMs = (failures: number) => Math.min(1000 * (2 ** failures - 1), 60_000);

const copyRetryMs = 15_000;

/** Keeps every saved pitch on the device, and knows which photos are there and whose words to leave out. */
function usePitchCacheUpkeep(recordsLoaded: boolean): void {
  const [open, { isUninitialized, isLoading }] = deviceApi.useOpenPitchCacheMutation();
  useEffect(() => {
    if (recordsLoaded) void open(undefined);
  }, [open, recordsLoaded]);

  const skip = isUninitialized || isLoading;
  const ids = useAppSelector(selectSavedIds);
  const { isError } = deviceApi.endpoints.missingPages.useQueryState(ids);
  deviceApi.endpoints.missingPages.useQuerySubscription(ids, {
    skip: skip || ids.length === 0,
    pollingInterval: isError ? copyRetryMs : 0,
  });
  areasApi.endpoints.keptAreas.useQuerySubscription(undefined, { ...readOnce, skip });
  trustApi.endpoints.blocks.useInfiniteQuerySubscription(undefined, { skip });
}

/** Runs the photo queue, one upload at a time, and refreshes what is on screen on reconnecting. */
export function useCommunityUpkeep(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const inForeground = useInForeground();
  const recordsLoaded = useAppSelector((state) => state.records.allLoaded);
  const key = useAppSelector((state) => selectNextUpload(state)?.key);
  const failures = useAppSelector((state) => selectNextUpload(state)?.failures ?? 0);
  usePitchCacheUpkeep(recordsLoaded);

  useEffect(() => {
    if (!recordsLoaded) return undefined;
    const stop = new AbortController();
    // The queue stays on the device, and is read again at the next start.
    dispatch(resumePhotos(stop.signal)).catch(() => undefined);
    return () => stop.abort();
  }, [dispatch, recordsLoaded]);

  useEffect(() => {
    const { onOnline, onOffline } = communityApi.internalActions;
    dispatch(online ? onOnline() : onOffline());
  }, [dispatch, online]);

  useEffect(() => {
    if (online && inForeground) dispatch(failuresForgotten());
  }, [dispatch, online, inForeground]);

  useEffect(() => {
    if (key === undefined || !online) return undefined;
    const stop = new AbortController();
    const timer = setTimeout(
      () => void dispatch(uploadPhoto(key, stop.signal)),
      retryDelayMs(failures),
    );
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [dispatch, key, failures, online]);
}
