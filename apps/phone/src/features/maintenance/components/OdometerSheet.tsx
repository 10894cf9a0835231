import { odometerField, type Caravan } from '@caravan/schema';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormNumber } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useOdometer } from '@/hooks/useMaintenance';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useReadingCheck } from '../hooks/useReadingCheck';

const odometerSchema = z.object({ odometerKm: odometerField.nullable() });

export function OdometerSheet({ caravan, onClose }: { caravan: Caravan; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isPlausible = useReadingCheck(caravan);
  const { odometerKm, highestInTasks: floor } = useOdometer(caravan);
  const form = useSchemaForm(odometerSchema, { odometerKm });
  const saveEdits = useSaveEdits('caravan', caravan);

  const save = form.handleSubmit(async ({ odometerKm: km }) => {
    // Stored untouched, a history entry's reading would outlive that entry.
    if (km === form.formState.defaultValues?.odometerKm) return onClose();
    if (floor && km !== null && km < floor.km) {
      const known = format.quantity(floor.km, 'distance', 0);
      const message = t('maintenance.odometer.belowTask', { name: floor.taskName, known });
      return form.setError('odometerKm', { message });
    }
    if ((await isPlausible(km, today)) && (await saveEdits({ odometerKm: km }))) onClose();
  });

  return (
    <Sheet
      title={t('maintenance.odometer.title')}
      subtitle={caravan.name}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormNumber
        form={form}
        name="odometerKm"
        label={t('maintenance.odometer.reading')}
        hint={t('maintenance.odometer.hint')}
        quantity="distance"
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
