import { massOf } from '@caravan/rules';
import type { LoadItem, ZoneCode } from '@caravan/schema';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import { zoneAt, type PlanFrame, type Rect } from '@/components/floor-plan/planFrame';
import { Icon } from '@/components/Icon';
import { hapticTick } from '@/services/device/haptics.service';
import { space, usePalette } from '@/theme';
import type { Drag } from '../hooks/useDrag';
import { useLoadWords } from '../hooks/useLoadWords';

const ChipFace = memo(function ChipFace({ item, isRaised }: { item: LoadItem; isRaised: boolean }) {
  const { primary, accent, raised, background, outline, isDark } = usePalette();
  // Loose items are the lighter ones in both themes, to stand out from the furniture.
  const ground = item.pinned === isDark ? background : raised;
  const words = useLoadWords();
  const tone = isRaised ? 'onPrimary' : 'text';
  const text = { variant: 'chip', tone, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View
      style={[
        styles.face,
        isRaised
          ? { backgroundColor: primary, borderColor: accent }
          : { backgroundColor: ground, borderColor: outline },
      ]}
    >
      {item.pinned && <Icon glyph={Pin} tone={tone} size={12} />}
      <AppText {...text} numberOfLines={1} style={styles.name}>
        {words.item(item)}
      </AppText>
      <AppText {...text}>{words.bareMass(massOf(item))}</AppText>
    </View>
  );
});

interface Props extends Rect {
  item: LoadItem;
  frame: PlanFrame;
  drag: Drag;
  isLifted: boolean;
  /** Advice that is being previewed would put it here. */
  isProposed: boolean;
  onLift: (item: LoadItem) => void;
  /** `zone` is null when the item stays where it was. */
  onDrop: (item: LoadItem, zone: ZoneCode | null) => void;
  onOpen: (zone: ZoneCode) => void;
}

/** An item to drag. It follows the finger on the UI thread; React hears only of lift and drop. */
export const ItemChip = memo(function ItemChip(props: Props) {
  const { item, frame, drag, isLifted, isProposed, onLift, onDrop, onOpen, ...slot } = props;
  const { outline } = usePalette();
  const { over } = drag;
  const home = item.zone;
  const offset = useSharedValue({ x: 0, y: 0 });
  const lift = useSharedValue(0);
  const middle = { x: slot.x + slot.width / 2, y: slot.y + slot.height / 2 };

  const pan = usePanGesture({
    // Less than a scroll view asks for, so that a drag wins on a plan that scrolls.
    minDistance: 4,
    onActivate: () => {
      'worklet';
      lift.set(1);
      over.set(home);
      scheduleOnRN(onLift, item);
    },
    onUpdate: ({ translationX: x, translationY: y }) => {
      'worklet';
      offset.set({ x, y });
      const zone = zoneAt(frame, middle.x + x, middle.y + y);
      if (zone === over.get()) return;
      over.set(zone);
      if (zone) scheduleOnRN(hapticTick);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const zone = canceled || over.get() === home ? null : over.get();
      over.set(null);
      // A moved item stays under the finger until it is drawn in its new zone.
      if (!zone) {
        offset.set(withTiming({ x: 0, y: 0 }, { duration: 160 }));
        lift.set(0);
      }
      scheduleOnRN(onDrop, item, zone);
    },
  });
  const tap = useTapGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(onOpen, home);
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { rotate: `${-3 * lift.get()}deg` },
      { scale: 1 + 0.08 * lift.get() },
    ],
  }));

  return (
    <View
      aria-hidden
      style={[
        styles.slot,
        { left: slot.x, top: slot.y, width: slot.width, height: slot.height },
        isLifted && styles.onTop,
      ]}
    >
      {isLifted && <View style={[styles.face, styles.gap, { borderColor: outline }]} />}
      <GestureDetector gesture={gesture}>
        <Animated.View testID={`chip-${item.name}`} style={[styles.handle, following]}>
          <ChipFace item={item} isRaised={isLifted || isProposed} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { position: 'absolute', justifyContent: 'center', paddingHorizontal: 2 },
  onTop: { zIndex: 1 },
  handle: { flex: 1, justifyContent: 'center' },
  face: {
    height: 27,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: 14,
    borderWidth: 1,
  },
  gap: { position: 'absolute', left: 2, right: 2, borderStyle: 'dashed' },
  name: { flex: 1 },
});
