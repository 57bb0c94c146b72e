const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/**
 * Converts typed or pasted numeric text to ASCII: Arabic-Indic and Persian digits,
 * the Arabic decimal separator and comma, and typographic minus signs. Removes
 * bidirectional control characters and surrounding whitespace.
 */
export function normalizeNumericText(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, digit => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
}

/** Parses a number with a point or comma as its decimal separator. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const asciiText = normalizeNumericText(text)
    .replace(/^([+-])\s+/, '$1')
    .replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(asciiText)
    ? Number(asciiText)
    : null;
}
