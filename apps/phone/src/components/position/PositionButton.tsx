import { formatCoordinates } from '@caravan/rules';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { PositionPickerModal } from './PositionPickerModal';

/** Shows the position in use, and opens the picker to change it. `iconOnly` suits a header. */
export function PositionButton({ iconOnly = false }: { iconOnly?: boolean }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { position, source, choose } = usePosition({ ask: false });
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  const words = position ? formatCoordinates(position, language) : t('map.choosePosition');
  const spoken = source ? t(`map.change.${source}`, { position: words }) : words;
  const button = { icon: source === 'device' ? LocateFixed : MapPin, onPress: () => setOpen(true) };
  return (
    <>
      {iconOnly ? (
        <IconButton {...button} label={spoken} />
      ) : (
        <Chip {...button} label={words} aria-label={spoken} />
      )}
      <PositionPickerModal
        visible={isOpen}
        initial={position}
        onPick={choose}
        onLocated={close}
        onClose={close}
      />
    </>
  );
}
