import {toggleSelection} from '../../model/input/selection';
import type {PrayerReminderKind} from '../../model/reminders/reminderEvent';
import {type Prayer, PRAYERS} from '../../model/schedule';
import {readSettings, updateSettings} from '../db/queries/settings';
import type {Services} from '../Services';

/** Reads the selection inside the transaction, so that quick presses lose no update. */
export function toggleReminderPrayer(
  {database}: Services,
  kind: PrayerReminderKind,
  prayer: Prayer,
): Promise<void> {
  const field = `${kind}Prayers` as const;
  return database.write(async connection => {
    const settings = await readSettings(connection);
    await updateSettings(connection, {
      [field]: toggleSelection(PRAYERS, settings[field], prayer),
    });
  });
}
