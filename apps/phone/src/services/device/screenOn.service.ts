import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Keeps the phone from locking, which would stop its sensors. Returns what lets it lock again. */
export function keepScreenOn(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}
