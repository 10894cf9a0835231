import type { TripTeaser } from '@caravan/schema';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/photos/Photo';
import { Row } from '@/components/Row';
import { radius, space, tint, usePalette } from '@/theme';
import { useDiaryWords } from '../hooks/useDiaryWords';

interface Props {
  trip: TripTeaser;
  onPress: () => void;
  /** Beside the number of entries. */
  children?: ReactNode;
}

export function TripCard({ trip, onPress, children }: Props) {
  const words = useDiaryWords();
  const { accent } = usePalette();
  return (
    <Card onPress={onPress}>
      <Row style={styles.row}>
        {trip.photoKey ? (
          <Photo photoKey={trip.photoKey} style={styles.cover} />
        ) : (
          <View style={[styles.cover, { backgroundColor: tint(accent) }]}>
            <Icon glyph={BookOpen} tone="accent" size={28} />
          </View>
        )}
        <View style={styles.words}>
          <AppText variant="heading">{trip.title}</AppText>
          <AppText variant="caption" tone="muted">
            {words.dates(trip)}
          </AppText>
          <Row wrap>
            <AppText variant="captionStrong">{words.entries(trip.entryCount)}</AppText>
            {children}
          </Row>
        </View>
      </Row>
      {trip.excerpt !== '' && (
        <AppText tone="muted" numberOfLines={2}>
          {trip.excerpt}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md },
  cover: {
    width: 76,
    height: 76,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1, gap: space.xs },
});
