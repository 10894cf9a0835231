import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { textStyles, usePalette, type TextVariant, type Tone } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...props
}: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={variant === 'hero' ? 1.4 : 2}
      style={[textStyles[variant], { color }, style]}
      {...props}
    />
  );
});
