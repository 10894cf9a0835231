import { pitchListSchema, plannedStaySchema, saying, type RecordData } from '@caravan/schema';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { FormChoice, FormDate, FormText } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { planStay } from '@/store/community/savedPitches';
import { deleteRecord } from '@/store/records';
import type { PlannedStay } from '../../savedLists';

/** A stay to edit, or a pitch to put into a list. */
export type StayTarget =
  { stay: PlannedStay; place?: undefined } | { stay?: undefined; place: RecordData<'savedPitch'> };

const at = (field: string, wording: Parameters<typeof saying>[0]) => ({
  ...saying(wording),
  path: [field],
});

const formSchema = plannedStaySchema
  .pick({ arrival: true, departure: true, note: true })
  .extend({
    listId: z.string().nullable(),
    listName: pitchListSchema.shape.name.or(z.string().trim().max(0)),
  })
  .refine(
    ({ listId, listName }) => listId !== null || listName !== '',
    at('listName', { en: 'Give the list a name.', de: 'Bitte gib der Liste einen Namen.' }),
  )
  .refine(
    ({ arrival, departure }) => departure === null || arrival !== null,
    at('arrival', { en: 'Choose the arrival too.', de: 'Bitte wähle auch die Anreise.' }),
  )
  .refine(
    ({ arrival, departure }) => !arrival || !departure || arrival <= departure,
    at('departure', {
      en: 'You cannot leave before you arrive.',
      de: 'Die Abreise kann nicht vor der Anreise liegen.',
    }),
  );

export function StaySheet({ stay, place, onClose }: StayTarget & { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveEdits = useSaveEdits('plannedStay', stay);
  const { pitchId, name } = stay ?? place;
  const [allLists, stays] = [useRecords('pitchList'), useRecords('plannedStay')];
  const [lists] = useState(() =>
    allLists
      .filter(({ id }) => !stays.some((one) => one.listId === id && one.pitchId === pitchId))
      .reverse(),
  );
  const listId = stay?.listId ?? lists[0]?.id ?? null;
  const { arrival = null, departure = null, note = '' } = stay ?? {};
  const form = useSchemaForm(formSchema, { listId, listName: '', arrival, departure, note });
  const isNewList = useWatch({ control: form.control, name: 'listId' }) === null;

  const save = form.handleSubmit(async ({ listId: chosen, listName, ...booking }) => {
    const list = lists.find(({ id }) => id === chosen) ?? { name: listName };
    if (place) dispatch(planStay({ ...place, ...booking }, list));
    if (place ?? (await saveEdits(booking))) onClose();
  });

  async function remove({ id }: PlannedStay) {
    const question = { ...t('pitch.lists.removeQuestion', { returnObjects: true }) };
    if ((arrival ?? note) !== '' && !(await confirm(question))) return;
    deleteRecord('plannedStay', id);
    onClose();
  }

  return (
    <Sheet
      title={stay ? t('pitch.lists.stay') : t('pitch.lists.add')}
      subtitle={name}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      {place && lists.length > 0 && (
        <FormChoice
          form={form}
          name="listId"
          label={t('pitch.lists.list')}
          options={[
            ...lists.map(({ id, name: label }) => ({ value: id, label })),
            { value: null, label: t('pitch.lists.new') },
          ]}
        />
      )}
      {isNewList && (
        <FormText
          form={form}
          name="listName"
          label={t('pitch.lists.name')}
          placeholder={t('pitch.lists.nameExample')}
        />
      )}
      <FormDate clearable form={form} name="arrival" label={t('pitch.lists.arrival')} />
      <FormDate clearable form={form} name="departure" label={t('pitch.lists.departure')} />
      <FormText
        multiline
        form={form}
        name="note"
        label={t('pitch.lists.note')}
        placeholder={t('pitch.lists.noteExample')}
        hint={t('pitch.lists.private')}
      />
      {stay && (
        <Button
          compact
          kind="danger"
          icon={Trash}
          label={t('pitch.lists.remove')}
          onPress={() => void remove(stay)}
        />
      )}
    </Sheet>
  );
}
