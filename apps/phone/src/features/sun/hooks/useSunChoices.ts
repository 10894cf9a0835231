import { DEFAULT_SHADE_MINUTE, likelyUtcOffset, panelMounts, sunModes } from '@caravan/rules';
import type { Caravan, DoorSide, PanelSide, Position } from '@caravan/schema';
import { useState } from 'react';
import { z } from 'zod';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { utcOffsetMinutesOn } from '@/services/device/calendar';

const modeSchema = z.enum(sunModes);
const mountSchema = z.enum(panelMounts);
const minuteSchema = z.int().min(0).max(1439);

/** All that the user can set on the screen. Habits are remembered; the rest lasts until the app ends. */
export function useSunChoices(position: Position, caravan: Caravan | undefined) {
  const today = useToday();
  const [mode = 'shade', setMode] = usePreference('sunMode', modeSchema);
  const [mount = 'tilted', setMount] = usePreference('panelMount', mountSchema);
  const [shadeMinute = DEFAULT_SHADE_MINUTE, setShadeMinute] = usePreference(
    'shadeMinute',
    minuteSchema,
  );
  const [pickedDate, pickDate] = useState<string>();
  const [pickedDoorSide, setDoorSide] = useState<DoorSide>();
  const [pickedPanelSide, setPanelSide] = useState<PanelSide>();
  const [pickedOffset, pickOffset] = useState<{ minutes: number; insteadOf: number }>();

  const date = pickedDate ?? today;
  const likely = likelyUtcOffset(position, utcOffsetMinutesOn(date));
  // An offset that was picked for another zone no longer applies.
  const ownOffset = pickedOffset?.insteadOf === likely.minutes ? pickedOffset.minutes : undefined;

  return {
    mode,
    setMode,
    mount,
    setMount,
    shadeMinute,
    setShadeMinute,
    doorSide: pickedDoorSide ?? caravan?.doorSide ?? 'right',
    setDoorSide,
    panelSide: pickedPanelSide ?? caravan?.panelSide ?? 'roof',
    setPanelSide,
    date,
    isToday: date === today,
    setDate: (day: string | undefined) => pickDate(day === today ? undefined : day),
    utcOffsetMinutes: ownOffset ?? likely.minutes,
    isOffsetGuessed: likely.guessed && ownOffset === undefined,
    setUtcOffset: (minutes: number) => pickOffset({ minutes, insteadOf: likely.minutes }),
  };
}

export type SunChoices = ReturnType<typeof useSunChoices>;
