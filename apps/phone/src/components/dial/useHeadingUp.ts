import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';

const flagSchema = z.boolean();

/** Whether the dial turns under a fixed drawing, so that both match the world. Else north is up. */
export function useHeadingUp(): [boolean, (isHeadingUp: boolean) => void] {
  const [isHeadingUp, set] = usePreference('headingUp', flagSchema);
  return [isHeadingUp ?? false, set];
}
