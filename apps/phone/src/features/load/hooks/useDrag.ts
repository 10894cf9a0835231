import type { Place } from '@caravan/rules';
import { startTransition, useState } from 'react';
import type { View } from 'react-native';
import { usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import { measure, useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { contains, type Point } from '@/components/floor-plan/planFrame';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { hapticTick } from '@/services/device/haptics.service';
import type { PlanPlace } from '../planPlaces';

/**
 * An item on its way from the plan or the tray to a place. It follows the finger on the UI thread;
 * React hears only of its lift and its drop.
 */
export function useDrag(move: (itemId: string, to: Place) => void) {
  const [liftedId, setLiftedId] = useState<string>();
  const drag = {
    /** The view in which the item is drawn, and the one in which `places` lie. */
    stage: useAnimatedRef<View>(),
    board: useAnimatedRef<View>(),
    places: useSharedValue<readonly PlanPlace[]>([]),
    /** On the stage; null while nothing is held. */
    finger: useSharedValue<Point | null>(null),
    over: useSharedValue<Place | null>(null),
    tongueByPlace: useSharedValue<Partial<Record<Place, number>>>({}),
    // As a transition, drawing the previews yields to the frames of the drag.
    lift: useLatestCallback((id: string) => startTransition(() => setLiftedId(id))),
    drop: useLatestCallback((id: string, to: Place | null) => {
      setLiftedId(undefined);
      if (to) move(id, to);
    }),
  };
  // Every part of it is constant, and the gestures that hold it must not be made anew.
  const [constant] = useState(drag);
  return { drag: constant, liftedId };
}

export type Drag = ReturnType<typeof useDrag>['drag'];

/** How a drag begins. From a list it must leave sideways, as a swipe along the list scrolls it. */
const starts = {
  // Less than a scroll view asks for, so that a drag wins on a plan that scrolls.
  plan: { minDistance: 4 },
  row: { activeOffsetY: [-6, 6], failOffsetX: [-14, 14] },
  column: { activeOffsetX: [-6, 6], failOffsetY: [-14, 14] },
} satisfies Record<string, PanGestureConfig>;

/** Drags the item that the worklet `itemAt` finds where the finger came down on `handle`. */
export function useItemPan(
  drag: Drag,
  itemAt: (point: Point) => string | undefined,
  from: keyof typeof starts,
  onTap?: (point: Point) => void,
) {
  const { stage, board, places, finger, over, lift, drop } = drag;
  const handle = useAnimatedRef<View>();
  const touched = useSharedValue<Point>({ x: 0, y: 0 });
  const wasDragged = useSharedValue(false);
  const held = useSharedValue<{ id: string; stage: Point; board: Point } | null>(null);

  const handlers: PanGestureConfig = {
    onBegin: ({ x, y }) => {
      'worklet';
      touched.set({ x, y });
      wasDragged.set(false);
    },
    onActivate: ({ x, y, absoluteX, absoluteY }) => {
      'worklet';
      const id = itemAt(touched.get());
      const [grip, onStage, onBoard] = [measure(handle), measure(stage), measure(board)];
      if (!id || !grip || !onStage || !onBoard) return;
      // Through the handle, because gestures and views need not agree on where the window begins.
      const originOf = ({ pageX, pageY }: typeof grip) => ({
        x: absoluteX - x + pageX - grip.pageX,
        y: absoluteY - y + pageY - grip.pageY,
      });
      held.set({ id, stage: originOf(onStage), board: originOf(onBoard) });
      wasDragged.set(true);
      scheduleOnRN(lift, id);
    },
    onUpdate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      const item = held.get();
      if (!item) return;
      finger.set({ x: x - item.stage.x, y: y - item.stage.y });
      const point = { x: x - item.board.x, y: y - item.board.y };
      const place =
        places.get().find(({ area, label }) => contains(area, point) || contains(label, point))
          ?.place ?? null;
      if (place === over.get()) return;
      over.set(place);
      if (place) scheduleOnRN(hapticTick);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const item = held.get();
      if (!item) return;
      scheduleOnRN(drop, item.id, canceled ? null : over.get());
      held.set(null);
      finger.set(null);
      over.set(null);
    },
    onFinalize: () => {
      'worklet';
      if (onTap && !wasDragged.get()) scheduleOnRN(onTap, touched.get());
    },
  };
  // The worklets plugin refuses a spread in this hook's argument.
  return { pan: usePanGesture(Object.assign({}, starts[from], handlers)), handle, wasDragged };
}
