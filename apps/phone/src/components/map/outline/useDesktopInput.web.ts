import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';
import { dragged, zoomed } from './camera';
import type { MapMotion } from './useMapMotion';

const keyStep = 96;
const keyMoves: Partial<Record<string, [dx: number, dy: number, zoom: number]>> = {
  ArrowLeft: [keyStep, 0, 0],
  ArrowRight: [-keyStep, 0, 0],
  ArrowUp: [0, keyStep, 0],
  ArrowDown: [0, -keyStep, 0],
  '+': [0, 0, 1],
  '-': [0, 0, -1],
};
const wheelRestMs = 160;

export function useDesktopInput(view: RefObject<View | null>, motion: MapMotion, on: boolean) {
  const { live, heading, moveTo, settle } = motion;
  useEffect(() => {
    const element: unknown = view.current;
    if (!on || !(element instanceof HTMLElement)) return;
    let resting: ReturnType<typeof setTimeout> | undefined;

    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const box = element.getBoundingClientRect();
      // A trackpad's pinch arrives as small wheel steps with the control key down.
      const steps = Math.max(-1, Math.min(1, -event.deltaY / (event.ctrlKey ? 80 : 240)));
      const dx = event.clientX - box.left - box.width / 2;
      const dy = event.clientY - box.top - box.height / 2;
      live.set(zoomed(live.get(), steps, dx, dy));
      clearTimeout(resting);
      resting = setTimeout(() => settle(live.get(), true), wheelRestMs);
    };

    const onKeyDown = (event: KeyboardEvent) => {
      const move = keyMoves[event.key];
      if (!move || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      moveTo(zoomed(dragged(heading.get(), move[0], move[1]), move[2], 0, 0), true);
    };

    element.setAttribute('tabindex', '0');
    element.addEventListener('wheel', onWheel, { passive: false });
    element.addEventListener('keydown', onKeyDown);
    return () => {
      clearTimeout(resting);
      element.removeEventListener('wheel', onWheel);
      element.removeEventListener('keydown', onKeyDown);
    };
  }, [view, live, heading, moveTo, settle, on]);
}
