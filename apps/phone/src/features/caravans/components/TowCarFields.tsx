import { checkTowing, type TowingCheck } from '@caravan/rules';
import { licences, towCarSchema } from '@caravan/schema';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { FormChoice, FormNumber } from '@/components/form/FormFields';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { CaravanForm } from '../hooks/useCaravanForm';

const tones = { green: 'good', amber: 'warning', red: 'bad' } as const;

function Verdict({ check }: { check: TowingCheck }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rule, status, needs } = check;
  const isMet = status === 'green';
  const figures = {
    value: format.quantity(check.valueKg, 'mass', 0),
    limit: format.quantity(check.limitKg, 'mass', 0),
    percent: format.number(check.percent ?? 0, 1),
    needs: needs ?? '',
  };
  const message =
    needs === null
      ? t('caravans.car.beyondBE')
      : t(`caravans.car.${rule}.${isMet ? 'met' : 'missed'}`, figures);
  // A car that cannot tow the full caravan may still tow a lighter load of it.
  const tone = rule === 'towingLimit' && !isMet ? 'warning' : tones[status];
  return <Banner tone={tone} icon={isMet ? CircleCheck : undefined} message={message} />;
}

/** The car's figures, and how they match the caravan at its permitted mass. */
export function TowCarFields({ form }: { form: CaravanForm }) {
  const { t } = useTranslation();
  const [car, gvmKg, region] = useWatch({
    control: form.control,
    name: ['towCar', 'gvmKg', 'region'],
  });
  const towCar = towCarSchema.safeParse(car).data;
  const checks = gvmKg > 0 ? checkTowing({ gvmKg, towCar, region }, gvmKg) : [];
  return (
    <>
      {(['towingLimitKg', 'emptyMassKg', 'gvmKg'] as const).map((figure) => (
        <FormNumber
          key={figure}
          form={form}
          name={`towCar.${figure}`}
          quantity="mass"
          label={t(`caravans.car.${figure}.label`)}
          hint={t(`caravans.car.${figure}.where`)}
        />
      ))}
      {region === 'europe' && (
        <FormChoice
          form={form}
          name="towCar.licence"
          label={t('caravans.car.licenceLabel')}
          hint={t('caravans.car.licenceHint')}
          options={[
            ...licences.map((licence) => ({ value: licence, label: licence })),
            { value: null, label: t('caravans.car.noLicence') },
          ]}
        />
      )}
      {checks.map((check) => (
        <Verdict key={check.rule} check={check} />
      ))}
    </>
  );
}
