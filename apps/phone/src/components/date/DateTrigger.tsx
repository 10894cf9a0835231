import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { calendarDay, noonOf } from '@/services/device/calendar';
import { Tappable } from '../Tappable';

export interface DateTriggerProps {
  label: string;
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (day: string) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the platform's date picker when its content is tapped. */
export function DateTrigger({ label, value, onChange, style, children }: DateTriggerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shownDate, setShownDate] = useState<Date>();
  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={value ? format.date(value) : undefined}
        onPress={() => setShownDate(noonOf(value ?? calendarDay()))}
        style={style}
      >
        {children}
      </Tappable>
      <DateTimePicker
        isVisible={shownDate !== undefined}
        mode="date"
        date={shownDate}
        locale={format.locale}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onCancel={() => setShownDate(undefined)}
        onConfirm={(picked) => {
          // Hide first, or Android opens the picker again.
          setShownDate(undefined);
          onChange(calendarDay(picked));
        }}
      />
    </>
  );
}
