import { pitchListSchema, type Entity } from '@caravan/schema';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { FormText } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteRecord } from '@/store/records';

export function ListSheet({ list, onClose }: { list: Entity<'pitchList'>; onClose: () => void }) {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits('pitchList', list);
  const form = useSchemaForm(pitchListSchema, { name: list.name });
  const save = form.handleSubmit(async (values) => (await saveEdits(values)) && onClose());

  async function remove() {
    if (!(await confirm(t('pitch.lists.deleteQuestion', { returnObjects: true })))) return;
    deleteRecord('pitchList', list.id);
    onClose();
  }

  return (
    <Sheet
      title={t('pitch.lists.edit')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormText form={form} name="name" label={t('pitch.lists.name')} />
      <Button
        compact
        kind="danger"
        icon={Trash}
        label={t('pitch.lists.delete')}
        onPress={() => void remove()}
      />
    </Sheet>
  );
}
