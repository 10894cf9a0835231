import type { RecordData } from '@caravan/schema';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { RouteOutline } from '../routeOutline';

export function useDiaryWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = (count: number) => ({ count, number: format.number(count) });
  return {
    counted,
    dates: ({ startDate, endDate }: Omit<RecordData<'trip'>, 'title'>) =>
      endDate === null
        ? t('diary.trip.since', { date: format.date(startDate) })
        : [...new Set([startDate, endDate])].map((day) => format.date(day)).join(' – '),
    entries: (count: number) => t('diary.trip.entries', counted(count)),
    route: ({ count, km }: RouteOutline) =>
      t('diary.route.points', counted(count)) +
      (count > 1 ? ` · ${format.quantity(km, 'distance')}` : ''),
  };
}
