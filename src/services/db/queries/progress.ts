import {between, count, eq, min, sql} from 'drizzle-orm';
import type {LocalDate} from '../../../model/calendar/localDate';
import type {CompleteRun} from '../../../model/progress/streak';
import {
  getRecentStartDate,
  type LogHistory,
} from '../../../model/progress/summary';
import {PRAYERS} from '../../../model/schedule';
import type {Connection} from '../Database';
import {prayerLogs} from '../schema';

/** Scans only the (date, prayer) index, and returns one row for each run. */
function listCompleteRuns(connection: Connection): Promise<CompleteRun[]> {
  const {date} = prayerLogs;
  // Day number minus row number is constant across consecutive dates.
  const runId = sql`julianday(${date}) - row_number() over (order by ${date})`;
  const completeDates = connection
    .select({date, runId: runId.as('runId')})
    .from(prayerLogs)
    .groupBy(date)
    .having(eq(count(), PRAYERS.length))
    .as('complete_dates');
  return connection
    .select({
      startDate: sql<LocalDate>`min(${completeDates.date})`,
      endDate: sql<LocalDate>`max(${completeDates.date})`,
    })
    .from(completeDates)
    .groupBy(sql`${completeDates.runId}`)
    .all();
}

/** Returns null when there is no log. */
export async function readLogHistory(
  connection: Connection,
  trackingDate: LocalDate,
): Promise<LogHistory | null> {
  const {date, prayer, timing} = prayerLogs;
  const firstLog = await connection
    .select({date: min(date)})
    .from(prayerLogs)
    .get();
  if (!firstLog?.date) {
    return null;
  }
  return {
    firstLogDate: firstLog.date,
    completeRuns: await listCompleteRuns(connection),
    recentLogs: await connection
      .select({date, prayer, timing})
      .from(prayerLogs)
      .where(between(date, getRecentStartDate(trackingDate), trackingDate))
      .all(),
  };
}
