import {and, between, eq, type SQL} from 'drizzle-orm';
import type {LocalDate} from '../../../model/calendar/localDate';
import type {
  LogDetails,
  PrayerKey,
  PrayerLog,
} from '../../../model/logging/prayerLog';
import type {Connection} from '../Database';
import {prayerLogs} from '../schema';

function matchKey({date, prayer}: PrayerKey): SQL | undefined {
  return and(eq(prayerLogs.date, date), eq(prayerLogs.prayer, prayer));
}

/** Both dates are inclusive. */
export function listPrayerLogs(
  connection: Connection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PrayerLog[]> {
  return connection
    .select()
    .from(prayerLogs)
    .where(between(prayerLogs.date, startDate, endDate))
    .all();
}

/** Does nothing when the date and prayer already have a log. */
export async function insertPrayerLog(
  connection: Connection,
  log: PrayerLog,
): Promise<void> {
  await connection
    .insert(prayerLogs)
    .values(log)
    .onConflictDoNothing({target: [prayerLogs.date, prayerLogs.prayer]});
}

export async function updateLogDetails(
  connection: Connection,
  key: PrayerKey,
  details: LogDetails,
): Promise<void> {
  await connection.update(prayerLogs).set(details).where(matchKey(key));
}

export async function deletePrayerLog(
  connection: Connection,
  key: PrayerKey,
): Promise<void> {
  await connection.delete(prayerLogs).where(matchKey(key));
}
