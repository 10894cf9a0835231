import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminder, Reminders } from './reminderTypes';

const channelId = 'maintenance';

// A tap only opens the app, but notifee warns on every event that finds no handler.
notifee.onBackgroundEvent(() => Promise.resolve());

let lastJob: Promise<unknown> = Promise.resolve();

/** One job at a time, so that a rebuild under way cannot outlive the sign-out that follows it. */
function inTurn(job: () => Promise<void>): Promise<void> {
  const done = lastJob.then(job);
  lastJob = done.catch(() => undefined);
  return done;
}

async function schedule({ id, at, title, body }: Reminder) {
  // notifee throws on a time that has passed, as one may have since the plan was made.
  if (at.getTime() <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    // Without `alarmManager` Android schedules inexactly, which needs no exact-alarm permission.
    { type: TriggerType.TIMESTAMP, timestamp: at.getTime() },
  );
}

export const reminders: Reminders = {
  outliveTheApp: true,

  async areAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(channelId))
    );
  },

  async askPermission() {
    await notifee.requestPermission();
  },

  // notifee's own openNotificationSettings does nothing on iOS.
  openSettings: () => Linking.openSettings(),

  replaceAll: (wanted, channelName) =>
    inTurn(async () => {
      await notifee.createChannel({ id: channelId, name: channelName });
      // Cancelling only what is unwanted leaves no moment at which a killed app has no reminders.
      const pending = await notifee.getTriggerNotificationIds();
      const unwanted = pending.filter((id) => !wanted.some((reminder) => reminder.id === id));
      if (unwanted.length > 0) await notifee.cancelTriggerNotifications(unwanted);
      for (const reminder of wanted) await schedule(reminder);
    }),

  clear: () => inTurn(() => notifee.cancelAllNotifications()),
};
