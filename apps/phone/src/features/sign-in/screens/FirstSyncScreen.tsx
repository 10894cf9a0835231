import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { syncChanged } from '@/store/syncSlice';

/** Shown on a new device until it is known whether the account has a caravan. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const skip = () => dispatch(syncChanged({ hasTried: true }));
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button kind="quiet" label={t('sync.first.skip')} onPress={skip} />}
    >
      <EmptyState
        icon={CloudDownload}
        title={t('sync.first.title')}
        message={t('sync.first.message')}
      />
    </Screen>
  );
}
