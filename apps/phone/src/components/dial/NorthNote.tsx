import { declinationDeg } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { useSunCorrection } from './useSunCorrection';

/** How true north was found here. */
export function NorthNote({ position }: { position: Position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { correctionDeg, setCorrection } = useSunCorrection(position);
  const [openedAt] = useState(() => new Date());
  const signed = (deg: number) => `${deg < 0 ? '−' : '+'}${format.number(Math.abs(deg), 1)}`;
  return (
    <>
      {correctionDeg !== null && (
        <Banner
          icon={Sun}
          message={t('dial.align.done', { deg: signed(correctionDeg) })}
          action={{ label: t('dial.align.remove'), onPress: () => setCorrection(null) }}
        />
      )}
      <AppText variant="caption" tone="muted">
        {t('dial.northNote', { deg: signed(declinationDeg(position, openedAt)) })}
      </AppText>
    </>
  );
}
