import { obstacleKinds } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { z } from 'zod';
import { byPitch, usePitchPreference } from './usePitchPreference';

export const obstacleSchema = z.object({
  kind: z.enum(obstacleKinds),
  fromDeg: z.number().min(0).max(360),
  toDeg: z.number().min(0).max(360),
  heightDeg: z.number().min(1).max(90),
});
export type SkylinePart = z.infer<typeof obstacleSchema>;

const skylinesSchema = byPitch(z.array(obstacleSchema));
const openSky: SkylinePart[] = [];

/** What hides the sky at this pitch. It stays on the device. */
export function useSkyline(position: Position): [SkylinePart[], (parts: SkylinePart[]) => void] {
  const [skyline, save] = usePitchPreference('skylines', skylinesSchema, position);
  return [skyline ?? openSky, (parts) => save(parts.length > 0 ? parts : undefined)];
}
