import { normalBearing, turnBetween, type SkyDirection } from './angles';

/** Something that hides the sky, clockwise from `fromDeg` to `toDeg` and up to `heightDeg`. */
export interface SkyObstacle {
  fromDeg: number;
  toDeg: number;
  heightDeg: number;
}

export const obstacleKinds = ['trees', 'hedge', 'building', 'hill'] as const;
export type ObstacleKind = (typeof obstacleKinds)[number];

/** From 0° to 360° is all the way round. */
export const widthOf = ({ fromDeg, toDeg }: SkyObstacle): number =>
  toDeg - fromDeg >= 360 ? 360 : normalBearing(toDeg - fromDeg);

/** The highest obstacle that stands in front of this point of the sky, if any. */
export function obstacleBefore<Kind extends SkyObstacle>(
  skyline: readonly Kind[],
  { azimuthDeg, elevationDeg }: SkyDirection,
): Kind | undefined {
  let highest: Kind | undefined;
  for (const obstacle of skyline) {
    const isHigher = obstacle.heightDeg > (highest?.heightDeg ?? Math.max(0, elevationDeg));
    if (isHigher && normalBearing(azimuthDeg - obstacle.fromDeg) <= widthOf(obstacle))
      highest = obstacle;
  }
  return highest;
}

/** A single trunk or mast still counts for this much. */
const NARROWEST_DEG = 2;

/** The obstacle whose top runs through these bearings, in either order, at this height. */
export function obstacleAlong(bearingsDeg: readonly number[], heightDeg: number): SkyObstacle {
  let at = bearingsDeg[0] ?? 0;
  const turned = bearingsDeg.map((deg) => (at += turnBetween(at, deg)));
  const [left, right] = [Math.round(Math.min(...turned)), Math.round(Math.max(...turned))];
  const width = Math.max(NARROWEST_DEG, right - left);
  const height = Math.min(90, Math.max(1, Math.round(heightDeg)));
  return width >= 360
    ? { fromDeg: 0, toDeg: 360, heightDeg: height }
    : { fromDeg: normalBearing(left), toDeg: normalBearing(left + width), heightDeg: height };
}
