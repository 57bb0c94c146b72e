import {addDays, listDates, type LocalDate} from '../calendar/localDate';
import {getLocalDate} from '../calendar/timeZone';
import {calculateDaySchedule} from './daySchedule';
import {PRAYERS, type Prayer} from './prayer';
import type {CalculationSettings} from './settings';

export interface PrayerOccurrence {
  prayer: Prayer;
  /** The date of the schedule that holds the prayer, even when it starts after midnight. */
  date: LocalDate;
  startsAt: Date;
}

/** In chronological order. */
export function listPrayerOccurrences(
  startDate: LocalDate,
  dayCount: number,
  settings: CalculationSettings,
): PrayerOccurrence[] {
  return listDates(startDate, dayCount).flatMap(date => {
    const {times} = calculateDaySchedule(date, settings);
    return PRAYERS.map(prayer => ({prayer, date, startsAt: times[prayer]}));
  });
}

/** The latest prayer that starts at or before `now`. */
export function findCurrentPrayer(
  now: Date,
  settings: CalculationSettings,
): PrayerOccurrence {
  // At high latitudes tomorrow's Fajr can start before midnight.
  const tomorrow = addDays(getLocalDate(now, settings.location.timeZone), 1);
  let schedule = calculateDaySchedule(tomorrow, settings);
  while (schedule.times.fajr > now) {
    schedule = calculateDaySchedule(addDays(schedule.date, -1), settings);
  }
  const {date, times} = schedule;
  const prayer = PRAYERS.reduce((latest, candidate) =>
    times[candidate] <= now ? candidate : latest,
  );
  return {prayer, date, startsAt: times[prayer]};
}

function findSuccessor(
  date: LocalDate,
  prayer: Prayer,
  settings: CalculationSettings,
): PrayerOccurrence {
  const nextPrayer = PRAYERS[PRAYERS.indexOf(prayer) + 1] ?? 'fajr';
  const nextDate = prayer === 'isha' ? addDays(date, 1) : date;
  return {
    prayer: nextPrayer,
    date: nextDate,
    startsAt: calculateDaySchedule(nextDate, settings).times[nextPrayer],
  };
}

/** The earliest prayer that starts after `now`. */
export function findNextPrayer(
  now: Date,
  settings: CalculationSettings,
): PrayerOccurrence {
  const {date, prayer} = findCurrentPrayer(now, settings);
  return findSuccessor(date, prayer, settings);
}

/** The start of the following prayer: the next date's Fajr for Isha. */
export function getPrayerEnd(
  date: LocalDate,
  prayer: Prayer,
  settings: CalculationSettings,
): Date {
  return findSuccessor(date, prayer, settings).startsAt;
}
