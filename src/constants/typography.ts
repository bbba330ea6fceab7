import type {TextStyle} from 'react-native';

export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
} as const;

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 1.6;

export const textVariants = {
  hero: {
    fontFamily: fonts.bold,
    fontSize: 38,
    lineHeight: 48,
    letterSpacing: -1,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  section: {
    fontFamily: fonts.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  button: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 20},
  body: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 20},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  control: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  labelStrong: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
