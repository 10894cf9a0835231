import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { useDiaryWords } from '../hooks/useDiaryWords';
import type { ShownEntry } from '../journey';

export function EntryCard({ entry, actions }: { entry: ShownEntry; actions?: ReactNode }) {
  const format = useFormat();
  const words = useDiaryWords();
  const navigation = useNavigation();
  const { date, text, photoKeys, pitchId, pitch, outline } = entry;
  return (
    <Card testID="entry" style={styles.card}>
      <Row wrap>
        <AppText variant="heading" style={styles.date}>
          {format.date(date)}
        </AppText>
        {actions}
      </Row>
      {text !== '' && <AppText>{text}</AppText>}
      {photoKeys.length > 0 && <PhotoGallery photoKeys={photoKeys} />}
      {pitch && pitchId !== null && (
        <Tappable
          style={styles.link}
          onPress={() => navigation.navigate('PitchDetail', { pitchId })}
        >
          <Icon glyph={MapPin} tone="accent" />
          <AppText variant="strong" tone="accent" style={styles.words}>
            {pitch.name}
          </AppText>
        </Tappable>
      )}
      {outline.count > 0 && (
        <Row>
          <Icon glyph={Route} tone="muted" />
          <AppText variant="caption" tone="muted" style={styles.words}>
            {words.route(outline)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  date: { flexGrow: 1 },
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.sm },
  words: { flex: 1 },
});
