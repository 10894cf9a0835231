import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { requestPosition } from './positionRequest';
import type { PositionReading } from './position.types';

/** The library's own prompt asks again on every call after an approximate-only grant. */
async function isAllowedOnAndroid(): Promise<boolean> {
  const coarse = 'android.permission.ACCESS_COARSE_LOCATION';
  if (await PermissionsAndroid.check(coarse)) return true;
  const answers = await PermissionsAndroid.requestMultiple([
    coarse,
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
  return Object.values(answers).includes('granted');
}

/** One fresh fix, asking for permission where needed. It always settles, and never rejects. */
export async function readDevicePosition(): Promise<PositionReading> {
  const isAndroid = Platform.OS === 'android';
  try {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
    });
    if (isAndroid && !(await isAllowedOnAndroid())) return { problem: 'denied' };
    return await requestPosition(Geolocation);
  } catch {
    return { problem: 'unavailable' };
  }
}
