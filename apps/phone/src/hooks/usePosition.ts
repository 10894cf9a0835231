import { positionSchema, type Position } from '@caravan/schema';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { z } from 'zod';
import type { PositionNeed } from '@/services/device/position.types';
import { useAppDispatch, useAppSelector } from '@/store';
import { freshenPosition, locateDevice } from '@/store/position';
import { positionChosen } from '@/store/positionSlice';
import { useInForeground } from './useInForeground';
import { usePreference } from './usePreference';

export type PositionStatus = 'idle' | 'locating' | 'ready' | 'failed';

const checkEveryMs = 60_000;
export const timedPositionSchema = z.object({ position: positionSchema, at: z.number() });

function statusOf(isKnown: boolean, isLocating: boolean, hasFailed: boolean): PositionStatus {
  if (isKnown) return 'ready';
  if (isLocating) return 'locating';
  return hasFailed ? 'failed' : 'idle';
}

/**
 * Where the user is, shared by all screens: a place they picked, or else a fresh fix, which is
 * asked for while the screen is in view unless `ask` is off.
 */
export function usePosition({ ask = true } = {}) {
  const dispatch = useAppDispatch();
  const { known, isLocating, problem } = useAppSelector((state) => state.position);
  const [picked, keepPicked] = usePreference('pickedPosition', timedPositionSchema);
  const inForeground = useInForeground();

  // React runs a navigation's effects before it paints, so an old position never shows.
  useFocusEffect(
    useCallback(() => {
      if (!inForeground) return;
      const freshen = () => dispatch(freshenPosition(ask, picked));
      freshen();
      const timer = setInterval(freshen, checkEveryMs);
      return () => clearInterval(timer);
    }, [ask, dispatch, inForeground, picked]),
  );

  return {
    position: known?.position ?? null,
    source: known?.source ?? null,
    accuracyM: known?.accuracyM,
    status: statusOf(known !== null, isLocating, problem !== null),
    isLocating,
    problem,
    /** Asks the device now. Its answer replaces a picked place. */
    locate: async (need?: PositionNeed) => {
      const position = await dispatch(locateDevice(need));
      if (position) keepPicked(undefined);
      return position;
    },
    choose: (position: Position) => {
      const chosen = { position, at: Date.now() };
      keepPicked(chosen);
      dispatch(positionChosen(chosen));
    },
  };
}
