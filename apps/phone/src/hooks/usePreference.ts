import type { z } from 'zod';
import { decodeJson } from '@/services/storage/decodeJson';
import { useAppDispatch, useAppSelector } from '@/store';
import { setPreference } from '@/store/preferences';

/** A small value that survives a restart and stays on this device. Pass a constant schema. */
export function usePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | undefined, (value: Value | undefined) => void] {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.preferences[name]);
  return [decodeJson(text, schema), (value) => void dispatch(setPreference(name, value))];
}

/** Whether a value is kept. Changing that value draws nothing again. */
export function useHasPreference(name: string): boolean {
  return useAppSelector((state) => Boolean(state.preferences[name]));
}
