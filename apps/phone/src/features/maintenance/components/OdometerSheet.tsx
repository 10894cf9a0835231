import { odometerField, type Caravan } from '@caravan/schema';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormNumber } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';

const odometerSchema = z.object({ odometerKm: odometerField.nullable() });

export function OdometerSheet({ caravan, onClose }: { caravan: Caravan; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(odometerSchema, { odometerKm: caravan.odometerKm });
  const saveEdits = useSaveEdits('caravan', caravan);
  const save = form.handleSubmit(async (reading) => {
    if (await saveEdits(reading)) onClose();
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
