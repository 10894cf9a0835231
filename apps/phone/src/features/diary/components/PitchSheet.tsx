import { distanceKm } from '@caravan/rules';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Loading } from '@/components/Loading';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { usePosition } from '@/hooks/usePosition';
import { useTranslation } from '@/hooks/useTranslation';
import { usePitchChoices, type PitchChoice } from '../hooks/usePitchChoices';

const typingPauseMs = 250;

export function PitchSheet({
  onPick,
  onClose,
}: {
  onPick: (pitch: PitchChoice) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { position } = usePosition();
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);
  const { choices, isFetching, isOffline } = usePitchChoices(query, position);

  const detailOf = (pitch: PitchChoice) =>
    [
      pitch.isSaved && t('diary.pitch.saved'),
      position && format.quantity(distanceKm(position, pitch), 'distance'),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Sheet tall title={t('diary.pitch.choose')} onClose={onClose}>
      <SearchField label={t('diary.pitch.search')} value={typed} onChangeText={setTyped} />
      {isOffline && <Banner tone="warning" message={t('pitches.offline')} />}
      <List
        data={choices}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            icon={item.isSaved ? Bookmark : MapPin}
            title={item.name}
            detail={detailOf(item)}
            onPress={() => onPick(item)}
          />
        )}
        ListEmptyComponent={
          isFetching ? (
            <Loading />
          ) : (
            <EmptyState
              icon={Search}
              title={t(query ? 'diary.pitch.noMatch' : 'diary.pitch.none')}
              message={t('diary.pitch.noneHelp')}
            />
          )
        }
      />
    </Sheet>
  );
}
