import type {Configuration} from '../../model/settings/configuration';
import {getCalculationSettings} from '../../model/settings/settings';
import {readEntitlement} from '../db/queries/entitlement';
import {readFocusConfig} from '../db/queries/focus';
import {listIqamaOffsets} from '../db/queries/iqamaOffsets';
import {
  listAdjustedRamadans,
  listFastReminders,
  listReadingBlocks,
} from '../db/queries/ramadan';
import {readSettings} from '../db/queries/settings';
import {listTrackingPauses} from '../db/queries/trackingPauses';
import type {Services} from '../Services';

export function loadConfiguration({
  database,
  deviceLocale,
}: Services): Promise<Configuration> {
  return database.read(async connection => {
    const device = deviceLocale.getPreferences();
    const settings = await readSettings(connection);
    const adjustedRamadans = await listAdjustedRamadans(connection);
    return {
      settings,
      device,
      language: settings.language ?? device.language,
      calculation: getCalculationSettings(settings, adjustedRamadans),
      adjustedRamadans,
      iqamaOffsets: await listIqamaOffsets(connection),
      focusConfig: await readFocusConfig(connection),
      trackingPauses: await listTrackingPauses(connection),
      fastReminders: await listFastReminders(connection),
      readingBlocks: await listReadingBlocks(connection),
      entitlement: await readEntitlement(connection),
    };
  });
}
