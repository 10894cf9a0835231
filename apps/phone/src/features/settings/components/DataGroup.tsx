import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SyncLine } from '@/components/SyncStatus';
import { useRequest } from '@/hooks/useRequest';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { retrySync } from '@/store/sync';
import { exportAccount } from '../exportAccount';
import { Group } from './Group';

export function DataGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const syncing = useRequest();
  const exporting = useRequest();
  const startExport = () =>
    void exporting.run(async () => {
      if (!(await dispatch(exportAccount(today))))
        dispatch(showNotice(t('settings.export.notWritten')));
    });

  return (
    <Group title={t('settings.data')}>
      <SyncLine />
      <Button
        kind="outline"
        icon={RefreshCw}
        label={t('settings.syncNow')}
        busy={syncing.busy}
        onPress={() => void syncing.run(retrySync)}
      />
      <Button
        kind="outline"
        icon={Download}
        label={t('settings.export.action')}
        busy={exporting.busy}
        onPress={startExport}
      />
      {exporting.failure && <Banner tone="bad" message={exporting.failure.message} />}
      <AppText variant="caption" tone="muted">
        {t('settings.export.hint')}
      </AppText>
    </Group>
  );
}
