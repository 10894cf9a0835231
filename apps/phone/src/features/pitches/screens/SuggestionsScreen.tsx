import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useTranslation } from '@/hooks/useTranslation';
import { pitchApi } from '@/store/community/pitchApi';
import { space } from '@/theme';
import { keyOfSuggestion, SuggestionCard } from '../components/detail/SuggestionCard';

/** For moderators, each of whom settles a suggestion alone. */
export function SuggestionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = usePitchWords();
  return (
    <Screen title={t('pitch.suggestion.title')} scroll={false}>
      <PagedList
        query={pitchApi.useSuggestionsInfiniteQuery(undefined)}
        keyOf={({ id }) => id}
        renderItem={(pitch) => (
          <View style={styles.pitch}>
            <ListRow
              title={pitch.name}
              detail={words.place(pitch)}
              aside={<Icon glyph={ChevronRight} tone="muted" />}
              onPress={() => navigation.navigate('PitchDetail', { pitchId: pitch.id })}
            />
            {pitch.suggestions.map((suggestion) => (
              <SuggestionCard
                key={keyOfSuggestion(suggestion)}
                pitch={pitch}
                suggestion={suggestion}
              />
            ))}
          </View>
        )}
        empty={
          <EmptyState
            icon={ListChecks}
            title={t('pitch.suggestion.empty')}
            message={t('pitch.suggestion.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ pitch: { gap: space.sm } });
