import { historyByTask } from '@caravan/rules';
import type { MaintenanceTask, ServiceRecord } from '@caravan/schema';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  task: MaintenanceTask;
  onEdit: (service: ServiceRecord) => void;
  onClose: () => void;
}

export function HistorySheet({ task, onEdit, onClose }: Props) {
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

  return (
    <Sheet title={t('maintenance.history.title')} subtitle={task.name} onClose={onClose}>
      {history.length === 0 && <AppText tone="muted">{t('maintenance.history.empty')}</AppText>}
      {history.map((service) => (
        <View key={service.id} testID="service-record">
          <ListRow
            title={format.date(service.doneAt)}
            detail={factsOf(service)}
            aside={<Icon glyph={Pencil} tone="muted" />}
            onPress={() => onEdit(service)}
          />
          {service.note !== '' && <AppText>{service.note}</AppText>}
        </View>
      ))}
    </Sheet>
  );
}
