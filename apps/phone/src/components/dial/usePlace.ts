import { distanceKm, formatCoordinates } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useEffect, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { timedPositionSchema, usePosition } from '@/hooks/usePosition';
import { usePreference } from '@/hooks/usePreference';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store';
import { useNow } from './useNow';

/** Longer, and the caravan has probably moved on. */
const LAST_PLACE_MS = 12 * 3_600_000;
/** Fixes this close together show the same sky. */
const SAME_SPOT_KM = 0.01;

export interface Place {
  position: Position;
  name: string;
  /** Says that the position may be out of date. */
  warning?: string;
}

/** Holds still while fixes wander, since each new position has the whole plan worked out again. */
function useSteady(position: Position | null): Position | null {
  const [steady, setSteady] = useState(position);
  if (!position) return null;
  if (steady && distanceKm(steady, position) <= SAME_SPOT_KM) return steady;
  setSteady(position);
  return position;
}

/** Where the user is. Until a new fix comes, it is where they last were, so that a plan stays up. */
export function usePlace(): Place | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { position: known, problem } = usePosition();
  const knownAt = useAppSelector((state) => state.position.known?.at);
  const [last, remember] = usePreference('lastPlace', timedPositionSchema);
  const now = useNow();
  const lastAt = last?.at;
  useEffect(() => {
    if (known && knownAt && knownAt !== lastAt) remember({ position: known, at: knownAt });
  }, [known, knownAt, lastAt, remember]);

  const recent = last && now.getTime() - last.at <= LAST_PLACE_MS ? last.position : null;
  const position = useSteady(known ?? recent);
  if (!position) return null;
  if (known) return { position, name: formatCoordinates(known, language) };
  return {
    position,
    name: t('dial.lastPlace'),
    warning: problem ? t('dial.noNewPosition') : undefined,
  };
}
