import type { Caravan, MaintenanceTask } from '@caravan/schema';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { NoCaravan } from '@/components/NoCaravan';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useRankedTasks } from '@/hooks/useMaintenance';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { HistorySheet } from '../components/HistorySheet';
import { MarkDoneSheet } from '../components/MarkDoneSheet';
import { OdometerSheet } from '../components/OdometerSheet';
import { RemindersBanner } from '../components/RemindersBanner';
import { TaskCard, type TaskAction } from '../components/TaskCard';
import { TaskSheet } from '../components/TaskSheet';

export function MaintenanceScreen() {
  const { t } = useTranslation();
  const { caravan } = useActiveCaravan();
  if (caravan) return <TaskList key={caravan.id} caravan={caravan} />;
  return (
    <Screen title={t('maintenance.title')}>
      <NoCaravan />
    </Screen>
  );
}

function TaskList({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const tasks = useRankedTasks(caravan);
  const [sheet, setSheet] = useState<{ action: TaskAction | 'odometer'; task?: MaintenanceTask }>();
  // A form outlives its task's deletion on another device.
  const chosen = tasks.find(({ id }) => id === sheet?.task?.id);
  const close = () => setSheet(undefined);

  return (
    <Screen
      wide={isWide}
      scroll={false}
      title={t('maintenance.title')}
      subtitle={caravan.name}
      footer={
        <Button
          icon={Plus}
          label={t('maintenance.task.add')}
          onPress={() => setSheet({ action: 'edit' })}
        />
      }
    >
      <List
        data={tasks}
        numColumns={isWide ? 2 : 1}
        keyExtractor={({ id }) => id}
        style={styles.list}
        ListHeaderComponent={
          <View style={styles.cell}>
            <RemindersBanner />
            <ListRow
              icon={Gauge}
              title={t('maintenance.odometer.title')}
              detail={
                caravan.odometerKm === null
                  ? t('maintenance.odometer.unknown')
                  : format.quantity(caravan.odometerKm, 'distance', 0)
              }
              aside={<Icon glyph={Pencil} tone="muted" />}
              onPress={() => setSheet({ action: 'odometer' })}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Wrench}
            title={t('maintenance.empty.title')}
            message={t('maintenance.empty.message')}
          />
        }
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <TaskCard
              task={item}
              onAction={(action) => setSheet({ action, task: item })}
              style={styles.card}
            />
          </View>
        )}
      />

      {sheet?.action === 'odometer' && <OdometerSheet caravan={caravan} onClose={close} />}
      {sheet?.action === 'edit' && (
        <TaskSheet caravan={caravan} taskId={sheet.task?.id} onClose={close} />
      )}
      {sheet?.action === 'markDone' && sheet.task && (
        <MarkDoneSheet caravan={caravan} task={sheet.task} onClose={close} />
      )}
      {sheet?.action === 'history' && chosen && <HistorySheet task={chosen} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.xs },
  cell: { flexGrow: 1, gap: space.sm, padding: space.xs },
  card: { flexGrow: 1 },
});
