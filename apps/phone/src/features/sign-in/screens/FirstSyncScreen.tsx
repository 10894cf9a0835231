import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { NotFetched, SignInLapsed } from '@/components/SyncStatus';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch, useAppSelector } from '@/store';
import { syncChanged } from '@/store/syncSlice';

/** Shown on a new device until it is known whether the account has a caravan. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector((state) => state.sync.failure !== null);
  const skip = () => dispatch(syncChanged({ isWaitSkipped: true }));
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button kind="quiet" label={t('sync.first.skip')} onPress={skip} />}
    >
      {hasFailed ? (
        <NotFetched />
      ) : (
        <EmptyState
          icon={CloudDownload}
          title={t('sync.first.title')}
          message={t('sync.first.message')}
        />
      )}
      <SignInLapsed />
    </Screen>
  );
}
