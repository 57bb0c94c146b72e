const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Rewrites an ASCII number or time in the digits and separators of `language`. */
export function localizeDigits(text: string, language: string): string {
  if (language !== 'ar') {
    return text;
  }
  return text
    .replace(/\d/g, digit => ARABIC_INDIC_DIGITS.charAt(Number(digit)))
    .replace(/\./g, '٫')
    .replace(/,/g, '٬');
}
