import type { Position } from '@caravan/schema';
import { atan2Deg, cosDeg, sinDeg, skyDirectionOf, turnBetween, type SkyDirection } from './angles';

const DAY_MS = 86_400_000;
const J2000_MS = Date.UTC(2000, 0, 1, 12);

/** The pull of Venus, Jupiter and the Moon. NOAA leaves it out, which shows in a high sun's azimuth. */
function perturbationDeg(centuries: number): number {
  const since1900 = centuries + 1;
  return (
    0.00134 * cosDeg(153.23 + 22_518.7541 * since1900) +
    0.00154 * cosDeg(216.57 + 45_037.5082 * since1900) +
    0.002 * cosDeg(312.69 + 32_964.3577 * since1900) +
    0.00179 * sinDeg(350.74 + 445_267.1142 * since1900) +
    0.00178 * sinDeg(231.19 + 20.2 * since1900)
  );
}

/** The place that has the sun straight overhead, by NOAA's solar equations (after Meeus). */
function subsolarPoint(instantMs: number): Position {
  const days = (instantMs - J2000_MS) / DAY_MS;
  const centuries = days / 36_525;
  const meanLongitude = 280.46646 + centuries * (36_000.76983 + centuries * 0.0003032);
  const anomaly = 357.52911 + centuries * (35_999.05029 - centuries * 0.0001537);
  const centre =
    sinDeg(anomaly) * (1.914602 - centuries * (0.004817 + centuries * 0.000014)) +
    sinDeg(2 * anomaly) * (0.019993 - centuries * 0.000101) +
    sinDeg(3 * anomaly) * 0.000289;
  const moonNode = 125.04 - 1934.136 * centuries;
  const nutation = -0.00478 * sinDeg(moonNode);
  const longitude = meanLongitude + centre + perturbationDeg(centuries) - 0.00569 + nutation;
  const obliquity = 23.4392911 - 0.0130042 * centuries + 0.00256 * cosDeg(moonNode);

  const rightAscension = atan2Deg(cosDeg(obliquity) * sinDeg(longitude), cosDeg(longitude));
  const siderealTime = 280.46061837 + 360.98564736629 * days + nutation * cosDeg(obliquity);
  const sinDeclination = sinDeg(obliquity) * sinDeg(longitude);
  return {
    lat: atan2Deg(sinDeclination, Math.sqrt(1 - sinDeclination ** 2)),
    lon: rightAscension - siderealTime,
  };
}

/** How far the sun is past the local meridian: 0 at solar noon, 15° more each hour. */
export function sunHourAngleDeg({ lon }: Position, instant: Date): number {
  return turnBetween(subsolarPoint(instant.getTime()).lon, lon);
}

/** Where the sun's centre stands, without refraction. */
export function sunPosition({ lat, lon }: Position, instant: Date): SkyDirection {
  const sun = subsolarPoint(instant.getTime());
  const hourAngle = lon - sun.lon;
  const towardMeridian = cosDeg(sun.lat) * cosDeg(hourAngle);
  return skyDirectionOf(
    -cosDeg(sun.lat) * sinDeg(hourAngle),
    cosDeg(lat) * sinDeg(sun.lat) - sinDeg(lat) * towardMeridian,
    sinDeg(lat) * sinDeg(sun.lat) + cosDeg(lat) * towardMeridian,
  );
}
