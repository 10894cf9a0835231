import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space } from '../theme';

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
