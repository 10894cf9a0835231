import type { Position } from '@caravan/schema';
import { type Bounds, boundsCentre, longitudeSpan, meridiansAround } from './bounds';
import { earthRadiusKm, wrapLongitude } from './distance';

export interface PlanePoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** What a map looks at. The world is 256 points wide at zoom 0, and doubles with each step. */
export interface MapCamera extends Position {
  zoom: number;
}

/** Where the square Web Mercator world ends. */
export const mercatorLatitudeLimit = 85.0511287798;

const radiansPerDegree = Math.PI / 180;

export const worldWidthAt = (zoom: number): number => 256 * 2 ** zoom;

/** Web Mercator on the unit square, with north-west at the origin. */
export function toMercator({ lat, lon }: Position): PlanePoint {
  const bounded = Math.max(-mercatorLatitudeLimit, Math.min(mercatorLatitudeLimit, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(bounded * radiansPerDegree)) / (2 * Math.PI),
  };
}

export function fromMercator({ x, y }: PlanePoint): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / radiansPerDegree,
    lon: wrapLongitude((x - 0.5) * 360),
  };
}

function fromViewPoint({ x, y }: PlanePoint, camera: MapCamera, size: ViewSize): Position {
  const world = worldWidthAt(camera.zoom);
  const centre = toMercator(camera);
  return fromMercator({
    x: centre.x + (x - size.width / 2) / world,
    y: centre.y + (y - size.height / 2) / world,
  });
}

export function boundsInView(camera: MapCamera, size: ViewSize): Bounds {
  return {
    north: fromViewPoint({ x: 0, y: 0 }, camera, size).lat,
    south: fromViewPoint({ x: 0, y: size.height }, camera, size).lat,
    ...meridiansAround(camera.lon, (180 * size.width) / worldWidthAt(camera.zoom)),
  };
}

/** The closest camera, up to `maxZoom`, that shows the whole box. */
export function cameraShowing(bounds: Bounds, size: ViewSize, maxZoom: number): MapCamera {
  const top = toMercator({ lat: bounds.north, lon: 0 }).y;
  const bottom = toMercator({ lat: bounds.south, lon: 0 }).y;
  const world = Math.min(
    Math.max(1, size.width) / (longitudeSpan(bounds) / 360),
    Math.max(1, size.height) / Math.abs(bottom - top),
  );
  return {
    lat: fromMercator({ x: 0, y: (top + bottom) / 2 }).lat,
    lon: boundsCentre(bounds).lon,
    zoom: Math.min(maxZoom, Math.log2(world / worldWidthAt(0))),
  };
}

/** The map's scale at the camera's latitude. */
export function kmPerViewPoint({ lat, zoom }: MapCamera): number {
  return (2 * Math.PI * earthRadiusKm * Math.cos(lat * radiansPerDegree)) / worldWidthAt(zoom);
}

/** The largest of 1, 2, 5, 10, 20 and so on, or of their tenths, that fits: a scale bar's length. */
export function roundLengthWithin(most: number): number {
  const decade = 10 ** Math.floor(Math.log10(most));
  return decade * ([5, 2].find((step) => step * decade <= most) ?? 1);
}
