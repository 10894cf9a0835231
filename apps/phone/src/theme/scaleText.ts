import type { StyleProp, TextStyle } from 'react-native';

/** A phone scales text by itself, up to `maxFontSizeMultiplier`. The web twin does it by hand. */
export const scaleText: (style: StyleProp<TextStyle>, most: number) => StyleProp<TextStyle> = (
  style,
) => style;
