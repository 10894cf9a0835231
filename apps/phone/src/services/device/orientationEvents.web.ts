interface AskingBrowser {
  requestPermission?: () => Promise<string>;
}

/** Listens to the browser's orientation events, and returns the function that stops it. */
export function listenToOrientation(
  type: 'deviceorientation' | 'deviceorientationabsolute',
  listener: (event: DeviceOrientationEvent) => void,
): () => void {
  // Safari stays silent until asked. A refusal needs no handling: silence reads as a missing sensor.
  const { DeviceOrientationEvent: events } = window as { DeviceOrientationEvent?: AskingBrowser };
  events?.requestPermission?.().catch(() => undefined);
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}
