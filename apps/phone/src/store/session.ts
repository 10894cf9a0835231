import { recordTypes, sessionSchema, type RecordType, type Session } from '@caravan/schema';
import type { AppThunk } from '.';
import { setBearerToken } from '../api/http';
import { keychain } from '../services/device/keychain.service';
import { openAccountStorage } from '../services/storage/account-storage';
import { preferencesChanged } from './preferencesSlice';
import { allRecordsLoaded, recordsChanged, saveHealthChanged } from './recordsSlice';
import { sessionBegan, sessionEnded, storageFailed } from './sessionSlice';

// Home opens on these alone, so a start takes no longer with years of diary behind it.
const homeTypes: RecordType[] = ['settings', 'caravan', 'maintenanceTask', 'serviceRecord'];

const openAccount =
  ({ token, user }: Session): AppThunk<Promise<void>> =>
  async (dispatch) => {
    setBearerToken(token);
    const { records, preferences } = openAccountStorage(user.id, (isFailing) =>
      dispatch(saveHealthChanged(isFailing)),
    );
    records.subscribe((changed) => dispatch(recordsChanged(changed)));

    const [unreadable, texts] = await Promise.all([records.load(homeTypes), preferences.load()]);
    dispatch(preferencesChanged(texts));
    dispatch(sessionBegan(user));
    const otherTypes = recordTypes.filter((type) => !homeTypes.includes(type));
    dispatch(allRecordsLoaded({ unreadable: unreadable + (await records.load(otherTypes)) }));
  };

/** Needs no network. */
export const resumeSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  try {
    const saved = await keychain.read();
    if (saved) await dispatch(openAccount(sessionSchema.parse(JSON.parse(saved))));
    else dispatch(sessionEnded());
  } catch {
    dispatch(storageFailed());
  }
};

export const beginSession =
  (session: Session): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await keychain.write(JSON.stringify(session));
      await dispatch(openAccount(session));
    } catch {
      dispatch(storageFailed());
    }
  };
