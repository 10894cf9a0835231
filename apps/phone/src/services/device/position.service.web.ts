import { requestPosition } from './positionRequest';
import type { PositionNeed, PositionReading } from './position.types';

export function readDevicePosition(need: PositionNeed): Promise<PositionReading> {
  return requestPosition(navigator.geolocation, need).catch(() => ({ problem: 'unavailable' }));
}
