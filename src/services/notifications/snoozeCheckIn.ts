import {
  getEarliestLoggableDate,
  type PrayerKey,
} from '../../model/logging/prayerLog';
import {getSnoozeEnd} from '../../model/reminders/checkIn';
import {deleteSnoozesBefore, insertSnooze} from '../db/queries/checkInSnoozes';
import type {Services} from '../Services';

/** Postpones a check-in once: a second call for the same prayer changes nothing. */
export function snoozeCheckIn(
  {database, clock}: Services,
  {date, prayer}: PrayerKey,
): Promise<void> {
  const remindAt = getSnoozeEnd(clock.getNow()).toISOString();
  return database.write(async connection => {
    await deleteSnoozesBefore(connection, getEarliestLoggableDate(date));
    await insertSnooze(connection, {date, prayer, remindAt});
  });
}
