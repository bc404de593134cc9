import type { TextStyle } from 'react-native';

/** PostScript names, which select the same file on both platforms. */
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  /** Has tabular figures, so a live value does not jitter. */
  measurement: 'Outfit-SemiBold',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 34 },
  header: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
  subheader: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  measurement: {
    fontFamily: FONTS.measurement,
    fontSize: 20,
    lineHeight: 25,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
