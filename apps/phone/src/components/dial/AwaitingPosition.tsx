import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from '@/hooks/useTranslation';
import { Badge } from '../Badge';
import { PositionGate } from '../position/PositionGate';
import { Screen } from '../Screen';
import { usePaced } from './paced';
import { useCompass } from './useCompass';

function MagneticHeading() {
  const { t } = useTranslation();
  const { reading } = useCompass(null);
  const deg = usePaced(reading, ({ sensor, headingDeg }) =>
    sensor === 'live' ? headingDeg : null,
  );
  return deg === null ? null : <Badge icon={Compass} label={t('dial.magnetic', { deg })} />;
}

/** A dial's screen until there is a position, which true north and the sky both need. */
export function AwaitingPosition({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <MagneticHeading />
      <PositionGate>{() => null}</PositionGate>
    </Screen>
  );
}
