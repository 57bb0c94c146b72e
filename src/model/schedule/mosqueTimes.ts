import {isClockTime, type ClockTime} from '../calendar/clockTime';
import {countMinutesBetween} from '../calendar/duration';
import {addDays} from '../calendar/localDate';
import {createInstant} from '../calendar/timeZone';
import type {DaySchedule} from './daySchedule';
import {mapPrayers, PRAYERS, type Prayer} from './prayer';

/**
 * - `invalidTime`: not a 24-hour `HH:mm` time.
 * - `outOfOrder`: not later than the preceding prayer.
 * - `implausible`: no plausible setting gives the time, as with an iqama time.
 */
type MosqueTimesErrorReason = 'invalidTime' | 'outOfOrder' | 'implausible';

export class MosqueTimesError extends Error {
  readonly reason: MosqueTimesErrorReason;
  readonly prayers: readonly Prayer[];

  constructor(reason: MosqueTimesErrorReason, prayers: readonly Prayer[]) {
    super(`mosqueTimes rejected as ${reason} for: ${prayers.join(', ')}`);
    this.name = 'MosqueTimesError';
    this.reason = reason;
    this.prayers = prayers;
  }
}

/** A time moves to an adjacent date only when that puts it this close to the calculated time. */
const MIDNIGHT_WRAP_MINUTES = 240;

function rejectPrayers(
  reason: MosqueTimesErrorReason,
  isRejected: (prayer: Prayer, index: number) => boolean,
): void {
  const prayers = PRAYERS.filter(isRejected);
  if (prayers.length > 0) {
    throw new MosqueTimesError(reason, prayers);
  }
}

/** Converts a timetable row to instants. `reference` decides which times lie across midnight. */
export function resolveMosqueTimes(
  mosqueTimes: Record<Prayer, ClockTime>,
  reference: DaySchedule,
  timeZone: string,
): Record<Prayer, Date> {
  rejectPrayers('invalidTime', prayer => !isClockTime(mosqueTimes[prayer]));

  const instants = mapPrayers(prayer => {
    const adjacentDate = addDays(reference.date, prayer === 'fajr' ? -1 : 1);
    const wrapped = createInstant(adjacentDate, mosqueTimes[prayer], timeZone);
    return Math.abs(countMinutesBetween(reference.times[prayer], wrapped)) <=
      MIDNIGHT_WRAP_MINUTES
      ? wrapped
      : createInstant(reference.date, mosqueTimes[prayer], timeZone);
  });
  rejectPrayers('outOfOrder', (prayer, index) => {
    const previous = PRAYERS[index - 1];
    return previous !== undefined && instants[prayer] <= instants[previous];
  });
  return instants;
}
