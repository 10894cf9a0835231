import { serviceFormSchema, type Caravan, type MaintenanceTask } from '@caravan/schema';
import { Button } from '@/components/Button';
import { FormDate, FormNumber, FormText } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { raiseOdometer } from '../raiseOdometer';

interface Props {
  caravan: Caravan;
  task: MaintenanceTask;
  onClose: () => void;
}

export function MarkDoneSheet({ caravan, task, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const form = useSchemaForm(serviceFormSchema(today, task), {
    doneAt: today,
    km: caravan.odometerKm,
    cost: null,
    note: '',
  });

  const saveService = useSaveEdits('serviceRecord', undefined, task.id);
  const save = form.handleSubmit(async ({ cost, ...service }) => {
    const costCents = cost === null ? null : Math.round(cost * 100);
    if (!(await saveService({ ...service, costCents, taskId: task.id }))) return;
    raiseOdometer(caravan, service.km);
    dispatch(showNotice(t('maintenance.done.saved', { name: task.name })));
    onClose();
  });

  return (
    <Sheet
      title={t('maintenance.done.title')}
      subtitle={task.name}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormDate form={form} name="doneAt" label={t('maintenance.done.date')} />
      <FormNumber
        form={form}
        name="km"
        label={t('maintenance.odometer.reading')}
        quantity="distance"
      />
      <FormNumber form={form} name="cost" label={t('maintenance.done.cost')} />
      <FormText form={form} name="note" label={t('maintenance.done.note')} multiline />
    </Sheet>
  );
}
