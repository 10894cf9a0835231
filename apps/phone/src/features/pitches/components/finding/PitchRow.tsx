import { facilities, type Pitch } from '@caravan/schema';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { createContext, Fragment, type PropsWithChildren, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Photo } from '@/components/photos/Photo';
import type { PitchWords } from '@/hooks/usePitchWords';
import { useSavedPitch } from '@/hooks/useSavedPitch';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, size, space, type Tone } from '@/theme';
import type { ListedPitch } from '../../hooks/useSavedPitches';
import { facilityIcons } from '../detail/facilityIcons';

interface Props {
  pitch: ListedPitch;
  distance: string | undefined;
  words: PitchWords;
  onOpen: (pitch: Pitch) => void;
}

/** The id of the chosen pitch. As a prop, it would make the list measure all its rows again. */
export const SelectedPitchContext = createContext<string | undefined>(undefined);

/** Only what is known, since most facts of most pitches are not. */
function Facts({ pitch, words }: Pick<Props, 'pitch' | 'words'>) {
  const { t } = useTranslation();
  const { capacity } = pitch.facts;
  const fit = words.fit(pitch);
  const season = words.season(pitch);
  const said: [string | null | undefined | false, Tone][] = [
    [fit.verdict === 'lengthUnknown' && t('pitches.row.takesCaravans'), 'text'],
    [fit.verdict !== 'lengthUnknown' && fit.verdict !== 'unknown' && fit.text, fit.tone],
    [words.price(pitch)?.replace(' ', '\u00a0'), 'text'],
    [season && t('pitches.row.open', { season }), 'text'],
  ];
  const known = said.filter(([text]) => text);
  const isRated = pitch.reviewCount > 0;
  const where = [
    words.place(pitch),
    words.kind(pitch),
    capacity && t('pitches.row.places', { count: capacity }),
  ];
  return (
    <>
      <AppText variant="caption" tone="muted">
        {where.filter(Boolean).join(' · ')}
      </AppText>
      {(isRated || known.length > 0) && (
        <AppText variant="caption">
          {isRated && (
            <>
              <AppText
                variant="captionStrong"
                tone="warning"
              >{`★\u00a0${words.rating(pitch.avgRating)} `}</AppText>
              {`(${words.reviews(pitch.reviewCount)})`}
            </>
          )}
          {known.map(([text, tone], index) => (
            <Fragment key={index}>
              {(isRated || index > 0) && '\u00a0· '}
              {tone === 'text' ? (
                text
              ) : (
                <AppText variant="caption" tone={tone}>
                  {text}
                </AppText>
              )}
            </Fragment>
          ))}
        </AppText>
      )}
    </>
  );
}

function RowCard({
  id,
  onPress,
  children,
}: PropsWithChildren<{ id: string; onPress: () => void }>) {
  const selected = useContext(SelectedPitchContext) === id;
  return (
    <Card
      testID="pitch-row"
      selected={selected}
      onPress={onPress}
      style={selected ? styles.selected : styles.card}
    >
      {children}
    </Card>
  );
}

export function PitchRow({ pitch, distance, words, onOpen }: Props) {
  const { t } = useTranslation();
  const { isSaved, toggle } = useSavedPitch(pitch);
  const [photoKey] = pitch.photoKeys;
  const offered = facilities.filter((facility) => pitch.facts[facility]);
  const lead = (
    <>
      <AppText variant="strong" numberOfLines={3} style={styles.name}>
        {pitch.name}
      </AppText>
      {pitch.isOutline ? (
        <AppText variant="caption" tone="muted">
          {t(pitch.isGone ? 'pitch.gone' : 'pitches.notLoaded')}
        </AppText>
      ) : (
        <Facts pitch={pitch} words={words} />
      )}
    </>
  );
  return (
    <>
      <RowCard id={pitch.id} onPress={() => onOpen(pitch)}>
        {photoKey ? (
          <View style={styles.top}>
            <Photo photoKey={photoKey} style={styles.photo} />
            <View style={styles.words}>{lead}</View>
          </View>
        ) : (
          lead
        )}
        {pitch.topTip !== null && (
          <AppText variant="caption" numberOfLines={2}>
            <AppText variant="label" tone="accent">{`${t('pitches.tip')}  `}</AppText>
            {pitch.topTip}
          </AppText>
        )}
        <View style={styles.last}>
          {offered.length > 0 && (
            <View
              accessible
              role="img"
              aria-label={offered.map(words.facility).join(', ')}
              style={styles.icons}
            >
              {offered.map((facility) => (
                <Icon key={facility} glyph={facilityIcons[facility]} tone="muted" size={16} />
              ))}
            </View>
          )}
          <AppText variant="caption" tone="muted" style={styles.distance}>
            {distance}
          </AppText>
        </View>
      </RowCard>
      <IconButton
        bare
        icon={Bookmark}
        filled={isSaved}
        tone={isSaved ? 'accent' : 'muted'}
        label={t(isSaved ? 'pitches.unsaveNamed' : 'pitches.saveNamed', { name: pitch.name })}
        onPress={toggle}
        style={styles.bookmark}
      />
    </>
  );
}

const card = { marginHorizontal: space.lg, marginBottom: space.sm, padding: space.md, gap: 2 };

const styles = StyleSheet.create({
  card,
  selected: { ...card, padding: space.md - 1 },
  top: { flexDirection: 'row', gap: space.md },
  photo: { width: 60, height: 60, borderRadius: radius.chip, overflow: 'hidden' },
  words: { flex: 1, gap: 2 },
  name: { marginRight: size.target - space.lg },
  last: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  icons: { flexDirection: 'row', gap: space.sm },
  distance: { marginLeft: 'auto' },
  bookmark: { position: 'absolute', top: 0, right: space.lg },
});
