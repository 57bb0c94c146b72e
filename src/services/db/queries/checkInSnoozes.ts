import {lt} from 'drizzle-orm';
import type {LocalDate} from '../../../model/calendar/localDate';
import type {CheckInSnooze} from '../../../model/reminders/checkIn';
import type {Connection} from '../Database';
import {checkInSnoozes} from '../schema';

export function listSnoozes(connection: Connection): Promise<CheckInSnooze[]> {
  return connection.select().from(checkInSnoozes).all();
}

/** Keeps the existing snooze of the same date and prayer, if there is one. */
export async function insertSnooze(
  connection: Connection,
  snooze: CheckInSnooze,
): Promise<void> {
  await connection.insert(checkInSnoozes).values(snooze).onConflictDoNothing();
}

export async function deleteSnoozesBefore(
  connection: Connection,
  date: LocalDate,
): Promise<void> {
  await connection.delete(checkInSnoozes).where(lt(checkInSnoozes.date, date));
}
