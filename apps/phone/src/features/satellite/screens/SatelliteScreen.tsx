import { AwaitingPosition } from '@/components/dial/AwaitingPosition';
import { usePlace } from '@/components/dial/usePlace';
import { useTranslation } from '@/hooks/useTranslation';
import { SatelliteFinder } from '../components/SatelliteFinder';

export function SatelliteScreen() {
  const { t } = useTranslation();
  const place = usePlace();
  return place ? (
    <SatelliteFinder place={place} />
  ) : (
    <AwaitingPosition title={t('satellite.title')} />
  );
}
