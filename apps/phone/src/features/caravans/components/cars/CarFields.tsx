import { type Caravan, licences, type RecordData, type RecordInput } from '@caravan/schema';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Ruler from 'lucide-react-native/icons/ruler';
import Weight from 'lucide-react-native/icons/weight';
import { FormChoice, FormNumber, FormText } from '@/components/form/FormFields';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { Section } from '../Section';

const towing = ['maxTongueKg', 'towingLimitKg', 'trainLimitKg'] as const;
const masses = ['gvmKg', 'emptyMassKg'] as const;
const rearAxle = ['rearAxleLimitKg', 'emptyRearAxleKg', 'wheelbaseMm', 'overhangMm'] as const;
type Figure = (typeof towing | typeof masses | typeof rearAxle)[number];

interface Props {
  form: SchemaForm<RecordInput<'car'>, RecordData<'car'>>;
  caravan: Pick<Caravan, 'region' | 'country'>;
}

export function CarFields({ form, caravan: { region, country } }: Props) {
  const { t } = useTranslation();
  const field = (name: Figure) => (
    <FormNumber
      key={name}
      form={form}
      name={name}
      quantity={name.endsWith('Kg') ? 'mass' : 'length'}
      label={t(`caravans.terms.${region}.car.${name}.label`)}
      hint={t(`caravans.terms.${region}.car.${name}.where`)}
    />
  );

  return (
    <>
      <FormText form={form} name="name" label={t('caravans.name')} maxLength={60} />
      <Section
        form={form}
        fields={towing}
        startsOpen
        icon={ArrowDownToDot}
        title={t('caravans.cars.towing')}
        detail={t('caravans.cars.towingDetail')}
      >
        {towing.map(field)}
        {region === 'europe' && (
          <FormChoice
            form={form}
            name="licence"
            label={t('caravans.cars.licence')}
            hint={country === 'GB' ? t('caravans.cars.licenceInBritain') : undefined}
            options={[
              ...licences.map((licence) => ({ value: licence, label: licence })),
              { value: null, label: t('caravans.cars.noLicence') },
            ]}
          />
        )}
      </Section>
      <Section
        form={form}
        fields={masses}
        startsOpen
        icon={Weight}
        title={t('caravans.sections.masses')}
        detail={t('caravans.cars.massesDetail')}
      >
        {masses.map(field)}
        <FormChoice
          form={form}
          name="includesDriver"
          label={t('caravans.cars.includesDriver')}
          hint={t(`caravans.terms.${region}.driver`)}
          options={[
            { value: true, label: t('caravans.answers.yes') },
            { value: false, label: t('caravans.answers.no') },
          ]}
        />
      </Section>
      <Section
        form={form}
        fields={rearAxle}
        icon={Ruler}
        title={t('caravans.cars.rearAxle')}
        detail={t('caravans.cars.rearAxleDetail')}
      >
        {rearAxle.map(field)}
      </Section>
    </>
  );
}
