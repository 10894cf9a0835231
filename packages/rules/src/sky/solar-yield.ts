import type { PanelSide } from '@caravan/schema';
import { cosDeg, sinDeg, wholeBearing } from './angles';
import { shadeSpells, shadowLengthMm, type ShadeSpell } from './shade';
import { bearingOfSide } from './suggest-heading';
import type { SunPathPoint } from './sun-day';

export const panelMounts = ['tilted', 'upright'] as const;
export type PanelMount = (typeof panelMounts)[number];
export const panelTiltsDeg: Record<PanelMount, number> = { tilted: 35, upright: 90 };

const DIFFUSE_SHARE = 0.1;
const GROUND_REFLECTANCE = 0.2;

/** Direct light under a clear sky, relative to that in space: Meinel, with Kasten–Young air mass. */
function beamStrength(elevationDeg: number): number {
  const airMass = 1 / (sinDeg(elevationDeg) + 0.50572 * (elevationDeg + 6.07995) ** -1.6364);
  return 0.7 ** (airMass ** 0.678);
}

/** The times at which the sun is behind the panel: lower over its back than the panel is steep. */
export function panelShadeSpells(
  path: readonly SunPathPoint[],
  headingDeg: number,
  side: PanelSide,
  mount: PanelMount,
): ShadeSpell[] {
  if (side === 'roof') return [];
  return shadeSpells(
    path,
    headingDeg,
    side,
    shadowLengthMm({ elevationDeg: panelTiltsDeg[mount] }),
  );
}

export interface SolarYield {
  /** The day's clear-sky energy at a heading, as a share of that at the best heading. */
  shareAt: (headingDeg: number) => number;
  bestHeadingDeg: number;
}

export function solarYield(
  path: readonly SunPathPoint[],
  side: PanelSide,
  mount: PanelMount,
): SolarYield {
  const tiltDeg = side === 'roof' ? 0 : panelTiltsDeg[mount];
  const skyInView = (1 + cosDeg(tiltDeg)) / 2;
  // Split once into parts that the heading does not change, which keeps 360 headings cheap.
  const rays = path.map(({ azimuthDeg, elevationDeg }) => {
    const elevation = Math.max(elevationDeg, 0);
    const beam = beamStrength(elevation);
    const sideways = beam * cosDeg(elevation) * sinDeg(tiltDeg);
    const onGround = beam * (sinDeg(elevation) + DIFFUSE_SHARE);
    return {
      east: sideways * sinDeg(azimuthDeg),
      north: sideways * cosDeg(azimuthDeg),
      above: beam * sinDeg(elevation) * cosDeg(tiltDeg),
      scattered: beam * DIFFUSE_SHARE * skyInView + onGround * GROUND_REFLECTANCE * (1 - skyInView),
    };
  });
  const energyAt = (headingDeg: number) => {
    const facing = bearingOfSide(headingDeg, side);
    const [east, north] = [sinDeg(facing), cosDeg(facing)];
    let energy = 0;
    for (const ray of rays) {
      energy += Math.max(0, ray.east * east + ray.north * north + ray.above) + ray.scattered;
    }
    return energy;
  };

  const energies = Array.from({ length: 180 }, (_, step) => energyAt(step * 2));
  const best = Math.max(...energies);
  return {
    shareAt: (headingDeg) => (best > 0 ? Math.min(1, energyAt(headingDeg) / best) : 0),
    bestHeadingDeg: wholeBearing(energies.indexOf(best) * 2),
  };
}
