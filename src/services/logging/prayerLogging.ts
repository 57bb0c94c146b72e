import {
  getDefaultTiming,
  isLoggable,
  type LogDetails,
  type PrayerKey,
} from '../../model/logging/prayerLog';
import {getCalculationSettings} from '../../model/settings/settings';
import {
  deletePrayerLog,
  insertPrayerLog,
  updateLogDetails,
} from '../db/queries/prayerLogs';
import {listAdjustedRamadans} from '../db/queries/ramadan';
import {readSettings} from '../db/queries/settings';
import type {Services} from '../Services';

export interface LogRequest extends PrayerKey {
  /** The user's own choices. They replace those of an existing log. */
  details?: LogDetails;
}

/**
 * Logs a prayer once: without `details`, an existing log is left as it is. Returns
 * false, and writes nothing, when the prayer is in the future or too far in the past.
 */
export function logPrayer(
  {clock, createUuid, database}: Services,
  {date, prayer, details}: LogRequest,
): Promise<boolean> {
  const key = {date, prayer};
  const now = clock.getNow();
  return database.write(async connection => {
    const calculation = getCalculationSettings(
      await readSettings(connection),
      await listAdjustedRamadans(connection),
    );
    if (calculation === null || !isLoggable(key, now, calculation)) {
      return false;
    }
    await insertPrayerLog(connection, {
      ...key,
      id: createUuid(),
      status: 'prayed',
      timing: getDefaultTiming(key, now, calculation),
      note: null,
      loggedAt: now.toISOString(),
    });
    if (details) {
      await updateLogDetails(connection, key, details);
    }
    return true;
  }, 'logs');
}

export function removePrayerLog(
  {database}: Services,
  key: PrayerKey,
): Promise<void> {
  return database.write(connection => deletePrayerLog(connection, key), 'logs');
}
