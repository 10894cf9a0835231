import type { Caravan } from '@caravan/schema';
import type { Compass } from '@/components/dial/compass';
import { Dial } from '@/components/dial/Dial';
import { useTranslation } from '@/hooks/useTranslation';
import type { ShownTime } from '../hooks/useShownTime';
import type { SunChoices } from '../hooks/useSunChoices';
import type { SunPlan } from '../hooks/useSunPlan';
import { CaravanDrawing, GhostCaravan } from './CaravanDrawing';
import { CaravanShadow } from './CaravanShadow';
import { caravanShape } from './caravanShape';
import { MovingSun, SunPathDrawing } from './SunPathDrawing';

interface Props {
  size: number;
  compass: Compass;
  plan: SunPlan;
  time: ShownTime;
  caravan: Caravan | undefined;
  choices: SunChoices;
}

export function SunDial({ size, compass, plan, time, caravan, choices }: Props) {
  const { t } = useTranslation();
  const shape = caravanShape(caravan);
  const hasSun = plan.path.length > 0;
  return (
    <Dial compass={compass} targetDeg={plan.targetDeg} size={size} label={t('sun.dial')}>
      {hasSun && (
        <CaravanShadow
          size={size}
          shape={shape}
          path={plan.path}
          headingDeg={compass.drawnDeg}
          minute={time.drawn}
        />
      )}
      {hasSun && <SunPathDrawing plan={plan} isToday={choices.isToday} />}
      {plan.targetDeg !== null && <GhostCaravan shape={shape} headingDeg={plan.targetDeg} />}
      <CaravanDrawing
        compass={compass}
        shape={shape}
        doorSide={choices.doorSide}
        panelSide={choices.panelSide}
      />
      {hasSun && <MovingSun plan={plan} minute={time.drawn} size={size} />}
    </Dial>
  );
}
