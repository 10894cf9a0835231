import type { PlanePoint } from '@caravan/rules';
import type { LinePoint } from '@caravan/schema';
import { pointNear } from './camera';
import type { Patch } from './tiles';

export type RouteCorner = PlanePoint & Pick<LinePoint, 'afterBreak'>;

/** A route on the Mercator square, unbroken where it crosses 180°. */
export function projectRoute(route: readonly LinePoint[]): RouteCorner[] {
  let previousX = 0.5;
  return route.map((position) => {
    const point = pointNear(position, previousX);
    previousX = point.x;
    return { ...point, afterBreak: position.afterBreak };
  });
}

/** An SVG path of the legs that come near a patch, without steps too small to see. */
export function routePath(points: readonly RouteCorner[], patch: Patch, world: number): string {
  const middleX = points[Math.floor(points.length / 2)]?.x ?? 0;
  const copy = Math.round((patch.left + patch.width / 2) / world - middleX);
  let path = '';
  let from: PlanePoint | undefined;
  let isDrawing = false;
  for (const point of points) {
    const to = { x: (point.x + copy) * world - patch.left, y: point.y * world - patch.top };
    if (point.afterBreak) {
      // A step of no length, so that a lone point shows as a dot.
      isDrawing = to.x > 0 && to.x < patch.width && to.y > 0 && to.y < patch.height;
      if (isDrawing) path += `M${to.x.toFixed(1)} ${to.y.toFixed(1)}h0`;
    } else if (from) {
      if (Math.abs(to.x - from.x) + Math.abs(to.y - from.y) < 2) continue;
      const isNear =
        Math.max(from.x, to.x) > 0 &&
        Math.min(from.x, to.x) < patch.width &&
        Math.max(from.y, to.y) > 0 &&
        Math.min(from.y, to.y) < patch.height;
      if (isNear && !isDrawing) path += `M${from.x.toFixed(1)} ${from.y.toFixed(1)}`;
      if (isNear) path += `L${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
      isDrawing = isNear;
    }
    from = to;
  }
  return path;
}
