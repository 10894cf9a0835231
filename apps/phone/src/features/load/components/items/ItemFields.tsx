import { loadItemSchema, type LoadItem } from '@caravan/schema';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FormNumber, FormText } from '@/components/form/FormFields';
import type { TextFieldProps } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';

const itemFieldsSchema = loadItemSchema.pick({ name: true, massKg: true, qty: true });
export type ItemValues = Pick<LoadItem, 'name' | 'massKg' | 'qty'>;

export const useItemForm = (values: Partial<ItemValues>) => useSchemaForm(itemFieldsSchema, values);

type ItemForm = ReturnType<typeof useItemForm>;

export function ItemName({
  form,
  ...field
}: { form: ItemForm } & Pick<
  TextFieldProps,
  'placeholder' | 'hideLabel' | 'before' | 'after' | 'onBlur'
>) {
  const { t } = useTranslation();
  return (
    <FormText
      form={form}
      name="name"
      label={t('load.item.name')}
      maxLength={60}
      enterKeyHint="next"
      onSubmitEditing={() => form.setFocus('massKg')}
      {...field}
    />
  );
}

interface AmountsProps {
  form: ItemForm;
  onBlur?: () => void;
  onSubmit: () => void;
}

export function ItemAmounts({ form, onBlur, onSubmit }: AmountsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: 120 * fontScale };
  const number = { form, onBlur, onSubmitEditing: onSubmit, style };
  return (
    <Row wrap style={styles.numbers}>
      <FormNumber {...number} name="massKg" label={t('load.item.mass')} quantity="mass" />
      <FormNumber {...number} name="qty" label={t('load.item.qty')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  numbers: { alignItems: 'flex-start' },
});
