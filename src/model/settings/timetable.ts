import type {HijriDate} from '../calendar/hijri';
import {
  countDaysBetween,
  createLocalDate,
  listDates,
  type LocalDate,
  splitLocalDate,
} from '../calendar/localDate';
import {getHijriDate} from '../ramadan/period';
import {
  calculateDaySchedule,
  type CalculationSettings,
  type DaySchedule,
  PRAYERS,
} from '../schedule';

export interface TimetableDay extends DaySchedule {
  hijriDate: HijriDate;
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const {year, month} = splitLocalDate(date);
  return createLocalDate({year, month: month + monthOffset, day: 1});
}

export function listTimetableDays(
  monthStart: LocalDate,
  settings: CalculationSettings,
): TimetableDay[] {
  const dayCount = countDaysBetween(monthStart, getMonthStart(monthStart, 1));
  return listDates(monthStart, dayCount).map(date => ({
    ...calculateDaySchedule(date, settings),
    hijriDate: getHijriDate(date, settings.adjustedRamadans ?? []),
  }));
}

function countEstimates({estimates}: DaySchedule): number {
  return PRAYERS.filter(prayer => estimates[prayer] !== null).length;
}

/** The first day with the most estimated prayers. Undefined when no day has one. */
export function findMostEstimatedDay(
  days: readonly TimetableDay[],
): TimetableDay | undefined {
  const maxCount = Math.max(1, ...days.map(countEstimates));
  return days.find(day => countEstimates(day) === maxCount);
}
