import { massOf } from '@caravan/rules';
import type { LoadItem } from '@caravan/schema';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useLoadWords } from '@/hooks/useLoadWords';
import { radius, size, space, usePalette } from '@/theme';
import { itemGlyph } from '../../glyphs';
import type { Drag } from '../../hooks/useDrag';

/** Clear of the finger, so that its name can be read. */
const raisedBy = 24;

/** The item that is held, by its whole name, kept within the stage. */
export function DraggedItem({ item, drag: { finger } }: { item: LoadItem; drag: Drag }) {
  const { primary, accent } = usePalette();
  const words = useLoadWords();
  const stageWidth = useSharedValue(0);
  const own = useSharedValue({ width: 0, height: size.target });
  const following = useAnimatedStyle(() => {
    const at = finger.get();
    const { width, height } = own.get();
    const x = Math.max(0, Math.min(stageWidth.get() - width, (at?.x ?? 0) - width / 2));
    return {
      opacity: at && width > 0 ? 1 : 0,
      transform: [{ translateX: x }, { translateY: (at?.y ?? 0) - height - raisedBy }],
    };
  });
  return (
    <Row
      aria-hidden
      style={styles.stage}
      onLayout={(e) => stageWidth.set(e.nativeEvent.layout.width)}
    >
      <Animated.View
        testID="dragged-item"
        style={[styles.item, { backgroundColor: primary, borderColor: accent }, following]}
        onLayout={({ nativeEvent: { layout } }) =>
          own.set({ width: layout.width, height: layout.height })
        }
      >
        <Icon glyph={itemGlyph(item)} tone="onPrimary" size={18} />
        <AppText variant="captionStrong" tone="onPrimary" style={styles.name}>
          {`${words.item(item)} · ${words.mass(massOf(item))}`}
        </AppText>
      </Animated.View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  item: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  name: { flexShrink: 1 },
});
