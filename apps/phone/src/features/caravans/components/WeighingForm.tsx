import { tryWeighing } from '@caravan/rules';
import { type Caravan, weighingEntrySchema } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/form/discard';
import { FormChoice, FormNumber } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useChildRecords, useRecords } from '@/hooks/useRecords';
import { useCaravanRecords } from '@/hooks/useOutfit';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { saveRecord, updateRecord } from '@/store/records';
import { WeighingGuide } from './WeighingGuide';

const noLoad = 'empty';

export function WeighingForm({ caravan, planId }: { caravan: Caravan; planId?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const date = useToday();
  const plans = useChildRecords('loadPlan', caravan.id);
  const items = useRecords('loadItem');
  // A wrong guess at what is on board would spoil the empty figures, so the owner is asked.
  const form = useSchemaForm(weighingEntrySchema, {
    plan: plans.length === 0 ? noLoad : plans.find(({ id }) => id === planId)?.id,
    totalKg: null,
    axleToCouplingMm: null,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const records = useCaravanRecords(caravan);
  const correctionFor = ({ plan, ...weighing }: ReturnType<typeof weighingEntrySchema.parse>) =>
    tryWeighing(
      records,
      {
        plan: plans.find(({ id }) => id === plan) ?? {},
        items: items.filter((item) => item.planId === plan),
      },
      { ...weighing, date },
    );
  const entered = weighingEntrySchema.safeParse(useWatch({ control: form.control })).data;
  const preview = entered && correctionFor(entered);

  const save = form.handleSubmit((weighing) => {
    const correction = correctionFor(weighing);
    if ('problem' in correction) {
      const field = correction.problem.startsWith('nose') ? 'tongueKg' : 'totalKg';
      const message = t(`caravans.measure.problems.${correction.problem as 'massTooLow'}`);
      form.setError(field, { message }, { shouldFocus: true });
      return;
    }
    saveRecord('weighing', { ...correction.weighing, caravanId: caravan.id });
    updateRecord('caravan', caravan.id, correction.taped);
    dispatch(showNotice(t('caravans.measure.saved')));
    allowLeaving();
    navigation.goBack();
  });

  const changeOf = (figure: 'emptyTongueKg' | 'emptyMassKg') =>
    preview &&
    'after' in preview && (
      <Banner
        icon={CircleCheck}
        message={t(`caravans.measure.changes.${figure}`, {
          before: format.quantity(caravan[figure], 'mass'),
          after: format.quantity(preview.after[figure], 'mass'),
        })}
      />
    );

  return (
    <Screen
      title={t('caravans.measure.title')}
      subtitle={caravan.name}
      footer={<Button label={t('caravans.measure.save')} onPress={() => void save()} />}
    >
      <WeighingGuide />
      <FormChoice
        form={form}
        name="plan"
        label={t('caravans.measure.load')}
        hint={t('caravans.measure.loadHint')}
        options={[
          { value: noLoad, label: t('caravans.measure.noLoad') },
          ...plans.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <FormNumber
        form={form}
        name="tongueKg"
        quantity="mass"
        label={t('caravans.measure.tongue')}
      />
      {changeOf('emptyTongueKg')}
      {caravan.estimates.includes('axleToCouplingMm') && (
        <FormNumber
          form={form}
          name="axleToCouplingMm"
          quantity="length"
          label={t('caravans.measure.axle')}
          hint={t('caravans.measure.axleHint', {
            estimate: format.quantity(caravan.axleToCouplingMm, 'length'),
          })}
        />
      )}
      <FormNumber
        form={form}
        name="totalKg"
        quantity="mass"
        label={t('caravans.measure.total')}
        hint={t('caravans.measure.totalHint')}
      />
      {entered?.totalKg ? changeOf('emptyMassKg') : null}
    </Screen>
  );
}
