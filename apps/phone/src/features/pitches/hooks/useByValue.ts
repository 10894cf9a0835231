import { useMemo } from 'react';

/** The same object for as long as its JSON is the same, so that nothing is worked out again. */
export function useByValue<Value extends object | null>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as Value, [json]);
}
