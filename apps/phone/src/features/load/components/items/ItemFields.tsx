import { loadItemSchema, type LoadItem } from '@caravan/schema';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FormNumber, FormText } from '@/components/form/FormFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Row';
import { useTranslation } from '@/hooks/useTranslation';

const itemFieldsSchema = loadItemSchema.pick({ name: true, massKg: true, qty: true });
export type ItemValues = Pick<LoadItem, 'name' | 'massKg' | 'qty'>;

export const useItemForm = (values: Partial<ItemValues>) => useSchemaForm(itemFieldsSchema, values);

interface Props {
  form: ReturnType<typeof useItemForm>;
  placeholder?: string;
  onBlur?: () => void;
  onSubmit: () => void;
}

export function ItemFields({ form, placeholder, onBlur, onSubmit }: Props) {
  const { t } = useTranslation();
  const style = { flexGrow: 1, flexBasis: 120 * useWindowDimensions().fontScale };
  const number = { form, onBlur, onSubmitEditing: onSubmit, style };
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t('load.item.name')}
        placeholder={placeholder}
        maxLength={60}
        enterKeyHint="next"
        onBlur={onBlur}
        onSubmitEditing={() => form.setFocus('massKg')}
      />
      <Row wrap style={styles.numbers}>
        <FormNumber {...number} name="massKg" label={t('load.item.mass')} quantity="mass" />
        <FormNumber {...number} name="qty" label={t('load.item.qty')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { alignItems: 'flex-start' },
});
