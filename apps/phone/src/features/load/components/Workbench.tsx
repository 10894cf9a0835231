import { placeOf, previewPlaces } from '@caravan/rules';
import type { Place, Recommendation, SwayWord } from '@caravan/rules';
import { useDeferredValue, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { MergeNotes } from '@/components/MergeNotes';
import { useTranslation } from '@/hooks/useTranslation';
import { isFineTuning } from '../hooks/useAdvice';
import { useDrag } from '../hooks/useDrag';
import type { Planner } from '../hooks/usePlanner';
import { useSteps } from '../hooks/useSteps';
import { AdviceBar } from './advice/AdviceBar';
import { LoadPanel } from './panel/LoadPanel';
import { DraggedItem } from './plan/DraggedItem';
import { PlanArea } from './plan/PlanArea';
import type { SheetProps } from './sheets/openSheet';
import { Tray } from './tray/Tray';
import { WorkbenchLayout } from './WorkbenchLayout';

interface Props extends SheetProps {
  /** `planner`, as it was when last in view. */
  listed: Planner;
  /** The plan that `advice` was made for, a moment behind `listed`. */
  advised: Planner;
  advice: readonly Recommendation[];
  sway: SwayWord;
}

function liftedFrom({ caravan, items, load }: Planner, id: string | undefined) {
  const item = id === undefined ? undefined : items.find((one) => one.id === id);
  return item && { item, previews: previewPlaces(caravan, load, item) };
}

/** The figures, the plan, the items and the advice, all in view together. */
export function Workbench({ planner, listed, advised, advice: [best], sway, show }: Props) {
  const { t } = useTranslation();
  const steps = useSteps(advised);
  const { drag, liftedId } = useDrag((id, to) => {
    const item = planner.items.find((one) => one.id === id);
    if (item && placeOf(planner.caravan, item) !== to) planner.moveItem(item, to);
  });

  // After a drop, the previews give way to the new plan in one render.
  const previewedId = useDeferredValue(liftedId);

  const { stage } = drag;
  const held = liftedId && planner.items.find(({ id }) => id === liftedId);
  const lifted = liftedFrom(advised, previewedId);
  useEffect(() => {
    const tongues = Object.entries(lifted?.previews ?? {}).map(([to, after]) => [
      to,
      after.tongueKg,
    ]);
    drag.tongueByPlace.set(Object.fromEntries(tongues) as Partial<Record<Place, number>>);
    // A sync can take the item away in mid-drag, and with it the end of the gesture.
    if (!lifted) drag.over.set(null);
  }, [drag, lifted]);

  const advice = best && !isFineTuning(best) ? best : undefined;
  const drawn = steps.begun?.rest ?? (advice && 'moves' in advice ? advice : undefined);

  const { caravan, load, undo, redo } = planner;
  const panel = (
    <LoadPanel {...{ caravan, load, sway, drag, show }} advisedKg={drawn?.after.tongueKg} />
  );
  const plan = (
    <PlanArea
      planner={advised}
      {...{ drawn, drag, lifted, undo, redo }}
      onOpen={(place) => show({ kind: 'place', place })}
    />
  );
  return (
    <Animated.View ref={stage} style={styles.stage}>
      <WorkbenchLayout
        notes={<MergeNotes about="load" />}
        panel={panel}
        plan={plan}
        tray={(isColumn) => <Tray planner={listed} {...{ drag, show, isColumn }} />}
        advice={<AdviceBar planner={advised} {...{ advice, steps, show }} />}
        balance={
          (advice?.kind !== 'plan' || steps.begun) && (
            <Button
              compact
              kind="outline"
              label={t('load.balance')}
              onPress={() => show({ kind: 'balance' })}
            />
          )
        }
      />
      {held ? <DraggedItem item={held} drag={drag} /> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
