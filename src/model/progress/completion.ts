import type {LocalDate} from '../calendar/localDate';
import type {PrayerKey, Timing} from '../logging/prayerLog';
import {mapPrayers, type Prayer, PRAYERS} from '../schedule';
import {isDatePaused, type TrackingPause} from './trackingPause';

/**
 * `upcoming` is an unlogged prayer whose time has not ended, and `untracked` one on a
 * date before the first log. Only `notLogged` lowers a completion rate.
 */
export type Mark = Timing | 'notLogged' | 'upcoming' | 'paused' | 'untracked';

export interface MarkedDay {
  date: LocalDate;
  marks: Record<Prayer, Mark>;
}

export interface TimedLog extends PrayerKey {
  timing: Timing;
}

export interface MarkCounts {
  onTimeCount: number;
  loggedCount: number;
  /** Logged prayers, plus unlogged ones whose time has ended. */
  dueCount: number;
}

interface MarkInputs {
  logs: readonly TimedLog[];
  firstLogDate: LocalDate;
  pauses: readonly TrackingPause[];
  currentPrayer: PrayerKey;
}

function hasPrayerEnded(key: PrayerKey, currentPrayer: PrayerKey): boolean {
  return key.date === currentPrayer.date
    ? PRAYERS.indexOf(key.prayer) < PRAYERS.indexOf(currentPrayer.prayer)
    : key.date < currentPrayer.date;
}

export function markDay(
  date: LocalDate,
  {logs, firstLogDate, pauses, currentPrayer}: MarkInputs,
): MarkedDay {
  if (isDatePaused(date, pauses)) {
    return {date, marks: mapPrayers(() => 'paused')};
  }
  if (date < firstLogDate) {
    return {date, marks: mapPrayers(() => 'untracked')};
  }
  const dayLogs = logs.filter(log => log.date === date);
  const marks = mapPrayers<Mark>(
    prayer =>
      dayLogs.find(log => log.prayer === prayer)?.timing ??
      (hasPrayerEnded({date, prayer}, currentPrayer)
        ? 'notLogged'
        : 'upcoming'),
  );
  return {date, marks};
}

export function isLoggedMark(mark: Mark): boolean {
  return mark === 'onTime' || mark === 'late';
}

export function hasMark({marks}: MarkedDay, mark: Mark): boolean {
  return PRAYERS.some(prayer => marks[prayer] === mark);
}

export function listUnloggedPrayers({marks}: MarkedDay): Prayer[] {
  return PRAYERS.filter(prayer => !isLoggedMark(marks[prayer]));
}

export function countMarks(
  days: readonly MarkedDay[],
  prayers: readonly Prayer[] = PRAYERS,
): MarkCounts {
  const marks = days.flatMap(day => prayers.map(prayer => day.marks[prayer]));
  const loggedCount = marks.filter(isLoggedMark).length;
  return {
    onTimeCount: marks.filter(mark => mark === 'onTime').length,
    loggedCount,
    dueCount: loggedCount + marks.filter(mark => mark === 'notLogged').length,
  };
}
