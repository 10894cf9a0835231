import { bandsDeg, dishAim, obstacleBefore, type SkyDirection } from '@caravan/rules';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dial } from '@/components/dial/Dial';
import { dialButton, DialScreen } from '@/components/dial/DialScreen';
import { Grip } from '@/components/dial/Grip';
import { Headline } from '@/components/dial/Headline';
import { SkylineButton } from '@/components/dial/SkylineButton';
import { TurnInstruction } from '@/components/dial/TurnInstruction';
import { useCompass } from '@/components/dial/useCompass';
import type { Place } from '@/components/dial/usePlace';
import { useSkyline, type SkylinePart } from '@/components/dial/useSkyline';
import { PositionButton } from '@/components/position/PositionButton';
import { useTranslation } from '@/hooks/useTranslation';
import { useSatellite } from '../hooks/useSatellite';
import { DishAngles, DishNotes } from './DishAngles';
import { SatelliteSheet } from './SatelliteSheet';
import { SatelliteSky } from './SatelliteSky';
import { TiltGauge } from './TiltGauge';

const CARD_HEIGHT = 116;

function LineOfSight({ aim, skyline }: { aim: SkyDirection; skyline: SkylinePart[] }) {
  const { t } = useTranslation();
  const obstacle = obstacleBefore(skyline, aim);
  if (skyline.length === 0) return <AppText tone="muted">{t('satellite.sight.unknown')}</AppText>;
  return (
    <AppText testID="line-of-sight" variant="heading" tone={obstacle ? 'bad' : 'good'}>
      {obstacle
        ? t(`satellite.sight.${obstacle.kind}`, {
            deg: Math.max(1, Math.round(obstacle.heightDeg - aim.elevationDeg)),
          })
        : t('satellite.sight.clear')}
    </AppText>
  );
}

export function SatelliteFinder({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { position } = place;
  const { orbitalLonDeg, listed, nameAt } = useSatellite();
  const [skyline] = useSkyline(position);
  const [isChoosing, setChoosing] = useState(false);
  const aim = dishAim(position, orbitalLonDeg);
  const targetDeg = aim.elevationDeg < 0 ? null : aim.azimuthDeg;
  const bandDeg = bandsDeg.dish;
  const compass = useCompass(position, { targetDeg, bandDeg });
  const name = nameAt(orbitalLonDeg);

  return (
    <DialScreen
      title={t('satellite.title')}
      subtitle={place.name}
      actions={<PositionButton iconOnly />}
      position={position}
      compass={compass}
      stepDeg={bandDeg}
      choice={targetDeg !== null && <DishAngles aim={aim} />}
      headline={
        targetDeg === null ? (
          <Headline
            tone="bad"
            words={t('satellite.notVisible')}
            detail={t('satellite.belowHorizon', { name })}
          />
        ) : (
          <TurnInstruction
            compass={compass}
            targetDeg={targetDeg}
            hint={t('satellite.accuracy', { deg: bandDeg })}
          />
        )
      }
      dial={(size) => (
        <Dial
          {...{ compass, targetDeg, bandDeg, size }}
          label={t('satellite.dial', { name })}
          overlay={<Grip compass={compass} size={size} />}
        >
          <SatelliteSky compass={compass} skyline={skyline} aim={targetDeg === null ? null : aim} />
        </Dial>
      )}
      detailsHeight={CARD_HEIGHT}
      buttons={
        <>
          <SkylineButton position={position} />
          <Button
            {...dialButton}
            testID="satellite"
            label={name}
            onPress={() => setChoosing(true)}
          />
        </>
      }
    >
      {place.warning && <Banner tone="warning" message={place.warning} />}
      {targetDeg !== null && (
        <>
          <Card>
            <LineOfSight aim={aim} skyline={skyline} />
            <TiltGauge elevationDeg={aim.elevationDeg} />
          </Card>
          <DishNotes skewDeg={aim.skewDeg} isAstra={listed?.name === 'Astra'} />
        </>
      )}
      {isChoosing && <SatelliteSheet onClose={() => setChoosing(false)} />}
    </DialScreen>
  );
}
