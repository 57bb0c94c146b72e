import {
  getDefaultTiming,
  isLoggable,
  type LogDetails,
  type PrayerKey,
} from '../../model/logging/prayerLog';
import {
  deletePrayerLog,
  insertPrayerLogs,
  updateLogDetails,
} from '../db/queries/prayerLogs';
import type {Services} from '../Services';
import {loadConfiguration} from '../settings/loadConfiguration';

export interface LogRequest extends PrayerKey {
  /** The user's own choices. They replace those of an existing log. */
  details?: LogDetails;
}

/**
 * Logs a prayer once: without `details`, an existing log is left as it is. Returns
 * false, and writes nothing, when the prayer is in the future or too far in the past.
 */
export async function logPrayer(
  services: Services,
  {date, prayer, details}: LogRequest,
): Promise<boolean> {
  const key = {date, prayer};
  const now = services.clock.getNow();
  const {calculation} = await loadConfiguration(services);
  if (calculation === null || !isLoggable(key, now, calculation)) {
    return false;
  }
  await services.database.write(async connection => {
    await insertPrayerLogs(connection, [
      {
        ...key,
        id: services.createUuid(),
        status: 'prayed',
        timing: getDefaultTiming(key, now, calculation),
        note: null,
        loggedAt: now.toISOString(),
      },
    ]);
    if (details) {
      await updateLogDetails(connection, key, details);
    }
  });
  return true;
}

export function removePrayerLog(
  {database}: Services,
  key: PrayerKey,
): Promise<void> {
  return database.write(connection => deletePrayerLog(connection, key));
}
