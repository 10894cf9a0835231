import { accountStorage } from '@/services/storage/accountStorage';
import { preferencesChanged } from './preferencesSlice';

/** Keeps a value on this device, or with undefined forgets it. Dispatch the result. */
export function setPreference(name: string, value: unknown) {
  const text = value === undefined ? '' : JSON.stringify(value);
  accountStorage().preferences.write(name, text);
  return preferencesChanged({ [name]: text });
}
