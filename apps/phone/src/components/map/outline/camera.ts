import {
  type Bounds,
  boundsInView,
  cameraShowing,
  fromMercator,
  type PlanePoint,
  toMercator,
  type ViewSize,
} from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { fitPadding, type MapInsets, zoomRange } from '../map.types';

/** The middle of the view on the Mercator square. `x` runs on past 0 and 1 as the world repeats. */
export type Camera = { x: number; y: number; zoom: number };

export type Viewport = ViewSize & { insets: MapInsets };

/** How far past each edge of the view the map is drawn, so that a drag uncovers no gap. */
export const overdraw = 160;

/** `worldWidthAt`, for the UI thread. */
export function worldWidth(zoom: number): number {
  'worklet';
  return 256 * Math.pow(2, zoom);
}

/** The camera after the map is dragged by so many points. */
export function dragged(camera: Camera, dx: number, dy: number): Camera {
  'worklet';
  const world = worldWidth(camera.zoom);
  const y = Math.min(1, Math.max(0, camera.y - dy / world));
  return { x: camera.x - dx / world, y, zoom: camera.zoom };
}

/** The camera after zooming about a point, given from the middle of the view, that stays put. */
export function zoomed(camera: Camera, steps: number, dx: number, dy: number): Camera {
  'worklet';
  const zoom = Math.min(zoomRange.max, Math.max(zoomRange.min, camera.zoom + steps));
  const under = dragged(camera, -dx, -dy);
  return dragged({ x: under.x, y: under.y, zoom }, dx, dy);
}

/** How many points apart two cameras look, along the longer axis and at the first one's zoom. */
export function drift(from: Camera, to: Camera): number {
  'worklet';
  return Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y)) * worldWidth(from.zoom);
}

/** A position on the copy of the world that is nearest to `x`. */
export function pointNear(position: Position, x: number): PlanePoint {
  const point = toMercator(position);
  return { x: point.x + Math.round(x - point.x), y: point.y };
}

/** How far the middle of the uncovered part lies below the middle of the view. */
export const clearOffset = ({ top, bottom }: MapInsets): number => (top - bottom) / 2;

const clearSize = ({ width, height, insets }: Viewport): ViewSize => ({
  width,
  height: Math.max(1, height - insets.top - insets.bottom),
});

export function cameraOn(position: Position, zoom: number, view: Viewport, nearX = 0.5): Camera {
  return dragged({ ...pointNear(position, nearX), zoom }, 0, clearOffset(view.insets));
}

export function cameraFitting(bounds: Bounds, view: Viewport, nearX?: number): Camera {
  const { width, height } = clearSize(view);
  const padded = { width: width - 2 * fitPadding, height: height - 2 * fitPadding };
  const fitted = cameraShowing(bounds, padded, zoomRange.max);
  return cameraOn(fitted, Math.max(zoomRange.min, fitted.zoom), view, nearX);
}

export function clearBounds(camera: Camera, view: Viewport): Bounds {
  const middle = fromMercator(dragged(camera, 0, -clearOffset(view.insets)));
  return boundsInView({ ...middle, zoom: camera.zoom }, clearSize(view));
}
