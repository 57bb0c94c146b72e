import {addDays, type LocalDate} from '../../model/calendar/localDate';
import {
  getEarliestLoggableDate,
  type PrayerKey,
  type PrayerLog,
} from '../../model/logging/prayerLog';
import {listPrayerLogs} from '../../services/db/queries/prayerLogs';
import {
  logPrayer,
  type LogRequest,
  removePrayerLog,
} from '../../services/logging/prayerLogging';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useWrite, type Write} from '../useWrite';

/** The logs of every date that can still be logged. Undefined while loading. */
export function useRecentLogs(today: LocalDate): PrayerLog[] | undefined {
  // At high latitudes tomorrow's Fajr can start before midnight.
  return useDatabaseQuery(['recentLogs', today], connection =>
    listPrayerLogs(
      connection,
      getEarliestLoggableDate(today),
      addDays(today, 1),
    ),
  );
}

export function useLogPrayer(): Write<LogRequest, boolean> {
  return useWrite(logPrayer);
}

export function useRemovePrayerLog(): Write<PrayerKey> {
  return useWrite(removePrayerLog);
}
