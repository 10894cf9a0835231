import type { Caravan } from '@caravan/schema';
import type { Compass } from '@/components/dial/compass';
import { Dial } from '@/components/dial/Dial';
import { DialLayer, HeadingLayer } from '@/components/dial/DialLayer';
import { Grip } from '@/components/dial/Grip';
import { SkylineDrawing } from '@/components/dial/SkylineDrawing';
import { useTranslation } from '@/hooks/useTranslation';
import type { ShownTime } from '../hooks/useShownTime';
import type { SunPlan } from '../sunPlan';
import { CaravanDrawing, GhostCaravan } from './CaravanDrawing';
import { CaravanShadow } from './CaravanShadow';
import { caravanShape } from './caravanShape';
import { PortablePanel } from './PortablePanel';
import { MovingSun, SunHours, SunNow, SunPathDrawing, ZENITH } from './SunPathDrawing';

interface Props {
  size: number;
  compass: Compass;
  plan: SunPlan;
  time: ShownTime;
  caravan: Caravan | undefined;
  targetDeg: number | null;
  isToday: boolean;
  onTurned?: () => void;
}

export function SunDial(props: Props) {
  const { size, compass, plan, time, caravan, targetDeg, isToday, onTurned } = props;
  const { t } = useTranslation();
  const { question, stay, path, isPortable } = plan;
  const shape = caravanShape(caravan);
  const hasSun = path.length > 0;
  return (
    <Dial
      compass={compass}
      targetDeg={targetDeg}
      size={size}
      label={t('sun.dial')}
      overlay={<Grip compass={compass} size={size} onTurned={onTurned} />}
    >
      {hasSun && !isPortable && (
        <CaravanShadow
          size={size}
          shape={shape}
          path={path}
          headingDeg={compass.drawnDeg}
          minute={time.drawn}
        />
      )}
      <DialLayer>
        <SkylineDrawing skyline={question.skyline} zenith={ZENITH} />
        {hasSun && <SunPathDrawing day={stay.day} path={path} />}
        {!isPortable && targetDeg !== null && <GhostCaravan shape={shape} headingDeg={targetDeg} />}
      </DialLayer>
      <SunHours day={stay.day} />
      <HeadingLayer
        deg={compass.drawnDeg}
        testID={isPortable ? 'portable-panel' : 'caravan-drawing'}
      >
        {isPortable ? (
          <PortablePanel />
        ) : (
          <CaravanDrawing
            compass={compass}
            shape={shape}
            doorSide={question.doorSide}
            // Caravans from before "none" was a choice say "roof", so it is drawn only when asked about.
            panelSide={question.mode === 'solar' ? question.panelSide : 'none'}
          />
        )}
      </HeadingLayer>
      {hasSun && <MovingSun path={path} minute={time.drawn} size={size} />}
      {isToday && <SunNow plan={plan} />}
    </Dial>
  );
}
