import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { size, space, usePalette } from '@/theme';
import { longestPaste } from '../../hooks/useLandmarks';

interface Props {
  text: string;
  /** Of the filters that are on. */
  count: number;
  onType: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  onFilters: () => void;
}

/** The search box and the way to all filters, floating over the map. */
export function SearchBar({ text, count, onType, onFocus, onSubmit, onFilters }: Props) {
  const { t } = useTranslation();
  const { primary } = usePalette();

  return (
    <Row style={styles.search}>
      <SearchField
        label={t('pitches.search')}
        placeholder={t('pitches.searchShort')}
        value={text}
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
          onPress={onFilters}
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
});
