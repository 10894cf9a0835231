import { Button } from '@/components/Button';
import { isPointing, type Compass } from '@/components/dial/compass';
import { dialButton } from '@/components/dial/DialScreen';
import { usePaced } from '@/components/dial/paced';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  compass: Compass;
  isHeld: boolean;
  onHold: () => void;
  onRelease: () => void;
}

/** Takes the heading as the pitch's own direction, or lets go of it. */
export function HoldButton({ compass, isHeld, onHold, onRelease }: Props) {
  const { t } = useTranslation();
  const isMissing = usePaced(compass.reading, ({ sensor }) => sensor === 'missing');
  const hasHeading = usePaced(compass.reading, isPointing) || isMissing;
  return isHeld ? (
    <Button
      {...dialButton}
      label={t(isMissing ? 'dial.turnFreely' : 'dial.release')}
      onPress={onRelease}
    />
  ) : (
    <Button {...dialButton} label={t('dial.hold')} disabled={!hasHeading} onPress={onHold} />
  );
}
