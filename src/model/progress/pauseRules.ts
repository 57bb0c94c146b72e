import {addDays, countDaysBetween, type LocalDate} from '../calendar/localDate';
import type {PrayerKey} from '../logging/prayerLog';
import {PRAYERS} from '../schedule';
import {isDatePaused, type TrackingPause} from './trackingPause';

export type PauseDates = Omit<TrackingPause, 'id'>;

/** The pause that covers `today`, or else the next one. `pauses` are in date order. */
export function findCurrentOrNextPause(
  pauses: readonly TrackingPause[],
  today: LocalDate,
): TrackingPause | undefined {
  return pauses.find(({endDate}) => endDate === null || endDate >= today);
}

/**
 * The first incomplete date from `trackingDate` on, so that starting a pause never lowers
 * the streak. Between midnight and Fajr, `trackingDate` is yesterday.
 */
export function getPauseStartDate(
  trackingDate: LocalDate,
  logs: readonly PrayerKey[],
): LocalDate {
  const logCount = logs.filter(({date}) => date === trackingDate).length;
  return logCount < PRAYERS.length ? trackingDate : addDays(trackingDate, 1);
}

/** An open pause is counted up to and including `today`. */
export function countPausedDays(
  {startDate, endDate}: PauseDates,
  today: LocalDate,
): number {
  return countDaysBetween(startDate, endDate ?? today) + 1;
}

/** `date` is either end of the pause that starts on `startDate`. */
export function findPauseDateError(
  date: LocalDate,
  startDate: LocalDate,
  today: LocalDate,
): 'inFuture' | 'beforeStart' | null {
  if (date > today) {
    return 'inFuture';
  }
  return date < startDate ? 'beforeStart' : null;
}

function getLaterEndDate(
  first: LocalDate | null,
  second: LocalDate | null,
): LocalDate | null {
  if (first === null || second === null) {
    return null;
  }
  return first > second ? first : second;
}

/** Sorts `pauses` and joins those that overlap or touch. A joined pause keeps the earliest one's id. */
export function mergePauses(pauses: readonly TrackingPause[]): TrackingPause[] {
  const sortedPauses = [...pauses].sort((first, second) =>
    countDaysBetween(second.startDate, first.startDate),
  );
  const mergedPauses: TrackingPause[] = [];
  for (const pause of sortedPauses) {
    const previous = mergedPauses[mergedPauses.length - 1];
    if (
      previous &&
      (previous.endDate === null ||
        pause.startDate <= addDays(previous.endDate, 1))
    ) {
      previous.endDate = getLaterEndDate(previous.endDate, pause.endDate);
    } else {
      mergedPauses.push({...pause});
    }
  }
  return mergedPauses;
}

/** Adds `pause`, or replaces the pause that has its id. */
export function upsertPause(
  pauses: readonly TrackingPause[],
  pause: TrackingPause,
): TrackingPause[] {
  return mergePauses([...pauses.filter(({id}) => id !== pause.id), pause]);
}

/** Leaves `resumeDate` and every later date unpaused. */
export function truncatePauses(
  pauses: readonly TrackingPause[],
  resumeDate: LocalDate,
): TrackingPause[] {
  return pauses
    .filter(({startDate}) => startDate < resumeDate)
    .map(pause =>
      isDatePaused(resumeDate, [pause])
        ? {...pause, endDate: addDays(resumeDate, -1)}
        : pause,
    );
}
