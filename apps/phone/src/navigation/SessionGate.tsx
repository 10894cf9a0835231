import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Notice, StorageWarning } from '@/components/AppMessages';
import { EmptyState } from '@/components/EmptyState';
import { useReminders } from '@/features/maintenance/hooks/useReminders';
import { FirstSyncScreen } from '@/features/sign-in/screens/FirstSyncScreen';
import { SignInScreen } from '@/features/sign-in/screens/SignInScreen';
import { useRecords } from '@/hooks/useRecords';
import { useSync } from '@/hooks/useSync';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch, useAppSelector } from '@/store';
import { resumeSession } from '@/store/session';
import { usePalette } from '@/theme';
import { AppNavigator } from './AppNavigator';

/** Resumes the session, and tells it when the first screen has been drawn with its content. */
function useColdStart(hasScreen: boolean): void {
  const dispatch = useAppDispatch();
  const onDrawn = useRef<() => void>(undefined);
  useEffect(() => {
    void dispatch(resumeSession(new Promise((resolve) => (onDrawn.current = resolve))));
  }, [dispatch]);
  useEffect(() => {
    if (hasScreen) onDrawn.current?.();
  });
}

/** Shows sign-in or the app, by what the keychain holds. */
export function SessionGate() {
  const { t } = useTranslation();
  const { background } = usePalette();
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => state.session.phase);
  const hasCaravan = useRecords('caravan').length > 0;
  const isFirstSync =
    useAppSelector(({ sync }) => !sync.hasPulled && !sync.isWaitSkipped) && !hasCaravan;

  useColdStart(phase !== 'starting');
  useReminders();
  useSync();

  return (
    <View style={{ flex: 1, backgroundColor: background }}>
      <StorageWarning />
      {phase === 'signedOut' && <SignInScreen />}
      {phase === 'signedIn' && (isFirstSync ? <FirstSyncScreen /> : <AppNavigator />)}
      {phase === 'storageFailed' && (
        <EmptyState
          icon={TriangleAlert}
          title={t('common.storage.openFailed')}
          message={t('common.storage.openFailedHelp')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(resumeSession()) }}
        />
      )}
      <Notice />
    </View>
  );
}
