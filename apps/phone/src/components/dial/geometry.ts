import { cosDeg, sinDeg, widthOf, type SkyObstacle, type SkyDirection } from '@caravan/rules';

/** The dial is drawn north up in a square of 360 units, with its centre at 0, 0. */
export const DIAL_UNITS = 360;
export const RIM = 178;
export const HORIZON = 146;

export interface DialPoint {
  x: number;
  y: number;
}

export const pointAt = (bearingDeg: number, radius: number): DialPoint => ({
  x: radius * sinDeg(bearingDeg),
  y: -radius * cosDeg(bearingDeg),
});

/** Higher is nearer the centre. `zenith` keeps room there for a drawing. */
export const radiusOf = (elevationDeg: number, zenith: number): number =>
  HORIZON - ((HORIZON - zenith) * Math.max(0, elevationDeg)) / 90;

export const skyPointAt = ({ azimuthDeg, elevationDeg }: SkyDirection, zenith: number): DialPoint =>
  pointAt(azimuthDeg, radiusOf(elevationDeg, zenith));

export const pairOf = ({ x, y }: DialPoint): string => `${x.toFixed(1)},${y.toFixed(1)}`;

/** The part of the sky that an obstacle hides, as an SVG path. */
export function obstaclePath(obstacle: SkyObstacle, zenith: number): string {
  const width = Math.min(359.9, widthOf(obstacle));
  const top = radiusOf(obstacle.heightDeg, zenith);
  const at = (turnDeg: number, radius: number) =>
    pairOf(pointAt(obstacle.fromDeg + turnDeg, radius));
  const arc = (radius: number, sweep: number, turnDeg: number) =>
    `A${radius},${radius} 0 ${width > 180 ? 1 : 0} ${sweep} ${at(turnDeg, radius)}`;
  return `M${at(0, HORIZON)}${arc(HORIZON, 1, width)}L${at(width, top)}${arc(top, 0, 0)}z`;
}
