import { AwaitingPosition } from '@/components/dial/AwaitingPosition';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import { SatelliteFinder } from '../components/SatelliteFinder';

export function SatelliteScreen() {
  const { t } = useTranslation();
  const { position } = usePosition();
  return position ? (
    <SatelliteFinder position={position} />
  ) : (
    <AwaitingPosition title={t('satellite.title')} />
  );
}
