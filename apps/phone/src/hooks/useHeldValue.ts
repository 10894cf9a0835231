import { useState } from 'react';

/** `value`, except that it stays as it was for as long as it is held. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [held, hold] = useState<{ value: Value }>();
  if (isHeld !== (held !== undefined)) hold(isHeld ? { value } : undefined);
  return isHeld && held ? held.value : value;
}
