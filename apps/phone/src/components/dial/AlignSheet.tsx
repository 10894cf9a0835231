import {
  canSightSun,
  LIKELY_CORRECTION_DEG,
  sightingCorrectionDeg,
  sightings,
  sunPosition,
  type Sighting,
} from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { useState } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { hapticTick } from '@/services/device/haptics.service';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Choice } from '../Choice';
import { confirm } from '../confirm';
import { Sheet } from '../sheet/Sheet';
import type { Compass } from './compass';
import { usePaced } from './paced';
import { useSunCorrection } from './useSunCorrection';

interface Props {
  compass: Compass;
  position: Position;
  onClose: () => void;
}

export function AlignSheet({ compass, position, onClose }: Props) {
  const { t } = useTranslation();
  const { correctionDeg, setCorrection } = useSunCorrection(position);
  const tilted = usePaced(compass.reading, (reading) => reading.tilted);
  const [sighting, setSighting] = useState<Sighting>('shadow');
  const [isFarOff, setFarOff] = useState(false);
  const sun = sunPosition(position, new Date());

  async function align() {
    const sensedDeg = compass.sensedDeg();
    if (sensedDeg === undefined) return;
    const correction = sightingCorrectionDeg(
      sensedDeg - (correctionDeg ?? 0),
      sunPosition(position, new Date()),
      sighting,
    );
    if (correction === null) return setFarOff(true);
    const deg = Math.round(Math.abs(correction));
    const question = {
      title: t('dial.align.large.title', { deg }),
      message: t('dial.align.large.message'),
      action: t('dial.align.large.action'),
    };
    if (deg > LIKELY_CORRECTION_DEG && !(await confirm(question))) return;
    setCorrection(correction);
    hapticTick();
    onClose();
  }

  if (!canSightSun(sun)) {
    return (
      <Sheet title={t('dial.align.title')} onClose={onClose}>
        <Banner
          message={t(sun.elevationDeg > 0 ? 'dial.align.sunTooHigh' : 'dial.align.sunDown')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('dial.align.title')}
      subtitle={t('dial.align.why')}
      onClose={onClose}
      footer={
        <Button
          disabled={tilted}
          label={t(tilted ? 'dial.holdFlat' : 'dial.align.confirm')}
          onPress={() => void align()}
        />
      }
    >
      <Choice
        hideLabel
        label={t('dial.align.sighting')}
        options={sightings.map((value) => ({ value, label: t(`dial.align.${value}.name`) }))}
        value={sighting}
        onChange={(value) => {
          setSighting(value);
          setFarOff(false);
        }}
      />
      <AppText>{t(`dial.align.${sighting}.how`)}</AppText>
      {isFarOff && <Banner tone="bad" message={t('dial.align.farOff')} />}
    </Sheet>
  );
}
