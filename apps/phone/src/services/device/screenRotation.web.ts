import { useSyncExternalStore } from 'react';

function subscribe(onChange: () => void): () => void {
  screen.orientation.addEventListener('change', onChange);
  return () => screen.orientation.removeEventListener('change', onChange);
}

export function useScreenRotation(): number {
  return useSyncExternalStore(subscribe, () => screen.orientation.angle);
}
