import { outfitOf } from '@caravan/rules';
import { carEntrySchema, carFigures, type Caravan } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { useDiscardGuard } from '@/components/form/discard';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Screen } from '@/components/Screen';
import { useCaravanRecords } from '@/hooks/useOutfit';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { changeRecords, dataOf, editOf, seedRecords } from '@/store/records';
import { useCarChanges } from '../../hooks/useCarChanges';
import { CarFields } from './CarFields';

interface Props {
  caravan: Caravan;
  carId?: string;
  /** The plan that a new car is added for. */
  planId?: string;
}

export function CarForm({ caravan, carId, planId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useCaravanRecords(caravan);
  const plan = useRecord('loadPlan', planId);
  const usual = outfitOf(records).car;
  const [opened] = useState(() => {
    const car = records.cars.find(({ id }) => id === carId);
    return car && { updatedAt: '', ...car };
  });
  const start = opened
    ? dataOf<'car'>(opened)
    : {
        ...carFigures.parse({ includesDriver: caravan.region === 'europe' }),
        name: usual ? '' : t('caravans.cars.firstName'),
      };
  // The limit that the owner entered for the caravan is this car's.
  const isUsual = opened?.id === usual?.id;
  const knowsLimit = isUsual && !caravan.estimates.includes('carMaxTongueKg');
  const form = useSchemaForm(carEntrySchema, {
    ...start,
    maxTongueKg: start.maxTongueKg ?? (knowsLimit ? caravan.carMaxTongueKg : null),
  });
  const { isDirty, errors } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const saveEdits = useSaveEdits('car', opened);
  const changes = useCarChanges();

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  const save = form.handleSubmit(async (car) => {
    if (opened) seedRecords([{ type: 'car', id: opened.id, data: start }]);
    const id = await saveEdits(car, (savedId) => [
      ...changes.release(savedId),
      ...(usual ? [] : [changes.hitch(caravan, savedId, undefined)]),
      ...(plan && !opened ? [editOf('loadPlan', plan, { carId: savedId })] : []),
    ]);
    if (id) leave();
  });

  async function remove(id: string) {
    const agreed = await confirm({
      title: t('caravans.remove.title', start),
      message: t('caravans.cars.removeMessage'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    leave();
    changeRecords(changes.remove(id));
  }

  return (
    <Screen
      title={t(opened ? 'caravans.cars.editTitle' : 'caravans.cars.add')}
      subtitle={t('caravans.cars.optional')}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Banner tone="bad" message={t('caravans.hasErrors')} />
          )}
          <Button label={t('common.save')} onPress={() => void save()} />
        </>
      }
    >
      <CarFields form={form} caravan={records.caravan} />
      {opened && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('caravans.cars.remove')}
          onPress={() => void remove(opened.id)}
        />
      )}
    </Screen>
  );
}
