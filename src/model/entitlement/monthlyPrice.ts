import type {Product} from './plan';

const MONTHS_PER_YEAR = 12;
const FRACTION_DIGIT_COUNTS = [0, 1, 2, 3];
const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'];

/**
 * A twelfth of a yearly price. The store formats only its own prices, so this replaces the
 * digits of `displayPrice` and keeps its currency, separators and script. Null when those
 * digits are not `price`, as in the abbreviated "Rp 299ribu".
 */
export function formatMonthlyPrice({
  price,
  displayPrice,
}: Product): string | null {
  const characters = [...displayPrice];
  const digitSet = DIGIT_SETS.find(digits =>
    characters.some(character => digits.includes(character)),
  );
  if (digitSet === undefined) {
    return null;
  }
  const digits = characters
    .map((character, index) => ({index, value: digitSet.indexOf(character)}))
    .filter(({value}) => value >= 0);
  const minorUnits = Number(digits.map(({value}) => value).join(''));
  const fractionDigitCount = FRACTION_DIGIT_COUNTS.find(
    count => Math.round(price * 10 ** count) === minorUnits,
  );
  if (fractionDigitCount === undefined) {
    return null;
  }

  const monthlyDigits = String(
    Math.round(minorUnits / MONTHS_PER_YEAR),
  ).padStart(fractionDigitCount + 1, '0');
  const keptDigits = digits.slice(-monthlyDigits.length);
  keptDigits.forEach(({index}, digitIndex) => {
    characters[index] = digitSet.charAt(Number(monthlyDigits[digitIndex]));
  });
  return [
    ...characters.slice(0, digits[0]?.index),
    ...characters.slice(keptDigits[0]?.index),
  ].join('');
}
