import { fonts } from './fonts';

export const textVariants = {
  display: { fontFamily: fonts.serif.semibold, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: fonts.serif.semibold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.serif.semibold, fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: fonts.serif.semibold, fontSize: 17, lineHeight: 24 },
  bodyLarge: { fontFamily: fonts.sans.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.sans.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.sans.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.sans.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;
