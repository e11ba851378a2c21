import type { TextStyle } from "react-native";

/** Android ignores `fontWeight` for fonts loaded at run time, so each weight is its own family. */
export const FONTS = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  black: "Inter_900Black",
} as const;

export const NUMERAL_SPACING_EM = -0.01;

interface TextVariantSpec {
  style: TextStyle;
  /** Cap on the system font scale. Text that is already large grows less. */
  maxFontScale: number;
}

function defineVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxFontScale = 2,
  extraStyle: TextStyle = {}
): TextVariantSpec {
  return { style: { fontFamily, fontSize, lineHeight, ...extraStyle }, maxFontScale };
}

function defineNumeral(
  fontSize: number,
  lineHeight: number,
  maxFontScale: number
): TextVariantSpec {
  return defineVariant(FONTS.black, fontSize, lineHeight, maxFontScale, {
    fontVariant: ["tabular-nums"],
    letterSpacing: NUMERAL_SPACING_EM * fontSize,
  });
}

export const TEXT_VARIANTS = {
  screenTitle: defineVariant(FONTS.bold, 28, 34, 1.4, { letterSpacing: -0.6 }),
  title: defineVariant(FONTS.bold, 22, 28, 1.6, { letterSpacing: -0.3 }),
  heading: defineVariant(FONTS.semibold, 18, 24),
  button: defineVariant(FONTS.bold, 16, 20, 1.6),
  bodyStrong: defineVariant(FONTS.semibold, 16, 22),
  body: defineVariant(FONTS.regular, 16, 23),
  smallStrong: defineVariant(FONTS.semibold, 14, 19),
  small: defineVariant(FONTS.regular, 14, 19),
  segment: defineVariant(FONTS.bold, 14, 19, 1.4),
  captionStrong: defineVariant(FONTS.bold, 12, 16),
  caption: defineVariant(FONTS.regular, 13, 17),
  label: defineVariant(FONTS.bold, 11, 15, 2, { letterSpacing: 0.7, textTransform: "uppercase" }),
  tabLabel: defineVariant(FONTS.semibold, 11, 14, 1.2),
  numeralHuge: defineNumeral(76, 84, 1),
  numeralLarge: defineNumeral(36, 42, 1.2),
  numeral: defineNumeral(22, 28, 1.6),
  numeralSmall: defineNumeral(17, 22, 2),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
