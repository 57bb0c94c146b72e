/** Letters that Unicode decomposition leaves whole, and Arabic letters typed interchangeably. */
const LETTER_EQUIVALENTS: Record<string, string | undefined> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  æ: 'ae',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const DIACRITICS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;
const APOSTROPHES_AND_CONTROLS = /['`‘’ʻʼʾʿ\u061c\u200b-\u200f]/g;

/** Reduces text to a form that ignores case, accents, punctuation and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .replace(APOSTROPHES_AND_CONTROLS, '')
    .toLowerCase()
    .replace(/[^ -~]/g, letter => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(/[\s.,،/_()-]+/g, ' ')
    .trim();
}

export function hasArabicLetter(text: string): boolean {
  return /[\u0621-\u064a]/.test(text);
}
