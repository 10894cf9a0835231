import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';
import { space, usePalette } from '@/theme';

export function RunProgress({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  const { raised, accent, goodFill } = usePalette();
  const isComplete = total > 0 && done === total;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('checklists.progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      aria-valuetext={t('checklists.progressValue', { done, total })}
      style={styles.progress}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.4}>{`${done}/${total}`}</AppText>
      <View style={[styles.track, { backgroundColor: raised }]}>
        <View style={{ flex: done, backgroundColor: isComplete ? goodFill : accent }} />
        <View style={{ flex: total - done }} />
      </View>
      {isComplete && <Badge tone="good" label={t('checklists.complete')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md },
  track: { flex: 1, flexDirection: 'row', height: 10, borderRadius: 5, overflow: 'hidden' },
});
