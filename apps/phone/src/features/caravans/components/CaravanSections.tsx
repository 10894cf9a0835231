import { layouts, type ZoneBasis } from '@caravan/rules';
import { doorSides, layoutFamilies, panelSides, regions, type Zone } from '@caravan/schema';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Weight from 'lucide-react-native/icons/weight';
import { type FieldErrors, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormChoice } from '@/components/form/FormFields';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { CaravanForm } from '../hooks/useCaravanForm';
import { FigureField } from './FigureField';
import { Section } from './Section';
import { ZonePlacer } from './ZonePlacer';

interface Props {
  form: CaravanForm;
  basis: ZoneBasis;
  /** A new custom layout needs its dimensions and zones; a template brings its own. */
  showsLayout: boolean;
  onZones: (zones: Zone[]) => void;
  onMeasure: () => void;
}

export function CaravanSections({ form, basis, showsLayout, onZones, onMeasure }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const errors: FieldErrors = useFormState({ control: form.control }).errors;
  const [measurement, doorSide = 'right', region = 'europe'] = useWatch({
    control: form.control,
    name: ['measurement', 'doorSide', 'region'],
  });
  const anyError = (...names: string[]) => names.some((name) => name in errors);
  const sides = (values: readonly (typeof panelSides)[number][]) =>
    values.map((value) => ({ value, label: t(`caravans.sides.${value}`) }));

  return (
    <>
      <Section
        startsOpen
        icon={Weight}
        title={t('caravans.sections.masses')}
        detail={t('caravans.sections.massesDetail')}
        hasError={anyError('emptyMassKg', 'gvmKg')}
      >
        <FigureField form={form} name="emptyMassKg" />
        <FigureField form={form} name="gvmKg" />
      </Section>

      <Section
        startsOpen
        icon={ArrowDownToDot}
        title={t('caravans.sections.tongue')}
        detail={
          measurement
            ? t('caravans.sections.measuredOn', { date: format.date(measurement.date) })
            : t('caravans.sections.tongueDetail')
        }
        hasError={anyError(
          'carMaxTongueKg',
          'couplingMaxTongueKg',
          'emptyTongueKg',
          'axleToCouplingMm',
        )}
      >
        <FigureField form={form} name="carMaxTongueKg" />
        <FigureField form={form} name="couplingMaxTongueKg" />
        <FigureField form={form} name="axleToCouplingMm" />
        <FigureField form={form} name="emptyTongueKg" />
        <Button
          compact
          kind="outline"
          icon={Scale}
          label={t('caravans.saveAndMeasure')}
          onPress={onMeasure}
        />
      </Section>

      <Section
        startsOpen={showsLayout}
        icon={Ruler}
        title={t('caravans.sections.body')}
        detail={`${format.amount(basis.lengthMm, 'length')} × ${format.quantity(basis.widthMm, 'length')} · ${layouts[basis.layout].name[format.language]}`}
        hasError={anyError('lengthMm', 'widthMm')}
      >
        <FigureField form={form} name="lengthMm" />
        <FigureField form={form} name="widthMm" />
        <FormChoice
          form={form}
          name="axles"
          label={t('caravans.axles')}
          options={[
            { value: 1, label: t('caravans.singleAxle') },
            { value: 2, label: t('caravans.twinAxle') },
          ]}
        />
        <FormChoice
          form={form}
          name="layout"
          label={t('caravans.layout')}
          hint={t('caravans.layoutHint')}
          options={layoutFamilies.map((value) => ({
            value,
            label: layouts[value].name[format.language],
          }))}
        />
      </Section>

      <Section
        startsOpen={showsLayout}
        icon={LayoutGrid}
        title={t('caravans.sections.zones')}
        detail={t('caravans.sections.zonesDetail')}
        hasError={anyError('zones')}
      >
        <ZonePlacer form={form} basis={basis} onChange={onZones} />
      </Section>

      <Section
        icon={DoorOpen}
        title={t('caravans.sections.sides')}
        detail={`${t(`caravans.doorOn.${doorSide}`)} · ${t(`caravans.regions.${region}`)}`}
      >
        <FormChoice
          form={form}
          name="doorSide"
          label={t('caravans.doorSide')}
          hint={t('caravans.doorHint')}
          options={sides(doorSides)}
        />
        <FormChoice
          form={form}
          name="panelSide"
          label={t('caravans.panelSide')}
          options={sides(panelSides)}
        />
        <FormChoice
          form={form}
          name="region"
          label={t('caravans.region')}
          hint={t('caravans.regionHint')}
          options={regions.map((value) => ({ value, label: t(`caravans.regions.${value}`) }))}
        />
      </Section>
    </>
  );
}
