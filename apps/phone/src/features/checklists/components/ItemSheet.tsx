import { checklistItemText } from '@caravan/rules';
import { checklistItemSchema, type ChecklistItem } from '@caravan/schema';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { FormNumber, FormText } from '@/components/form/FormFields';
import { confirmRevival } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import type { Checklist } from '@/hooks/useChecklist';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteItem, saveItem } from '../checklistEdits';

interface Props {
  checklist: Checklist;
  /** Undefined for a new item. */
  item: ChecklistItem | undefined;
  onSaved: (index: number) => void;
  onClose: () => void;
}

export function ItemSheet({ checklist, item, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const lastPosition = checklist.items.length + (item ? 0 : 1);
  const now = {
    text: item ? checklistItemText(item, language) : '',
    position: item ? checklist.items.indexOf(item) + 1 : lastPosition,
  };
  const [opened] = useState({ ...now, isNew: !item });
  const form = useSchemaForm(
    z.object({ text: checklistItemSchema.shape.text, position: z.int().min(1).max(lastPosition) }),
    { text: opened.text, position: opened.position },
  );

  const save = form.handleSubmit(async ({ text, position }) => {
    if (!item && !opened.isNew && !(await confirmRevival())) return;
    const wording = item && text === opened.text ? item : { text, defaultKey: null };
    const index = (item && position === opened.position ? now.position : position) - 1;
    saveItem(checklist, item, wording, index);
    onSaved(index);
    onClose();
  });

  async function remove(id: string) {
    const agreed = await confirm({
      title: t('checklists.item.deleteTitle'),
      message: now.text,
      action: t('common.delete'),
    });
    if (!agreed) return;
    onClose();
    deleteItem(checklist, id);
  }

  return (
    <Sheet
      title={t(item ? 'checklists.item.edit' : 'checklists.item.add')}
      subtitle={t(`checklists.lists.${checklist.list}`)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormText
        form={form}
        name="text"
        label={t('checklists.item.text')}
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
      <FormNumber
        form={form}
        name="position"
        label={t('checklists.item.position')}
        hint={t('checklists.item.positionHint', { last: lastPosition })}
      />
      {item && (
        <Button
          kind="danger"
          label={t('checklists.item.delete')}
          onPress={() => void remove(item.id)}
        />
      )}
    </Sheet>
  );
}
