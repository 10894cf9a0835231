import type { Reminder, Reminders } from './reminderTypes';

// Polled, because a timer cannot wait beyond 24 days and does not count the time a computer sleeps.
const pollMs = 30_000;
const isSupported = 'Notification' in window;

let pending: readonly Reminder[] = [];
let poll: ReturnType<typeof setInterval> | undefined;

function showWhatIsDue() {
  const now = new Date();
  const due = pending.filter(({ at }) => at <= now);
  pending = pending.filter(({ at }) => at > now);
  for (const { id, title, body } of due) new Notification(title, { body, tag: id });
}

function replaceAll(wanted: readonly Reminder[]) {
  clearInterval(poll);
  pending = wanted;
  if (wanted.length > 0) poll = setInterval(showWhatIsDue, pollMs);
  return Promise.resolve();
}

export const reminders: Reminders = {
  outliveTheApp: false,
  areAllowed: () => Promise.resolve(isSupported && Notification.permission === 'granted'),
  async askPermission() {
    if (isSupported) await Notification.requestPermission();
  },
  openSettings: null,
  replaceAll,
  clear: () => replaceAll([]),
};
