import { serviceFormSchema } from '@caravan/schema';
import type { Caravan, MaintenanceTask, ServiceRecord } from '@caravan/schema';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { FormDate, FormNumber, FormText } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useOdometer } from '@/hooks/useMaintenance';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { deleteRecord } from '@/store/records';
import { useReadingCheck } from '../hooks/useReadingCheck';

interface Props {
  caravan: Caravan;
  task: MaintenanceTask;
  /** The history entry to edit. Leave out to mark the task done. */
  service?: ServiceRecord;
  onClose: () => void;
}

export function ServiceSheet({ caravan, task, service, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isPlausible = useReadingCheck(caravan);
  const { odometerKm } = useOdometer(caravan);
  const [offeredKm] = useState(service ? null : odometerKm);
  const form = useSchemaForm(serviceFormSchema(today, task), {
    doneAt: service?.doneAt ?? today,
    km: service?.km ?? offeredKm,
    cost: typeof service?.costCents === 'number' ? service.costCents / 100 : null,
    note: service?.note ?? '',
  });

  // Today's odometer says nothing about an earlier day.
  const { control, getValues, setValue } = form;
  const isToday = useWatch({ control, name: 'doneAt' }) === today;
  useEffect(() => {
    const [unfitting, fitting] = isToday ? [null, offeredKm] : [offeredKm, null];
    if (getValues('km') === unfitting) setValue('km', fitting);
  }, [isToday, offeredKm, getValues, setValue]);

  const saveService = useSaveEdits('serviceRecord', service, task.id);
  const save = form.handleSubmit(async ({ cost, ...fields }) => {
    if (!(await isPlausible(fields.km, fields.doneAt, service?.id))) return;
    const costCents = cost === null ? null : Math.round(cost * 100);
    if (!(await saveService({ ...fields, costCents, taskId: task.id }))) return;
    if (!service) dispatch(showNotice(t('maintenance.done.saved', { name: task.name })));
    onClose();
  });

  async function remove({ id, doneAt }: ServiceRecord) {
    const agreed = await confirm({
      title: t('maintenance.history.deleteTitle', { date: format.date(doneAt) }),
      message: t('maintenance.history.deleteMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    onClose();
    deleteRecord('serviceRecord', id);
  }

  return (
    <Sheet
      title={t(service ? 'maintenance.history.edit' : 'maintenance.done.title')}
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
        hint={isToday ? undefined : t('maintenance.done.readingThen')}
        quantity="distance"
      />
      <FormNumber form={form} name="cost" label={t('maintenance.done.cost')} />
      <FormText form={form} name="note" label={t('maintenance.done.note')} multiline />
      {service && (
        <Button
          kind="danger"
          label={t('maintenance.history.delete')}
          onPress={() => void remove(service)}
        />
      )}
    </Sheet>
  );
}
