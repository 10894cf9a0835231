import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { failureOf } from '@/api/http';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Pending } from '@/components/QueryStates';
import { ReportSheet } from '@/components/report/ReportSheet';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useTranslation } from '@/hooks/useTranslation';
import { useUserId } from '@/hooks/useUserId';
import { tripsApi } from '@/store/community/tripsApi';
import { Byline } from '../components/Byline';
import { Journal } from '../components/Journal';
import { publicJourney } from '../journey';

export function SharedTripScreen({ route: { params } }: ScreenProps<'SharedTrip'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  const query = tripsApi.useSharedTripQuery(params.tripId);
  const isGone = query.isError && failureOf(query.error).status === 404;
  const trip = isGone ? undefined : query.currentData;
  const [isReporting, setReporting] = useState(false);

  if (!trip) {
    const back = { label: t('diary.shared.back'), onPress: () => navigation.goBack() };
    return (
      <Screen title={t('diary.shared.one')}>
        {isGone ? (
          <EmptyState
            icon={BookX}
            title={t('diary.shared.gone')}
            message={t('diary.shared.goneHelp')}
            action={back}
          />
        ) : (
          <Pending query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      wide
      scroll={false}
      title={t('diary.shared.one')}
      actions={
        trip.authorId !== userId && (
          <IconButton
            icon={Flag}
            label={t('moderation.report.title.trip')}
            onPress={() => setReporting(true)}
          />
        )
      }
    >
      <Journal
        journey={publicJourney(trip.entries)}
        empty={
          <EmptyState
            icon={BookOpen}
            title={t('diary.entry.none')}
            message={t('diary.shared.comeBack')}
          />
        }
        header={
          <>
            {trip.hidden && <Banner tone="warning" message={t('diary.share.hiddenBadge')} />}
            <Byline trip={trip} />
          </>
        }
      />
      {isReporting && (
        <ReportSheet
          target={{ targetType: 'trip', targetId: trip.id }}
          author={{ id: trip.authorId, name: trip.authorName }}
          onClose={() => setReporting(false)}
        />
      )}
    </Screen>
  );
}
