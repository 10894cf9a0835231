import type { Position } from '@caravan/schema';
import type { AppThunk } from '.';
import { readDevicePosition } from '@/services/device/position.service';
import type { PositionNeed } from '@/services/device/position.types';
import {
  deviceAnswered,
  locatingBegan,
  positionChosen,
  positionExpired,
  type KnownPosition,
} from './positionSlice';

const minute = 60_000;
const askAgainAfterMs = 2 * minute;
/** Past this age the caravan may well stand somewhere else. */
const lifetimeMs = { device: 10 * minute, manual: 12 * 60 * minute };

export const locateDevice =
  (need: PositionNeed = 'rough'): AppThunk<Promise<Position | null>> =>
  async (dispatch) => {
    const askedAt = Date.now();
    dispatch(locatingBegan());
    const reading = await readDevicePosition(need);
    dispatch(deviceAnswered({ reading, askedAt }));
    return 'position' in reading ? reading.position : null;
  };

/**
 * Drops a position that has grown old and, if `mayAsk`, gets a newer one from the device.
 * `picked` is the place that the user last chose, which a restart does not end.
 */
export const freshenPosition =
  (mayAsk: boolean, picked?: Omit<KnownPosition, 'source'>): AppThunk =>
  (dispatch, getState) => {
    if (picked && !getState().position.known && Date.now() - picked.at <= lifetimeMs.manual)
      dispatch(positionChosen(picked));
    const before = getState().position.known;
    if (before && Date.now() - before.at > lifetimeMs[before.source]) dispatch(positionExpired());

    const { known, isLocating, problem } = getState().position;
    const isDue = !known || (known.source === 'device' && Date.now() - known.at > askAgainAfterMs);
    // After a refusal only the user asks again: each attempt may open the system's prompt.
    if (mayAsk && isDue && !isLocating && problem !== 'denied') void dispatch(locateDevice());
  };
