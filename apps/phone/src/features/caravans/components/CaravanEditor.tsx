import { withTemplate, zonesAround } from '@caravan/rules';
import type { RecordData } from '@caravan/schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { useDiscardGuard } from '@/components/form/discard';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteRecord, saveRecord } from '@/store/records';
import { type CaravanStart, useCaravanForm, withoutUnknownCar } from '../hooks/useCaravanForm';
import { CaravanSections } from './CaravanSections';
import { ModelCard } from './ModelCard';

export function CaravanEditor({ start, caravanId }: { start: CaravanStart; caravanId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stored = useRecord('caravan', caravanId);
  const { activate } = useActiveCaravan();
  const { form, basis, change } = useCaravanForm(start);
  const { isDirty, errors } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  const saveThen = (leave: (id: string) => void) => () =>
    void form.handleSubmit((caravan) => {
      const id = saveRecord(
        'caravan',
        {
          ...withoutUnknownCar(caravan),
          zones: zonesAround(caravan, caravan.zones),
          // Maintenance owns this, and another device may have changed it meanwhile.
          odometerKm: stored?.odometerKm ?? null,
        },
        caravanId,
      );
      activate(id);
      allowLeaving();
      leave(id);
    })();

  async function remove(id: string) {
    const agreed = await confirm({
      title: t('caravans.remove.title', { name: start.name }),
      message: t('caravans.remove.message'),
      action: t('common.delete'),
    });
    if (!agreed) return;
    allowLeaving();
    navigation.goBack();
    deleteRecord('caravan', id);
  }

  return (
    <Screen
      title={t(caravanId ? 'caravans.editTitle' : 'caravans.newTitle')}
      subtitle={caravanId ? undefined : t('caravans.later')}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Banner tone="bad" message={t('caravans.hasErrors')} />
          )}
          <Button
            label={t('common.save')}
            onPress={saveThen(() =>
              navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' })),
            )}
          />
        </>
      }
    >
      <ModelCard
        form={form}
        basis={basis}
        onChoose={(template) =>
          change(
            template
              ? withTemplate(form.getValues() as RecordData<'caravan'>, template)
              : { templateId: null },
          )
        }
      />
      <CaravanSections
        form={form}
        basis={basis}
        showsLayout={!caravanId && start.templateId === null}
        onZones={(zones) => change({ zones })}
        onMeasure={saveThen((id) =>
          navigation.dispatch(StackActions.replace('MeasureLoad', { caravanId: id })),
        )}
      />
      {caravanId && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('caravans.remove.action')}
          onPress={() => void remove(caravanId)}
        />
      )}
    </Screen>
  );
}
