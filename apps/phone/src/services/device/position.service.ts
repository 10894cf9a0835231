import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { requestPosition, type Locator, type RawFix } from './positionRequest';
import type { PositionNeed, PositionReading } from './position.types';

const coarse = 'android.permission.ACCESS_COARSE_LOCATION';
const fine = 'android.permission.ACCESS_FINE_LOCATION';
const [unavailable, timedOut] = [2, 3];
/** Without it, a watch reports again only after 100 m. */
const everyFix = { distanceFilter: 0 };

/** iOS begins with the fix that it had last, whatever its age. */
const isStale = ({ timestamp }: RawFix, maximumAge: number) => Date.now() - timestamp > maximumAge;

const iosLocator: Locator = {
  getCurrentPosition: (onFix, onError, options) =>
    Geolocation.getCurrentPosition(
      (fix) => (isStale(fix, options.maximumAge) ? onError({ code: timedOut }) : onFix(fix)),
      onError,
      options,
    ),
  watchPosition: (onFix, onError, options) =>
    Geolocation.watchPosition(
      (fix) => isStale(fix, options.maximumAge) || onFix(fix),
      // iOS says so while it has no fix yet, and keeps looking.
      (error) => error.code === unavailable || onError(error),
      { ...options, ...everyFix },
    ),
  clearWatch: (id) => Geolocation.clearWatch(id),
};

/** With approximate permission, asking for GPS fails at once. */
const androidLocator = (enableHighAccuracy: boolean): Locator => ({
  getCurrentPosition: (...request) => Geolocation.getCurrentPosition(...request),
  watchPosition: (onFix, onError, options) =>
    Geolocation.watchPosition(onFix, onError, { ...options, ...everyFix, enableHighAccuracy }),
  clearWatch: (id) => Geolocation.clearWatch(id),
});

/** The library's own prompt asks again on every call after an approximate-only grant. */
async function readOnAndroid(need: PositionNeed): Promise<PositionReading> {
  if (!(await PermissionsAndroid.check(need === 'precise' ? fine : coarse)))
    await PermissionsAndroid.requestMultiple([coarse, fine]);
  if (await PermissionsAndroid.check(fine)) return requestPosition(androidLocator(true), need);
  // Waiting would bring nothing better than the first approximate fix.
  if (await PermissionsAndroid.check(coarse))
    return requestPosition(androidLocator(false), 'rough');
  return { problem: 'denied' };
}

/** One fresh fix, asking for permission where needed. It always settles, and never rejects. */
export async function readDevicePosition(need: PositionNeed): Promise<PositionReading> {
  const isAndroid = Platform.OS === 'android';
  try {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
    });
    return await (isAndroid ? readOnAndroid(need) : requestPosition(iosLocator, need));
  } catch {
    return { problem: 'unavailable' };
  }
}
