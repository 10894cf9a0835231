import { StyleSheet, type TextStyle } from 'react-native';

const made = new Map<TextStyle, Partial<Record<number, TextStyle>>>();

/** Follows the browser's font size, where 16 pixels are 100 %, as a phone follows the system's. */
export function scaleText(style: TextStyle, most: number): TextStyle {
  const byMost = made.get(style) ?? {};
  made.set(style, byMost);
  const scaled = (points?: number) => points && `min(${points / 16}rem, ${points * most}px)`;
  // react-native-web passes CSS lengths on, which React Native's types do not know.
  return (byMost[most] ??= StyleSheet.create({
    text: {
      ...style,
      fontSize: scaled(style.fontSize),
      lineHeight: scaled(style.lineHeight),
    } as TextStyle,
  }).text);
}
