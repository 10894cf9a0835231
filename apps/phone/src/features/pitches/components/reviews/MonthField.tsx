import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/Chip';
import { Labelled } from '@/components/form/Labelled';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

const monthsOffered = { atFirst: 4, atMost: 18 };

/** This month and those before it, as YYYY-MM. */
function monthsUpTo(today: string, length: number): string[] {
  const [year = 0, month = 0] = today.split('-').map(Number);
  return Array.from({ length }, (_, ago) =>
    new Date(Date.UTC(year, month - 1 - ago)).toISOString().slice(0, 7),
  );
}

interface Props {
  value: string | null;
  onChange: (month: string | null) => void;
}

export function MonthField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [offered, setOffered] = useState(monthsOffered.atFirst);
  const months = new Set([...monthsUpTo(today, offered), value ?? []].flat());
  return (
    <Labelled label={t('pitch.stay.month')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row>
          <Row role="radiogroup" aria-label={t('pitch.stay.month')}>
            {[...months].map((month) => (
              <Chip
                key={month}
                role="radio"
                label={format.date(`${month}-01`, 'monthAndYear')}
                selected={month === value}
                onPress={() => onChange(month === value ? null : month)}
              />
            ))}
          </Row>
          {offered < monthsOffered.atMost && (
            <Chip
              label={t('pitch.stay.earlier')}
              onPress={() => setOffered(monthsOffered.atMost)}
            />
          )}
        </Row>
      </ScrollView>
    </Labelled>
  );
}
