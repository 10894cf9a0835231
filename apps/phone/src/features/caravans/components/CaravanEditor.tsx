import { inMarket, markets, withTemplate, zonesAround } from '@caravan/rules';
import type { Caravan, RecordData } from '@caravan/schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Trash from 'lucide-react-native/icons/trash';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { useDiscardGuard } from '@/components/form/discard';
import { useSaveEdits } from '@/components/form/useSaveEdits';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useFormat } from '@/hooks/useFormat';
import { deviceMarket } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteRecord } from '@/store/records';
import { type CaravanStart, useCaravanForm } from '../hooks/useCaravanForm';
import { FigureSections } from './FigureSections';
import { LayoutSections } from './LayoutSections';
import { ModelCard } from './ModelCard';
import { RegionSections } from './RegionSections';

export function CaravanEditor({ start, opened }: { start: CaravanStart; opened?: Caravan }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const { activate } = useActiveCaravan();
  const { form, basis, change } = useCaravanForm(start);
  const { isDirty, errors } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const saveEdits = useSaveEdits('caravan', opened);
  const draft = () => form.getValues() as RecordData<'caravan'>;

  const saveThen = (next?: 'MeasureLoad' | 'Fittings') => () =>
    void form.handleSubmit(async (caravan) => {
      const id = await saveEdits({
        ...caravan,
        country: caravan.country ?? markets[deviceMarket].country,
        zones: zonesAround(caravan, caravan.zones),
      });
      if (!id) return;
      activate(id);
      allowLeaving();
      // An edit returns to where it was asked for, such as the planner.
      if (opened) navigation.goBack();
      else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
      if (next) navigation.navigate(next, { caravanId: id });
    })();

  async function remove({ id, name }: Caravan) {
    const agreed = await confirm({
      title: t('caravans.remove.title', { name }),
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
      title={t(opened ? 'caravans.editTitle' : 'caravans.checkTitle')}
      subtitle={opened ? undefined : t('caravans.later')}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Banner tone="bad" message={t('caravans.hasErrors')} />
          )}
          <Button label={t('common.save')} onPress={saveThen()} />
        </>
      }
    >
      <ModelCard
        form={form}
        basis={basis}
        onChoose={(template) =>
          change(template ? withTemplate(draft(), template, language) : { templateId: null })
        }
      />
      <FigureSections
        form={form}
        basis={basis}
        caravanId={opened?.id}
        onMeasure={saveThen('MeasureLoad')}
      />
      <Button
        kind="outline"
        icon={Cylinder}
        label={t('caravans.saveAndFit')}
        onPress={saveThen('Fittings')}
      />
      <LayoutSections
        form={form}
        basis={basis}
        startOpen={!opened && start.templateId === null}
        onZones={(zones) => change({ zones })}
      />
      <RegionSections form={form} onMarket={(market) => change(inMarket(draft(), market))} />
      {opened && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('caravans.remove.action')}
          onPress={() => void remove(opened)}
        />
      )}
    </Screen>
  );
}
