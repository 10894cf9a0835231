import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { MapMotion } from './useMapMotion';

/** The wheel and the arrow keys, which only a browser has. */
export function useDesktopInput(_view: RefObject<View | null>, _motion: MapMotion, _on: boolean) {
  // A phone pans and pinches.
}
