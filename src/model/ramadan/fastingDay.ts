import {addMinutes} from '../calendar/duration';
import {addDays, type LocalDate} from '../calendar/localDate';
import {getLocalDate} from '../calendar/timeZone';
import {
  calculateDaySchedule,
  type CalculationSettings,
  type DaySchedule,
} from '../schedule';
import {FAST_REMINDER_PRAYERS, type FastReminderSetting} from './fastReminder';
import {
  getDayNumberInPeriod,
  listRamadanDates,
  type RamadanPeriod,
} from './period';

export interface FastingDay extends DaySchedule {
  dayNumber: number;
}

/** A day stays current for this long after Maghrib, while people break their fast. */
const IFTAR_GRACE_MINUTES = 30;

/** The days of `period` from `today` on. */
export function listRemainingFastingDays(
  today: LocalDate,
  period: RamadanPeriod,
  settings: CalculationSettings,
): FastingDay[] {
  return listRamadanDates(period).flatMap((date, index) =>
    date < today
      ? []
      : {...calculateDaySchedule(date, settings), dayNumber: index + 1},
  );
}

/** The fast in progress, or after iftar the next day's. Null when that day is outside `period`. */
export function findFastingDay(
  now: Date,
  period: RamadanPeriod,
  settings: CalculationSettings,
): FastingDay | null {
  // At high latitudes yesterday's Maghrib can fall after midnight.
  const yesterday = addDays(getLocalDate(now, settings.location.timeZone), -1);
  let schedule = calculateDaySchedule(yesterday, settings);
  while (addMinutes(schedule.times.maghrib, IFTAR_GRACE_MINUTES) <= now) {
    schedule = calculateDaySchedule(addDays(schedule.date, 1), settings);
  }
  const dayNumber = getDayNumberInPeriod(schedule.date, period);
  return dayNumber === null ? null : {...schedule, dayNumber};
}

/** Day 30 of `period`, from the Maghrib before it until its own. Null at any other time. */
export function findPossibleEidDate(
  now: Date,
  period: RamadanPeriod,
  settings: CalculationSettings,
): LocalDate | null {
  const thirtiethDate = listRamadanDates(period)[29];
  if (thirtiethDate === undefined) {
    return null;
  }
  const getMaghrib = (date: LocalDate): Date =>
    calculateDaySchedule(date, settings).times.maghrib;
  return getMaghrib(addDays(thirtiethDate, -1)) <= now &&
    now < getMaghrib(thirtiethDate)
    ? thirtiethDate
    : null;
}

/** The first reminder of `period` after `now`, or null when the last one has passed. */
export function findNextFastReminderTime(
  {kind, offsetMin}: FastReminderSetting,
  now: Date,
  period: RamadanPeriod,
  settings: CalculationSettings,
): Date | null {
  for (const date of listRamadanDates(period)) {
    const {times} = calculateDaySchedule(date, settings);
    const time = addMinutes(times[FAST_REMINDER_PRAYERS[kind]], -offsetMin);
    if (time > now) {
      return time;
    }
  }
  return null;
}
