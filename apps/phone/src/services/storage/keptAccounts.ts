// Which accounts have data on this device. One that is deleted elsewhere can never sign in again
// to clear its own, so the user must be able to.
import type { User } from '@caravan/schema';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export interface KeptAccount {
  id: string;
  /** Enough of the address for its owner to know it. */
  hint: string;
}

const database = () => createAsyncStorage('kept-accounts');

export function noteKeptAccount({ id, email }: User): Promise<void> {
  return database().setItem(id, email.replace(/^(.{1,2}).*@/, '$1…@'));
}

export const forgetKeptAccount = (userId: string) => database().removeItem(userId);

export async function loadKeptAccounts(): Promise<KeptAccount[]> {
  const hints = await database().getMany(await database().getAllKeys());
  return Object.entries(hints).map(([id, hint]) => ({ id, hint: hint ?? '' }));
}
