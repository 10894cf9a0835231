export const lightPalette = {
  isDark: false,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  /** Shapes on a surface: furniture, tracks, empty thumbnails. */
  raised: '#E2E8F0',
  border: '#CBD5E1',
  /** The edge of a control, which needs a contrast of 3. */
  outline: '#7C8BA1',
  text: '#0F172A',
  muted: '#475569',
  /** A fill, under `onPrimary` text. */
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  /** Indigo as text or line. */
  accent: '#4338CA',
  good: '#166534',
  warning: '#92400E',
  bad: '#B91C1C',
  /** Brighter shades for gauges and drawings, never for text. */
  goodFill: '#16A34A',
  warningFill: '#D97706',
  badFill: '#DC2626',
  scrim: '#020617A6',
  /** The things on the sky dial. */
  sun: '#F59E0B',
  shadow: '#B4BFCF',
  caravanShell: '#F8FAFC',
  solarPanel: '#312E81',
  foliage: '#CFE5A8',
  foliageInk: '#3F6212',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  isDark: true,
  background: '#0F172A',
  surface: '#1E293B',
  raised: '#334155',
  border: '#334155',
  outline: '#6B7A90',
  text: '#F8FAFC',
  muted: '#A3B1C6',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  accent: '#A5B4FC',
  good: '#22C55E',
  warning: '#F59E0B',
  bad: '#F87171',
  goodFill: '#22C55E',
  warningFill: '#F59E0B',
  badFill: '#EF4444',
  scrim: '#020617A6',
  sun: '#FBBF24',
  shadow: '#0A1122',
  caravanShell: '#E2E8F0',
  solarPanel: '#312E81',
  foliage: '#365314',
  foliageInk: '#D9F99D',
};

/** The colours that text may have. */
export const tones = ['text', 'muted', 'accent', 'good', 'warning', 'bad', 'onPrimary'] as const;
export type Tone = (typeof tones)[number];

/** A 10 % wash of a colour, as the ground for text in that colour. */
export const tint = (color: string): string => `${color}1A`;
