import { cosDeg, sinDeg, type SkyDirection } from '@caravan/rules';

/** The dial is drawn north up in a square of 360 units, with its centre at 0, 0. */
export const DIAL_UNITS = 360;
export const RIM = 178;
export const HORIZON = 136;

export interface DialPoint {
  x: number;
  y: number;
}

export const pointAt = (bearingDeg: number, radius: number): DialPoint => ({
  x: radius * sinDeg(bearingDeg),
  y: -radius * cosDeg(bearingDeg),
});

/** Higher is nearer the centre. `zenith` keeps room there for a drawing. */
export const skyPointAt = ({ azimuthDeg, elevationDeg }: SkyDirection, zenith: number): DialPoint =>
  pointAt(azimuthDeg, HORIZON - ((HORIZON - zenith) * Math.max(0, elevationDeg)) / 90);

export const pairOf = ({ x, y }: DialPoint): string => `${x.toFixed(1)},${y.toFixed(1)}`;
