import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValue } from './key-value';
import { LocalRecords } from './local-records';
import { Preferences } from './preferences';
import { WriteQueue } from './write-queue';

export interface AccountStorage {
  /** For caches and queues, each under a key prefix of its own. */
  keyValue: KeyValue;
  queue: WriteQueue;
  records: LocalRecords;
  preferences: Preferences;
}

let open: AccountStorage | undefined;

/** Each account has a database of its own, so none can see another's. */
export function openAccountStorage(
  userId: string,
  onWriteHealth: (isFailing: boolean) => void,
): AccountStorage {
  const keyValue = createAsyncStorage(`account-${userId}`);
  const queue = new WriteQueue(keyValue, onWriteHealth);
  open = {
    keyValue,
    queue,
    records: new LocalRecords(keyValue, queue),
    preferences: new Preferences(keyValue, queue),
  };
  return open;
}

export function accountStorage(): AccountStorage {
  if (!open) throw new Error('No account is open');
  return open;
}
