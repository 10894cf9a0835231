import { mayBeOpen, stayOf } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { nightsOf, type PlannedStay } from '../../savedLists';

interface Props {
  stay: PlannedStay;
  pitch: Pitch | undefined;
}

/** The dates and the note, with a warning if the pitch is closed then. */
export function StayLines({ stay, pitch }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePitchWords();
  const { arrival, departure, note } = stay;
  const nights = nightsOf(stay);
  const dates =
    arrival && departure && nights > 0
      ? `${format.date(arrival, 'dayAndMonth')} – ${format.date(departure)} · ${t('pitch.nights', { count: nights })}`
      : arrival && format.date(arrival);
  const days = stayOf({ openOn: arrival ?? undefined, openUntil: departure ?? undefined });
  return (
    <>
      {dates && (
        <AppText variant="strong" tone="accent">
          {dates}
        </AppText>
      )}
      {pitch && days && !mayBeOpen(pitch.open, days) && (
        <AppText variant="captionStrong" tone="bad">
          {t('pitch.lists.closedThen', { season: words.season(pitch) })}
        </AppText>
      )}
      {note !== '' && <AppText>{note}</AppText>}
    </>
  );
}

/** A stay on its pitch's page. */
export function StayCard({ onEdit, ...lines }: Props & { onEdit: () => void }) {
  const { t } = useTranslation();
  const list = useRecord('pitchList', lines.stay.listId);
  return (
    <Card selected onPress={onEdit}>
      <AppText variant="label" tone="muted">
        {t('pitch.lists.inList', { name: list?.name })}
      </AppText>
      <StayLines {...lines} />
      {!lines.stay.arrival && lines.stay.note === '' && (
        <AppText tone="muted">{t('pitch.lists.addDates')}</AppText>
      )}
    </Card>
  );
}
