import { formatCoordinates } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useEffect } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { timedPositionSchema, usePosition } from '@/hooks/usePosition';
import { usePreference } from '@/hooks/usePreference';
import { useTranslation } from '@/hooks/useTranslation';
import { useNow } from './useNow';

/** Longer, and the caravan has probably moved on. */
const LAST_PLACE_MS = 12 * 3_600_000;

export interface Place {
  position: Position;
  name: string;
  /** Says that the position may be out of date. */
  warning?: string;
}

/** Where the user is. Until a new fix comes, it is where they last were, so that a plan stays up. */
export function usePlace(): Place | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { position, problem } = usePosition();
  const [last, remember] = usePreference('lastPlace', timedPositionSchema);
  const now = useNow();
  useEffect(() => {
    if (position) remember({ position, at: Date.now() });
  }, [position, remember]);

  if (position) return { position, name: formatCoordinates(position, language) };
  if (!last || now.getTime() - last.at > LAST_PLACE_MS) return null;
  return {
    position: last.position,
    name: t('dial.lastPlace'),
    warning: problem ? t('dial.noNewPosition') : undefined,
  };
}
