import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { textStyles, themed, tones, type TextVariant, type Tone } from '@/theme';
import { scaleText } from '@/theme/scaleText';

interface Props extends Omit<TextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  tone?: Tone;
  maxFontSizeMultiplier?: number;
}

/** The largest type is readable already, and doubled it would break long words. */
const mostScale: Partial<Record<TextVariant, number>> = {
  hero: 1.4,
  narrowHero: 1.4,
  title: 1.4,
  heading: 1.7,
};

export const AppText = memo(function AppText({
  variant = 'body',
  tone = 'text',
  maxFontSizeMultiplier,
  style,
  ...props
}: Props) {
  const most = maxFontSizeMultiplier ?? mostScale[variant] ?? 2;
  const ink = useInks()[tone];
  return (
    <Text
      maxFontSizeMultiplier={most}
      style={[scaleText(textStyles[variant], most), ink, style]}
      {...props}
    />
  );
});

const useInks = themed((palette) =>
  Object.fromEntries(tones.map((tone) => [tone, { color: palette[tone] }])),
);
