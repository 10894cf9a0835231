import { dishAim, satellites } from '@caravan/rules';
import type { Position } from '@caravan/schema';
import { z } from 'zod';
import { Choice } from '@/components/Choice';
import { Dial } from '@/components/dial/Dial';
import { DialScreen } from '@/components/dial/DialScreen';
import { Headline } from '@/components/dial/Headline';
import { TurnInstruction } from '@/components/dial/TurnInstruction';
import { useCompass } from '@/components/dial/useCompass';
import { useFormat } from '@/hooks/useFormat';
import { usePreference } from '@/hooks/usePreference';
import { useTranslation } from '@/hooks/useTranslation';
import { DishAngles } from './DishAngles';
import { SatelliteSky } from './SatelliteSky';

const orbitalLonSchema = z.number();

export function SatelliteFinder({ position }: { position: Position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenLon, choose] = usePreference('satellite', orbitalLonSchema);
  const { name, orbitalLonDeg } =
    satellites.find((one) => one.orbitalLonDeg === chosenLon) ?? satellites[0];
  const aim = dishAim(position, orbitalLonDeg);
  const targetDeg = aim.elevationDeg < 0 ? null : aim.azimuthDeg;
  const compass = useCompass(position, targetDeg);
  const slotOf = (lon: number) => t('satellite.slot', { deg: format.number(lon, 1) });

  return (
    <DialScreen
      title={t('satellite.title')}
      position={position}
      compass={compass}
      choice={
        <Choice
          hideLabel
          label={t('satellite.choose')}
          options={satellites.map((one) => ({
            value: one.orbitalLonDeg,
            label: `${one.name} ${slotOf(one.orbitalLonDeg)}`,
          }))}
          value={orbitalLonDeg}
          onChange={choose}
        />
      }
      headline={
        targetDeg === null ? (
          <Headline
            tone="bad"
            words={t('satellite.notVisible')}
            detail={t('satellite.belowHorizon', { name })}
          />
        ) : (
          <TurnInstruction compass={compass} targetDeg={targetDeg} hint={t('satellite.hint')} />
        )
      }
      dial={(size) => (
        <Dial
          compass={compass}
          targetDeg={targetDeg}
          size={size}
          label={t('satellite.dial', { name })}
        >
          <SatelliteSky compass={compass} aim={targetDeg === null ? null : aim} />
        </Dial>
      )}
    >
      {targetDeg !== null && <DishAngles aim={aim} name={name} />}
    </DialScreen>
  );
}
