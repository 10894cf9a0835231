import { planReminders } from '@caravan/rules';
import { useEffect } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useInForeground } from '@/hooks/useInForeground';
import { useServicedTasks } from '@/hooks/useMaintenance';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { reminders } from '@/services/device/reminders.service';
import { useAppDispatch, useAppSelector } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { findIn } from '@/store/recordTable';
import { useReminderPermission } from './useReminderPermission';

/**
 * Keeps the device's reminders equal to the tasks. Edits and syncs both arrive through the store.
 * Mount it above the signed-in screens: it has to see the sign-out.
 */
export function useReminders(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => state.session.phase);
  const caravans = useRecords('caravan');
  const tasks = useServicedTasks();
  const areAllowed = useReminderPermission();
  const inForeground = useInForeground();

  useEffect(() => {
    // A failure is made good at the next start, which is signed out too or replaces them all.
    if (phase === 'signedOut') reminders.clear().catch(() => undefined);
  }, [phase]);

  useEffect(() => {
    if (phase !== 'signedIn' || areAllowed === undefined) return;
    const remindable = areAllowed ? tasks.filter((task) => findIn(caravans, task.caravanId)) : [];
    const wanted = planReminders(remindable, new Date()).map(({ id, at, kind, task, dueAt }) => ({
      id,
      at,
      title: t(`maintenance.reminders.${kind}`, { name: task.name }),
      body: `${findIn(caravans, task.caravanId)?.name} · ${format.date(dueAt)}`,
    }));
    reminders
      .replaceAll(wanted, t('maintenance.title'))
      .catch(() => dispatch(showNotice(t('maintenance.reminders.failed'))));
    // `inForeground` refills the schedule as reminders are used up, and follows a new time zone.
  }, [phase, areAllowed, tasks, caravans, inForeground, t, format, dispatch]);
}
