import type { Palette } from './palette';

const light = {
  water: '#C5DCF2',
  land: '#F1F4EE',
  border: '#A3AFC0',
  grid: '#0F172A0D',
  name: '#475569',
  here: '#0284C7',
};

const dark: typeof light = {
  water: '#14304F',
  land: '#1B2638',
  border: '#52627A',
  grid: '#F8FAFC0A',
  name: '#A3B1C6',
  here: '#38BDF8',
};

export const mapColoursOf = ({ isDark }: Palette) => (isDark ? dark : light);
