import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { usePalette } from '@/theme';

export const starValues = [1, 2, 3, 4, 5] as const;

/** One star, filled from the left by a share from 0 to 1. */
export function StarShape({ filled, size }: { filled: number; size: number }) {
  const { warningFill, outline } = usePalette();
  return (
    <View aria-hidden>
      {filled < 1 && <Star size={size} color={outline} strokeWidth={1.5} />}
      {filled > 0 && (
        <View style={filled < 1 && [styles.part, { width: size * filled }]}>
          <Star size={size} color={warningFill} fill={warningFill} strokeWidth={1.5} />
        </View>
      )}
    </View>
  );
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  const { t } = useTranslation();
  const label = t('pitch.outOfFive', { stars: useFormat().number(value, 1) });
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {starValues.map((star) => (
        <StarShape key={star} filled={value - star + 1} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
  part: { position: 'absolute', overflow: 'hidden' },
});
