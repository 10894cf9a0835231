import { shareAtEnds } from '@caravan/rules';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { Banner } from '@/components/Banner';
import { useTranslation } from '@/hooks/useTranslation';
import type { Planner } from '../hooks/usePlanner';

export function SwayHint({ planner: { caravan, items } }: { planner: Planner }) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  const percent = Math.round(100 * shareAtEnds(caravan, items));
  return <Banner icon={MoveHorizontal} message={t('load.advice.sway', { percent })} />;
}
