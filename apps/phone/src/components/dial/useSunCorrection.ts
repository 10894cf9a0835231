import { distanceKm } from '@caravan/rules';
import { dateField, positionSchema, type Position } from '@caravan/schema';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { SAME_PITCH_KM } from './usePitchPreference';

const sightingSchema = z.object({ deg: z.number(), position: positionSchema, day: dateField });

/** The compass's error, as today's sighting of the sun found it on this pitch. */
export function useSunCorrection(position: Position | null) {
  const today = useToday();
  const [sighting, saveSighting] = usePreference('sunSighting', sightingSchema);
  // The error that a sighting takes out belongs to the steel nearby, so it does not travel.
  const applies =
    position && sighting?.day === today && distanceKm(sighting.position, position) <= SAME_PITCH_KM;
  return {
    correctionDeg: applies ? sighting.deg : null,
    setCorrection: (deg: number | null) =>
      saveSighting(position && deg !== null ? { deg, position, day: today } : undefined),
  };
}
