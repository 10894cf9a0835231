import Caravan from 'lucide-react-native/icons/caravan';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stars } from '@/components/Stars';
import { Tappable } from '@/components/Tappable';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';

interface Props {
  pitch: KnownPitch;
  onShowReviews: () => void;
}

/** The two questions that come first: can I get in, and is it good? */
export function AtAGlance({ pitch, onShowReviews }: Props) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const fit = words.fit(pitch);
  const { avgRating, reviewCount, description } = pitch;
  const rating = words.rating(avgRating);
  const reviews = words.reviews(reviewCount);

  return (
    <Card style={styles.card}>
      <Row style={styles.line}>
        <Icon glyph={Caravan} tone={fit.tone} size={28} />
        <View style={styles.words}>
          <AppText variant="heading" tone={fit.tone === 'muted' ? 'text' : fit.tone}>
            {fit.text}
          </AppText>
          {words.outfitM !== undefined && (
            <AppText variant="caption" tone="muted">
              {t('pitch.yourOutfit', { length: words.length(words.outfitM) })}
            </AppText>
          )}
        </View>
      </Row>
      <Divider />
      {reviewCount === 0 ? (
        <Row wrap style={styles.line}>
          <Stars value={0} />
          <AppText tone="muted">{reviews}</AppText>
        </Row>
      ) : (
        <Tappable
          aria-label={t('pitch.showReviews', { rating, reviews })}
          onPress={onShowReviews}
          style={styles.line}
        >
          <AppText variant="hero">{rating}</AppText>
          <View style={styles.words}>
            <Stars value={avgRating} size={18} />
            <AppText variant="caption" tone="muted">
              {reviews}
            </AppText>
          </View>
          <Icon glyph={ChevronDown} tone="muted" />
        </Tappable>
      )}
      {description !== '' && <AppText>{description}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
