import type {ClockTime} from '../calendar/clockTime';
import {addMinutes, countMinutesBetween} from '../calendar/duration';
import {addDays, isFriday, type LocalDate} from '../calendar/localDate';
import {createInstant} from '../calendar/timeZone';
import {calculateDaySchedule} from './daySchedule';
import {MINUTES_PER_DAY} from './epochDay';
import {getPrayerEnd} from './occurrences';
import type {Prayer} from './prayer';
import type {CalculationSettings} from './settings';

export const MAX_IQAMA_OFFSET_MINUTES = 60;

/** A prayer without a row has no iqama. On Fridays the `jumuah` row replaces the `dhuhr` row. */
export interface IqamaOffset {
  prayer: Prayer | 'jumuah';
  /** Applies when `fixedTime` is null or outside the prayer's time. */
  minutesAfter: number;
  fixedTime: ClockTime | null;
}

/** `afterEnd` is at or after sunrise for Fajr, and the next prayer's start otherwise. */
export type IqamaFallbackReason = 'beforeAdhan' | 'afterEnd';

export interface Iqama {
  startsAt: Date;
  isJumuah: boolean;
  /** Why `minutesAfter` replaced the fixed time on this date, or null when it did not. */
  fallbackReason: IqamaFallbackReason | null;
}

/** The occurrence of `time` within 12 hours of `adhan`, so 00:15 follows an Isha at 23:40. */
function findNearestInstant(
  time: ClockTime,
  adhan: Date,
  date: LocalDate,
  timeZone: string,
): Date {
  const instant = createInstant(date, time, timeZone);
  const dayCount = Math.round(
    countMinutesBetween(instant, adhan) / MINUTES_PER_DAY,
  );
  return dayCount === 0
    ? instant
    : createInstant(addDays(date, dayCount), time, timeZone);
}

/** Always at or after the adhan and before the prayer's time ends. Null when the prayer has no iqama. */
export function calculateIqama(
  date: LocalDate,
  prayer: Prayer,
  offsets: readonly IqamaOffset[],
  settings: CalculationSettings,
): Iqama | null {
  const isJumuah =
    prayer === 'dhuhr' &&
    isFriday(date) &&
    offsets.some(row => row.prayer === 'jumuah');
  const offset = offsets.find(
    row => row.prayer === (isJumuah ? 'jumuah' : prayer),
  );
  if (offset === undefined) {
    return null;
  }

  const {times} = calculateDaySchedule(date, settings);
  const adhan = times[prayer];
  const end =
    prayer === 'fajr' ? times.sunrise : getPrayerEnd(date, prayer, settings);
  const offsetInstant = addMinutes(
    adhan,
    Math.min(offset.minutesAfter, countMinutesBetween(adhan, end) - 1),
  );
  if (offset.fixedTime === null) {
    return {startsAt: offsetInstant, isJumuah, fallbackReason: null};
  }

  const fixedInstant = findNearestInstant(
    offset.fixedTime,
    adhan,
    date,
    settings.location.timeZone,
  );
  if (fixedInstant >= adhan && fixedInstant < end) {
    return {startsAt: fixedInstant, isJumuah, fallbackReason: null};
  }
  return {
    startsAt: offsetInstant,
    isJumuah,
    fallbackReason: fixedInstant < adhan ? 'beforeAdhan' : 'afterEnd',
  };
}
