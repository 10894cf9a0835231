import type { Position } from '@caravan/schema';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { useTrueNorth } from './useTrueNorth';

/** How true north was found here. */
export function NorthNote({ position }: { position: Position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { declinationDeg, correctionDeg, setCorrection } = useTrueNorth(position);
  const signed = (deg: number) => `${deg < 0 ? '−' : '+'}${format.number(Math.abs(deg), 1)}`;
  return (
    <>
      {correctionDeg !== null && (
        <Banner
          icon={Crosshair}
          message={t('dial.align.done', { deg: signed(correctionDeg) })}
          action={{ label: t('dial.align.remove'), onPress: () => setCorrection(null) }}
        />
      )}
      <AppText variant="caption" tone="muted">
        {t('dial.northNote', { deg: signed(declinationDeg) })}
      </AppText>
    </>
  );
}
