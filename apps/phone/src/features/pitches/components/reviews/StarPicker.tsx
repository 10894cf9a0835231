import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { StarShapes, starValues } from '@/components/Stars';
import { Tappable } from '@/components/Tappable';
import { useTranslation } from '@/hooks/useTranslation';
import { hapticTick } from '@/services/device/haptics.service';

const verdicts = ['avoid', 'poor', 'allRight', 'good', 'excellent'] as const;

interface Props {
  /** 0 until a star is chosen. */
  value: number;
  onChange: (stars: number) => void;
}

/** `of` names what is rated, where that is not the whole stay. */
export function StarRow({ of, value, onChange }: Props & { of?: string }) {
  const { t } = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={of ?? t('pitch.review.rating')}
      style={of ? styles.smallStars : styles.stars}
    >
      {starValues.map((stars) => (
        <Tappable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={[of, t('pitch.stars', { count: stars })].filter(Boolean).join(': ')}
          onPress={() => {
            hapticTick();
            onChange(stars);
          }}
          style={[styles.star, !of && styles.largeStar]}
        >
          <StarShapes count={1} filled={stars <= value ? 1 : 0} size={of ? 26 : 40} />
        </Tappable>
      ))}
    </Row>
  );
}

export function StarPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const chosen = verdicts[value - 1];
  return (
    <Card style={styles.card}>
      <StarRow value={value} onChange={onChange} />
      <AppText variant="heading" tone={chosen ? 'text' : 'muted'} aria-live="polite">
        {chosen ? t(`pitch.review.verdicts.${chosen}`) : t('pitch.review.tapAStar')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  stars: { width: '100%', maxWidth: 300, gap: 0 },
  smallStars: { gap: 0 },
  largeStar: { flex: 1, minHeight: 56 },
  star: { alignItems: 'center', justifyContent: 'center' },
});
