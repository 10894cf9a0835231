import type { Entity } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { dataOf } from '@/store/records';
import { size, space } from '@/theme';
import { ListSheet } from '../components/saved/ListSheet';
import { SavedRow } from '../components/saved/SavedRow';
import { StaySheet, type StayTarget } from '../components/saved/StaySheet';
import { useSavedPitches } from '../hooks/useSavedPitches';
import { inTravelOrder, nightsOf } from '../savedLists';

type PitchList = Entity<'pitchList'>;
type Line = { key: string } & (
  { title: string; detail?: string; list?: PitchList } | { target: StayTarget }
);

export function SavedListsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lists = useRecords('pitchList');
  const stays = useRecords('plannedStay');
  const bookmarks = useRecords('savedPitch');
  const [planning, setPlanning] = useState<StayTarget>();
  const [renaming, setRenaming] = useState<PitchList>();
  useSavedPitches(true);

  const planned = new Set(stays.map(({ pitchId }) => pitchId));
  const loose = bookmarks.filter(({ pitchId }) => !planned.has(pitchId));
  const lines = [...lists].reverse().flatMap((list): Line[] => {
    const own = inTravelOrder(stays.filter(({ listId }) => listId === list.id));
    const nights = own.reduce((sum, stay) => sum + nightsOf(stay), 0);
    const detail = [
      t('pitch.lists.count', { count: own.length }),
      nights > 0 && t('pitch.nights', { count: nights }),
    ];
    return [
      { key: list.id, title: list.name, detail: detail.filter(Boolean).join(' · '), list },
      ...own.map((stay) => ({ key: stay.id, target: { stay } })),
    ];
  });
  if (loose.length > 0) lines.push({ key: 'loose', title: t('pitch.lists.loose') });
  lines.push(
    ...loose.map((saved) => ({ key: saved.id, target: { place: dataOf<'savedPitch'>(saved) } })),
  );

  function drawn(line: Line) {
    if ('target' in line) {
      const { stay, place } = line.target;
      return <SavedRow place={stay ?? place} stay={stay} onPlan={() => setPlanning(line.target)} />;
    }
    return (
      <Row style={styles.heading}>
        <View style={styles.words}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {line.title}
          </AppText>
          {line.detail !== undefined && (
            <AppText variant="caption" tone="muted">
              {line.detail}
            </AppText>
          )}
        </View>
        {line.list && (
          <IconButton
            icon={Pencil}
            label={t('pitch.lists.editNamed', { name: line.title })}
            onPress={() => setRenaming(line.list)}
          />
        )}
      </Row>
    );
  }

  return (
    <Screen title={t('pitch.lists.title')} subtitle={t('pitch.lists.help')} scroll={false}>
      {lines.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title={t('pitch.lists.empty')}
          message={t('pitch.lists.emptyHelp')}
          action={{ label: t('pitch.lists.find'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <List
          data={lines}
          keyExtractor={({ key }) => key}
          getItemType={(line) => ('target' in line ? 'pitch' : 'heading')}
          renderItem={({ item }) => drawn(item)}
        />
      )}
      {planning && <StaySheet {...planning} onClose={() => setPlanning(undefined)} />}
      {renaming && <ListSheet list={renaming} onClose={() => setRenaming(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.control, paddingVertical: space.sm },
  words: { flex: 1 },
});
