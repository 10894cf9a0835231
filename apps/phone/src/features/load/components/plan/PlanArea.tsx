import { centreOfGravity, type Changes, type LoadAssessment, type Place } from '@caravan/rules';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { FloorPlan } from '@/components/floor-plan/FloorPlan';
import { planFrame, toScreen } from '@/components/floor-plan/planFrame';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';
import type { Drag } from '../../hooks/useDrag';
import type { Planner } from '../../hooks/usePlanner';
import { usePreviewWords } from '../../hooks/usePreviewWords';
import { maxBodyWidthIn, planPlaces, rearRackRoom } from '../../planPlaces';
import { statusLooks } from '../../status';
import { PlaceLabel } from './PlaceLabel';
import { PlanContents } from './PlanContents';
import { CentreOfGravity, DropGlow } from './PlanMarks';

interface Lifted {
  item: Planner['items'][number];
  previews: Partial<Record<Place, LoadAssessment>>;
}

interface Props {
  planner: Planner;
  /** The advice to draw. */
  drawn: Changes | undefined;
  drag: Drag;
  lifted: Lifted | undefined;
  onOpen: (place: Place) => void;
}

/** With less, the labels beside the zones would touch; a smaller screen scrolls instead. */
const leastHeight = 300;
const noRoom = { width: 0, height: 0 };

function Board({
  planner,
  drawn,
  drag,
  lifted,
  onOpen,
  width,
  height,
}: Props & { width: number; height: number }) {
  const palette = usePalette();
  const words = useLoadWords();
  const previewOf = usePreviewWords();
  const { caravan, items, load } = planner;
  const { board } = drag;
  const frame = planFrame(caravan, { width, height, maxBodyWidth: maxBodyWidthIn(width, caravan) });
  const places = planPlaces(frame, caravan.racks);
  useEffect(() => drag.places.set(places), [drag, places]);

  function wordsAt(place: Place) {
    const { title, where, code } = words.placeParts(caravan, place);
    const after = lifted?.previews[place];
    if (lifted && after) {
      const preview = previewOf(caravan, lifted.item, place, after);
      const { status, objection } = preview;
      const { tone } = statusLooks[status];
      const figure = `→\u00a0${preview.figure}`;
      // The car's button has room for two lines.
      if (place === 'car')
        return { title: objection ?? title, note: '', noteTone: tone, figure, tone };
      return {
        title,
        note: objection ?? where,
        noteTone: objection ? tone : 'muted',
        figure,
        tone,
      } as const;
    }
    const isOverfull = load.overfull.some((spot) => spot === place);
    const figure = words.roundedUp(load.placeKg[place]);
    return {
      title,
      note: where,
      noteTone: 'muted',
      figure,
      tone: isOverfull ? 'bad' : 'text',
      code,
    } as const;
  }

  const labels = places.map((at) => ({ at, ...wordsAt(at.place) }));
  const centre = centreOfGravity(caravan, load);
  const rearRoom = places.some(({ place }) => place === 'rearRack') ? rearRackRoom : 0;
  return (
    <Animated.View ref={board} style={[styles.board, { height: frame.height + rearRoom }]}>
      <FloorPlan
        caravan={caravan}
        frame={frame}
        couplingColor={palette[statusLooks[load.tongueStatus].fill]}
      />
      {labels.map((label) => (
        <PlaceLabel key={label.at.place} {...label} onOpen={onOpen} />
      ))}
      {lifted && (
        <DropGlow
          drag={drag}
          targets={labels.map(({ at, tone }) => ({ ...at, color: palette[tone] }))}
        />
      )}
      <View aria-hidden style={styles.centre}>
        <CentreOfGravity {...toScreen(frame, centre.xMm, centre.yMm)} />
      </View>
      <PlanContents
        {...{ caravan, items, drawn, frame, places, drag, onOpen }}
        liftedId={lifted?.item.id}
      />
    </Animated.View>
  );
}

/** Takes the room that is left and fits the plan into it, with undo and redo beside the drawbar. */
export function PlanArea({ undo, redo, ...props }: Props & Pick<Planner, 'undo' | 'redo'>) {
  const { t } = useTranslation();
  const [{ width, height }, setRoom] = useState(noRoom);
  const hasRearRack = props.planner.caravan.racks.some(({ code }) => code === 'rearRack');
  const rearRoom = hasRearRack ? rearRackRoom : 0;
  return (
    <View
      testID="plan"
      style={[styles.area, { minHeight: leastHeight + rearRoom }]}
      // A tab that is out of sight has no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      {width > 0 && <Board {...props} width={width} height={height - rearRoom} />}
      <Row style={styles.history}>
        <IconButton
          repeatable
          icon={Undo}
          label={t('common.undo')}
          disabled={!undo}
          onPress={undo}
        />
        {redo && <IconButton repeatable icon={Redo} label={t('load.redo')} onPress={redo} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  board: { position: 'absolute' },
  centre: { position: 'absolute', pointerEvents: 'none' },
  history: { position: 'absolute', gap: space.xs },
});
