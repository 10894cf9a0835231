import type { Compass } from '@/components/dial/compass';
import { Headline } from '@/components/dial/Headline';
import { usePaced } from '@/components/dial/paced';
import { useTranslation } from '@/hooks/useTranslation';
import type { Sighting } from '../hooks/useSighting';

export function SightingHeadline({ compass, sighting }: { compass: Compass; sighting: Sighting }) {
  const { t } = useTranslation();
  const { sensor, tilted, disturbed, headingDeg } = usePaced(compass.reading, (reading) => reading);
  const elevationDeg = usePaced(sighting.elevation, (deg) => Math.max(0, deg ?? 0));
  const { step } = sighting;
  const warning = disturbed ? t('dial.figureEight') : undefined;

  if (step === 'top') {
    return (
      <Headline
        words={t('skyline.top.title')}
        detail={t('skyline.top.detail', { deg: elevationDeg })}
        hint={t('skyline.top.hint')}
      />
    );
  }
  if (sensor === 'missing') {
    return (
      <Headline
        words={t('skyline.draw.title')}
        detail={t('skyline.draw.detail')}
        warning={warning}
      />
    );
  }
  return (
    <Headline
      tone={tilted ? 'warning' : 'text'}
      words={t(tilted ? 'dial.holdFlat' : `skyline.${step}.title`)}
      detail={sensor === 'live' ? t('skyline.pointing', { deg: headingDeg }) : t('dial.waiting')}
      hint={t(`skyline.${step}.hint`)}
      warning={warning}
    />
  );
}
