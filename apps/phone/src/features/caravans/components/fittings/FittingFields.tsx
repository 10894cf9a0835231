import { cargoPointOf, isRack, type Outfit } from '@caravan/rules';
import { type fittingEntrySchema, type FittingKind, fittingSpots } from '@caravan/schema';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { FormChoice, FormNumber, FormText } from '@/components/form/FormFields';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { quantityOf, useFittingWords } from '../../hooks/useFittingWords';
import { Section } from '../Section';

type EntrySchema = ReturnType<typeof fittingEntrySchema>;

interface Props {
  form: SchemaForm<z.input<EntrySchema>, z.output<EntrySchema>>;
  outfit: Outfit;
  kind: FittingKind;
  /** Shown after the amounts, ahead of the folded position. */
  children: ReactNode;
}

export function FittingFields({ form, outfit, kind, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFittingWords(outfit);
  const [spot, xMm] = useWatch({ control: form.control, name: ['spot', 'xMm'] });
  const usualPoint = cargoPointOf(outfit, { kind, spot, xMm: null, yMm: null });
  const wording = kind === 'gas' || kind === 'tank' ? kind : 'piece';
  const rackSpot = kind === 'drawbarRack' ? 'drawbar' : 'rearWall';

  return (
    <>
      <FormText form={form} name="name" label={t('caravans.name')} maxLength={60} />
      <FormNumber
        form={form}
        name="massKg"
        quantity={quantityOf(kind)}
        label={t(`caravans.fittings.${wording}.size`)}
        hint={t(`caravans.fittings.${wording}.sizeHint`)}
      />
      {isRack(kind) ? (
        <FormNumber
          form={form}
          name="limitKg"
          quantity="mass"
          label={t('caravans.fittings.limit')}
          hint={t('caravans.fittings.limitHint')}
        />
      ) : (
        <FormNumber
          form={form}
          name="usual"
          quantity={kind === 'tank' ? 'volume' : undefined}
          label={t(`caravans.fittings.${wording}.usual`)}
          hint={wording === 'piece' ? undefined : t('caravans.fittings.usualHint')}
        />
      )}
      {children}
      <Section
        form={form}
        fields={['xMm', 'yMm']}
        icon={MapPin}
        title={t('caravans.fittings.position')}
        detail={xMm ? t('caravans.fittings.taped') : words.spot(isRack(kind) ? rackSpot : spot)}
      >
        {!isRack(kind) && (
          <FormChoice
            form={form}
            name="spot"
            hideLabel
            label={t('caravans.fittings.position')}
            options={fittingSpots.map((value) => ({ value, label: words.spot(value) }))}
          />
        )}
        <FormNumber
          form={form}
          name="xMm"
          quantity="length"
          label={t('caravans.fittings.xMm')}
          hint={t('caravans.zones.aheadHint')}
          placeholder={format.amount(usualPoint.xMm, 'length')}
        />
        <FormNumber
          form={form}
          name="yMm"
          quantity="length"
          label={t('caravans.fittings.yMm')}
          hint={t('caravans.zones.leftHint')}
          placeholder={format.amount(usualPoint.yMm, 'length')}
        />
      </Section>
    </>
  );
}
