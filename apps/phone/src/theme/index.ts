import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export * from './palette';
export * from './tokens';

export const PaletteContext = createContext(lightPalette);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Makes a hook for coloured styles. Both themes' sheets are made once, not at each render. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesIn: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(stylesIn(lightPalette));
  const dark = StyleSheet.create(stylesIn(darkPalette));
  return function useStyles() {
    return usePalette().isDark ? dark : light;
  };
}
