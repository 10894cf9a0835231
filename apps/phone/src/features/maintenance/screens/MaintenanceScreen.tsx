import { historyByTask, supersedesLastDone } from '@caravan/rules';
import type { Caravan, MaintenanceTask, ServiceRecord } from '@caravan/schema';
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
import { SheetHost } from '@/components/sheet/SheetHost';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useOdometer, useRankedTasks } from '@/hooks/useMaintenance';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { HistorySheet } from '../components/HistorySheet';
import { OdometerSheet } from '../components/OdometerSheet';
import { RemindersBanner } from '../components/RemindersBanner';
import { ServiceSheet } from '../components/ServiceSheet';
import { TaskCard, type TaskAction } from '../components/TaskCard';
import { TaskSheet } from '../components/TaskSheet';
import { UsualTasksSheet } from '../components/UsualTasksSheet';
import { useUsualTasks } from '../hooks/useUsualTasks';

type OpenSheet =
  | { action: 'odometer' | 'usual' }
  | { action: 'edit'; task?: MaintenanceTask }
  | { action: 'history'; task: MaintenanceTask }
  | { action: 'markDone'; task: MaintenanceTask; service?: ServiceRecord; back?: OpenSheet };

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
  const services = useRecords('serviceRecord');
  const { odometerKm } = useOdometer(caravan);
  const lacksUsual = useUsualTasks(caravan).length > 0;
  // It holds the task itself, so that a form outlives the task's deletion on another device.
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);
  const offerUsual = {
    label: t('maintenance.usual.offer'),
    onPress: () => setSheet({ action: 'usual' }),
  };

  const act = useLatestCallback((action: TaskAction, taskId: string) => {
    const task = tasks.find(({ id }) => id === taskId);
    if (!task) return;
    if (action !== 'addReading') return setSheet({ action, task });
    const service = historyByTask(services).get(task.id)?.[0];
    const isInHistory = service && supersedesLastDone(task, service);
    setSheet(isInHistory ? { action: 'markDone', task, service } : { action: 'edit', task });
  });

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
                odometerKm === null
                  ? t('maintenance.odometer.unknown')
                  : format.quantity(odometerKm, 'distance', 0)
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
            action={offerUsual}
          />
        }
        ListFooterComponent={
          tasks.length > 0 && lacksUsual ? <Button kind="quiet" {...offerUsual} /> : null
        }
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <TaskCard task={item} onAction={act} style={styles.card} />
          </View>
        )}
      />

      {sheet && (
        <SheetHost>
          {sheet.action === 'odometer' && <OdometerSheet caravan={caravan} onClose={close} />}
          {sheet.action === 'usual' && <UsualTasksSheet caravan={caravan} onClose={close} />}
          {sheet.action === 'edit' && (
            <TaskSheet caravan={caravan} taskId={sheet.task?.id} onClose={close} />
          )}
          {sheet.action === 'markDone' && (
            <ServiceSheet
              caravan={caravan}
              task={sheet.task}
              service={sheet.service}
              onClose={() => setSheet(sheet.back)}
            />
          )}
          {sheet.action === 'history' && (
            <HistorySheet
              task={sheet.task}
              onEdit={(service) =>
                setSheet({ action: 'markDone', task: sheet.task, service, back: sheet })
              }
              onClose={close}
            />
          )}
        </SheetHost>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.xs },
  cell: { flexGrow: 1, gap: space.sm, padding: space.xs },
  card: { flexGrow: 1 },
});
