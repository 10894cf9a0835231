import { useNavigation } from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { planFrame } from '@/components/floor-plan/planFrame';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import type { Planner } from '../hooks/usePlanner';
import { PlanBoard, type PlanBoardProps } from './PlanBoard';

interface Props extends Pick<PlanBoardProps, 'drag' | 'proposal' | 'onOpen'> {
  planner: Planner;
}

/** Small enough to leave the advice in sight on a phone, with a chip in every zone. */
const minBodyLength = 285;

/** Takes the room that is left and fits the plan into it, with tools on both sides of the drawbar. */
export function PlanArea({ planner, proposal, ...board }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan, plan, items, load, undo, redo, moveItem } = planner;
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const frame = useMemo(
    () => planFrame(caravan, { width, height, minBodyLength }),
    [caravan, width, height],
  );
  const minHeight = useMemo(
    () => planFrame(caravan, { width, height: 0, minBodyLength }).height,
    [caravan, width],
  );
  // The figures answer an edit first; the chips, which are slower to draw, follow.
  const packed = useDeferredValue(
    useMemo(() => ({ items, load, proposal }), [items, load, proposal]),
  );
  const hasLargeText = useWindowDimensions().fontScale > 1.2;

  const tools = (
    <Row wrap spread style={!hasLargeText && styles.besideDrawbar}>
      <Row style={styles.history}>
        <IconButton icon={Undo} label={t('common.undo')} disabled={!undo} onPress={undo} />
        <IconButton icon={Redo} label={t('load.redo')} disabled={!redo} onPress={redo} />
      </Row>
      <Button
        compact
        kind="quiet"
        label={t('load.measure')}
        onPress={() =>
          navigation.navigate('MeasureLoad', { caravanId: caravan.id, planId: plan.id })
        }
      />
    </Row>
  );
  return (
    <View style={styles.area}>
      {tools}
      <View
        style={[styles.area, { minHeight }]}
        // A tab that is out of sight has no size.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      >
        {width > 0 && (
          <View style={styles.board}>
            <PlanBoard {...{ caravan, frame }} {...packed} onMove={moveItem} {...board} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  board: { position: 'absolute' },
  besideDrawbar: {
    position: 'absolute',
    top: -6,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  history: { gap: space.xs },
});
