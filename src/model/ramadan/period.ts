import {
  convertFromTabularHijri,
  convertToTabularHijri,
  RAMADAN_MONTH,
  type HijriDate,
} from '../calendar/hijri';
import {
  addDays,
  countDaysBetween,
  listDates,
  type LocalDate,
} from '../calendar/localDate';
import {clamp} from '../schedule/numeric';

export interface RamadanPeriod {
  hijriYear: number;
  /** 1 Ramadan in the tabular calendar. */
  estimatedStart: LocalDate;
  adjustedStart: LocalDate | null;
  length: 29 | 30;
}

export const MAX_RAMADAN_SHIFT_DAYS = 2;
export const RAMADAN_LENGTHS = [29, 30] as const;
const NEAR_RAMADAN_DAYS = 30;
const TABULAR_RAMADAN_LENGTH = 30;
const MONTHS_PER_YEAR = 12;

export function estimateRamadan(hijriYear: number): RamadanPeriod {
  return {
    hijriYear,
    estimatedStart: convertFromTabularHijri({
      year: hijriYear,
      month: RAMADAN_MONTH,
      day: 1,
    }),
    adjustedStart: null,
    length: TABULAR_RAMADAN_LENGTH,
  };
}

/** The period whose start is `shiftDays` after the estimate. A shift of 0 confirms the estimate. */
export function adjustRamadan(
  hijriYear: number,
  shiftDays: number,
  length: RamadanPeriod['length'],
): RamadanPeriod {
  if (
    !Number.isInteger(shiftDays) ||
    Math.abs(shiftDays) > MAX_RAMADAN_SHIFT_DAYS
  ) {
    throw new RangeError(
      `shiftDays must be an integer within ±${MAX_RAMADAN_SHIFT_DAYS}, got ${shiftDays}`,
    );
  }
  const estimate = estimateRamadan(hijriYear);
  return {
    ...estimate,
    adjustedStart: addDays(estimate.estimatedStart, shiftDays),
    length,
  };
}

/** The user's period for `hijriYear` if there is one, else the estimate. */
export function resolveRamadan(
  hijriYear: number,
  adjustedRamadans: readonly RamadanPeriod[],
): RamadanPeriod {
  return (
    adjustedRamadans.find(period => period.hijriYear === hijriYear) ??
    estimateRamadan(hijriYear)
  );
}

export function isRamadanAdjusted(period: RamadanPeriod): boolean {
  return (
    period.adjustedStart !== null || period.length !== TABULAR_RAMADAN_LENGTH
  );
}

export function getRamadanStart(period: RamadanPeriod): LocalDate {
  return period.adjustedStart ?? period.estimatedStart;
}

/** The last day of fasting. */
export function getRamadanEnd(period: RamadanPeriod): LocalDate {
  return addDays(getRamadanStart(period), period.length - 1);
}

export function listRamadanDates(period: RamadanPeriod): LocalDate[] {
  return listDates(getRamadanStart(period), period.length);
}

/** Days from the estimated start to the start in use. */
export function getRamadanShiftDays(period: RamadanPeriod): number {
  return countDaysBetween(period.estimatedStart, getRamadanStart(period));
}

/** A confirmed period is one that the user saved with the dates of the estimate. */
export function getRamadanStatus(
  period: RamadanPeriod,
): 'estimated' | 'confirmed' | 'adjusted' {
  if (!isRamadanAdjusted(period)) {
    return 'estimated';
  }
  return getRamadanShiftDays(period) === 0 &&
    period.length === TABULAR_RAMADAN_LENGTH
    ? 'confirmed'
    : 'adjusted';
}

/** Zero on the first day of `period`, and negative after it. */
export function countDaysUntilRamadan(
  today: LocalDate,
  period: RamadanPeriod,
): number {
  return countDaysBetween(today, getRamadanStart(period));
}

/** True during `period` and in the month before it. */
export function isRamadanNear(
  today: LocalDate,
  period: RamadanPeriod,
): boolean {
  return (
    countDaysUntilRamadan(today, period) <= NEAR_RAMADAN_DAYS &&
    today <= getRamadanEnd(period)
  );
}

/** 1 to `period.length`, or null outside `period`. */
export function getDayNumberInPeriod(
  date: LocalDate,
  period: RamadanPeriod,
): number | null {
  const dayNumber = countDaysBetween(getRamadanStart(period), date) + 1;
  return dayNumber >= 1 && dayNumber <= period.length ? dayNumber : null;
}

/** The earliest period that ends on or after `today`. */
export function findCurrentOrNextRamadan(
  today: LocalDate,
  adjustedRamadans: readonly RamadanPeriod[],
): RamadanPeriod {
  const {year} = convertToTabularHijri(today);
  const period = resolveRamadan(year, adjustedRamadans);
  return getRamadanEnd(period) >= today
    ? period
    : resolveRamadan(year + 1, adjustedRamadans);
}

/** The latest period that ends before `today`. */
export function findLastCompletedRamadan(
  today: LocalDate,
  adjustedRamadans: readonly RamadanPeriod[],
): RamadanPeriod {
  const {hijriYear} = findCurrentOrNextRamadan(today, adjustedRamadans);
  return resolveRamadan(hijriYear - 1, adjustedRamadans);
}

/** 1 to 30, or null outside Ramadan. */
export function getRamadanDayNumber(
  date: LocalDate,
  adjustedRamadans: readonly RamadanPeriod[],
): number | null {
  return getDayNumberInPeriod(
    date,
    findCurrentOrNextRamadan(date, adjustedRamadans),
  );
}

function getMonthIndex(year: number, month: number): number {
  return year * MONTHS_PER_YEAR + month - 1;
}

function getFirstDayOfMonth(monthIndex: number): HijriDate {
  return {
    year: Math.floor(monthIndex / MONTHS_PER_YEAR),
    month: (monthIndex % MONTHS_PER_YEAR) + 1,
    day: 1,
  };
}

/** Moves `monthStart` as little as gives every month between it and `period` 29 or 30 days. */
function alignMonthStart(
  monthStart: LocalDate,
  monthIndex: number,
  period: RamadanPeriod,
): LocalDate {
  const ramadanIndex = getMonthIndex(period.hijriYear, RAMADAN_MONTH);
  const isAfterRamadan = monthIndex > ramadanIndex;
  const anchor = addDays(
    getRamadanStart(period),
    isAfterRamadan ? period.length : 0,
  );
  const monthCount = monthIndex - ramadanIndex - (isAfterRamadan ? 1 : 0);
  const bounds = [29 * monthCount, 30 * monthCount];
  return addDays(
    anchor,
    clamp(
      countDaysBetween(anchor, monthStart),
      Math.min(...bounds),
      Math.max(...bounds),
    ),
  );
}

/**
 * The tabular Hijri date, aligned with the adjusted Ramadans. The neighbouring months
 * absorb each adjustment, so no date is skipped or repeated.
 */
export function getHijriDate(
  date: LocalDate,
  adjustedRamadans: readonly RamadanPeriod[],
): HijriDate {
  const {year, month} = convertToTabularHijri(date);
  const nearbyPeriods = adjustedRamadans.filter(
    ({hijriYear}) => hijriYear === year || hijriYear === year - 1,
  );
  const getMonthStart = (index: number): LocalDate =>
    nearbyPeriods.reduce(
      (start, period) => alignMonthStart(start, index, period),
      convertFromTabularHijri(getFirstDayOfMonth(index)),
    );

  let monthIndex = getMonthIndex(year, month) + 1;
  while (getMonthStart(monthIndex) > date) {
    monthIndex -= 1;
  }
  return {
    ...getFirstDayOfMonth(monthIndex),
    day: countDaysBetween(getMonthStart(monthIndex), date) + 1,
  };
}
