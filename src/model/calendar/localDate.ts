import {MS_PER_DAY} from './duration';

/** A Gregorian date as ASCII `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** ISO 8601 weekday numbers: 1 is Monday and 7 is Sunday. */
export const ISO_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];
export const DAYS_PER_WEEK = ISO_WEEKDAYS.length;
const FRIDAY = 5;

export function splitLocalDate(date: LocalDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** An out-of-range `month` or `day` carries over, so day 0 is the previous month's last day. */
export function createLocalDate({year, month, day}: DateParts): LocalDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function isLocalDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    createLocalDate(splitLocalDate(text)) === text
  );
}

function getUtcMidnightMs(date: LocalDate): number {
  const {year, month, day} = splitLocalDate(date);
  return Date.UTC(year, month - 1, day);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const parts = splitLocalDate(date);
  return createLocalDate({...parts, day: parts.day + dayCount});
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (getUtcMidnightMs(end) - getUtcMidnightMs(start)) / MS_PER_DAY;
}

export function listDates(start: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({length: dayCount}, (_, index) => addDays(start, index));
}

export function getIsoWeekday(date: LocalDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay() || 7;
}

export function isFriday(date: LocalDate): boolean {
  return getIsoWeekday(date) === FRIDAY;
}
