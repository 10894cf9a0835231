import { isDue } from '@caravan/rules';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { RankedTask } from '@/hooks/useMaintenance';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Row';

const tones = {
  overdue: 'bad',
  dueSoon: 'warning',
  neverDone: 'accent',
  unknown: 'muted',
  ok: 'good',
} as const;

/** A maintenance task's name, its badge and when it is due. */
export function TaskSummary({ task }: { task: RankedTask }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, dueAt, daysLeft, dueKm, kmLeft } = task;
  const distance = (km: number) => format.quantity(Math.abs(km), 'distance', 0);

  function byDate() {
    if (task.intervalMonths === null) return null;
    if (dueAt === null || daysLeft === null) return t('maintenance.due.needsDate');
    if (daysLeft === 0) return t('maintenance.due.today');
    const date = format.date(dueAt);
    if (daysLeft < 0) return t('maintenance.due.since', { date });
    return isDue(task)
      ? t('maintenance.due.inDays', { date, count: daysLeft })
      : t('maintenance.due.on', { date });
  }

  function byDistance() {
    if (task.intervalKm === null) return null;
    if (dueKm === null || kmLeft === null) return t('maintenance.due.needsReading');
    const at = distance(dueKm);
    return t(kmLeft < 0 ? 'maintenance.due.distanceOver' : 'maintenance.due.distanceLeft', {
      at,
      distance: distance(kmLeft),
    });
  }

  const lines =
    state === 'neverDone' ? [t('maintenance.due.afterFirst')] : [byDate(), byDistance()];
  return (
    <View style={styles.summary}>
      <Row wrap spread>
        <AppText variant="heading" style={styles.name}>
          {task.name}
        </AppText>
        <Badge label={t(`maintenance.states.${state}`)} tone={tones[state]} />
      </Row>
      {lines.map((line) => line && <AppText key={line}>{line}</AppText>)}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  name: { flexShrink: 1, maxWidth: '100%' },
});
