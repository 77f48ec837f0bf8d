import type { TextStyle } from 'react-native';

export const fontFamily = {
  regular: 'Sora_400Regular',
  semibold: 'Sora_600SemiBold',
  bold: 'Sora_700Bold',
  number: 'SpaceGrotesk_500Medium',
  numberBold: 'SpaceGrotesk_700Bold',
} as const;

/** The largest system text scale that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.4;

const tabularNumber: TextStyle = {
  fontFamily: fontFamily.numberBold,
  fontVariant: ['tabular-nums'],
};

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.8 },
  title: { fontFamily: fontFamily.bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: {
    fontFamily: fontFamily.semibold,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  secondary: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 17 },
  sectionLabel: {
    fontFamily: fontFamily.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  numberHero: { ...tabularNumber, fontSize: 88, lineHeight: 100, letterSpacing: -4 },
  numberXLarge: { ...tabularNumber, fontSize: 42, lineHeight: 50, letterSpacing: -1.5 },
  numberLarge: {
    fontFamily: fontFamily.numberBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  number: { fontFamily: fontFamily.numberBold, fontSize: 18, lineHeight: 24 },
  numberCaption: { fontFamily: fontFamily.number, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
