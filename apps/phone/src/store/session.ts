import {
  recordTypes,
  sessionSchema,
  type RecordType,
  type Session,
  type User,
} from '@caravan/schema';
import { v4 } from 'uuid';
import type { AppThunk } from '.';
import { setBearerToken } from '@/api/http';
import { i18n } from '@/i18n';
import { eraseAccount, revokeToken } from '@/services/account.service';
import { exportFile } from '@/services/device/exportFile.service';
import { keychain } from '@/services/device/keychain.service';
import { photoFiles } from '@/services/device/photoFiles.service';
import {
  accountStorage,
  eraseAccountStorage,
  openAccountStorage,
} from '@/services/storage/accountStorage';
import { forgetKeptAccount, noteKeptAccount } from '@/services/storage/keptAccounts';
import { showNotice } from './noticeSlice';
import { preferencesChanged } from './preferencesSlice';
import { allRecordsLoaded, recordsChanged, saveHealthChanged } from './recordsSlice';
import {
  profileChanged,
  sessionBegan,
  sessionClosing,
  sessionEnded,
  storageFailed,
} from './sessionSlice';
import { stopSync } from './sync';
import { syncChanged } from './syncSlice';

// Home opens on these alone, so a start takes no longer with years of diary behind it.
const homeTypes: RecordType[] = [
  'settings',
  'caravan',
  'fitting',
  'weighing',
  'car',
  'maintenanceTask',
  'serviceRecord',
];

const ignore = () => undefined;

let openSession: Session | undefined;

const openAccount =
  (session: Session, homeDrawn?: Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    openSession = session;
    setBearerToken(session.token);
    // Whatever finishes after a sign-out must not reach the next account's screens.
    const report = (action: Parameters<typeof dispatch>[0]) => {
      if (openSession === session) dispatch(action);
    };
    const { keyValue, records, preferences, syncState } = openAccountStorage(
      session.user.id,
      (isFailing) => report(saveHealthChanged(isFailing)),
    );
    records.subscribe((changed) => report(recordsChanged(changed)));

    const storedKeys = await keyValue.getAllKeys();
    const [unreadable, texts] = await Promise.all([
      records.load(homeTypes, storedKeys),
      preferences.load(storedKeys),
      syncState.load(),
    ]);
    report(preferencesChanged(texts));
    report(syncChanged({ hasPulled: syncState.current.hasPulled }));
    report(sessionBegan(session.user));
    await homeDrawn;
    const otherTypes = recordTypes.filter((type) => !homeTypes.includes(type));
    report(
      allRecordsLoaded({ unreadable: unreadable + (await records.load(otherTypes, storedKeys)) }),
    );
  };

function closeAccount(): void {
  stopSync();
  openSession = undefined;
  setBearerToken(undefined);
}

export async function eraseFromDevice(userId: string): Promise<void> {
  await eraseAccountStorage(userId);
  await photoFiles.removeAll(userId);
  await forgetKeptAccount(userId);
}

/** Needs no network. Records that Home does not show are read after `homeDrawn`. */
export const resumeSession =
  (homeDrawn?: Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    exportFile.removeOld().catch(ignore);
    try {
      const saved = await keychain.read();
      if (saved) await dispatch(openAccount(sessionSchema.parse(JSON.parse(saved)), homeDrawn));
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
      // A phone set up from another's backup has its store but must sign in. They now differ.
      accountStorage().syncState.change({ deviceId: v4() });
    } catch {
      dispatch(storageFailed());
    }
  };

export const keepProfile =
  (user: User): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if (openSession?.user.id !== user.id) return;
    dispatch(profileChanged(user));
    await keychain.write(JSON.stringify({ token: openSession.token, user }));
  };

/** Shows sign-in and keeps everything, the old session included, so that there is a way back. */
export const signInAgain = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await accountStorage().queue.settled();
  // The next to sign in may be another account.
  if (openSession) await noteKeptAccount(openSession.user).catch(ignore);
  closeAccount();
  dispatch(sessionEnded(getState().session.user ?? undefined));
};

const leave =
  ({ keepsData }: { keepsData: boolean }): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const user = openSession?.user;
    closeAccount();
    dispatch(sessionClosing());
    try {
      if (user) await (keepsData ? noteKeptAccount(user) : eraseFromDevice(user.id));
      await exportFile.removeOld();
      await keychain.clear();
      dispatch(sessionEnded());
    } catch {
      dispatch(sessionEnded());
      dispatch(storageFailed());
    }
  };

/** With `keepsData` the account's store stays on the device, closed, until its next sign-in. */
export const signOut =
  (options: { keepsData: boolean }): AppThunk<Promise<void>> =>
  (dispatch) => {
    // Offline the token cannot be revoked. It is erased here, and nobody else has it.
    revokeToken().catch(ignore);
    return dispatch(leave(options));
  };

/** Rejects, changing nothing, unless the server confirms. */
export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await eraseAccount();
  await dispatch(leave({ keepsData: false }));
};

/** For when the server has proved that the account was deleted from another device. */
export const leaveDeletedAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(leave({ keepsData: false }));
  dispatch(showNotice(i18n.t('sync.accountDeleted')));
};
