import {addMinutes, MS_PER_DAY} from '../calendar/duration';
import {addDays, listDates, type LocalDate} from '../calendar/localDate';
import {createInstant} from '../calendar/timeZone';
import type {ReminderInputs} from './checkIn';
import {listPrayerEvents} from './prayerEvents';
import {findRamadanEventDate, listRamadanEvents} from './ramadanEvents';
import {REMINDER_KINDS, type ReminderEvent} from './reminderEvent';

const PLAN_DAYS = 7;
const EARLIEST_RENEWAL_TIME = '12:00';

interface PlanLimits {
  /** The most future reminders in a plan, not counting the renewal notice. */
  maxReminderCount: number;
  /** How long after its time the system can still deliver a reminder. */
  maxDelayMinutes: number;
}

export const PLAN_LIMITS = {
  // iOS holds 64 requests. The rest are for the renewal notice, a snooze and ad hoc reminders.
  ios: {maxReminderCount: 60, maxDelayMinutes: 1},
  // AlarmManager throws at 500 alarms, and can deliver an inexact one an hour late.
  android: {maxReminderCount: 400, maxDelayMinutes: 60},
} satisfies Record<string, PlanLimits>;

/** The events of one minute, which share one notification. */
export interface PlannedReminder {
  id: string;
  firesAt: Date;
  /** In the order of `REMINDER_KINDS`, with at most one check-in. */
  events: [ReminderEvent, ...ReminderEvent[]];
}

function compareEvents(first: ReminderEvent, second: ReminderEvent): number {
  return (
    first.firesAt.getTime() - second.firesAt.getTime() ||
    REMINDER_KINDS.indexOf(first.kind) - REMINDER_KINDS.indexOf(second.kind)
  );
}

function mergeEvents(events: readonly ReminderEvent[]): PlannedReminder[] {
  const reminders: PlannedReminder[] = [];
  for (const event of [...events].sort(compareEvents)) {
    const {firesAt} = event;
    const previous = reminders[reminders.length - 1];
    if (previous === undefined || previous.firesAt < firesAt) {
      reminders.push({id: firesAt.toISOString(), firesAt, events: [event]});
    } else if (previous.events.some(({kind}) => kind === 'checkIn')) {
      // `event` is a second check-in, and one "Yes" cannot answer for two prayers.
      reminders.push({id: `${previous.id}+`, firesAt, events: [event]});
    } else {
      previous.events.push(event);
    }
  }
  return reminders;
}

/** Appends the notice a minute after the last of `reminders`, or at `earliestInstant` if later. */
function appendRenewalNotice(
  reminders: readonly PlannedReminder[],
  earliestInstant: Date,
): PlannedReminder[] {
  const firesAt = reminders
    .map(reminder => addMinutes(reminder.firesAt, 1))
    .reduce((latest, next) => (next > latest ? next : latest), earliestInstant);
  return [
    ...reminders,
    {id: 'renewal', firesAt, events: [{kind: 'renewal', firesAt}]},
  ];
}

function getRenewalInstant(unplannedDate: LocalDate, timeZone: string): Date {
  const previousDate = addDays(unplannedDate, -1);
  return createInstant(previousDate, EARLIEST_RENEWAL_TIME, timeZone);
}

/**
 * The reminders of the next 7 days, soonest first. The plan starts with those that are due
 * but may not be delivered yet, and ends with a renewal notice if more reminders follow it.
 */
export function planReminders(
  inputs: ReminderInputs,
  {maxReminderCount, maxDelayMinutes}: PlanLimits,
): PlannedReminder[] {
  const {now, today, calculation} = inputs;
  const start = addMinutes(now, -maxDelayMinutes);
  const end = new Date(now.getTime() + PLAN_DAYS * MS_PER_DAY);
  // Yesterday's Isha and its check-in can fall after midnight.
  const yesterday = addDays(today, -1);
  const dayCount = PLAN_DAYS + 2;
  const prayerEvents = listPrayerEvents(yesterday, dayCount, inputs);
  const ramadanEvents = listDates(yesterday, dayCount).flatMap(date =>
    listRamadanEvents(date, inputs),
  );
  const reminders = mergeEvents([...prayerEvents, ...ramadanEvents]).filter(
    ({firesAt}) => firesAt >= start && firesAt <= end,
  );

  const dueCount = reminders.filter(({firesAt}) => firesAt <= now).length;
  const maxLength = dueCount + maxReminderCount;
  if (reminders.length > maxLength) {
    return appendRenewalNotice(reminders.slice(0, maxLength), now);
  }
  const unplannedDate =
    prayerEvents.length > 0
      ? addDays(today, PLAN_DAYS)
      : findRamadanEventDate(end, inputs);
  if (unplannedDate === undefined) {
    return reminders;
  }
  return appendRenewalNotice(
    reminders,
    getRenewalInstant(unplannedDate, calculation.location.timeZone),
  );
}
