import type { Fix, PositionNeed, PositionProblem, PositionReading } from './position.types';

export interface RawFix {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
}

type Ask<Result> = (
  onFix: (fix: RawFix) => void,
  onError: (error: { code: number }) => void,
  options: { enableHighAccuracy: boolean; timeout: number; maximumAge: number },
) => Result;

/** The part of the W3C interface that the browser and the phone's library share. */
export interface Locator {
  getCurrentPosition: Ask<void>;
  watchPosition: Ask<number>;
  clearWatch: (id: number) => void;
}

/** Left to itself, Android answers with any fix it ever had, such as the last campsite's. */
const demands = {
  rough: { maximumAge: 60_000, accuracyM: Infinity },
  precise: { maximumAge: 10_000, accuracyM: 25 },
};
const problemsByCode: Partial<Record<number, PositionProblem>> = { 1: 'denied', 3: 'timeout' };
const networkMs = 3000;
const gpsMs = 15_000;
/** An open permission prompt, or a lost callback, outlasts the locator's own timeout. */
const graceMs = 1000;

const fixOf = ({ coords }: RawFix): Fix => ({
  position: { lat: coords.latitude, lon: coords.longitude },
  accuracyM: coords.accuracy,
});
const failureOf = ({ code }: { code: number }) => ({
  problem: problemsByCode[code] ?? 'unavailable',
});

function askNetwork(locator: Locator, need: PositionNeed) {
  return new Promise<PositionReading>((resolve) => {
    const timer = setTimeout(() => resolve({ problem: 'timeout' }), networkMs + graceMs);
    const answer = (reading: PositionReading) => {
      clearTimeout(timer);
      resolve(reading);
    };
    locator.getCurrentPosition(
      (fix) => answer(fixOf(fix)),
      (error) => answer(failureOf(error)),
      { enableHighAccuracy: false, timeout: networkMs, maximumAge: demands[need].maximumAge },
    );
  });
}

/** A watch, because a single request ends with the first fix, which is often a cell tower's. */
function watchGps(locator: Locator, need: PositionNeed, best: Fix | undefined) {
  const { maximumAge, accuracyM } = demands[need];
  return new Promise<PositionReading>((resolve) => {
    const id = locator.watchPosition(
      (raw) => {
        const fix = fixOf(raw);
        if (!best || fix.accuracyM <= best.accuracyM) best = fix;
        if (best.accuracyM <= accuracyM) finish(best);
      },
      // A gap in reception does not end a watch that has something to improve on.
      (error) => best ?? finish(failureOf(error)),
      { enableHighAccuracy: true, timeout: gpsMs, maximumAge },
    );
    const timer = setTimeout(() => finish({ problem: 'timeout' }), gpsMs);
    function finish(otherwise: PositionReading) {
      clearTimeout(timer);
      locator.clearWatch(id);
      resolve(best ?? otherwise);
    }
  });
}

/** The phone's library has one watch, and on iOS any other request ends it. */
let watch: Promise<PositionReading> | undefined;

/** Tries the quick network position, then GPS, which also works with no signal. */
export async function requestPosition(
  locator: Locator,
  need: PositionNeed,
): Promise<PositionReading> {
  while (watch) await watch;
  const quick = await askNetwork(locator, need);
  const isFinal =
    'position' in quick ? quick.accuracyM <= demands[need].accuracyM : quick.problem === 'denied';
  if (isFinal) return quick;

  return inTurn(() => watchGps(locator, need, 'position' in quick ? quick : undefined));
}

async function inTurn(start: () => Promise<PositionReading>) {
  while (watch) await watch;
  watch = start().finally(() => (watch = undefined));
  return watch;
}
