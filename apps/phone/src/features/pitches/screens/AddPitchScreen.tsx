import {
  factNames,
  pitchInputSchema,
  pitchTypes,
  positionSchema,
  unknownFacts,
  type PitchInput,
  type Position,
} from '@caravan/schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/form/discard';
import { FormChoice, FormText } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { usePitchWords } from '@/hooks/usePitchWords';
import { useRequest } from '@/hooks/useRequest';
import { useTranslation } from '@/hooks/useTranslation';
import { useUserId } from '@/hooks/useUserId';
import { useAppDispatch } from '@/store';
import { pitchApi } from '@/store/community/pitchApi';
import { showNotice } from '@/store/noticeSlice';
import { newId } from '@/store/records';
import { Section } from '../components/detail/Section';
import { WithPitch } from '../components/detail/WithPitch';
import { changedFields } from '../components/editor/changes';
import { DeletePitchButton } from '../components/editor/DeletePitchButton';
import { FactField } from '../components/editor/FactField';
import { PositionField } from '../components/editor/PositionField';
import { usePhotoEdits } from '../hooks/usePhotoEdits';

// Photos follow through the upload queue, so that nobody sees a key before its picture.
const formSchema = pitchInputSchema.omit({ id: true, photoKeys: true });
type Values = Omit<PitchInput, 'id' | 'photoKeys'>;

const blank = { name: '', type: 'campsite', description: '', facts: unknownFacts } as const;

const valuesOf = ({ name, lat, lon, type, description, facts }: KnownPitch): Values => ({
  name,
  lat,
  lon,
  type,
  description,
  facts,
});

function PitchForm({ pitch, start }: { pitch?: KnownPitch; start?: Partial<Position> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const words = usePitchWords();
  const userId = useUserId();
  const [addPitch] = pitchApi.useAddPitchMutation();
  const [changePitch] = pitchApi.useChangePitchMutation();
  const { busy, failure, run } = useRequest();
  // One id for every attempt, so that a lost reply cannot add the pitch twice.
  const [pitchId] = useState(() => pitch?.id ?? newId());
  const [before] = useState(pitch && valuesOf(pitch));
  const form = useSchemaForm(formSchema, before ?? { ...blank, ...start });
  const photos = usePhotoEdits(pitch);
  const { isDirty, errors } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty || photos.isDirty);
  const [lat, lon] = useWatch({ control: form.control, name: ['lat', 'lon'] });

  function place(position: Position) {
    for (const axis of ['lat', 'lon'] as const) {
      form.setValue(axis, position[axis], { shouldDirty: true, shouldValidate: true });
    }
  }

  function send(values: Values) {
    if (!before) return addPitch({ ...values, id: pitchId, photoKeys: [] });
    const facts = changedFields(before.facts, values.facts);
    return changePitch({ pitchId, change: { ...changedFields(before, values), facts } });
  }

  const save = form.handleSubmit((values) =>
    run(async () => {
      await send(values).unwrap();
      await photos.saveTo(pitchId);
      dispatch(showNotice(t(pitch ? 'pitch.editor.changed' : 'pitch.editor.added')));
      if (!navigation.isFocused()) return;
      allowLeaving();
      if (pitch) navigation.goBack();
      else navigation.dispatch(StackActions.replace('PitchDetail', { pitchId }));
    }),
  );
  const problem = Object.keys(errors).length > 0 ? t('pitch.editor.checkFields') : failure?.message;

  return (
    <Screen
      title={t(pitch ? 'pitch.editor.editTitle' : 'pitch.editor.addTitle')}
      subtitle={t('pitch.editor.public')}
      footer={
        <>
          {problem !== undefined && <Banner tone="bad" message={problem} />}
          <Button
            label={t(pitch ? 'common.save' : 'pitch.editor.publish')}
            busy={busy}
            onPress={() => void save()}
          />
        </>
      }
    >
      <PositionField
        pitchId={pitchId}
        value={positionSchema.safeParse({ lat, lon }).data}
        onChange={place}
        warnsOfOthers={!before || lat !== before.lat || lon !== before.lon}
        error={errors.lat && t('pitch.editor.needsPosition')}
      />
      <FormText form={form} name="name" label={t('pitch.editor.name')} autoCapitalize="words" />
      <FormChoice
        form={form}
        name="type"
        label={t('pitch.editor.type')}
        hint={t('pitch.editor.typeHint')}
        options={pitchTypes.map((value) => ({ value, label: words.type(value) }))}
      />
      <FormText
        multiline
        form={form}
        name="description"
        label={t('pitch.editor.description')}
        placeholder={t('pitch.editor.descriptionExample')}
      />
      <PhotoStrip {...photos.field} />
      <Section title={t('pitch.facts.title')}>
        <AppText variant="caption" tone="muted">
          {t('pitch.facts.onlyIfSure')}
        </AppText>
        <FormProvider {...form}>
          {factNames.map((fact) => (
            <FactField key={fact} fact={fact} open={pitch?.open} />
          ))}
        </FormProvider>
      </Section>
      {pitch && pitch.creatorId === userId && (
        <DeletePitchButton
          pitch={pitch}
          onDeleted={() => {
            allowLeaving();
            navigation.dispatch(StackActions.popToTop());
          }}
        />
      )}
    </Screen>
  );
}

export function AddPitchScreen({ route }: ScreenProps<'AddPitch'>) {
  const { pitchId, ...start } = route.params;
  if (pitchId === undefined) return <PitchForm start={start} />;
  return <WithPitch pitchId={pitchId}>{(pitch) => <PitchForm pitch={pitch} />}</WithPitch>;
}
