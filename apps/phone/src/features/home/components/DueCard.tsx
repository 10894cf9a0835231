import { isDue } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TaskSummary } from '@/components/TaskSummary';
import { useRankedTasks } from '@/hooks/useMaintenance';
import { useTranslation } from '@/hooks/useTranslation';

const mostShown = 3;

/** The maintenance that is overdue or due soon; nothing if there is none. */
export function DueCard({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const due = useRankedTasks(caravan).filter(isDue);
  if (due.length === 0) return null;

  return (
    <Card testID="maintenance-due" onPress={() => navigation.navigate('Maintenance')}>
      <AppText variant="label" tone="muted">
        {t('maintenance.home.title')}
      </AppText>
      {due.slice(0, mostShown).map((task) => (
        <TaskSummary key={task.id} task={task} />
      ))}
      {due.length > mostShown && (
        <AppText variant="captionStrong" tone="accent">
          {t('maintenance.home.more', { count: due.length - mostShown })}
        </AppText>
      )}
    </Card>
  );
}
