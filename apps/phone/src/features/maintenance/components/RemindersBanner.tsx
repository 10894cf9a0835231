import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { useTranslation } from '@/hooks/useTranslation';
import { reminders } from '@/services/device/reminders.service';
import { askForReminders, useReminderPermission } from '../hooks/useReminderPermission';

export function RemindersBanner() {
  const { t } = useTranslation();
  const areAllowed = useReminderPermission();
  // Android does not tell "never asked" from "refused", so the prompt is always tried first.
  const [wasAsked, setAsked] = useState(false);
  const { openSettings, outliveTheApp } = reminders;

  if (areAllowed === undefined) return null;
  if (areAllowed) {
    return outliveTheApp ? null : (
      <AppText variant="caption" tone="muted">
        {t('maintenance.reminders.onlyWhileOpen')}
      </AppText>
    );
  }

  const ask = {
    label: t('maintenance.reminders.turnOn'),
    onPress: () => void askForReminders().then(() => setAsked(true)),
  };
  const toSettings = openSettings
    ? { label: t('maintenance.reminders.openSettings'), onPress: () => void openSettings() }
    : undefined;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t(wasAsked ? 'maintenance.reminders.blocked' : 'maintenance.reminders.off')}
      action={wasAsked ? toSettings : ask}
    />
  );
}
