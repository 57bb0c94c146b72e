import type {Formatter} from '../../../i18n/formatter';
import {
  type LocalDate,
  splitLocalDate,
} from '../../../model/calendar/localDate';
import {
  getDayNumberInPeriod,
  getRamadanEnd,
  getRamadanStart,
  type RamadanPeriod,
} from '../../../model/ramadan/period';

const RIGHT_TO_LEFT_MARK = '\u200f';

/** The Hijri year, and the Gregorian year in which `period` starts. */
export function formatPeriodYears(
  period: RamadanPeriod,
  formatter: Formatter,
): string {
  return formatter.t('ramadan.picker.years', {
    hijriYear: period.hijriYear,
    year: splitLocalDate(getRamadanStart(period)).year,
  });
}

export function formatPeriodRange(
  period: RamadanPeriod,
  formatter: Formatter,
  endStyle: 'short' | 'withYear' = 'withYear',
): string {
  return formatter.t('ramadan.dateRange', {
    start: formatter.formatDate(getRamadanStart(period)),
    end: formatter.formatDate(getRamadanEnd(period), endStyle),
  });
}

/** A date outside `period` has no day number. */
export function formatPeriodDay(
  date: LocalDate,
  period: RamadanPeriod,
  formatter: Formatter,
): string {
  const day = getDayNumberInPeriod(date, period);
  const dateLabel = formatter.formatDate(date);
  return day === null
    ? dateLabel
    : formatter.t('ramadan.fast.dayAndDate', {day, date: dateLabel});
}

/** Arabic has no abbreviated month names that fit a calendar cell, so it takes day/month. */
export function formatCellDate(date: LocalDate, formatter: Formatter): string {
  if (formatter.language !== 'ar') {
    return formatter.formatDate(date);
  }
  const {day, month} = splitLocalDate(date);
  return `${formatter.formatNumber(day)}${RIGHT_TO_LEFT_MARK}/${formatter.formatNumber(month)}`;
}
