import { historyByTask, supersedesLastDone } from '@caravan/rules';
import { maintenanceTaskFormSchema, type Caravan, type MaintenanceTask } from '@caravan/schema';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { FormDate, FormNumber, FormText } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useChildRecords, useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { dataOf, deleteRecord } from '@/store/records';
import { useReadingCheck } from '../hooks/useReadingCheck';
import { askForReminders } from '../hooks/useReminderPermission';

interface Props {
  caravan: Caravan;
  /** Leave out to add a task. */
  taskId?: string;
  onClose: () => void;
}

const blank = {
  name: '',
  intervalMonths: null,
  intervalKm: null,
  lastDoneAt: null,
  lastDoneKm: null,
};

export function TaskSheet({ caravan, taskId, onClose }: Props) {
  const { t } = useTranslation();
  const [task] = useState(useRecord('maintenanceTask', taskId));
  const saveEdits = useSaveEdits('maintenanceTask', task, caravan.id);
  const newest = historyByTask(useChildRecords('serviceRecord', taskId)).get(taskId ?? '')?.[0];
  const followsHistory = task && newest && supersedesLastDone(task, newest);
  const isPlausible = useReadingCheck(caravan);
  const form = useSchemaForm(
    maintenanceTaskFormSchema(useToday()),
    task ? dataOf<'maintenanceTask'>(task) : { ...blank, caravanId: caravan.id },
  );

  const save = form.handleSubmit(async (data) => {
    if (!(await isPlausible(data.lastDoneKm, data.lastDoneAt, taskId))) return;
    if (!(await saveEdits(data))) return;
    // Asked here, where it is plain what the notifications are for.
    if (!task && data.intervalMonths !== null) void askForReminders();
    onClose();
  });

  async function remove({ id, name }: MaintenanceTask) {
    const agreed = await confirm({
      title: t('maintenance.task.deleteTitle', { name }),
      message: t('maintenance.task.deleteMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    onClose();
    deleteRecord('maintenanceTask', id);
  }

  return (
    <Sheet
      title={t(task ? 'maintenance.task.edit' : 'maintenance.task.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormText
        form={form}
        name="name"
        label={t('maintenance.task.name')}
        placeholder={t('maintenance.task.nameExample')}
      />
      <FormNumber
        form={form}
        name="intervalMonths"
        label={t('maintenance.task.intervalMonths')}
        symbol={t('maintenance.task.months')}
      />
      <FormNumber
        form={form}
        name="intervalKm"
        label={t('maintenance.task.intervalKm')}
        hint={t('maintenance.task.intervalHint')}
        quantity="distance"
      />
      {followsHistory && (
        <AppText variant="caption" tone="muted">
          {t('maintenance.task.lastDoneFromHistory')}
        </AppText>
      )}
      {/* A reading typed here counts for the odometer, so it must stay open to correction. */}
      {(!followsHistory || task.lastDoneKm !== null) && (
        <>
          <FormDate
            form={form}
            name="lastDoneAt"
            clearable
            label={t('maintenance.task.lastDoneAt')}
            hint={t('maintenance.task.lastDoneHint')}
          />
          <FormNumber
            form={form}
            name="lastDoneKm"
            label={t('maintenance.task.lastDoneKm')}
            quantity="distance"
          />
        </>
      )}
      {task && (
        <Button
          kind="danger"
          label={t('maintenance.task.delete')}
          onPress={() => void remove(task)}
        />
      )}
    </Sheet>
  );
}
