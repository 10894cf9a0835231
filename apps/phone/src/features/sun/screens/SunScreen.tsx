import { AwaitingPosition } from '@/components/dial/AwaitingPosition';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import { SunOrientation } from '../components/SunOrientation';

export function SunScreen() {
  const { t } = useTranslation();
  const { position } = usePosition();
  const { caravan } = useActiveCaravan();
  return position ? (
    <SunOrientation key={caravan?.id} position={position} caravan={caravan} />
  ) : (
    <AwaitingPosition title={t('sun.title')} />
  );
}
