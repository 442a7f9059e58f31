import type { TextStyle } from 'react-native';

// The family selects the weight. Adding fontWeight makes Android fall back to the system font.
export const fonts = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  semiBold: 'Montserrat-SemiBold',
} as const;

export const MAX_FONT_SCALE = 2;
/** For text in a row, button or tile. Beyond it, one word no longer fits a narrow phone. */
export const MAX_LABEL_FONT_SCALE = 1.6;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  stat: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.medium, fontSize: 15 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  section: {
    fontFamily: fonts.bold,
    fontSize: 12,
    letterSpacing: 0.8,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large type grows less than body text, as it does in the system's own styles. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.4,
  stat: 1.4,
  header: MAX_LABEL_FONT_SCALE,
  rowTitle: MAX_LABEL_FONT_SCALE,
  input: MAX_FONT_SCALE,
  body: MAX_FONT_SCALE,
  label: MAX_LABEL_FONT_SCALE,
  metadata: MAX_FONT_SCALE,
  section: MAX_LABEL_FONT_SCALE,
  badge: 1.4,
  caption: MAX_LABEL_FONT_SCALE,
};
