import {addMinutes, MS_PER_MINUTE} from '../calendar/duration';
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
  const minuteStart = new Date(now.getTime() - (now.getTime() % MS_PER_MINUTE));
  return addMinutes(minuteStart, SNOOZE_MINUTES);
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
  return [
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
}

/** The check-in that came due last, if it is open. Answering it never reveals an earlier one. */
export function findDueCheckIn(inputs: ReminderInputs): CheckInEvent | null {
  const {now, calculation} = inputs;
  const occurrence = findCurrentPrayer(
    addMinutes(now, -CHECK_IN_DELAY_MINUTES),
    calculation,
  );
  const latestEvent = listCheckInEvents([occurrence], inputs)
    .filter(event => event.firesAt <= now)
    .reduce((latest, event) =>
      event.firesAt > latest.firesAt ? event : latest,
    );
  return isCheckInOpen(latestEvent, inputs) ? latestEvent : null;
}
