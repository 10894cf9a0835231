import type { SharePreview } from '@caravan/schema';
import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/QueryStates';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useRecord } from '@/hooks/useRecords';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { tripsApi } from '@/store/community/tripsApi';
import { showNotice } from '@/store/noticeSlice';
import { Byline } from '../components/Byline';
import { DeletedTrip } from '../components/DeletedTrip';
import { Journal } from '../components/Journal';
import { SendSummary } from '../components/SendSummary';
import { useDiaryWords } from '../hooks/useDiaryWords';
import { useOwnShares } from '../hooks/useOwnShares';
import { publicJourney } from '../journey';

interface DecisionProps {
  tripId: string;
  /** Stopping needs none, so that a trip which cannot be previewed is not stuck in public. */
  preview: SharePreview | undefined;
  isPublic: boolean;
  isRefreshing: boolean;
}

function Decision({ tripId, preview, isPublic, isRefreshing }: DecisionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [share] = tripsApi.useShareTripMutation();
  const [unshare] = tripsApi.useUnshareTripMutation();
  const { busy, failure, run } = useRequest();
  const act = (call: () => { unwrap: () => Promise<unknown> }, notice: string) => () =>
    void run(async () => {
      await call().unwrap();
      dispatch(showNotice(notice));
    });

  return (
    <>
      {failure && <Banner tone="bad" message={failure.message} />}
      {preview && preview.state !== 'shared' && (
        <Button
          icon={Globe}
          label={t(isPublic ? 'diary.share.update' : 'diary.share.publish')}
          busy={busy || isRefreshing}
          onPress={act(
            () => share({ id: tripId, digest: preview.digest }),
            t('diary.share.published'),
          )}
        />
      )}
      {isPublic && (
        <Button
          kind="outline"
          label={t('diary.share.stop')}
          disabled={busy}
          onPress={act(() => unshare(tripId), t('diary.share.stopped'))}
        />
      )}
    </>
  );
}

function Notes({
  preview: { trip, state, hiddenPoints, hiddenPitches },
}: {
  preview: SharePreview;
}) {
  const { t } = useTranslation();
  const { counted } = useDiaryWords();
  const leftOut = [
    hiddenPoints > 0 && t('diary.share.hiddenPoints', counted(hiddenPoints)),
    hiddenPitches > 0 && t('diary.share.hiddenPitches', counted(hiddenPitches)),
    t('diary.share.checkWords'),
  ];
  return (
    <>
      {trip.hidden ? (
        <Banner tone="warning" message={t('diary.share.hidden')} />
      ) : (
        <Banner
          tone={state === 'shared' ? 'good' : 'accent'}
          icon={Globe}
          message={t(`diary.share.state.${state}`)}
        />
      )}
      <Banner icon={ShieldCheck} message={leftOut.filter(Boolean).join(' ')} />
      <Byline trip={trip} />
    </>
  );
}

export function ShareTripScreen({ route: { params } }: ScreenProps<'ShareTrip'>) {
  const { t } = useTranslation();
  const trip = useRecord('trip', params.tripId);
  const query = tripsApi.useSharePreviewQuery(params.tripId);
  const preview = query.isError ? undefined : query.currentData;
  const isListed = useOwnShares().some(({ id }) => id === params.tripId);
  const journey = publicJourney(preview?.trip.entries);
  const isPublic = preview ? preview.state !== 'private' : isListed;
  if (!trip) return <DeletedTrip />;

  return (
    <Screen
      wide
      scroll={!preview}
      title={t('diary.share.title')}
      actions={<SendSummary trip={trip} pitches={journey.stops.map(({ name }) => name)} />}
      footer={
        (preview ?? isPublic) && (
          <Decision
            tripId={trip.id}
            preview={preview}
            isPublic={isPublic}
            isRefreshing={query.isFetching}
          />
        )
      }
    >
      {preview ? (
        <Journal
          journey={journey}
          header={<Notes preview={preview} />}
          empty={
            <EmptyState
              icon={BookOpen}
              title={t('diary.entry.none')}
              message={t('diary.share.onlyTitle')}
            />
          }
        />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
