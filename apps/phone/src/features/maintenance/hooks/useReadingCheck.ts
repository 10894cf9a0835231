import { doubtAbout, type Reading } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { confirm } from '@/components/confirm';
import { useFormat } from '@/hooks/useFormat';
import { useOdometer } from '@/hooks/useMaintenance';
import { useTranslation } from '@/hooks/useTranslation';

/** Resolves to whether a reading may be saved, after a question if it looks like a slip. */
export function useReadingCheck(caravan: Caravan) {
  const { t } = useTranslation();
  const format = useFormat();
  const { readings } = useOdometer(caravan);
  const distance = (km: number) => format.quantity(km, 'distance', 0);

  /** `id` is the record whose reading this one replaces. */
  return async (km: number | null, on: Reading['on'], id = ''): Promise<boolean> => {
    if (km === null || readings.some((held) => held.id === id && held.km === km)) return true;
    const doubt = doubtAbout({ id, km, on }, readings);
    if (!doubt) return true;
    return confirm({
      title: t('maintenance.doubt.title', { reading: distance(km) }),
      message: t(`maintenance.doubt.${doubt.kind}`, { known: distance(doubt.km) }),
      action: t('maintenance.doubt.action'),
    });
  };
}
