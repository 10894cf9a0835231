const RADIANS_PER_DEGREE = Math.PI / 180;

export const sinDeg = (deg: number): number => Math.sin(deg * RADIANS_PER_DEGREE);
export const cosDeg = (deg: number): number => Math.cos(deg * RADIANS_PER_DEGREE);
export const atan2Deg = (y: number, x: number): number => Math.atan2(y, x) / RADIANS_PER_DEGREE;

/** The same direction in [0, 360). */
export const normalBearing = (deg: number): number => ((deg % 360) + 360) % 360;

/** The same direction as a whole number from 0 to 359, so that 359.7° reads 0°. */
export const wholeBearing = (deg: number): number => normalBearing(Math.round(deg));

/** The same direction to a tenth of a degree, so that 359.97° reads 0.0°. */
export const tenthsBearing = (deg: number): number => (Math.round(deg * 10) % 3600) / 10;

/** The shorter turn between two bearings, in [-180, 180). Positive is to the right. */
export const turnBetween = (fromDeg: number, toDeg: number): number =>
  normalBearing(toDeg - fromDeg + 180) - 180;

export const compassPoints = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof compassPoints)[number];

export const compassPointOf = (deg: number): CompassPoint =>
  compassPoints[Math.round(normalBearing(deg) / 45)] ?? 'N';

export interface SkyDirection {
  /** Clockwise from true north. */
  azimuthDeg: number;
  elevationDeg: number;
}

/** The direction of a vector given in east, north and up components. */
export const skyDirectionOf = (east: number, north: number, up: number): SkyDirection => ({
  azimuthDeg: normalBearing(atan2Deg(east, north)),
  elevationDeg: atan2Deg(up, Math.hypot(east, north)),
});
