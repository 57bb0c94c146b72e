import type {TFunction} from 'i18next';
import countryNames from '../assets/data/countries.json';
import {type ClockTime, splitClockTime} from '../model/calendar/clockTime';
import {
  type DateParts,
  getIsoWeekday,
  isFriday,
  type LocalDate,
  splitLocalDate,
} from '../model/calendar/localDate';
import {getClockTime} from '../model/calendar/timeZone';
import type {LocationNames} from '../model/location/namedLocation';
import type {Prayer} from '../model/schedule';
import type {Language} from '../model/settings/settings';
import {calendar as arabicCalendar} from './ar/calendar';
import {localizeDigits} from './digits';
import {calendar as englishCalendar} from './en/calendar';
import {i18n} from './i18n';

type DateStyle = keyof typeof englishCalendar.dateStyles;

const CALENDAR_NAMES = {en: englishCalendar, ar: arabicCalendar};
/** English, then Arabic, by ISO 3166-1 alpha-2 code. */
const COUNTRY_NAMES: Record<string, string[] | undefined> = countryNames;

/** Turns values into text in one language. It avoids Intl, which is partial on Hermes. */
export class Formatter {
  readonly t: TFunction;

  constructor(
    readonly language: Language,
    readonly uses24HourClock: boolean,
  ) {
    this.t = i18n.getFixedT(language);
  }

  /** Groups thousands. Interpolate a year into a translation instead. */
  formatNumber(value: number, fractionDigits = 0): string {
    const text = value
      .toFixed(fractionDigits)
      .replace(/\d+/, integer => integer.replace(/\B(?=(\d{3})+$)/g, ','));
    return localizeDigits(text, this.language);
  }

  /** Without AM or PM, for tables and captions. */
  formatShortClockTime(time: ClockTime): string {
    const hourOfHalfDay = splitClockTime(time).hour % 12 || 12;
    const text = this.uses24HourClock ? time : hourOfHalfDay + time.slice(2);
    return localizeDigits(text, this.language);
  }

  formatClockTime(time: ClockTime): string {
    const shortTime = this.formatShortClockTime(time);
    if (this.uses24HourClock) {
      return shortTime;
    }
    const period = splitClockTime(time).hour < 12 ? 'am' : 'pm';
    return this.t(`calendar.${period}`, {time: shortTime});
  }

  formatTime(instant: Date, timeZone: string): string {
    return this.formatClockTime(getClockTime(instant, timeZone));
  }

  formatShortTime(instant: Date, timeZone: string): string {
    return this.formatShortClockTime(getClockTime(instant, timeZone));
  }

  formatDate(date: LocalDate, style: DateStyle = 'short'): string {
    const {year, month, day} = splitLocalDate(date);
    const names = CALENDAR_NAMES[this.language];
    return this.t(`calendar.dateStyles.${style}`, {
      year,
      day,
      month: names.months[month - 1],
      shortMonth: names.shortMonths[month - 1],
      weekday: this.formatWeekday(getIsoWeekday(date)),
    });
  }

  formatHijriMonth(month: number): string {
    return CALENDAR_NAMES[this.language].hijriMonths[month - 1] ?? '';
  }

  formatHijriDate({year, month, day}: DateParts): string {
    return this.t('calendar.hijriDate', {
      year,
      day,
      month: this.formatHijriMonth(month),
    });
  }

  formatWeekday(isoWeekday: number): string {
    return CALENDAR_NAMES[this.language].weekdays[isoWeekday - 1] ?? '';
  }

  formatShortWeekday(isoWeekday: number): string {
    return CALENDAR_NAMES[this.language].shortWeekdays[isoWeekday - 1] ?? '';
  }

  /** Never converts to hours. The Arabic dual is in the oblique case, as after a preposition. */
  formatMinutes(minutes: number): string {
    return this.t('calendar.minutes', {count: minutes});
  }

  formatDuration(totalMinutes: number): string {
    const minutes = this.formatMinutes(totalMinutes % 60);
    if (totalMinutes < 60) {
      return minutes;
    }
    const hours = this.t('calendar.hours', {
      count: Math.floor(totalMinutes / 60),
    });
    return totalMinutes % 60 === 0
      ? hours
      : this.t('calendar.hoursAndMinutes', {hours, minutes});
  }

  /** As `H:mm:ss`. */
  formatCountdown(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const paddedParts = [
      Math.floor(totalSeconds / 60) % 60,
      totalSeconds % 60,
    ].map(part => String(part).padStart(2, '0'));
    return localizeDigits([hours, ...paddedParts].join(':'), this.language);
  }

  formatDistance(kilometers: number): string {
    const distance = this.formatNumber(kilometers, kilometers < 10 ? 1 : 0);
    return this.t('calendar.kilometers', {distance});
  }

  /** With `date`, Friday's Dhuhr is named Jumu'ah. */
  formatPrayerName(prayer: Prayer, date?: LocalDate): string {
    const isJumuah = prayer === 'dhuhr' && date !== undefined && isFriday(date);
    return this.t(`common.prayers.${isJumuah ? 'jumuah' : prayer}`);
  }

  formatLocationName({name, arabicName}: LocationNames): string {
    return this.language === 'ar' ? (arabicName ?? name) : name;
  }

  formatCountryName(countryCode: string): string {
    return (
      COUNTRY_NAMES[countryCode]?.[this.language === 'ar' ? 1 : 0] ??
      countryCode
    );
  }

  /** Joins the non-empty items with commas. */
  formatList(items: readonly (string | false | null | undefined)[]): string {
    return items.filter(Boolean).join(this.t('common.listSeparator'));
  }
}
