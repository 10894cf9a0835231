import { applyAdvice, centreOfGravity, previewZones, sumMass } from '@caravan/rules';
import type { LoadAssessment, Rearrangement } from '@caravan/rules';
import type { Caravan, LoadItem, ZoneCode } from '@caravan/schema';
import { memo, startTransition, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloorPlan } from '@/components/floor-plan/FloorPlan';
import { toScreen, type PlanFrame } from '@/components/floor-plan/planFrame';
import { newId } from '@/store/records';
import { usePalette } from '@/theme';
import { lastEdited, layOutZones } from '../chipSlots';
import type { Drag } from '../hooks/useDrag';
import { useLoadWords } from '../hooks/useLoadWords';
import { statusLooks } from '../status';
import { ItemChip } from './ItemChip';
import { CentreOfGravity, MoveArrows } from './PlanMarks';
import { ZoneTile } from './ZoneTile';

export interface PlanBoardProps {
  caravan: Caravan;
  items: readonly LoadItem[];
  load: LoadAssessment;
  drag: Drag;
  /** Shows the plan as it would be after this advice. */
  proposal?: Rearrangement;
  onMove: (item: LoadItem, to: { zone: ZoneCode }) => void;
  onOpen: (zone: ZoneCode) => void;
}

function arrange(
  caravan: Caravan,
  frame: PlanFrame,
  items: readonly LoadItem[],
  proposal?: Rearrangement,
) {
  if (!proposal) return { zones: layOutZones(frame, items, new Set(lastEdited(items))) };
  const after = applyAdvice(caravan, items, proposal, { newId });
  const zoneBefore = new Map(items.map(({ id, zone }) => [id, zone]));
  const moved = new Set(after.filter(({ id, zone }) => zoneBefore.get(id) !== zone));
  return { zones: layOutZones(frame, after, moved), moved };
}

/** The floor plan with what is packed on it. */
export const PlanBoard = memo(function PlanBoard(props: PlanBoardProps & { frame: PlanFrame }) {
  const { caravan, items, load, frame, drag, proposal, onMove, onOpen } = props;
  const palette = usePalette();
  const words = useLoadWords();
  const [lifted, setLifted] = useState<LoadItem>();

  const { zones, moved } = arrange(caravan, frame, items, proposal);

  const chips = zones.flatMap((zone) => zone.chips);
  // A sync can take the chip away in mid-drag, and with it the end of the gesture.
  const dragged = chips.find(
    ({ item }) => item.id === lifted?.id && item.zone === lifted.zone,
  )?.item;
  const previews = dragged && previewZones(caravan, load, dragged);
  useEffect(() => {
    const tongues = Object.entries(previews ?? {}).map(([code, after]) => [code, after.tongueKg]);
    drag.tongueByZone.set(Object.fromEntries(tongues) as Record<ZoneCode, number>);
    if (!previews) drag.over.set(null);
  }, [drag, previews]);

  // As a transition, drawing the previews yields to the frames of the drag.
  const onLift = useCallback((item: LoadItem) => startTransition(() => setLifted(item)), []);
  const onDrop = useCallback(
    (item: LoadItem, zone: ZoneCode | null) => {
      startTransition(() => setLifted(undefined));
      if (zone) onMove(item, { zone });
    },
    [onMove],
  );

  const shown = proposal?.after ?? load;
  const centre = centreOfGravity(caravan, shown);
  return (
    <FloorPlan
      caravan={caravan}
      frame={frame}
      couplingColor={palette[statusLooks[shown.tongueStatus].fill]}
    >
      {zones.map((contents) => (
        <ZoneTile
          key={contents.rect.code}
          rect={contents.rect}
          count={contents.items.length}
          hidden={contents.items.length - contents.chips.length}
          kg={sumMass(contents.items)}
          name={words.zone(caravan, contents.rect.code)}
          drag={drag}
          preview={previews?.[contents.rect.code]}
          onOpen={onOpen}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, proposal ? styles.frozen : styles.live]}>
        {chips.map(({ item, slot }) => (
          <ItemChip
            key={`${item.id} ${item.zone}`}
            {...slot}
            item={item}
            frame={frame}
            drag={drag}
            isLifted={item === dragged}
            isProposed={moved?.has(item) ?? false}
            onLift={onLift}
            onDrop={onDrop}
            onOpen={onOpen}
          />
        ))}
      </View>
      {proposal && <MoveArrows frame={frame} moves={proposal.moves} />}
      <CentreOfGravity {...toScreen(frame, centre.xMm, centre.yMm)} />
    </FloorPlan>
  );
});

const styles = StyleSheet.create({
  live: { pointerEvents: 'box-none' },
  frozen: { pointerEvents: 'none' },
});
