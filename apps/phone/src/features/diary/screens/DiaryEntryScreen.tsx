import { diaryLimits, type Trip } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { confirmDiscard, useDiscardGuard } from '@/components/form/discard';
import { FormDate, FormText } from '@/components/form/FormFields';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteRecord } from '@/store/records';
import { DeletedTrip } from '../components/DeletedTrip';
import { PitchField } from '../components/PitchField';
import { RouteField } from '../components/RouteField';
import { useEntryEditor } from '../hooks/useEntryEditor';

function EntryForm({ trip, entryId }: { trip: Trip; entryId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEntryEditor(trip, entryId);
  const { form, stored } = editor;
  const allowLeaving = useDiscardGuard(editor.hasUnsavedRoute, editor.dropDraft);
  // The screen stays in reach of a second tap while it slides away.
  const [isDone, setDone] = useState(false);

  function leave() {
    setDone(true);
    editor.dropDraft();
    allowLeaving();
    navigation.goBack();
  }

  const save = form.handleSubmit(async (data) => {
    if (editor.isEmpty(data)) form.setError('text', { message: t('diary.entry.empty') });
    else if (await editor.save(data)) leave();
  });

  async function remove(id: string) {
    const agreed = await confirm({
      title: t('diary.entry.deleteTitle'),
      message: t('diary.entry.deleteMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    leave();
    deleteRecord('diaryEntry', id);
  }

  const discard = () => void confirmDiscard().then((agreed) => agreed && leave());

  return (
    <Screen
      title={t(entryId ? 'diary.entry.edit' : 'diary.entry.add')}
      subtitle={trip.title}
      footer={<Button label={t('common.save')} disabled={isDone} onPress={() => void save()} />}
    >
      {editor.isResumed && (
        <Banner
          message={t('diary.entry.resumed')}
          action={{ label: t('common.discard.action'), onPress: discard }}
        />
      )}
      <FormDate form={form} name="date" label={t('diary.entry.date')} />
      <FormText
        form={form}
        name="text"
        multiline
        label={t('diary.entry.text')}
        placeholder={t('diary.entry.textExample')}
      />
      <PitchField form={form} />
      <Controller
        control={form.control}
        name="photoKeys"
        render={({ field }) => (
          <PhotoStrip
            value={field.value ?? []}
            onChange={field.onChange}
            max={diaryLimits.photos}
          />
        )}
      />
      <RouteField
        form={form}
        parts={editor.parts}
        addTrack={editor.addTrack}
        clearRoute={editor.clearRoute}
      />
      {stored && (
        <Button
          kind="danger"
          label={t('diary.entry.delete')}
          onPress={() => void remove(stored.id)}
        />
      )}
    </Screen>
  );
}

export function DiaryEntryScreen({ route: { params } }: ScreenProps<'DiaryEntry'>) {
  // As it was on opening, so that the form outlives a deletion on another device.
  const [trip] = useState(useRecord('trip', params.tripId));
  return trip ? <EntryForm trip={trip} entryId={params.entryId} /> : <DeletedTrip />;
}
