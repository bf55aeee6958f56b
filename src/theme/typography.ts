import type { TextStyle } from 'react-native';

/** Android selects a custom font by file name, so each weight is its own family. */
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  figure: {
    fontFamily: FONTS.extraBold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 37, letterSpacing: -0.8 },
  header: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  amount: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  smallBody: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The limit on system text scaling. */
export const MAX_FONT_SCALE = 2;
/** The limit for text that is already large, or that sits in a fixed grid. */
export const COMPACT_MAX_FONT_SCALE = 1.25;
