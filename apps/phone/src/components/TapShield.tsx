import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

interface Spot {
  x: number;
  y: number;
}

/** The longest gap between the two taps of a double tap, on Android and iOS. */
const doubleTapMs = 350;
const reach = 32;

let shielded: Spot | undefined;
let lowering: ReturnType<typeof setTimeout> | undefined;
const watchers = new Set<() => void>();

function moveShield(spot: Spot | undefined): void {
  shielded = spot;
  for (const watcher of watchers) watcher();
}

/** Covers the spot of a tap for a moment, so that a second tap misses whatever appears there. */
export function raiseShield(spot: Spot): void {
  clearTimeout(lowering);
  lowering = setTimeout(() => moveShield(undefined), doubleTapMs);
  moveShield(spot);
}

function watch(watcher: () => void) {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

export const useShieldedSpot = () => useSyncExternalStore(watch, () => shielded);

/** The app has one, and so has each modal. A sheet's covers it `whole`, as it is not at the origin. */
export function TapShield({ whole }: { whole?: boolean }) {
  const spot = useShieldedSpot();
  if (!spot) return null;
  const around = [styles.spot, { left: spot.x - reach, top: spot.y - reach }];
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={whole ? StyleSheet.absoluteFill : around}
    />
  );
}

const styles = StyleSheet.create({
  spot: { position: 'absolute', width: 2 * reach, height: 2 * reach },
});
