import { AppState } from 'react-native';

export interface SensorWatcher<Reading> {
  /** A still device may send nothing: the last reading holds until the next. */
  onReading: (reading: Reading) => void;
  /** There is no such sensor, or it has said nothing for 3 s. A reading may still follow. */
  onMissing: () => void;
}

/** Starts watching, and returns the function that stops it. */
export type WatchSensor<Reading> = (watcher: SensorWatcher<Reading>) => () => void;

const FIRST_READING_MS = 3000;
// react-native-sensors leaves a sensor running if it is released in the tick that started it.
const RELEASE_DELAY_MS = 100;

/** One running sensor for any number of watchers. It rests while the app is in the background. */
export function sharedSensor<Reading>(start: WatchSensor<Reading>): WatchSensor<Reading> {
  const watchers = new Set<SensorWatcher<Reading>>();
  let stopSensor: (() => void) | undefined;
  let repeatLatest: ((watcher: SensorWatcher<Reading>) => void) | undefined;
  let appState: { remove: () => void } | undefined;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let release: ReturnType<typeof setTimeout> | undefined;

  function tellAll(tell: (watcher: SensorWatcher<Reading>) => void) {
    clearTimeout(silence);
    repeatLatest = tell;
    watchers.forEach(tell);
  }
  const onMissing = () => tellAll((watcher) => watcher.onMissing());
  const onReading = (reading: Reading) => tellAll((watcher) => watcher.onReading(reading));

  function run() {
    if (stopSensor) return;
    silence = setTimeout(onMissing, FIRST_READING_MS);
    stopSensor = start({ onReading, onMissing });
  }

  function rest() {
    clearTimeout(silence);
    stopSensor?.();
    stopSensor = repeatLatest = undefined;
  }

  const follow = (state: string) => (state === 'background' ? rest() : run());

  return (watcher) => {
    clearTimeout(release);
    watchers.add(watcher);
    repeatLatest?.(watcher);
    appState ??= AppState.addEventListener('change', follow);
    follow(AppState.currentState);

    return () => {
      if (!watchers.delete(watcher) || watchers.size > 0) return;
      release = setTimeout(() => {
        appState?.remove();
        appState = undefined;
        rest();
      }, RELEASE_DELAY_MS);
    };
  };
}
