import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '@/hooks/useTranslation';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(
  props: TextFieldProps & { value: string; onChangeText: (text: string) => void },
) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      before={<Icon glyph={Search} tone="muted" />}
      after={
        props.value !== '' && (
          <IconButton
            bare
            icon={X}
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
