import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Labelled, useFieldBox, type FieldProps } from '../form/Labelled';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { DateTrigger } from './DateTrigger';

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (day: string | null) => void;
  clearable?: boolean;
}

export function DateField({ value, onChange, clearable, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Labelled {...field}>
      <Row>
        <DateTrigger
          label={field.label}
          value={value}
          onChange={onChange}
          style={[useFieldBox(field.error), styles.fill]}
        >
          <Icon glyph={Calendar} tone="muted" />
          <AppText tone={value ? 'text' : 'muted'} style={styles.fill}>
            {value ? format.date(value) : t('common.chooseDate')}
          </AppText>
        </DateTrigger>
        {clearable && value !== null && (
          <IconButton icon={X} label={t('common.clear')} onPress={() => onChange(null)} />
        )}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
