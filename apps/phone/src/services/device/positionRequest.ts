import type { PositionProblem, PositionReading } from './position.types';

/** The part of the W3C interface that the browser and the phone's library share. */
interface Locator {
  getCurrentPosition: (
    onFix: (fix: { coords: { latitude: number; longitude: number } }) => void,
    onError: (error: { code: number }) => void,
    options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
  ) => void;
}

const problemsByCode: Partial<Record<number, PositionProblem>> = { 1: 'denied', 3: 'timeout' };
/** Left to itself, Android answers with any fix it ever had, such as the last campsite's. */
const oldestFixMs = 60_000;
/** An open permission prompt, or a lost callback, outlasts the locator's own timeout. */
const graceMs = 1000;

function attempt(locator: Locator, enableHighAccuracy: boolean, timeout: number) {
  return new Promise<PositionReading>((resolve) => {
    const timer = setTimeout(() => resolve({ problem: 'timeout' }), timeout + graceMs);
    const answer = (reading: PositionReading) => {
      clearTimeout(timer);
      resolve(reading);
    };
    locator.getCurrentPosition(
      ({ coords }) => answer({ position: { lat: coords.latitude, lon: coords.longitude } }),
      ({ code }) => answer({ problem: problemsByCode[code] ?? 'unavailable' }),
      { enableHighAccuracy, timeout, maximumAge: oldestFixMs },
    );
  });
}

/** Tries the quick network position, then GPS, which also works with no signal. */
export async function requestPosition(locator: Locator): Promise<PositionReading> {
  const quick = await attempt(locator, false, 3000);
  if ('position' in quick || quick.problem === 'denied') return quick;
  return attempt(locator, true, 15_000);
}
