import type { ZoneCode } from '@caravan/schema';
import { useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** What the plan and the gauge share on the UI thread while an item is dragged. */
export function useDrag() {
  const over = useSharedValue<ZoneCode | null>(null);
  const tongueByZone = useSharedValue<Partial<Record<ZoneCode, number>>>({});
  return useMemo(() => ({ over, tongueByZone }), [over, tongueByZone]);
}

export type Drag = ReturnType<typeof useDrag>;
