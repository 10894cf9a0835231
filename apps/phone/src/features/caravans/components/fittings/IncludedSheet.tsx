import { includableKinds } from '@caravan/rules';
import { type Caravan, includedSchema } from '@caravan/schema';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormNumber } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { quantityOf } from '../../hooks/useFittingWords';

export function IncludedSheet({ caravan, onClose }: { caravan: Caravan; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(includedSchema, caravan.included ?? includedSchema.parse({}));
  const saveEdits = useSaveEdits('caravan', caravan);
  const save = form.handleSubmit(async (included) => {
    if (await saveEdits({ included })) onClose();
  });
  return (
    <Sheet
      title={t('caravans.included.question')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <AppText tone="muted">{t('caravans.included.help')}</AppText>
      {includableKinds.map((kind) => (
        <FormNumber
          key={kind}
          form={form}
          name={kind}
          quantity={quantityOf(kind)}
          label={t(`caravans.included.kinds.${kind}`)}
        />
      ))}
    </Sheet>
  );
}
