import { nightlyPriceOf } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import Caravan from 'lucide-react-native/icons/caravan';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stars } from '@/components/Stars';
import { Tappable } from '@/components/Tappable';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** The questions that come first: can I get in, is it good, is it open, and what does it cost? */
export function AtAGlance({ pitch, onShowReviews }: { pitch: Pitch; onShowReviews: () => void }) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const { avgRating, reviewCount, description, confirmedLengthM, paidPrice } = pitch;
  const fit = words.fit(pitch);
  const [price, season] = [words.price(pitch), words.season(pitch)];
  const [rating, reviews] = [words.rating(avgRating), words.reviews(reviewCount)];
  const gotIn =
    confirmedLengthM && t('pitch.words.gotIn', { length: words.length(confirmedLengthM) });
  const lengths = [
    gotIn && !fit.text.startsWith(gotIn) && gotIn,
    words.outfitM && t('pitch.yourOutfit', { length: words.length(words.outfitM) }),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Row style={styles.line}>
        <Icon glyph={Caravan} tone={fit.tone} size={28} />
        <View style={styles.words}>
          <AppText variant="heading" tone={fit.tone === 'muted' ? 'text' : fit.tone}>
            {fit.text}
          </AppText>
          {lengths.length > 0 && (
            <AppText variant="caption" tone="muted">
              {lengths.join('\n')}
            </AppText>
          )}
        </View>
      </Row>
      <Divider />
      {reviewCount === 0 ? (
        <AppText tone="muted">{reviews}</AppText>
      ) : (
        <Tappable
          aria-label={t('pitch.showReviews', { rating, reviews })}
          onPress={onShowReviews}
          style={styles.line}
        >
          <AppText variant="hero">{rating}</AppText>
          <View style={styles.words}>
            <Stars value={avgRating} size={20} />
            <AppText variant="caption" tone="muted">
              {reviews}
            </AppText>
          </View>
          <Icon glyph={ChevronDown} tone="muted" />
        </Tappable>
      )}
      {(price ?? season) !== null && (
        <Row wrap style={styles.figures}>
          {price !== null && (
            <Figure
              label={t(paidPrice ? 'pitch.glance.paid' : 'pitch.glance.listed')}
              value={capitalised(price)}
              note={nightlyPriceOf(pitch)?.amount === 0 ? undefined : t('pitch.glance.aNight')}
            />
          )}
          {season !== null && <Figure label={t('pitch.glance.open')} value={capitalised(season)} />}
        </Row>
      )}
      {description !== '' && <AppText>{description}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-start', columnGap: space.xl },
});
