import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch, useAppSelector } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { size, space, usePalette } from '@/theme';
import { Banner } from './Banner';

/** Trouble with the device's storage. It shows on every screen, since any edit may be affected. */
export function StorageWarning() {
  const { t } = useTranslation();
  const { background } = usePalette();
  const { top } = useSafeAreaInsets();
  const saveFailing = useAppSelector((state) => state.records.saveFailing);
  const unreadable = useAppSelector((state) => state.records.unreadable);
  const [isDismissed, setDismissed] = useState(false);
  if (!saveFailing && (unreadable === 0 || isDismissed)) return null;

  return (
    <View style={[styles.warning, { backgroundColor: background, paddingTop: top + space.sm }]}>
      {saveFailing ? (
        <Banner tone="bad" message={t('common.storage.saveFailed')} />
      ) : (
        <Banner
          tone="warning"
          message={t('common.storage.unreadable', { count: unreadable })}
          action={{ label: t('common.close'), onPress: () => setDismissed(true) }}
        />
      )}
    </View>
  );
}

export function Notice() {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);
  if (notice === null) return null;
  return (
    <Snackbar
      key={notice}
      visible
      duration={4000}
      onDismiss={() => dispatch(showNotice(null))}
      wrapperStyle={styles.notice}
      pointerEvents="none"
    >
      {notice}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: space.sm },
  // Above the tab bar, and never in the way of a tap.
  notice: { bottom: 64, maxWidth: size.column, alignSelf: 'center', pointerEvents: 'none' },
});
