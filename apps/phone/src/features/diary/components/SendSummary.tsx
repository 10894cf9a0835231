import type { Trip } from '@caravan/schema';
import Send from 'lucide-react-native/icons/send';
import { IconButton } from '@/components/IconButton';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { shareText } from '@/services/device/shareText.service';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { useDiaryWords } from '../hooks/useDiaryWords';

/** Offers the share sheet. It names only those `pitches` that may be public. */
export function SendSummary({ trip, pitches }: { trip: Trip; pitches: readonly string[] }) {
  const { t } = useTranslation();
  const words = useDiaryWords();
  const dispatch = useAppDispatch();
  const { length } = useChildRecords('diaryEntry', trip.id);

  async function send() {
    const lines = [trip.title, `${words.dates(trip)} · ${words.entries(length)}`];
    const text = [...lines, ...new Set(pitches.map((name) => `• ${name}`))].join('\n');
    const outcome = await shareText(trip.title, text).catch(() => 'failed' as const);
    if (outcome !== 'offered') dispatch(showNotice(t(`diary.summary.${outcome}`)));
  }

  return <IconButton icon={Send} label={t('diary.summary.send')} onPress={() => void send()} />;
}
