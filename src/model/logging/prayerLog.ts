import {addDays, type LocalDate} from '../calendar/localDate';
import {getLocalDate} from '../calendar/timeZone';
import {
  calculateDaySchedule,
  type CalculationSettings,
  getPrayerEnd,
  type Prayer,
} from '../schedule';

export const TIMINGS = ['onTime', 'late'] as const;
export const MAX_NOTE_LENGTH = 200;
const LOGGABLE_PAST_DAYS = 7;

export type Timing = (typeof TIMINGS)[number];

/** Identifies one prayer of one date. */
export interface PrayerKey {
  date: LocalDate;
  prayer: Prayer;
}

export interface LogDetails {
  timing: Timing;
  note: string | null;
}

export interface PrayerLog extends PrayerKey, LogDetails {
  id: string;
  status: 'prayed';
  /** ISO 8601 instant. */
  loggedAt: string;
}

export function isSamePrayer(first: PrayerKey, second: PrayerKey): boolean {
  return first.date === second.date && first.prayer === second.prayer;
}

export function findLog(
  logs: readonly PrayerLog[],
  key: PrayerKey,
): PrayerLog | undefined {
  return logs.find(log => isSamePrayer(log, key));
}

export function getEarliestLoggableDate(today: LocalDate): LocalDate {
  return addDays(today, -LOGGABLE_PAST_DAYS);
}

export function isLoggable(
  {date, prayer}: PrayerKey,
  now: Date,
  settings: CalculationSettings,
): boolean {
  const today = getLocalDate(now, settings.location.timeZone);
  return (
    date >= getEarliestLoggableDate(today) &&
    calculateDaySchedule(date, settings).times[prayer] <= now
  );
}

/** A log is on time when it is made before the next prayer starts. */
export function getDefaultTiming(
  {date, prayer}: PrayerKey,
  now: Date,
  settings: CalculationSettings,
): Timing {
  return now < getPrayerEnd(date, prayer, settings) ? 'onTime' : 'late';
}

/** Counts code points, as SQLite's `length` does. */
export function getNoteLength(note: string): number {
  return [...note].length;
}
