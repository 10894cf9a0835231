import { DEFAULT_SHADE_MINUTE, panelMounts, sunModes, type SunMode } from '@caravan/rules';
import { doorSides, panelSides, type Caravan } from '@caravan/schema';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';

const modeSchema = z.enum(sunModes);
const mountSchema = z.enum(panelMounts);
const minuteSchema = z.int().min(0).max(1439);
const flagSchema = z.boolean();
const sidesSchema = z.object({
  doorSide: z.enum(doorSides),
  panelSide: z.enum(panelSides),
  insteadOf: z.string(),
});

/** The caravan's door and panel, or others tried here, which last until the caravan's own change. */
function useSides(caravan: Caravan | undefined) {
  const [tried, setTried] = usePreference('sunSides', sidesSchema);
  const own = { doorSide: caravan?.doorSide ?? 'right', panelSide: caravan?.panelSide ?? 'none' };
  const insteadOf = `${caravan?.id ?? ''} ${own.doorSide} ${own.panelSide}`;
  const isOutdated = tried !== undefined && tried.insteadOf !== insteadOf;
  useEffect(() => {
    if (isOutdated) setTried(undefined);
  }, [isOutdated, setTried]);
  const { doorSide, panelSide } = tried && !isOutdated ? tried : own;
  return {
    doorSide,
    panelSide,
    setSides: (sides: Partial<typeof own>) =>
      setTried({ doorSide, panelSide, ...sides, insteadOf }),
  };
}

/** What the owner wishes for. It holds for every pitch, and is remembered. */
export function useSunChoices(caravan: Caravan | undefined) {
  const sides = useSides(caravan);
  const [usualMode, rememberMode] = usePreference('sunMode', modeSchema);
  const [tappedMode, setTappedMode] = useState<SunMode>();
  const [mount, setMount] = usePreference('panelMount', mountSchema);
  const [from, setFrom] = usePreference('shadeMinute', minuteSchema);
  const [until, setUntil] = usePreference('shadeUntil', minuteSchema);
  const [sunAtBreakfast, setSunAtBreakfast] = usePreference('sunAtBreakfast', flagSchema);
  const fromMinute = from ?? DEFAULT_SHADE_MINUTE;
  const toMinute = Math.max(fromMinute, until ?? fromMinute);
  const hasPanelToAim = sides.panelSide !== 'none' && sides.panelSide !== 'roof';

  return {
    ...sides,
    mode: tappedMode ?? (hasPanelToAim ? usualMode : undefined) ?? 'shade',
    setMode: (mode: SunMode) => {
      setTappedMode(mode);
      rememberMode(mode);
    },
    mount: mount ?? 'tilted',
    setMount,
    fromMinute,
    toMinute,
    setHours: (newFrom: number, newTo: number) => {
      setFrom(newFrom);
      setUntil(newTo);
    },
    sunAtBreakfast: sunAtBreakfast ?? false,
    setSunAtBreakfast,
  };
}

export type SunChoices = ReturnType<typeof useSunChoices>;
