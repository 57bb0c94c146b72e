import {normalizeNumericText} from '../input/normalize';

const NUMBER = String.raw`\d+(?:\.\d+)?|\.\d+`;
const CLOCK_PATTERN = /^(\d+)(?: ?: ?| )([0-5]?\d) ?h?$/;
const HOURS_PATTERN = new RegExp(`^(${NUMBER}) ?(?:h ?(?:(\\d+) ?m?)?)?$`);
const MINUTES_PATTERN = /^(\d+) ?m$/;
/** "7.30" is 7:30 to some people and 7.3 hours to others. */
const AMBIGUOUS_PATTERN = /^\d+\.(?!00)[0-5]\d ?h?$/;

/** Applied in order, these reduce English and Arabic wording to the units "h" and "m". */
const REPLACEMENTS: readonly [RegExp, string][] = [
  [/(\d),(\d)/g, '$1.$2'],
  [/(?:hours?|hrs?|h)\.?/g, 'h'],
  [/(?:minutes?|mins?|m)\.?/g, 'm'],
  [/نصف?(?: ساع[ةه])?/g, '30m'],
  [/ربع(?: ساع[ةه])?/g, '15m'],
  [/ساعت[اي]ن/g, '2h'],
  [/دقيقت[اي]ن/g, '2m'],
  [/^ساع[ةه]/, '1h'],
  [/(?:^|و\s*)دقيق[ةه]/, '1m'],
  [/ساعات|ساع[ةه]|س/g, 'h'],
  [/دقا[ئي]ق|دقيق[ةه]|د/g, 'm'],
  [/and|و|,/g, ' '],
  [/\s+/g, ' '],
];

/**
 * Parses "7", "7.5", "7:30", "7h30", "450 min" or "٧ ساعات ونصف" into whole minutes. A
 * number with no unit is in hours. Returns null for ambiguous or unrecognized text.
 */
export function parseDurationMinutes(text: string): number | null {
  const normalizedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeNumericText(text).toLowerCase(),
  ).trim();
  if (AMBIGUOUS_PATTERN.test(normalizedText)) {
    return null;
  }
  const minutesMatch = MINUTES_PATTERN.exec(normalizedText);
  if (minutesMatch) {
    return Number(minutesMatch[1]);
  }
  const match =
    CLOCK_PATTERN.exec(normalizedText) ?? HOURS_PATTERN.exec(normalizedText);
  return match && Math.round(Number(match[1]) * 60) + Number(match[2] ?? 0);
}
