import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { tripsApi } from '@/store/community/tripsApi';
import { TripCard } from '../components/TripCard';

export function SharedTripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = tripsApi.useSharedTripsInfiniteQuery(undefined);
  return (
    <Screen scroll={false} title={t('diary.shared.title')}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon={Users}
            title={t('diary.shared.none')}
            message={t('diary.shared.noneHelp')}
          />
        }
        renderItem={(trip) => (
          <TripCard
            trip={trip}
            onPress={() => navigation.navigate('SharedTrip', { tripId: trip.id })}
          >
            <AppText variant="caption" tone="muted">
              {t('diary.shared.by', { name: trip.authorName })}
            </AppText>
          </TripCard>
        )}
      />
    </Screen>
  );
}
