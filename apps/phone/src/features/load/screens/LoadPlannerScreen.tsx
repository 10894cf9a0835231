import type { Caravan } from '@caravan/schema';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { NoCaravan } from '@/components/NoCaravan';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useKeptWeighing } from '@/hooks/useKeptWeighing';
import { useTranslation } from '@/hooks/useTranslation';
import type { OpenSheet } from '../components/sheets/openSheet';
import { PlannerSheet } from '../components/sheets/PlannerSheet';
import { Workbench } from '../components/Workbench';
import { useAdvice } from '../hooks/useAdvice';
import { usePlanner } from '../hooks/usePlanner';

export function LoadPlannerScreen() {
  const { t } = useTranslation();
  const { caravan } = useActiveCaravan();
  if (caravan) return <LoadPlanner key={caravan.id} caravan={caravan} />;
  return (
    <Screen title={t('load.title')}>
      <NoCaravan />
    </Screen>
  );
}

/** A component of its own, because it reads every plan's items and few caravans need it. */
function KeptWeighing({ caravan }: { caravan: Caravan }) {
  useKeptWeighing(caravan);
  return null;
}

function LoadPlanner({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const planner = usePlanner(caravan);
  const [sheet, show] = useState<OpenSheet>();
  const isWide = useIsWide();
  // Items are added and ticked off by the dozen, in sheets that fill a phone.
  const isCovered = !isWide && (sheet?.kind === 'place' || sheet?.kind === 'list');
  const { listed, advice, sway, advised } = useAdvice(planner, isCovered);
  const { weighedOn } = planner.caravan;
  const fact = weighedOn
    ? t('load.weighed', { date: format.date(weighedOn, 'dayAndMonth') })
    : t('load.items', { count: planner.items.length });

  return (
    <Screen
      wide
      scroll={false}
      title={planner.plan.name}
      subtitle={`${caravan.name} · ${fact}`}
      actions={
        <>
          <IconButton
            icon={ListChecks}
            label={t('load.list.title')}
            onPress={() => show({ kind: 'list' })}
          />
          <IconButton
            icon={Layers}
            label={t('load.plans.title')}
            onPress={() => show({ kind: 'plans' })}
          />
        </>
      }
    >
      <Workbench {...{ planner, listed, advised, advice, sway, show }} />
      {caravan.measurement && <KeptWeighing caravan={caravan} />}
      {sheet && <PlannerSheet {...{ sheet, show, planner, advised, advice }} />}
    </Screen>
  );
}
