import { distanceKm } from '@caravan/rules';
import { positionSchema, type Position } from '@caravan/schema';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';

/** Wide enough for a phone's fix to wander under trees. */
export const SAME_PITCH_KM = 0.1;
const MOST_PITCHES = 300;

export const byPitch = <Value>(value: z.ZodType<Value>) =>
  z.array(z.object({ position: positionSchema, value }));

/** A value that this device keeps for each pitch. Pass a constant `byPitch` schema. */
export function usePitchPreference<Value>(
  name: string,
  schema: z.ZodType<{ position: Position; value: Value }[]>,
  position: Position,
): [Value | undefined, (value: Value | undefined) => void] {
  const [stored, save] = usePreference(name, schema);
  const pitches = stored ?? [];
  const awayKm = (pitch: { position: Position }) => distanceKm(pitch.position, position);
  const [here] = pitches
    .filter((pitch) => awayKm(pitch) <= SAME_PITCH_KM)
    .sort((a, b) => awayKm(a) - awayKm(b));
  return [
    here?.value,
    (value) => {
      const others = pitches.filter((pitch) => pitch !== here);
      const changed = value === undefined ? [] : [{ position: here?.position ?? position, value }];
      save([...changed, ...others].slice(0, MOST_PITCHES));
    },
  ];
}
