import { staySchema } from '@caravan/schema';
import { NumberField, type NumberFieldProps } from '@/components/form/NumberField';
import { rangeAt } from '@/components/form/useSchemaForm';

const MM_PER_M = 1000;
const metres = rangeAt(staySchema, 'outfitM');
const rangeMm = { min: metres.min * MM_PER_M, max: metres.max * MM_PER_M };

/** The length of car and caravan, stored in metres. */
export function OutfitField({ value, onChange, ...field }: Omit<NumberFieldProps, 'range'>) {
  return (
    <NumberField
      quantity="span"
      range={rangeMm}
      // Rounded both ways, so that the field recognises the value that it gave.
      value={value === null ? null : Math.round(value * MM_PER_M * 1e6) / 1e6}
      onChange={(mm) => onChange(mm === null ? null : mm / MM_PER_M)}
      {...field}
    />
  );
}
