import { cosDeg, sinDeg, skyDirectionOf } from './angles';
import type { Sunlight } from './daylight';

export const panelMounts = ['tilted', 'upright'] as const;
export type PanelMount = (typeof panelMounts)[number];
export const panelTiltsDeg: Record<PanelMount, number> = { tilted: 35, upright: 90 };

const DIFFUSE_SHARE = 0.1;
const GROUND_REFLECTANCE = 0.2;

export interface PanelAim {
  facingDeg: number;
  /** From lying flat. */
  tiltDeg: number;
}

interface Ray {
  east: number;
  north: number;
  up: number;
}

/** Direct light under a clear sky, relative to that in space: Meinel, with Kasten–Young air mass. */
function beamStrength(elevationDeg: number): number {
  const airMass = 1 / (sinDeg(elevationDeg) + 0.50572 * (elevationDeg + 6.07995) ** -1.6364);
  return 0.7 ** (airMass ** 0.678);
}

const rayToward = (azimuthDeg: number, elevationDeg: number, strength = 1): Ray => ({
  east: strength * cosDeg(elevationDeg) * sinDeg(azimuthDeg),
  north: strength * cosDeg(elevationDeg) * cosDeg(azimuthDeg),
  up: strength * sinDeg(elevationDeg),
});
const along = (a: Ray, b: Ray) => a.east * b.east + a.north * b.north + a.up * b.up;

/** The direct rays, and what a panel gathers that sees only sky or only ground. */
interface Light {
  rays: Ray[];
  sky: number;
  ground: number;
}

export function lightOf(steps: readonly Sunlight[]): Light {
  const light: Light = { rays: [], sky: 0, ground: 0 };
  for (const { azimuthDeg, elevationDeg, hidden } of steps) {
    const elevation = Math.max(elevationDeg, 0);
    const beam = beamStrength(elevation);
    light.sky += beam * DIFFUSE_SHARE;
    light.ground += beam * ((hidden ? 0 : sinDeg(elevation)) + DIFFUSE_SHARE) * GROUND_REFLECTANCE;
    if (!hidden) light.rays.push(rayToward(azimuthDeg, elevation, beam));
  }
  return light;
}

/** A panel's clear-sky energy, in units that only compare with each other. */
export function energyOn({ rays, sky, ground }: Light, { facingDeg, tiltDeg }: PanelAim): number {
  const normal = rayToward(facingDeg, 90 - tiltDeg);
  const skyInView = (1 + normal.up) / 2;
  let energy = sky * skyInView + ground * (1 - skyInView);
  for (const ray of rays) energy += Math.max(0, along(ray, normal));
  return energy;
}

/** Turning a panel toward all the light that falls on it never loses, and soon stops gaining. */
function climb({ rays, sky, ground }: Light, start: Ray): PanelAim {
  let normal = start;
  for (let round = 0; round < 12; round++) {
    const sum = { east: 0, north: 0, up: (sky - ground) / 2 };
    for (const ray of rays) {
      if (along(ray, normal) <= 0) continue;
      sum.east += ray.east;
      sum.north += ray.north;
      sum.up += ray.up;
    }
    normal = sum;
  }
  const { azimuthDeg, elevationDeg } = skyDirectionOf(normal.east, normal.north, normal.up);
  return { facingDeg: azimuthDeg, tiltDeg: 90 - Math.max(0, elevationDeg) };
}

/** How to set up a portable panel for this light, or null if no direct sun reaches it. */
export function bestPanelAim(light: Light): PanelAim | null {
  if (light.rays.length === 0) return null;
  // Trees can leave a morning and an evening peak, so the climb starts from every side.
  const starts = [0, 60, 120, 180, 240, 300].map((azimuthDeg) => rayToward(azimuthDeg, 20));
  return starts
    .map((start) => climb(light, start))
    .reduce((best, aim) => (energyOn(light, aim) > energyOn(light, best) ? aim : best));
}
