import { historyByTask } from '@caravan/rules';
import type { MaintenanceTask, ServiceRecord } from '@caravan/schema';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteRecord } from '@/store/records';

export function HistorySheet({ task, onClose }: { task: MaintenanceTask; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const history = historyByTask(useChildRecords('serviceRecord', task.id)).get(task.id) ?? [];

  const factsOf = ({ km, costCents }: ServiceRecord) =>
    [
      km !== null && format.quantity(km, 'distance', 0),
      costCents !== null &&
        t('maintenance.history.cost', { cost: format.fixed(costCents / 100, 2) }),
    ]
      .filter(Boolean)
      .join(' · ');

  async function remove({ id, doneAt }: ServiceRecord) {
    const agreed = await confirm({
      title: t('maintenance.history.deleteTitle', { date: format.date(doneAt) }),
      message: t('maintenance.history.deleteMessage'),
      action: t('common.delete'),
    });
    if (agreed) deleteRecord('serviceRecord', id);
  }

  return (
    <Sheet title={t('maintenance.history.title')} subtitle={task.name} onClose={onClose}>
      {history.length === 0 && <AppText tone="muted">{t('maintenance.history.empty')}</AppText>}
      {history.map((service) => (
        <View key={service.id} testID="service-record">
          <ListRow
            title={format.date(service.doneAt)}
            detail={factsOf(service)}
            actions={
              <IconButton
                icon={Trash}
                label={`${t('common.delete')}: ${format.date(service.doneAt)}`}
                onPress={() => void remove(service)}
              />
            }
          />
          {service.note !== '' && <AppText>{service.note}</AppText>}
        </View>
      ))}
    </Sheet>
  );
}
