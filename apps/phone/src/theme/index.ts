import { createContext, useContext } from 'react';
import { lightPalette, type Palette } from './palette';

export * from './palette';
export * from './tokens';

export const PaletteContext = createContext(lightPalette);

export const usePalette = (): Palette => useContext(PaletteContext);
