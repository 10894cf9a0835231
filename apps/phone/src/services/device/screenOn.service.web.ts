export function keepScreenOn(): () => void {
  // Only secure pages have it, and a low battery refuses it. The screen then dims as usual.
  const awake =
    'wakeLock' in navigator ? navigator.wakeLock.request('screen').catch(() => null) : null;
  return () => void awake?.then((lock) => lock?.release());
}
