import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';

export function Loading() {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <ActivityIndicator
      color={accent}
      size="large"
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
