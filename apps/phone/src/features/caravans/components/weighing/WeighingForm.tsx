import { outfitOf, tryWeighing, type WeighingProblem } from '@caravan/rules';
import { type Caravan, weighingEntrySchema } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/form/discard';
import { FormChoice, FormNumber } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useKeptWeighing, usePackings } from '@/hooks/useKeptWeighing';
import { useCaravanRecords } from '@/hooks/useOutfit';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppDispatch } from '@/store';
import { showNotice } from '@/store/noticeSlice';
import { changeRecords, editOf, newId } from '@/store/records';
import { Section } from '../Section';
import { WeighingGuide } from './WeighingGuide';
import { WeighingHistory } from './WeighingHistory';

type Entry = z.output<typeof weighingEntrySchema>;

const ticketReadings = ['totalKg', 'axleKg', 'carKg', 'trainKg'] as const;

/** The readings that may be to blame, the likeliest first. */
const suspects: Record<WeighingProblem, (keyof Entry)[]> = {
  noseTooLight: ['tongueKg', 'axleKg', 'trainKg'],
  noseTooHeavy: ['tongueKg', 'axleKg', 'trainKg'],
  massTooLow: ['totalKg', 'axleKg', 'trainKg'],
  massOverPlate: ['totalKg', 'axleKg', 'trainKg'],
  carTooLight: ['carKg', 'trainKg'],
  zoneBeyondCoupling: ['axleToCouplingMm'],
};

export function WeighingForm({ caravan, planId }: { caravan: Caravan; planId?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const date = useToday();
  useKeptWeighing(caravan);
  const records = useCaravanRecords(caravan);
  const { unpacked, plans } = usePackings(caravan.id);
  // A wrong guess at what is on board would spoil the empty figures, so the owner is asked.
  const form = useSchemaForm(weighingEntrySchema, {
    plan: plans.length === 0 ? unpacked.id : plans.find(({ id }) => id === planId)?.id,
    ...{ tongueKg: null, totalKg: null, axleKg: null, carKg: null, trainKg: null },
    axleToCouplingMm: null,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const typed = useWatch({ control: form.control });
  const packing = plans.find(({ id }) => id === typed.plan) ?? unpacked;
  const before = outfitOf(records, packing.plan);
  const resultOf = ({ plan, ...entry }: Entry) => tryWeighing(records, packing, { ...entry, date });
  const entered = weighingEntrySchema.safeParse(typed).data;
  const preview = entered && resultOf(entered);
  const after = preview && 'after' in preview ? preview.after : before;

  const save = form.handleSubmit((entry) => {
    const result = resultOf(entry);
    if ('problem' in result) {
      const field = suspects[result.problem].find((name) => entry[name] !== null) ?? 'tongueKg';
      const message = t(`caravans.measure.problems.${result.problem}`);
      form.setError(field, { message }, { shouldFocus: true });
      return;
    }
    const data = { ...result.weighing, caravanId: caravan.id, planName: packing.name };
    changeRecords([
      { type: 'weighing', id: newId(), data },
      ...(entry.axleToCouplingMm ? [editOf('caravan', caravan, result.taped)] : []),
    ]);
    dispatch(showNotice(t('caravans.measure.saved')));
    allowLeaving();
    navigation.goBack();
  });

  const terms = `caravans.terms.${caravan.region}` as const;
  const change = (figure: string, fromKg?: number | null, toKg?: number | null) =>
    toKg && toKg !== fromKg ? (
      <Banner
        icon={CircleCheck}
        message={`${figure}: ${fromKg ? `${format.quantity(fromKg, 'mass')} → ` : ''}${format.quantity(toKg, 'mass')}`}
      />
    ) : null;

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
          { value: unpacked.id, label: t('caravans.measure.noLoad') },
          ...plans.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <FormNumber form={form} name="tongueKg" quantity="mass" label={t(`${terms}.measured`)} />
      {change(t(`${terms}.caravan.emptyTongueKg.label`), before.emptyTongueKg, after.emptyTongueKg)}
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
      <Section
        form={form}
        fields={ticketReadings}
        icon={Ticket}
        title={t('caravans.measure.ticket')}
        detail={t(before.car ? 'caravans.measure.ticketDetail' : 'caravans.measure.ticketNoCar')}
      >
        {ticketReadings.slice(0, before.car ? undefined : 2).map((name) => (
          <FormNumber
            key={name}
            form={form}
            name={name}
            quantity="mass"
            label={t(`caravans.measure.readings.${name}.label`)}
            hint={t(`caravans.measure.readings.${name}.where`)}
          />
        ))}
        {change(t(`${terms}.caravan.emptyMassKg.label`), before.emptyMassKg, after.emptyMassKg)}
        {change(
          t('caravans.measure.emptyCar'),
          before.towCar.emptyMassKg,
          after.towCar.emptyMassKg,
        )}
      </Section>
      <WeighingHistory caravan={caravan} />
    </Screen>
  );
}
