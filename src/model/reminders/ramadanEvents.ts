import {addMinutes} from '../calendar/duration';
import {getIsoWeekday, type LocalDate} from '../calendar/localDate';
import {createInstant} from '../calendar/timeZone';
import {isPremium} from '../entitlement/entitlement';
import {FAST_REMINDER_PRAYERS} from '../ramadan/fastReminder';
import {
  findCurrentOrNextRamadan,
  getRamadanStart,
  listRamadanDates,
} from '../ramadan/period';
import {calculateDaySchedule} from '../schedule';
import type {ReminderInputs} from './checkIn';
import type {ReminderEvent} from './reminderEvent';

function listFastEvents(
  date: LocalDate,
  {configuration, calculation}: ReminderInputs,
): ReminderEvent[] {
  const reminders = configuration.fastReminders.filter(({enabled}) => enabled);
  if (reminders.length === 0) {
    return [];
  }
  const {times} = calculateDaySchedule(date, calculation);
  return reminders.map(({kind, offsetMin}) => ({
    kind,
    firesAt: addMinutes(times[FAST_REMINDER_PRAYERS[kind]], -offsetMin),
    remainingMinutes: offsetMin,
  }));
}

function listReadingEvents(
  date: LocalDate,
  hijriYear: number,
  {now, configuration, calculation}: ReminderInputs,
): ReminderEvent[] {
  if (!isPremium(configuration.entitlement, now)) {
    return [];
  }
  return configuration.readingBlocks
    .filter(
      block =>
        block.hijriYear === hijriYear &&
        block.days.includes(getIsoWeekday(date)),
    )
    .map(block => ({
      kind: 'reading',
      firesAt: createInstant(date, block.time, calculation.location.timeZone),
      durationMinutes: block.durationMin,
    }));
}

/** The suhoor, iftar and reading events of `date`. Empty outside the adjusted Ramadan. */
export function listRamadanEvents(
  date: LocalDate,
  inputs: ReminderInputs,
): ReminderEvent[] {
  const {adjustedRamadans} = inputs.configuration;
  const period = findCurrentOrNextRamadan(date, adjustedRamadans);
  if (date < getRamadanStart(period)) {
    return [];
  }
  return [
    ...listFastEvents(date, inputs),
    ...listReadingEvents(date, period.hijriYear, inputs),
  ];
}

/** The first date of the current or next Ramadan that has an event after `instant`. */
export function findRamadanEventDate(
  instant: Date,
  inputs: ReminderInputs,
): LocalDate | undefined {
  const {today, configuration} = inputs;
  const period = findCurrentOrNextRamadan(
    today,
    configuration.adjustedRamadans,
  );
  return listRamadanDates(period).find(
    date =>
      date >= today &&
      listRamadanEvents(date, inputs).some(({firesAt}) => firesAt > instant),
  );
}
