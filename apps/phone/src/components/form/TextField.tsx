import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { fonts, size, space, usePalette } from '@/theme';
import { scaleText } from '@/theme/scaleText';
import { Labelled, useFieldBox, type FieldProps } from './Labelled';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  hideLabel?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  before,
  after,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { text, muted } = usePalette();
  const [isFocused, setFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const multiline = input.multiline && [styles.multiline, { minHeight: 30 + 90 * fontScale }];
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
      <View style={useFieldBox(error, isFocused)}>
        {before}
        <TextInput
          aria-label={label}
          placeholderTextColor={muted}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[scaleText(typed, 2), styles.input, multiline, { color: text }]}
          {...input}
        />
        {after}
      </View>
    </Labelled>
  );
}

const typed = { fontFamily: fonts.regular, fontSize: 17 };

const styles = StyleSheet.create({
  // The box shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 4,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
});
