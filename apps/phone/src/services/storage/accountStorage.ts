import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValue } from './keyValue';
import { LocalRecords } from './localRecords';
import { Preferences } from './preferences';
import { SyncState } from './syncState';
import { WriteQueue } from './writeQueue';

export interface AccountStorage {
  /** For caches and queues, each under a key prefix of its own. */
  keyValue: KeyValue;
  queue: WriteQueue;
  records: LocalRecords;
  preferences: Preferences;
  syncState: SyncState;
}

let open: AccountStorage | undefined;
let openFor: string | undefined;

/** Each account has a database of its own, so none can see another's. */
const databaseOf = (userId: string) => createAsyncStorage(`account-${userId}`);

export function openAccountStorage(
  userId: string,
  onWriteHealth: (isFailing: boolean) => void,
): AccountStorage {
  const keyValue = databaseOf(userId);
  const queue = new WriteQueue(keyValue, onWriteHealth);
  openFor = userId;
  open = {
    keyValue,
    queue,
    records: new LocalRecords(keyValue, queue),
    preferences: new Preferences(keyValue, queue),
    syncState: new SyncState(keyValue, queue),
  };
  return open;
}

export function accountStorage(): AccountStorage {
  if (!open) throw new Error('No account is open');
  return open;
}

export async function eraseAccountStorage(userId: string): Promise<void> {
  if (openFor === userId) await open?.queue.close();
  await databaseOf(userId).clear();
}
