import type { FontFamily } from './fonts';

interface TextVariantStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  paddingTop?: number;
}

function createTextStyle(
  fontFamily: FontFamily,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextVariantStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

/** Epilogue sits high in its line box, so the top padding centres it. It has no Hangul. */
export function createNumeralStyle(fontSize: number): TextVariantStyle {
  return {
    ...createTextStyle('Epilogue-ExtraBold', fontSize, fontSize * 1.15, fontSize * -0.025),
    paddingTop: fontSize * 0.14,
  };
}

export const TEXT_VARIANTS = {
  numeralXl: createNumeralStyle(68),
  numeralLg: createNumeralStyle(46),
  numeralMd: createNumeralStyle(34),
  numeralSm: createNumeralStyle(24),
  numeralXs: createNumeralStyle(16),
  heading1: createTextStyle('Pretendard-ExtraBold', 26, 34, -0.5),
  heading2: createTextStyle('Pretendard-ExtraBold', 20, 28, -0.3),
  heading3: createTextStyle('Pretendard-Bold', 17, 24, -0.3),
  button: createTextStyle('Pretendard-Bold', 16, 22, -0.2),
  body: createTextStyle('Pretendard-Medium', 15, 22, -0.2),
  bodyStrong: createTextStyle('Pretendard-Bold', 15, 22, -0.2),
  buttonSmall: createTextStyle('Pretendard-Bold', 14, 20, -0.2),
  bodySmall: createTextStyle('Pretendard-Medium', 13, 18),
  bodySmallStrong: createTextStyle('Pretendard-Bold', 13, 18),
  caption: createTextStyle('Pretendard-Medium', 12, 16),
  captionStrong: createTextStyle('Pretendard-Bold', 12, 16),
  label: createTextStyle('Pretendard-Bold', 11, 14),
  overline: createTextStyle('Epilogue-Bold', 11, 14, 1.4),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type NumeralVariant = Extract<TextVariant, `numeral${string}`>;

/** Font scale limit for text in a box that cannot grow: the tab bar, a badge, a card face. */
export const FIXED_BOX_FONT_SCALE = 1.2;

/** Font scale limit for text that shares its row: a header's title, a tag, a segment. */
export const COMPACT_FONT_SCALE = 1.5;

/** Body text scales to 200%; text that is already large scales less, as system styles do. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 34) return FIXED_BOX_FONT_SCALE;
  if (fontSize >= 24) return COMPACT_FONT_SCALE;
  return fontSize >= 17 ? 1.8 : 2;
}
