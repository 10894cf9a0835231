// The inputs, bound to a field of a `useSchemaForm`.
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { Choice, type ChoiceProps } from '../Choice';
import { DateField, type DateFieldProps } from '../date/DateField';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';
import { rangeAt, type SchemaForm } from './useSchemaForm';

interface Binding<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  name: FieldPath<Input>;
}

type Bound<Props, Input extends FieldValues, Output> = Binding<Input, Output> &
  Omit<Props, 'value' | 'onChange' | 'range'>;

function useBinding<Input extends FieldValues, Output>({ form, name }: Binding<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  return { ...field, value: field.value as unknown, error: fieldState.error?.message };
}

export function FormText<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: Bound<TextFieldProps, Input, Output>) {
  const { ref, value, onChange, error } = useBinding({ form, name });
  return (
    <TextField
      ref={ref}
      value={(value as string | null) ?? ''}
      onChangeText={onChange}
      error={error}
      {...props}
    />
  );
}

export function FormNumber<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: Bound<NumberFieldProps, Input, Output>) {
  const { ref, value, onChange, error } = useBinding({ form, name });
  return (
    <NumberField
      ref={ref}
      value={(value as number | null) ?? null}
      onChange={onChange}
      range={rangeAt(form.schema, name)}
      error={error}
      {...props}
    />
  );
}

export function FormDate<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: Bound<DateFieldProps, Input, Output>) {
  const { value, onChange, error } = useBinding({ form, name });
  return (
    <DateField
      value={(value as string | null) ?? null}
      onChange={onChange}
      error={error}
      {...props}
    />
  );
}

export function FormChoice<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: Bound<ChoiceProps<unknown>, Input, Output>) {
  const { value, onChange, error } = useBinding({ form, name });
  return <Choice value={value} onChange={onChange} error={error} {...props} />;
}
