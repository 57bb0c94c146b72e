export type Script = 'latin' | 'arabic';
type FontWeight = 'regular' | 'medium' | 'semiBold';

export const FONT_FAMILIES: Record<Script, Record<FontWeight, string>> = {
  latin: {
    regular: 'Sora-Regular',
    medium: 'Sora-Medium',
    semiBold: 'Sora-SemiBold',
  },
  arabic: {
    regular: 'IBMPlexSansArabic-Regular',
    medium: 'IBMPlexSansArabic-Medium',
    semiBold: 'IBMPlexSansArabic-SemiBold',
  },
};

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export type TextVariant =
  | 'display'
  | 'title'
  | 'subtitle'
  | 'heading'
  | 'strong'
  | 'label'
  | 'body'
  | 'small'
  | 'caption'
  | 'micro';

/** Arabic ascenders and descenders clip below this line height. */
const ARABIC_LINE_HEIGHT_RATIO = 1.5;

export function createTextVariants(
  script: Script,
): Record<TextVariant, FontStyle> {
  function createFontStyle(
    size: number,
    lineHeight: number,
    weight: FontWeight,
  ): FontStyle {
    const fontFamily = FONT_FAMILIES[script][weight];
    if (script === 'latin') {
      return {fontFamily, fontSize: size, lineHeight};
    }
    // IBM Plex Sans Arabic looks one point smaller than Sora at the same size.
    const fontSize = size + 1;
    return {
      fontFamily,
      fontSize,
      lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO),
    };
  }

  return {
    // Holds only digits, which need no extra height in Arabic.
    display: {...createFontStyle(40, 48, 'semiBold'), lineHeight: 48},
    title: createFontStyle(26, 34, 'semiBold'),
    subtitle: createFontStyle(20, 28, 'semiBold'),
    heading: createFontStyle(17, 24, 'semiBold'),
    strong: createFontStyle(15, 20, 'semiBold'),
    label: createFontStyle(15, 20, 'medium'),
    body: createFontStyle(15, 22, 'regular'),
    small: createFontStyle(13, 18, 'medium'),
    caption: createFontStyle(12, 17, 'regular'),
    micro: createFontStyle(11, 15, 'medium'),
  };
}

/** Large styles grow less than body text, as they do in the systems' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}
