import { dateField } from '@caravan/schema';
import { View } from 'react-native';
import type { DateTriggerProps } from './DateTrigger';

/** The browser's own date input lies unseen over the content. */
export function DateTrigger({ label, value, onChange, style, children }: DateTriggerProps) {
  return (
    <View style={style}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          if (dateField.safeParse(target.value).success) onChange(target.value);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
