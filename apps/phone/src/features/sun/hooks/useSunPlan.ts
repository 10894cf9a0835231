import {
  minutesOfShade,
  panelShadeSpells,
  shadeSpells,
  solarYield,
  suggestHeading,
  sunDay,
  sunPath,
} from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useMemo } from 'react';
import type { SunChoices } from './useSunChoices';

/** The day's sun and what follows from it: worked out once for each choice, not for each turn. */
export function useSunPlan(position: Position, choices: SunChoices) {
  const { mode, date, utcOffsetMinutes, doorSide, panelSide, mount, shadeMinute } = choices;
  return useMemo(() => {
    const day = { position, date, utcOffsetMinutes };
    const events = sunDay(day);
    const path = sunPath(day);
    const solar = mode === 'solar' ? solarYield(path, panelSide, mount) : null;
    const isFlatPanel = mode === 'solar' && panelSide === 'roof';
    const suggestion = suggestHeading({ ...day, mode, doorSide, panelSide, shadeMinute });
    const spellsAt = (headingDeg: number) =>
      solar
        ? panelShadeSpells(path, headingDeg, panelSide, mount)
        : shadeSpells(path, headingDeg, doorSide);

    return {
      mode,
      day,
      events,
      path,
      solar,
      isFlatPanel,
      spellsAt,
      targetDeg: suggestion && !isFlatPanel ? suggestion.headingDeg : null,
      /** The moment that the suggestion is made for. */
      targetMinute: solar ? events.noonMinute : shadeMinute,
      /** Minutes of shade, or the share of the best yield. */
      worthAt: (headingDeg: number) =>
        solar ? solar.shareAt(headingDeg) : minutesOfShade(spellsAt(headingDeg)),
    };
  }, [position, mode, date, utcOffsetMinutes, doorSide, panelSide, mount, shadeMinute]);
}

export type SunPlan = ReturnType<typeof useSunPlan>;
