import { inDiaryOrder, openTrip } from '@caravan/rules';
import type { DiaryEntry, Trip, TripTeaser } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { MergeNotes } from '@/components/MergeNotes';
import { Screen } from '@/components/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { ShareBadge } from '../components/ShareBadge';
import { TripCard } from '../components/TripCard';
import { TripSheet } from '../components/TripSheet';
import { WriteButton } from '../components/WriteButton';
import { useOwnShares } from '../hooks/useOwnShares';

/** Newest first, each with the words of its latest entry. */
function teasersOf(trips: readonly Trip[], entries: readonly DiaryEntry[]): (Trip & TripTeaser)[] {
  const teasers = new Map<string, Trip & TripTeaser>(
    trips.map((trip) => [trip.id, { ...trip, entryCount: 0, excerpt: '', photoKey: null }]),
  );
  for (const { tripId, text, photoKeys } of inDiaryOrder(entries)) {
    const teaser = teasers.get(tripId);
    if (!teaser) continue;
    teaser.entryCount++;
    teaser.excerpt = text.slice(0, 300) || teaser.excerpt;
    teaser.photoKey ??= photoKeys[0] ?? null;
  }
  return [...teasers.values()].sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? 1 : -1));
}

export function DiaryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const columns = useIsWide() ? 2 : 1;
  const trips = useRecords('trip');
  const entries = useRecords('diaryEntry');
  const shares = useOwnShares();
  const [isAdding, setAdding] = useState(false);
  const teasers = teasersOf(trips, entries);
  const underWay = openTrip(trips, today);

  return (
    <Screen
      wide
      scroll={teasers.length === 0}
      title={t('diary.title')}
      subtitle={underWay && t('diary.underWay', { title: underWay.title })}
      actions={
        <>
          <IconButton
            icon={Users}
            label={t('diary.shared.title')}
            onPress={() => navigation.navigate('SharedTrips')}
          />
          <IconButton icon={Plus} label={t('diary.trip.add')} onPress={() => setAdding(true)} />
        </>
      }
      footer={underWay && <WriteButton tripId={underWay.id} />}
    >
      <MergeNotes about="diary" />
      {teasers.length === 0 ? (
        <EmptyState
          icon={BookOpen}
          title={t('diary.empty')}
          message={t('diary.emptyHelp')}
          action={{ label: t('diary.start'), onPress: () => setAdding(true) }}
        />
      ) : (
        <View style={styles.grid}>
          <List
            data={teasers}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <View style={styles.cell}>
                <TripCard
                  trip={item}
                  onPress={() => navigation.navigate('Trip', { tripId: item.id })}
                >
                  <ShareBadge share={shares.find(({ id }) => id === item.id)} />
                </TripCard>
              </View>
            )}
          />
        </View>
      )}
      {isAdding && <TripSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -space.md / 2 },
  cell: { paddingHorizontal: space.md / 2, paddingBottom: space.md },
});
