import { nightsOf } from '@caravan/rules';
import type { RecordData } from '@caravan/schema';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { RouteOutline } from '../routeOutline';

type TripDays = Omit<RecordData<'trip'>, 'title'>;

const joined = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

export function useDiaryWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = (count: number) => ({ count, number: format.number(count) });
  const distance = (km: number) => km > 0 && format.quantity(km, 'distance', km < 100 ? 1 : 0);
  const entries = (count: number) => t('diary.trip.entries', counted(count));
  function dates({ startDate, endDate }: TripDays): string {
    const start = format.date(startDate);
    if (endDate === null) return t('diary.trip.since', { date: start });
    if (endDate === startDate) return start;
    const isInOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    return `${isInOneYear ? format.date(startDate, 'dayAndMonth') : start} – ${format.date(endDate)}`;
  }
  return {
    counted,
    dates,
    entries,
    route: ({ count, km }: RouteOutline) =>
      joined(t('diary.route.points', counted(count)), distance(km)),
    figures: (trip: TripDays, entryCount: number, km: number, today: string) => {
      const nights = nightsOf(trip, today);
      return joined(
        nights > 0 && t('diary.trip.nights', counted(nights)),
        distance(km),
        entries(entryCount),
      );
    },
  };
}
