import { View } from 'react-native';
import type { Tone } from '@/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  /** Small words after the value, such as "of 1500 kg". */
  note?: string;
  tone?: Tone;
  large?: boolean;
  testID?: string;
}

/** A heavy number under a small label. */
export function Figure({ label, value, note, tone, large, testID }: Props) {
  return (
    <View accessible testID={testID} style={{ flexShrink: 1 }}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant={large ? 'hero' : 'heading'} tone={tone}>
        {value}
        {note !== undefined && <AppText variant="caption" tone="muted">{` ${note}`}</AppText>}
      </AppText>
    </View>
  );
}
