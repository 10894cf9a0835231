import type { Palette } from './palette';

const light = {
  water: '#C5DCF2',
  land: '#F1F4EE',
  builtUp: '#E4E5E4',
  road: '#CBCFCB',
  motorway: '#DDB977',
  border: '#9C94B8',
  lakeName: '#1D4E89',
  grid: '#0F172A0D',
  name: '#475569',
  here: '#0284C7',
};

const dark: typeof light = {
  water: '#183D68',
  land: '#1B2638',
  builtUp: '#263248',
  road: '#3C4A61',
  motorway: '#7D6F48',
  border: '#6B6794',
  lakeName: '#A8D0F5',
  grid: '#F8FAFC0A',
  name: '#A3B1C6',
  here: '#38BDF8',
};

export const mapColoursOf = ({ isDark }: Palette) => (isDark ? dark : light);
