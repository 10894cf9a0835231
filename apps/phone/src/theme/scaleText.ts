import type { TextStyle } from 'react-native';

/** A phone scales text by itself, up to `maxFontSizeMultiplier`. The web twin does it by hand. */
export const scaleText: (style: TextStyle, most: number) => TextStyle = (style) => style;
