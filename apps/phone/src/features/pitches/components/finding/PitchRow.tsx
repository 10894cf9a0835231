import { distanceKm } from '@caravan/rules';
import { facilities, type Pitch, type Position } from '@caravan/schema';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import type { PitchWords } from '@/hooks/usePitchWords';
import { useSavedPitch } from '@/hooks/useSavedPitch';
import { useTranslation } from '@/hooks/useTranslation';
import { size, space } from '@/theme';
import type { ListedPitch } from '../../hooks/useSavedPitches';
import { PitchPicture } from './PitchPicture';

interface Props {
  pitch: ListedPitch;
  origin: Position | undefined;
  selected: boolean;
  words: PitchWords;
  onOpen: (pitch: Pitch) => void;
}

function Facts({
  pitch,
  distance,
  words,
}: {
  pitch: Pitch;
  distance: string | undefined;
  words: PitchWords;
}) {
  const fit = words.fit(pitch);
  const known = facilities.filter((facility) => pitch.facts[facility]).map(words.facility);
  return (
    <>
      <AppText variant="caption" tone="muted">
        {pitch.reviewCount > 0 && (
          <AppText variant="captionStrong" tone="warning">
            {`★\u00a0${words.rating(pitch.avgRating)} · `}
          </AppText>
        )}
        {[words.reviews(pitch.reviewCount), words.type(pitch.type), distance]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <AppText variant="caption" tone={fit.tone}>
        {fit.text}
      </AppText>
      {known.length > 0 && (
        <AppText variant="caption" tone="muted">
          {known.join(' · ')}
        </AppText>
      )}
    </>
  );
}

export const PitchRow = memo(function PitchRow({ pitch, origin, selected, words, onOpen }: Props) {
  const { t } = useTranslation();
  const { isSaved, toggle } = useSavedPitch(pitch);
  const distance = origin && words.distance(distanceKm(origin, pitch));
  return (
    <View style={styles.row}>
      <Card
        testID="pitch-row"
        selected={selected}
        onPress={() => onOpen(pitch)}
        style={selected ? styles.selected : styles.card}
      >
        <View style={styles.top}>
          <PitchPicture pitch={pitch} />
          <View style={styles.words}>
            <AppText variant="strong" numberOfLines={3} style={styles.name}>
              {pitch.name}
            </AppText>
            {pitch.isOutline ? (
              <AppText variant="caption" tone="muted">
                {[distance, t(pitch.isGone ? 'pitch.gone' : 'pitches.notLoaded')]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            ) : (
              <Facts pitch={pitch} distance={distance} words={words} />
            )}
          </View>
        </View>
        {pitch.topTip !== null && (
          <AppText variant="caption" numberOfLines={2}>
            <AppText variant="label" tone="accent">{`${t('pitches.tip')}  `}</AppText>
            {pitch.topTip}
          </AppText>
        )}
      </Card>
      <IconButton
        bare
        icon={Bookmark}
        filled={isSaved}
        tone={isSaved ? 'accent' : 'muted'}
        label={t(isSaved ? 'pitches.unsaveNamed' : 'pitches.saveNamed', { name: pitch.name })}
        onPress={toggle}
        style={styles.bookmark}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: { padding: space.md },
  selected: { padding: space.md - 1 },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 1 },
  name: { marginRight: size.target - space.lg, marginBottom: 2 },
  bookmark: { position: 'absolute', top: 0, right: space.lg },
});
