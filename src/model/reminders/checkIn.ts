import {addMinutes, floorToMinute} from '../calendar/duration';
import type {LocalDate} from '../calendar/localDate';
import {
  getEarliestLoggableDate,
  isSamePrayer,
  type PrayerKey,
} from '../logging/prayerLog';
import {isDatePaused} from '../progress/trackingPause';
import {
  calculateDaySchedule,
  type CalculationSettings,
  findCurrentPrayer,
  type PrayerOccurrence,
} from '../schedule';
import type {Configuration} from '../settings/configuration';
import type {CheckIn, CheckInEvent} from './reminderEvent';

export const CHECK_IN_DELAY_MINUTES = 30;
export const SNOOZE_MINUTES = 15;

export interface CheckInSnooze extends PrayerKey {
  /** ISO 8601 instant. */
  remindAt: string;
}

/** Everything that reminders are derived from. */
export interface ReminderInputs {
  now: Date;
  today: LocalDate;
  configuration: Configuration;
  calculation: CalculationSettings;
  /** The logs of the dates that can still be logged. */
  logs: readonly PrayerKey[];
  snoozes: readonly CheckInSnooze[];
}

/** Floored to the minute, like every other reminder time. */
export function getSnoozeEnd(now: Date): Date {
  return addMinutes(floorToMinute(now), SNOOZE_MINUTES);
}

/** Whether `checkIn` still awaits an answer. */
export function isCheckInOpen(
  checkIn: CheckIn,
  {today, configuration, logs, snoozes}: ReminderInputs,
): boolean {
  const answers = checkIn.canSnooze ? [...logs, ...snoozes] : logs;
  return (
    configuration.settings.checkInPrayers.includes(checkIn.prayer) &&
    checkIn.date >= getEarliestLoggableDate(today) &&
    !isDatePaused(checkIn.date, configuration.trackingPauses) &&
    !answers.some(answer => isSamePrayer(answer, checkIn))
  );
}

/** The check-in of each of `occurrences` and the repetition of each snooze, open or not. */
export function listCheckInEvents(
  occurrences: readonly PrayerOccurrence[],
  {calculation, snoozes}: ReminderInputs,
): CheckInEvent[] {
  const events = [
    ...occurrences.map<CheckInEvent>(occurrence => ({
      ...occurrence,
      kind: 'checkIn',
      firesAt: addMinutes(occurrence.startsAt, CHECK_IN_DELAY_MINUTES),
      canSnooze: true,
    })),
    ...snoozes.map<CheckInEvent>(({date, prayer, remindAt}) => ({
      date,
      prayer,
      startsAt: calculateDaySchedule(date, calculation).times[prayer],
      kind: 'checkIn',
      firesAt: new Date(remindAt),
      canSnooze: false,
    })),
  ];
  // After a move west, a snooze can end before its prayer starts and can be logged.
  return events.filter(({startsAt, firesAt}) => startsAt <= firesAt);
}

/** The latest open check-in among that of the last prayer to come due and the snoozes that ended since. */
export function findDueCheckIn(inputs: ReminderInputs): CheckInEvent | null {
  const {now, calculation} = inputs;
  const occurrence = findCurrentPrayer(
    addMinutes(now, -CHECK_IN_DELAY_MINUTES),
    calculation,
  );
  const dueAt = addMinutes(occurrence.startsAt, CHECK_IN_DELAY_MINUTES);
  const [latestEvent = null] = listCheckInEvents([occurrence], inputs)
    .filter(({firesAt}) => firesAt >= dueAt && firesAt <= now)
    .filter(event => isCheckInOpen(event, inputs))
    .sort(
      (first, second) => second.firesAt.getTime() - first.firesAt.getTime(),
    );
  return latestEvent;
}
