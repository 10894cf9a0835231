import type { LoadAssessment } from '@caravan/rules';
import type { ZoneCode } from '@caravan/schema';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';
import { useTranslation } from '@/hooks/useTranslation';
import { tint, usePalette } from '@/theme';
import { hasLabelBeside, zoneLabelHeight, type ZoneContents } from '../chipSlots';
import type { Drag } from '../hooks/useDrag';
import { useLoadWords } from '../hooks/useLoadWords';
import { statusLooks } from '../status';

interface Props {
  rect: ZoneContents['rect'];
  count: number;
  /** How many of the items have no chip. */
  hidden: number;
  kg: number;
  name: string;
  drag: Drag;
  /** What dropping the dragged item here would give. */
  preview?: LoadAssessment;
  onOpen: (zone: ZoneCode) => void;
}

// Text marks, as seven icons would cost a frame at the start of a drag.
const marks = { green: '✓', amber: '!', red: '!!' };

export const ZoneTile = memo(function ZoneTile(props: Props) {
  const { rect, count, hidden, kg, name, drag, preview, onOpen } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const words = useLoadWords();
  const { code } = rect;
  const { over } = drag;
  const highlight = useAnimatedStyle(() => ({ opacity: over.get() === code ? 1 : 0 }));

  const mass = words.mass(kg, 0);
  const summary = count === 0 ? '' : ` ${mass}${hidden > 0 ? ` · +${hidden}` : ''}`;
  const figure = preview ? ` → ${words.tongue(preview)} ${marks[preview.tongueStatus]}` : summary;
  const look = preview && statusLooks[preview.tongueStatus];
  const color = palette[look?.fill ?? 'accent'];
  const items = t('load.items', { count });
  return (
    <Tappable
      testID={`zone-${code}`}
      aria-label={t('load.plan.zone', { shown: code + figure, name, items })}
      onPress={() => onOpen(code)}
      style={[styles.tile, { left: rect.x, top: rect.y, width: rect.width, height: rect.height }]}
    >
      <Animated.View
        style={[styles.highlight, { borderColor: color, backgroundColor: tint(color) }, highlight]}
      />
      <AppText
        variant="captionStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.label, hasLabelBeside(rect) && styles.beside]}
      >
        {code}
        <AppText
          variant={look ? 'captionStrong' : 'caption'}
          tone={look?.tone ?? 'muted'}
          maxFontSizeMultiplier={1.2}
        >
          {figure}
        </AppText>
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  highlight: { position: 'absolute', inset: 1, borderWidth: 2, borderRadius: 12 },
  label: { textAlign: 'center', marginTop: zoneLabelHeight - 18 },
  beside: { width: '50%', marginTop: 12 },
});
