import {
  CalendarDate,
  GregorianCalendar,
  IslamicCivilCalendar,
  IslamicUmalquraCalendar,
  toCalendar,
  type Calendar,
} from '@internationalized/date';
import {createLocalDate, splitLocalDate, type LocalDate} from './localDate';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijjah). */
  month: number;
  day: number;
}

export const RAMADAN_MONTH = 9;

const GREGORIAN_CALENDAR = new GregorianCalendar();
const TABULAR_CALENDAR = new IslamicCivilCalendar();
const UMM_AL_QURA_CALENDAR = new IslamicUmalquraCalendar();

function convertToCalendar(date: LocalDate, calendar: Calendar): HijriDate {
  const parts = splitLocalDate(date);
  const {year, month, day} = toCalendar(
    new CalendarDate(parts.year, parts.month, parts.day),
    calendar,
  );
  return {year, month, day};
}

/** Ignores the user's Ramadan adjustments. Screens use `getHijriDate`, which applies them. */
export function convertToTabularHijri(date: LocalDate): HijriDate {
  return convertToCalendar(date, TABULAR_CALENDAR);
}

export function convertToUmmAlQura(date: LocalDate): HijriDate {
  return convertToCalendar(date, UMM_AL_QURA_CALENDAR);
}

export function convertFromTabularHijri({
  year,
  month,
  day,
}: HijriDate): LocalDate {
  return createLocalDate(
    toCalendar(
      new CalendarDate(TABULAR_CALENDAR, year, month, day),
      GREGORIAN_CALENDAR,
    ),
  );
}
