import { formatCoordinates, readCoordinates } from '@caravan/rules';
import type * as Places from '@caravan/rules/places';
import type { Position } from '@caravan/schema';
import { useEffect, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import type { Landmark } from '../scope';

export interface Suggestion extends Landmark {
  kind: 'town' | 'lake' | 'position';
  country: string;
}

/** Links to maps are long. */
export const longestPaste = 4000;

const typingPauseMs = 250;

export function useTypingPause(text: string, onPause: (text: string) => void): void {
  const take = useLatestCallback(onPause);
  useEffect(() => {
    const timer = setTimeout(take, typingPauseMs, text);
    return () => clearTimeout(timer);
  }, [text, take]);
}

/** Two where the text can be read either way. */
export function positionsIn(text: string): Position[] {
  const reading = readCoordinates(text);
  return 'position' in reading ? [reading.position] : 'readings' in reading ? reading.readings : [];
}

// It is large, so it is read only once it is wanted.
export const loadPlaces = () => import('@caravan/rules/places');

export function usePlaces(isWanted: boolean) {
  const [places, setPlaces] = useState<typeof Places>();
  useEffect(() => {
    // A browser may be offline. Names of pitches are searched all the same.
    if (isWanted) loadPlaces().then(setPlaces, () => undefined);
  }, [isWanted]);
  return places;
}

/** Gives what a text may stand for: a position, or towns and lakes of the bundled map. */
export function useLandmarks(near: Position | null, isWanted: boolean) {
  const { language } = useFormat();
  const places = usePlaces(isWanted);

  return (text: string, limit: number): Suggestion[] => {
    const positions = positionsIn(text);
    if (positions.length > 0)
      return positions.map((position) => {
        const name = formatCoordinates(position, language, 4);
        return { ...position, kind: 'position', name, country: '' };
      });
    return (places?.findPlaces(text, { language, near, limit }) ?? []).map(
      ({ bounds, ...place }) => (place.kind === 'lake' ? { ...place, bounds } : place),
    );
  };
}
