import { useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { darkPalette, fonts, lightPalette, PaletteContext, type Palette } from '.';

function paperTheme(palette: Palette) {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const inverse = palette.isDark ? lightPalette : darkPalette;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.semibold, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: palette.accent,
      background: palette.background,
      surface: palette.surface,
      surfaceVariant: palette.raised,
      onSurface: palette.text,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      error: palette.bad,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accent,
    },
  };
}

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
