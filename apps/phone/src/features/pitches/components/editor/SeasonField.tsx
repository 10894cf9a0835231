import { seasonText } from '@caravan/rules';
import type { OpenSpan } from '@caravan/schema';
import { useState } from 'react';
import { Choice } from '@/components/Choice';
import { DateField } from '@/components/date/DateField';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';

const kinds = ['unknown', 'allYear', 'part'] as const;
const wholeYear = { from: '01-01', to: '12-31' };

interface Props {
  /** The season that the form opened with, as text and as dates. */
  initial: { isKnown: boolean; span: OpenSpan | undefined };
  /** Empty text while a date is missing, which the form refuses. */
  onChange: (season: string | null) => void;
  hasError: boolean;
}

/** Dates are picked, so that every reader gets them in their own language. */
export function SeasonField({ initial: { isKnown, span }, onChange, hasError }: Props) {
  const { t } = useTranslation();
  const year = useToday().slice(0, 4);
  const isAllYear = span?.from === wholeYear.from && span.to === wholeYear.to;
  const known = isAllYear ? 'allYear' : 'part';
  const dated = (day: string | undefined) =>
    day && !isAllYear ? `${year}-${day.replace('02-29', '02-28')}` : null;
  const [season, setSeason] = useState({
    kind: isKnown ? known : 'unknown',
    from: dated(span?.from),
    to: dated(span?.to),
  });

  function edit(change: Partial<typeof season>) {
    const { kind, from, to } = { ...season, ...change };
    setSeason({ kind, from, to });
    if (kind !== 'part') onChange(kind === 'allYear' ? seasonText([wholeYear]) : null);
    else onChange(from && to ? seasonText([{ from: from.slice(5), to: to.slice(5) }]) : '');
  }

  return (
    <>
      <Choice
        label={t('pitch.facts.season')}
        options={kinds.map((value): { value: string; label: string } => ({
          value,
          label: t(`pitch.facts.seasons.${value}`),
        }))}
        value={season.kind}
        onChange={(kind) => edit({ kind })}
      />
      {season.kind === 'part' &&
        (['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={t(`pitch.facts.seasons.${end}`)}
            hint={end === 'to' ? t('pitch.facts.seasons.anyYear') : undefined}
            error={hasError && !season[end] ? t('pitch.facts.seasons.needsDate') : undefined}
            value={season[end]}
            onChange={(day) => edit({ [end]: day })}
          />
        ))}
    </>
  );
}
