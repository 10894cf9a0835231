import { requestPosition } from './positionRequest';
import type { PositionReading } from './position.types';

export function readDevicePosition(): Promise<PositionReading> {
  return requestPosition(navigator.geolocation).catch(() => ({ problem: 'unavailable' }));
}
