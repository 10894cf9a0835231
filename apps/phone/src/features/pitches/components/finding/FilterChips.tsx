import { pitchTypes } from '@caravan/schema';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { useFormat } from '@/hooks/useFormat';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { type FilterChoice, toggled } from '../../filters';

interface Props {
  choice: FilterChoice;
  hasWay: boolean;
  savedOnly: boolean;
  onChange: (change: Partial<FilterChoice>) => void;
  onSavedOnly: (isOn: boolean) => void;
  onOpen: (sheet: 'dates' | 'way') => void;
}

const goodRating = 4;
/** Such a chip lights up, but a tap does not switch it. */
const opensSheet = { role: 'button', 'aria-checked': undefined } as const;

/** The filters in most use, floating over the map. */
export function FilterChips({ choice, hasWay, savedOnly, onChange, onSavedOnly, onOpen }: Props) {
  const { t } = useTranslation();
  const words = usePitchWords();
  const format = useFormat();
  const rating = format.number(choice.minRating ?? goodRating, 1);
  const days =
    choice.dates &&
    [...new Set([choice.dates.from, choice.dates.to])].map((day) =>
      format.date(day, 'dayAndMonth'),
    );

  return (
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
        onPress={() => onChange({ fits: !choice.fits })}
      />
      <Chip
        label={days ? t('pitches.dates.chosen', { days: days.join('–') }) : t('pitches.dates.chip')}
        selected={days !== null}
        {...opensSheet}
        onPress={() => onOpen('dates')}
      />
      <Chip
        label={t('pitches.way.title')}
        selected={hasWay}
        {...opensSheet}
        onPress={() => onOpen('way')}
      />
      <Chip
        icon={Star}
        label={t('pitches.filters.stars', { rating })}
        aria-label={t('pitches.filters.atLeast', { rating })}
        selected={choice.minRating !== null}
        onPress={() => onChange({ minRating: choice.minRating === null ? goodRating : null })}
      />
      <Chip
        icon={Bookmark}
        label={t('pitches.filters.saved')}
        selected={savedOnly}
        onPress={() => onSavedOnly(!savedOnly)}
      />
      {pitchTypes.map((type) => (
        <Chip
          key={type}
          label={words.type(type)}
          selected={choice.type.includes(type)}
          onPress={() => onChange({ type: toggled(choice.type, type) })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
