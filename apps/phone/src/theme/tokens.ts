import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { badge: 8, chip: 12, control: 16, card: 20, sheet: 28 };
export const size = { target: 44, control: 56, icon: 20, column: 640, wideFrom: 720 };

// One family a weight, named like its file: the only naming that Android and iOS both find.
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  heavy: 'Inter-ExtraBold',
};

const hero = {
  fontFamily: fonts.heavy,
  fontSize: 38,
  lineHeight: 44,
  letterSpacing: -0.8,
  fontVariant: ['tabular-nums'],
} satisfies TextStyle;

export const textStyles = {
  hero,
  narrowHero: { ...hero, fontSize: 31, lineHeight: 38 },
  title: { fontFamily: fonts.heavy, fontSize: 23, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  note: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  credit: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
