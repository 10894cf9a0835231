import type { Position } from '@caravan/schema';
import { atan2Deg, cosDeg, sinDeg, skyDirectionOf, turnBetween, type SkyDirection } from './angles';

export interface Satellite {
  name: string;
  orbitalLonDeg: number;
}

export const satellites = [
  { name: 'Astra', orbitalLonDeg: 19.2 },
  { name: 'Hot Bird', orbitalLonDeg: 13 },
  { name: 'Astra', orbitalLonDeg: 23.5 },
  { name: 'Astra', orbitalLonDeg: 28.2 },
  { name: 'Eutelsat', orbitalLonDeg: 9 },
] as const satisfies readonly Satellite[];

export interface DishAim extends SkyDirection {
  /** Positive is clockwise for someone who stands in front of the dish and faces it. */
  skewDeg: number;
}

const ORBIT_RADIUS_KM = 42_164.17;
const EQUATOR_RADIUS_KM = 6378.137;
const ECCENTRICITY_SQUARED = 0.00669438;

/** Look angles to a geostationary satellite from the WGS84 ellipsoid. */
export function dishAim({ lat, lon }: Position, orbitalLonDeg: number): DishAim {
  const eastOfSite = orbitalLonDeg - lon;
  const verticalKm = EQUATOR_RADIUS_KM / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinDeg(lat) ** 2);
  // From the site to the satellite: away from the Earth's axis, and along it.
  const outward = ORBIT_RADIUS_KM * cosDeg(eastOfSite) - verticalKm * cosDeg(lat);
  const axial = -verticalKm * (1 - ECCENTRICITY_SQUARED) * sinDeg(lat);
  const skew = atan2Deg(sinDeg(eastOfSite) * cosDeg(lat), sinDeg(lat));
  return {
    ...skyDirectionOf(
      ORBIT_RADIUS_KM * sinDeg(eastOfSite),
      cosDeg(lat) * axial - sinDeg(lat) * outward,
      sinDeg(lat) * axial + cosDeg(lat) * outward,
    ),
    // Half a turn of the LNB changes nothing, so the smaller angle is given.
    skewDeg: turnBetween(0, 2 * skew) / 2,
  };
}
