import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, type ViewProps } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { TaskSummary } from '@/components/TaskSummary';
import { useFormat } from '@/hooks/useFormat';
import type { RankedTask } from '@/hooks/useMaintenance';
import { useTranslation } from '@/hooks/useTranslation';

export type TaskAction = 'markDone' | 'history' | 'edit' | 'addReading';

interface Props extends Pick<ViewProps, 'style'> {
  task: RankedTask;
  onAction: (action: TaskAction, taskId: string) => void;
}

export function TaskCard({ task, onAction, style }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, intervalMonths, intervalKm, lastDoneAt } = task;
  const facts = [
    intervalMonths !== null && t('maintenance.everyMonths', { count: intervalMonths }),
    intervalKm !== null &&
      t('maintenance.everyDistance', { distance: format.quantity(intervalKm, 'distance', 0) }),
    lastDoneAt !== null && t('maintenance.lastDone', { date: format.date(lastDoneAt) }),
  ];
  const labelFor = (action: string) => `${action}: ${name}`;

  return (
    <Card testID="task" style={style}>
      <TaskSummary task={task} />
      <AppText variant="caption" tone="muted" style={styles.fill}>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {intervalKm !== null && task.dueKm === null && lastDoneAt !== null && (
        <Button
          compact
          kind="outline"
          label={t('maintenance.addReading')}
          aria-label={labelFor(t('maintenance.addReading'))}
          onPress={() => onAction('addReading', id)}
        />
      )}
      <Row wrap>
        <Button
          compact
          kind="outline"
          icon={Check}
          label={t('maintenance.markDone')}
          aria-label={labelFor(t('maintenance.markDone'))}
          onPress={() => onAction('markDone', id)}
          style={styles.fill}
        />
        <IconButton
          icon={History}
          label={labelFor(t('maintenance.history.title'))}
          onPress={() => onAction('history', id)}
        />
        <IconButton
          icon={Pencil}
          label={labelFor(t('common.edit'))}
          onPress={() => onAction('edit', id)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, flexShrink: 1 } });
