import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

/** Follows the browser's font size, where 16 pixels are 100 %, as a phone follows the system's. */
export function scaleText(style: StyleProp<TextStyle>, most: number): StyleProp<TextStyle> {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaled = (points?: number) => points && `min(${points / 16}rem, ${points * most}px)`;
  // react-native-web passes CSS lengths on, which React Native's types do not know.
  return [style, { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) } as TextStyle];
}
