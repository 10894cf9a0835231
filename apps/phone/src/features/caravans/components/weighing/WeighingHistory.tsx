import { newestFirst } from '@caravan/rules';
import { type Caravan, readingNames, type Readings, type Weighing } from '@caravan/schema';
import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteRecord } from '@/store/records';

export function WeighingHistory({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const weighings = newestFirst(useChildRecords('weighing', caravan.id));
  const { measurement } = caravan;
  if (weighings.length === 0 && !measurement) return null;

  const readingsOf = (readings: Partial<Readings>) =>
    readingNames
      .flatMap((name) => {
        const kg = readings[name];
        return kg ? t(`caravans.history.${name}`, { mass: format.quantity(kg, 'mass') }) : [];
      })
      .join(' · ');
  const questionFor = ({ date }: Weighing) =>
    t('caravans.history.remove', { date: format.date(date) });

  async function remove(weighing: Weighing) {
    const agreed = await confirm({
      title: `${questionFor(weighing)}?`,
      message: t('caravans.history.removeMessage'),
      action: t('common.delete'),
    });
    if (agreed) deleteRecord('weighing', weighing.id);
  }

  return (
    <Card testID="weighings">
      <AppText variant="label" tone="muted" role="heading">
        {t('caravans.history.title')}
      </AppText>
      {weighings.map((weighing) => (
        <ListRow
          key={weighing.id}
          title={readingsOf(weighing)}
          detail={`${format.date(weighing.date)} · ${weighing.planName ?? t('caravans.measure.noLoad')}`}
          actions={
            <IconButton
              icon={Trash}
              label={questionFor(weighing)}
              onPress={() => void remove(weighing)}
            />
          }
        />
      ))}
      {measurement && (
        <ListRow title={readingsOf(measurement)} detail={format.date(measurement.date)} />
      )}
    </Card>
  );
}
