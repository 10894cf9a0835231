import { nightsOf } from '@caravan/rules';
import type { RecordData } from '@caravan/schema';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { calendarDay } from '@/services/device/calendar';
import type { RouteOutline } from '../routeOutline';

type TripDays = Omit<RecordData<'trip'>, 'title'>;

export function useDiaryWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = (count: number) => ({ count, number: format.number(count) });
  const joined = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');
  const distance = (km: number) => km > 0 && format.quantity(km, 'distance', km < 100 ? 1 : 0);
  const entries = (count: number) => t('diary.trip.entries', counted(count));
  const dates = ({ startDate, endDate }: TripDays) =>
    endDate === null
      ? t('diary.trip.since', { date: format.date(startDate) })
      : [...new Set([startDate, endDate])].map((day) => format.date(day)).join(' – ');
  return {
    counted,
    dates,
    entries,
    route: ({ count, km }: RouteOutline) =>
      joined(t('diary.route.points', counted(count)), distance(km)),
    summary: (trip: TripDays, entryCount: number, km: number) => {
      const nights = nightsOf(trip, calendarDay());
      return joined(
        dates(trip),
        nights > 0 && t('diary.trip.nights', counted(nights)),
        distance(km),
        entries(entryCount),
      );
    },
  };
}
