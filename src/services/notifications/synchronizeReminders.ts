import {Formatter} from '../../i18n/formatter';
import {MS_PER_SECOND} from '../../model/calendar/duration';
import {addDays} from '../../model/calendar/localDate';
import {getLocalDate} from '../../model/calendar/timeZone';
import {
  getEarliestLoggableDate,
  isLoggable,
} from '../../model/logging/prayerLog';
import {
  isCheckInOpen,
  type ReminderInputs,
} from '../../model/reminders/checkIn';
import {
  PLAN_LIMITS,
  type PlannedReminder,
  planReminders,
} from '../../model/reminders/plan';
import type {CheckIn} from '../../model/reminders/reminderEvent';
import type {CalculationSettings} from '../../model/schedule';
import type {Configuration} from '../../model/settings/configuration';
import {listSnoozes} from '../db/queries/checkInSnoozes';
import {listPrayerLogs} from '../db/queries/prayerLogs';
import type {Services} from '../Services';
import {isAdHocReminder} from './adHocReminders';
import type {Notifier, PendingReminder} from './Notifier';
import {createReminderContent} from './reminderContent';

/** A reminder closer than this could be in the past when the system receives it. */
const MIN_LEAD_TIME_MS = 2 * MS_PER_SECOND;

function loadReminderInputs(
  {clock, database}: Services,
  configuration: Configuration,
  calculation: CalculationSettings,
): Promise<ReminderInputs> {
  const now = clock.getNow();
  const today = getLocalDate(now, calculation.location.timeZone);
  return database.read(async connection => ({
    now,
    today,
    configuration,
    calculation,
    logs: await listPrayerLogs(
      connection,
      getEarliestLoggableDate(today),
      addDays(today, 1),
    ),
    snoozes: await listSnoozes(connection),
  }));
}

async function cancelUnplannedReminders(
  notifier: Notifier,
  plan: readonly PlannedReminder[],
  pendingReminders: readonly PendingReminder[],
): Promise<void> {
  const plannedIds = new Set(plan.map(({id}) => id));
  const unplannedIds = pendingReminders
    .map(({id}) => id)
    .filter(id => !plannedIds.has(id) && !isAdHocReminder(id));
  if (unplannedIds.length > 0) {
    await notifier.cancel(unplannedIds);
  }
}

async function dismissClosedCheckIns(
  notifier: Notifier,
  inputs: ReminderInputs,
): Promise<void> {
  // After a move west, a displayed check-in can name a prayer that has not started.
  function isAnswerable(checkIn: CheckIn): boolean {
    return (
      isCheckInOpen(checkIn, inputs) &&
      isLoggable(checkIn, inputs.now, inputs.calculation)
    );
  }

  const closedIds = (await notifier.listDisplayed())
    .filter(({checkIn}) => checkIn !== null && !isAnswerable(checkIn))
    .map(({id}) => id);
  if (closedIds.length > 0) {
    await notifier.dismiss(closedIds);
  }
}

async function scheduleChangedReminders(
  {notifier, clock}: Services,
  plan: readonly PlannedReminder[],
  pendingReminders: readonly PendingReminder[],
  {configuration: {language, device}, calculation}: ReminderInputs,
): Promise<void> {
  const {timeZone} = calculation.location;
  const formatter = new Formatter(language, device.uses24HourClock);
  const isExact = await notifier.hasExactAlarmAccess();
  // The device's zone counts because an iOS trigger is a wall-clock time without a zone.
  const sharedInputs = [
    language,
    timeZone,
    device.timeZone,
    device.uses24HourClock,
    isExact,
  ];
  const pendingFingerprints = new Map(
    pendingReminders.map(({id, fingerprint}) => [id, fingerprint]),
  );
  for (const reminder of plan) {
    const {id, firesAt, events} = reminder;
    const fingerprint = JSON.stringify([events, sharedInputs]);
    const leadTimeMs = firesAt.getTime() - clock.getNow().getTime();
    if (
      fingerprint !== pendingFingerprints.get(id) &&
      leadTimeMs >= MIN_LEAD_TIME_MS
    ) {
      const content = createReminderContent(reminder, formatter, timeZone);
      await notifier.schedule({...content, id, firesAt, isExact, fingerprint});
    }
  }
}

/** Applies the difference between the plan and the system's pending reminders. */
export async function synchronizeReminders(
  services: Services,
  configuration: Configuration,
): Promise<void> {
  const {notifier, platform} = services;
  const {calculation} = configuration;
  const pendingReminders = await notifier.listPending();
  if (calculation === null || (await notifier.getPermission()) !== 'granted') {
    await cancelUnplannedReminders(notifier, [], pendingReminders);
    return;
  }
  const inputs = await loadReminderInputs(services, configuration, calculation);
  const plan = planReminders(inputs, PLAN_LIMITS[platform]);
  // Cancelling first keeps the pending count within the system's limit throughout.
  await cancelUnplannedReminders(notifier, plan, pendingReminders);
  await scheduleChangedReminders(services, plan, pendingReminders, inputs);
  await dismissClosedCheckIns(notifier, inputs);
}
