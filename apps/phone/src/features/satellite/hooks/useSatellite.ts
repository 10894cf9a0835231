import { satellites } from '@caravan/rules';
import { z } from 'zod';
import { useFormat } from '@/hooks/useFormat';
import { usePreference } from '@/hooks/usePreference';
import { useTranslation } from '@/hooks/useTranslation';

const orbitalLonSchema = z.number();

/** The satellite that the owner last chose, by its longitude. East is positive. */
export function useSatellite() {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenLon, choose] = usePreference('satellite', orbitalLonSchema);
  const orbitalLonDeg = chosenLon ?? satellites[0].orbitalLonDeg;
  const listedAt = (lon: number) => satellites.find((one) => one.orbitalLonDeg === lon);
  const nameAt = (lon: number) => {
    const deg = format.number(Math.abs(lon), 1);
    const slot = t(lon < 0 ? 'satellite.slot.west' : 'satellite.slot.east', { deg });
    return `${listedAt(lon)?.name ?? t('satellite.choose')} ${slot}`;
  };
  return { orbitalLonDeg, listed: listedAt(orbitalLonDeg), nameAt, choose };
}
