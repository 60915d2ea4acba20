import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'Literata_400Regular',
  serifSemibold: 'Literata_600SemiBold',
  sans: 'Inter_400Regular',
  sansSemibold: 'Inter_600SemiBold',
  monospace: 'JetBrainsMono_500Medium',
} as const;

export const TEXT_PRESETS = {
  largeTitle: { fontFamily: FONT_FAMILIES.serifSemibold, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.serifSemibold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: FONT_FAMILIES.serifSemibold, fontSize: 16, lineHeight: 22 },
  documentText: { fontFamily: FONT_FAMILIES.serif, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.sans, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.sansSemibold, fontSize: 12, lineHeight: 16 },
  hash: { fontFamily: FONT_FAMILIES.monospace, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof TEXT_PRESETS;
