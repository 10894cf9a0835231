import { useEffect, useSyncExternalStore } from 'react';
import { useInForeground } from '@/hooks/useInForeground';
import { reminders } from '@/services/device/reminders.service';

// The device's answer, shared by the list's banner and the scheduler. Undefined until it is read.
let areAllowed: boolean | undefined;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function readPermission(): Promise<void> {
  areAllowed = await reminders.areAllowed().catch(() => false);
  for (const listener of listeners) listener();
}

export async function askForReminders(): Promise<void> {
  // A prompt that fails leaves the permission as it was, and the banner goes on saying so.
  await reminders.askPermission().catch(() => undefined);
  await readPermission();
}

/** Read again on each return to the app, since it is changed in the system's settings. */
export function useReminderPermission(): boolean | undefined {
  const inForeground = useInForeground();
  useEffect(() => {
    if (inForeground) void readPermission();
  }, [inForeground]);
  return useSyncExternalStore(subscribe, () => areAllowed);
}
