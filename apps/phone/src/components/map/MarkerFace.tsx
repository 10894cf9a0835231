import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { mapColoursOf } from '@/theme/mapColours';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { MapMarker } from './map.types';

/** Every face lies in the middle of this box, and the box is centred on the position. */
export const markerBox = { width: 96, height: 80 };

/** A marker's drawing, the same on the platform's map and the outline map. */
export function MarkerFace({
  look,
  text,
  icon,
  selected,
}: Pick<MapMarker, 'look' | 'text' | 'icon' | 'selected'>) {
  const { primary, onPrimary, accent, background } = usePalette();
  if (look === 'pin') {
    // The tip is in the middle, so the lower half is empty.
    return (
      <Svg width={32} height={markerBox.height} viewBox="-16 -40 32 80">
        <Path
          d="M0 0C-5-9-14-15-14-24a14 14 0 0 1 28 0C14-15 5-9 0 0z"
          fill={primary}
          stroke={onPrimary}
          strokeWidth={2}
        />
        <Circle cy={-24} r={5} fill={onPrimary} />
      </Svg>
    );
  }
  if (look === 'dot') {
    return (
      <View
        style={[
          styles.dot,
          selected && styles.largeDot,
          { backgroundColor: primary, borderColor: onPrimary },
        ]}
      />
    );
  }

  const isFilled = look === 'cluster' || selected;
  const fill = { backgroundColor: isFilled ? primary : background };
  const words = text !== undefined && (
    <AppText
      variant="captionStrong"
      tone={isFilled ? 'onPrimary' : 'text'}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
  return look === 'cluster' ? (
    <View style={[styles.halo, { backgroundColor: selected ? accent : `${accent}55` }]}>
      <View style={[styles.cluster, fill]}>{words}</View>
    </View>
  ) : (
    <View style={[styles.badge, fill, { borderColor: accent }]}>
      {icon && (
        <Icon
          glyph={icon}
          size={words ? 12 : 16}
          filled={Boolean(words)}
          tone={isFilled ? 'onPrimary' : 'accent'}
        />
      )}
      {words}
    </View>
  );
}

/** Where the user is. */
export function HereFace() {
  const palette = usePalette();
  const { here } = mapColoursOf(palette);
  return (
    <View style={[styles.hereHalo, { backgroundColor: `${here}33` }]}>
      <View style={[styles.dot, { backgroundColor: here, borderColor: palette.onPrimary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 16, height: 16, borderRadius: 12, borderWidth: 2.5 },
  largeDot: { width: 24, height: 24 },
  hereHalo: { padding: 9, borderRadius: 17, pointerEvents: 'none' },
  halo: { padding: 4, borderRadius: 22 },
  cluster: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 5,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 30,
    paddingHorizontal: 6,
    borderRadius: 16,
    borderWidth: 1,
  },
});
