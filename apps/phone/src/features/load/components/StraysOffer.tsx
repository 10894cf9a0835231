import { Banner } from '@/components/Banner';
import { useTranslation } from '@/hooks/useTranslation';
import type { Planner } from '../hooks/usePlanner';

/** Offers to make fittings of what was packed as luggage but belongs to the caravan. */
export function StraysOffer({ planner: { strays, adoptStrays } }: { planner: Planner }) {
  const { t } = useTranslation();
  if (strays.length === 0) return null;
  const names = [...new Set(strays.map(({ name }) => name))].join('; ');
  return (
    <Banner
      message={t('load.onBoard.offer', { names })}
      action={{ label: t('load.onBoard.adopt'), onPress: adoptStrays }}
    />
  );
}
