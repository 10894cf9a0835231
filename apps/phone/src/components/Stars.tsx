import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { usePalette } from '@/theme';

export const starValues = [1, 2, 3, 4, 5] as const;

const side = 24;
const fromTip = 'l3 6.2 6.8 1-4.9 4.8 1.2 6.8-6.1-3.2-6.1 3.2 1.2-6.8-4.9-4.8 6.8-1z';

/** A row of stars as one drawing, of which the first are filled. A page shows many such rows. */
export function StarShapes({
  count,
  filled,
  size,
}: {
  count: number;
  filled: number;
  size: number;
}) {
  const { warningFill, outline } = usePalette();
  const stars = starValues.slice(0, count).map((star) => `M${(star - 0.5) * side} 2.4${fromTip}`);
  const line = { strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={count * size} height={size} viewBox={`0 0 ${count * side} ${side}`}>
      {filled < count && (
        <Path d={stars.slice(filled).join('')} stroke={outline} fill="none" {...line} />
      )}
      {filled > 0 && (
        <Path
          d={stars.slice(0, filled).join('')}
          stroke={warningFill}
          fill={warningFill}
          {...line}
        />
      )}
    </Svg>
  );
}

export function Stars({ value, size = 18 }: { value: number; size?: number }) {
  const { t } = useTranslation();
  const label = t('pitch.outOfFive', { stars: useFormat().number(value, 1) });
  const whole = Math.floor(value);
  return (
    <View accessible role="img" aria-label={label}>
      <StarShapes count={starValues.length} filled={whole} size={size} />
      {value > whole && (
        <View style={[styles.part, { left: whole * size, width: (value - whole) * size }]}>
          <StarShapes count={1} filled={1} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ part: { position: 'absolute', overflow: 'hidden' } });
