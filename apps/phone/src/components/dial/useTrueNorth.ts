import { declinationDeg, distanceKm } from '@caravan/rules';
import { dateField, positionSchema, type Position } from '@caravan/schema';
import { useMemo } from 'react';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { noonOf } from '@/services/device/calendar';

const sightingSchema = z.object({ deg: z.number(), position: positionSchema, day: dateField });
// The error that a sighting takes out belongs to the steel nearby, so it does not travel.
const SAME_PITCH_KM = 0.1;

/** What lies between the compass and true north: declination, and today's sighting of the sun. */
export function useTrueNorth(position: Position | null) {
  const today = useToday();
  const [sighting, saveSighting] = usePreference('sunSighting', sightingSchema);
  const applies =
    position && sighting?.day === today && distanceKm(sighting.position, position) <= SAME_PITCH_KM;
  return {
    declinationDeg: useMemo(
      () => (position ? declinationDeg(position, noonOf(today)) : 0),
      [position, today],
    ),
    correctionDeg: applies ? sighting.deg : null,
    setCorrection: (deg: number | null) =>
      saveSighting(position && deg !== null ? { deg, position, day: today } : undefined),
  };
}
