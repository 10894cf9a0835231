import { outfitOf, type ZoneBasis } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Scale from 'lucide-react-native/icons/scale';
import Weight from 'lucide-react-native/icons/weight';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormNumber } from '@/components/form/FormFields';
import { useFormat } from '@/hooks/useFormat';
import { useKeptWeighing } from '@/hooks/useKeptWeighing';
import { useCaravanRecords } from '@/hooks/useOutfit';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import type { CaravanForm } from '../hooks/useCaravanForm';
import { FigureField } from './FigureField';
import { Section } from './Section';

interface Props {
  form: CaravanForm;
  basis: ZoneBasis;
  caravanId: string | undefined;
  onMeasure: () => void;
}

/** The limits and masses. One that a weighing or the car's record settles is shown, not asked for. */
export function FigureSections({ form, basis, caravanId, onMeasure }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const stored = useRecord('caravan', caravanId);
  const typed = useWatch({ control: form.control });
  const draft = { ...typed, ...basis, id: caravanId ?? 'new', measurement: null } as Caravan;
  useKeptWeighing(stored ?? draft);
  const outfit = outfitOf(useCaravanRecords(draft));
  const { region, car, weighedOn, massWeighedOn } = outfit;
  const weighed = (valueKg: number, date: string | null) =>
    date && Number.isFinite(valueKg)
      ? { valueKg, reason: t('caravans.fromWeighing', { date: format.date(date) }) }
      : undefined;
  const lastWeighed = weighedOn ?? typed.measurement?.date;

  return (
    <>
      <Section
        form={form}
        fields={['carMaxTongueKg', 'couplingMaxTongueKg', 'emptyTongueKg', 'axleToCouplingMm']}
        startsOpen
        icon={ArrowDownToDot}
        title={t(`caravans.terms.${region}.tongue`)}
        detail={
          lastWeighed
            ? t('caravans.sections.measuredOn', { date: format.date(lastWeighed) })
            : t('caravans.sections.tongueDetail')
        }
      >
        <FigureField
          form={form}
          name="carMaxTongueKg"
          settled={
            car?.maxTongueKg
              ? { valueKg: car.maxTongueKg, reason: t('caravans.fromCar', { name: car.name }) }
              : undefined
          }
        />
        <FigureField form={form} name="couplingMaxTongueKg" />
        <FigureField form={form} name="axleToCouplingMm" />
        <FigureField
          form={form}
          name="emptyTongueKg"
          settled={weighed(outfit.emptyTongueKg, weighedOn)}
        />
        <Button
          compact
          kind="outline"
          icon={Scale}
          label={t('caravans.saveAndMeasure')}
          onPress={onMeasure}
        />
      </Section>

      <Section
        form={form}
        fields={['emptyMassKg', 'gvmKg', 'axleLimitKg']}
        startsOpen
        icon={Weight}
        title={t('caravans.sections.masses')}
        detail={t('caravans.sections.massesDetail')}
      >
        <FigureField
          form={form}
          name="emptyMassKg"
          settled={weighed(outfit.emptyMassKg, massWeighedOn)}
        />
        <FigureField form={form} name="gvmKg" />
        <FormNumber
          form={form}
          name="axleLimitKg"
          quantity="mass"
          label={t(`caravans.terms.${region}.caravan.axleLimitKg.label`)}
          hint={t(`caravans.terms.${region}.caravan.axleLimitKg.where`)}
        />
      </Section>
    </>
  );
}
