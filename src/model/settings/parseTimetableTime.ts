import {
  type ClockTime,
  createClockTime,
  isClockTime,
  splitClockTime,
} from '../calendar/clockTime';
import {normalizeNumericText} from '../input/normalize';
import {normalizeSearchText} from '../input/searchText';

/** Captures the text before the time, the hour, the minute and the text after the time. */
const TIME_PATTERN = /^(\D*)(\d{1,2})(?:[\s:.,h-]*(\d{2})(?::00)?)?(\D*)$/i;
const AM_PATTERN = /^(a|a ?m|ص|صباحا)$/;
const PM_PATTERN = /^(p|p ?m|م|مساءا?)$/;

/** The morning or afternoon reading of `hour`, whichever is within 6 hours of `expectedHour`. */
function findNearestHour(hour: number, expectedHour: number): number {
  const morningHour = hour % 12;
  const distance = Math.abs(morningHour - expectedHour);
  return Math.min(distance, 24 - distance) <= 6
    ? morningHour
    : morningHour + 12;
}

/** Null when `period` is unknown or contradicts `hour`. */
function resolveHour(
  hour: number,
  period: string,
  expectedHour: number,
): number | null {
  if (period === '') {
    return hour === 0 || hour > 12 ? hour : findNearestHour(hour, expectedHour);
  }
  if (AM_PATTERN.test(period) && hour <= 12) {
    return hour % 12;
  }
  if (PM_PATTERN.test(period) && hour > 0) {
    return hour < 12 ? hour + 12 : hour;
  }
  return null;
}

/**
 * Parses a time copied from a printed timetable, such as "5:12", "512", "5.12" or "5:12 pm".
 * A 12-hour time without AM or PM takes the reading nearer to `expectedTime`.
 * Returns null for text that is not a time.
 */
export function parseTimetableTime(
  text: string,
  expectedTime: ClockTime,
): ClockTime | null {
  const match = TIME_PATTERN.exec(normalizeNumericText(text));
  if (match === null) {
    return null;
  }
  const [, prefix, hourText, minuteText = '0', suffix] = match;
  const hour = resolveHour(
    Number(hourText),
    normalizeSearchText(`${prefix} ${suffix}`),
    splitClockTime(expectedTime).hour,
  );
  if (hour === null) {
    return null;
  }
  const time = createClockTime({hour, minute: Number(minuteText)});
  return isClockTime(time) ? time : null;
}
