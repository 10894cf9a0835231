import type { z } from 'zod';
import { accountStorage } from '@/services/storage/accountStorage';
import { decodeJson } from '@/services/storage/decodeJson';
import { useAppDispatch, useAppSelector } from '@/store';
import { preferencesChanged } from '@/store/preferencesSlice';

/** A small value that survives a restart and stays on this device. Pass a constant schema. */
export function usePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.preferences[name]);
  const set = (value: Value | undefined) => {
    const next = value === undefined ? '' : JSON.stringify(value);
    accountStorage().preferences.write(name, next);
    dispatch(preferencesChanged({ [name]: next }));
  };
  return [decodeJson(text, schema), set];
}
