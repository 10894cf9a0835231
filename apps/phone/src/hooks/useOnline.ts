import { useSyncExternalStore } from 'react';
import { watchConnection } from '@/services/device/network.service';

// Shared, so that a screen which opens with no signal is not first drawn as if there were one.
let online = true;

const watch = (onChange: () => void) =>
  watchConnection((connected) => {
    online = connected;
    onChange();
  });

export const useOnline = (): boolean => useSyncExternalStore(watch, () => online);
