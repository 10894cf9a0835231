/**
 * The unit vector that points at the sky, in the device's own axes, whichever way the screen is
 * turned. Lying face up, z is 1; y > 0 means that the top edge is high, and x > 0 the right edge.
 */
export interface UpVector {
  x: number;
  y: number;
  z: number;
}

export interface MagneticHeading {
  /** The bearing of the screen's top edge from magnetic north, in [0, 360). */
  deg: number;
  /** The platform's own estimate of the error. Only iOS has one. Negative if `deg` is invalid. */
  errorDeg: number | null;
}
