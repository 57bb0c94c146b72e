import {MS_PER_DAY, MS_PER_MINUTE} from '../calendar/duration';
import {addDays, countDaysBetween, type LocalDate} from '../calendar/localDate';

/** Days since 1970-01-01T00:00Z. */
export type EpochDay = number;

/** Minutes since 00:00 UTC of an `EpochDay`. May be negative or exceed one day. */
export type DayMinutes = number;

export const MINUTES_PER_DAY = MS_PER_DAY / MS_PER_MINUTE;
const EPOCH_DATE = '1970-01-01';

export function convertDateToEpochDay(date: LocalDate): EpochDay {
  return countDaysBetween(EPOCH_DATE, date);
}

export function convertEpochDayToDate(epochDay: EpochDay): LocalDate {
  return addDays(EPOCH_DATE, epochDay);
}

export function convertInstantToMinutes(
  epochDay: EpochDay,
  instant: Date,
): DayMinutes {
  return (instant.getTime() - epochDay * MS_PER_DAY) / MS_PER_MINUTE;
}

export function convertMinutesToInstant(
  epochDay: EpochDay,
  minutes: DayMinutes,
): Date {
  return new Date(epochDay * MS_PER_DAY + minutes * MS_PER_MINUTE);
}
