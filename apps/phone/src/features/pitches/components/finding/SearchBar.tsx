import { pitchTypes } from '@caravan/schema';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { size, space, usePalette } from '@/theme';
import { countOf, toggled } from '../../filters';
import { longestPaste } from '../../hooks/useLandmarks';
import type { PitchQuery } from '../../hooks/usePitchQuery';

interface Props {
  query: PitchQuery;
  onType: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  onOpen: (sheet: 'filters' | 'dates' | 'way') => void;
}

const goodRating = 4;
/** Such a chip lights up, but a tap does not switch it. */
const opensSheet = { role: 'button', 'aria-checked': undefined } as const;

/** The search box and the filters in most use, floating over the map. */
export function SearchBar({ query, onType, onFocus, onSubmit, onOpen }: Props) {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const words = usePitchWords();
  const { choice, setChoice } = query;
  const count = countOf(choice);
  const format = useFormat();
  const rating = format.number(choice.minRating ?? goodRating, 1);
  const days =
    choice.dates &&
    [...new Set([choice.dates.from, choice.dates.to])].map((day) =>
      format.date(day, 'dayAndMonth'),
    );

  return (
    <>
      <Row style={styles.search}>
        <SearchField
          label={t('pitches.search')}
          placeholder={t('pitches.searchShort')}
          value={query.text}
          onChangeText={onType}
          maxLength={longestPaste}
          onFocus={onFocus}
          onSubmitEditing={onSubmit}
          style={styles.field}
        />
        <View>
          <IconButton
            icon={SlidersHorizontal}
            label={t('pitches.filters.open', { count })}
            onPress={() => onOpen('filters')}
            style={styles.filters}
          />
          {count > 0 && (
            <View aria-hidden style={[styles.count, { backgroundColor: primary }]}>
              <AppText variant="label" tone="onPrimary" maxFontSizeMultiplier={1}>
                {count}
              </AppText>
            </View>
          )}
        </View>
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('pitches.filters.fits')}
          selected={choice.fits}
          onPress={() => setChoice({ ...choice, fits: !choice.fits })}
        />
        <Chip
          label={
            days ? t('pitches.dates.chosen', { days: days.join('–') }) : t('pitches.dates.chip')
          }
          selected={days !== null}
          {...opensSheet}
          onPress={() => onOpen('dates')}
        />
        <Chip
          label={t('pitches.way.title')}
          selected={query.way !== null}
          {...opensSheet}
          onPress={() => onOpen('way')}
        />
        <Chip
          icon={Star}
          label={t('pitches.filters.stars', { rating })}
          aria-label={t('pitches.filters.atLeast', { rating })}
          selected={choice.minRating !== null}
          onPress={() =>
            setChoice({ ...choice, minRating: choice.minRating === null ? goodRating : null })
          }
        />
        <Chip
          icon={Bookmark}
          label={t('pitches.filters.saved')}
          selected={query.savedOnly}
          onPress={() => query.setSavedOnly(!query.savedOnly)}
        />
        {pitchTypes.map((type) => (
          <Chip
            key={type}
            label={words.type(type)}
            selected={choice.type.includes(type)}
            onPress={() => setChoice({ ...choice, type: toggled(choice.type, type) })}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, maxWidth: size.column },
  field: { flex: 1 },
  filters: { width: size.control, height: size.control },
  count: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    minWidth: 18,
    height: 18,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  strip: { alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
