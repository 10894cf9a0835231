import {
  readNumber,
  storedValue,
  typedValue,
  type NumberRange,
  type NumberReading,
  type Quantity,
} from '@caravan/rules';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** In stored, metric units. Null is an empty field, and NaN is text that is not a valid value. */
  value: number | null;
  onChange: (value: number | null) => void;
  range: NumberRange;
  /** Shows and reads the value in the user's unit for this quantity. */
  quantity?: Quantity;
  /** The unit's name where there is no quantity, such as "months". */
  symbol?: string;
}

// The decimal pad of iOS has no minus key.
const signedKeyboard = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

/** The app's one number input. A value changes only when its text is edited, so units never drift. */
export function NumberField({
  value,
  onChange,
  range,
  quantity,
  symbol,
  error,
  onBlur,
  ...field
}: NumberFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = quantity ? format.unit(quantity) : { size: 1, symbol };
  const shownRange = {
    min: range.min / unit.size,
    max: range.max / unit.size,
    integer: range.integer && unit.size === 1,
  };
  const [typed, setTyped] = useState<{
    text: string;
    value: number | null;
    reading: NumberReading;
    isFinished: boolean;
  }>();
  // What was typed stands until the value is changed from outside.
  const draft = typed && Object.is(typed.value, value) ? typed : undefined;

  function valueOf(reading: NumberReading): number | null {
    if ('problem' in reading) return reading.problem === 'empty' ? null : NaN;
    return storedValue(reading.value, unit.size, range.integer);
  }

  function problemWith(reading: NumberReading): string | undefined {
    if (!('problem' in reading) || reading.problem === 'empty') return undefined;
    if (reading.problem === 'ambiguous') {
      const [first, second] = reading.readings.map((meaning) => format.editable(meaning, 3));
      return t('common.number.ambiguous', { first, second });
    }
    if (reading.problem !== 'outOfRange') return t(`common.number.${reading.problem}`);
    const min = format.editable(Math.ceil(shownRange.min * 10) / 10, 1);
    const max =
      `${format.editable(Math.floor(shownRange.max * 10) / 10, 1)} ${unit.symbol ?? ''}`.trim();
    return t('common.number.outOfRange', { min, max });
  }

  const restingText =
    value === null || Number.isNaN(value)
      ? ''
      : format.editable(typedValue(value, unit.size, range.integer), 3);
  return (
    <TextField
      value={draft?.text ?? restingText}
      onChangeText={(text) => {
        const reading = readNumber(text, shownRange, unit.symbol ?? '');
        const next = valueOf(reading);
        setTyped({ text, value: next, reading, isFinished: false });
        onChange(next);
      }}
      onBlur={(event) => {
        setTyped(draft && { ...draft, isFinished: true });
        onBlur?.(event);
      }}
      // "1" on the way to "1350" is no mistake yet.
      error={
        (draft && (draft.isFinished || error) ? problemWith(draft.reading) : undefined) ?? error
      }
      keyboardType={range.min < 0 ? signedKeyboard : 'decimal-pad'}
      selectTextOnFocus
      after={unit.symbol ? <AppText tone="muted">{unit.symbol}</AppText> : null}
      {...field}
    />
  );
}
