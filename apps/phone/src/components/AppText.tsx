import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { textStyles, usePalette, type TextVariant, type Tone } from '../theme';
import { scaleText } from '../theme/scaleText';

interface Props extends Omit<TextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
}

/** The largest type is readable already, and doubled it would break long words. */
const mostScale: Partial<Record<TextVariant, number>> = { hero: 1.4, title: 1.4, heading: 1.7 };

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'text',
  maxFontSizeMultiplier = mostScale[variant] ?? 2,
  style,
  ...props
}: Props) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaleText([textStyles[variant], { color }, style], maxFontSizeMultiplier)}
      {...props}
    />
  );
});
