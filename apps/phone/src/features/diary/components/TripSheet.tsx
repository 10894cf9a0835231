import { tripFormSchema, type Trip } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { FormDate, FormText } from '@/components/form/FormFields';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/sheet/Sheet';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { dataOf, deleteRecord } from '@/store/records';
import { useEntryDraft } from '../hooks/useEntryDraft';

/** Without a trip, it starts one and opens it. */
export function TripSheet({ trip, onClose }: { trip?: Trip; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [, setDraft] = useEntryDraft(trip?.id ?? '');
  const blank = { title: '', startDate: useToday(), endDate: null };
  const form = useSchemaForm(tripFormSchema, trip ? dataOf<'trip'>(trip) : blank);

  const saveEdits = useSaveEdits('trip', trip);
  const save = form.handleSubmit(async (data) => {
    const tripId = await saveEdits(data);
    if (!tripId) return;
    onClose();
    if (!trip) navigation.navigate('Trip', { tripId });
  });

  async function remove({ id, title }: Trip) {
    const agreed = await confirm({
      title: t('diary.trip.deleteTitle', { title }),
      message: t('diary.trip.deleteMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    onClose();
    navigation.goBack();
    setDraft(undefined);
    deleteRecord('trip', id);
  }

  return (
    <Sheet
      title={t(trip ? 'diary.trip.edit' : 'diary.trip.add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void save()} />}
    >
      <FormText
        form={form}
        name="title"
        label={t('diary.trip.name')}
        placeholder={t('diary.trip.nameExample')}
      />
      <FormDate form={form} name="startDate" label={t('diary.trip.start')} />
      <FormDate
        form={form}
        name="endDate"
        clearable
        label={t('diary.trip.end')}
        hint={t('diary.trip.endHint')}
      />
      {trip && (
        <Button kind="danger" label={t('diary.trip.delete')} onPress={() => void remove(trip)} />
      )}
    </Sheet>
  );
}
