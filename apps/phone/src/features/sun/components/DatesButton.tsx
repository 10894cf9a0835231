import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { DateField } from '@/components/date/DateField';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import type { Dates } from '../sunPlan';

interface Props {
  /** Undefined is today, whichever day that is. */
  dates: Dates | undefined;
  today: string;
  onChange: (dates: Dates | undefined) => void;
}

export function DatesButton({ dates, today, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const { from, to } = dates ?? { from: today, to: today };
  const setFirst = (day: string) => onChange({ from: day, to: to > from && to > day ? to : day });
  const setLast = (day: string) => onChange({ from: day < from ? day : from, to: day });
  return (
    <>
      <IconButton
        icon={Calendar}
        tone={dates && 'accent'}
        label={t('sun.dates.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('sun.dates.title')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <DateField
            label={t('sun.dates.first')}
            value={from}
            onChange={(day) => setFirst(day ?? today)}
          />
          <DateField
            clearable
            label={t('sun.dates.last')}
            hint={t('sun.dates.lastHint')}
            value={to === from ? null : to}
            onChange={(day) => setLast(day ?? from)}
          />
          {dates && (
            <Button
              compact
              kind="quiet"
              label={t('sun.dates.backToToday')}
              onPress={() => {
                onChange(undefined);
                close();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
