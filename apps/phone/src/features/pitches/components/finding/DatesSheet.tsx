import { useState } from 'react';
import { Button } from '@/components/Button';
import { DateField } from '@/components/date/DateField';
import { Sheet } from '@/components/sheet/Sheet';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { FilterChoice } from '../../filters';

type Dates = FilterChoice['dates'];

interface Props {
  dates: Dates;
  onChange: (dates: Dates) => void;
  onClose: () => void;
}

export function DatesSheet({ dates, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [arrival, setArrival] = useState<string | null>(dates?.from ?? today);
  const [departure, setDeparture] = useState(dates?.to ?? null);
  const from = arrival ?? today;
  const to = departure ?? from;
  const problem =
    to < from ? t('pitches.dates.beforeArrival') : to < today ? t('pitches.dates.past') : undefined;

  const finish = (chosen: Dates) => {
    onChange(chosen);
    onClose();
  };
  const footer = (
    <Button
      label={t('pitches.filters.show')}
      disabled={problem !== undefined}
      onPress={() => finish({ from, to })}
    />
  );

  return (
    <Sheet
      title={t('pitches.dates.title')}
      subtitle={t('pitches.dates.help')}
      onClose={onClose}
      footer={footer}
    >
      <DateField label={t('pitches.dates.arrival')} value={arrival} onChange={setArrival} />
      <DateField
        clearable
        label={t('pitches.dates.departure')}
        value={departure}
        error={problem}
        onChange={setDeparture}
      />
      {dates && (
        <Button
          compact
          kind="quiet"
          label={t('pitches.dates.clear')}
          onPress={() => finish(null)}
        />
      )}
    </Sheet>
  );
}
