import {mergePauses} from '../../../model/progress/pauseRules';
import type {Preferences, RecordLists} from '../../../model/records/records';
import type {Connection} from '../Database';
import * as tables from '../schema';
import {readFocusConfig, updateFocusConfig} from './focus';
import {insertRows} from './insertRows';
import {listIqamaOffsets, replaceIqamaOffsets} from './iqamaOffsets';
import {
  listAdjustedRamadans,
  listFastReminders,
  listMissedFasts,
  listReadingBlocks,
  upsertFastReminder,
} from './ramadan';
import {readSettings, updateSettings} from './settings';
import {listTrackingPauses, replaceTrackingPauses} from './trackingPauses';

export async function readRecordLists(
  connection: Connection,
): Promise<RecordLists> {
  const {prayerLogs} = tables;
  return {
    prayerLogs: await connection
      .select()
      .from(prayerLogs)
      .orderBy(prayerLogs.date, prayerLogs.prayer)
      .all(),
    missedFasts: await listMissedFasts(connection),
    trackingPauses: await listTrackingPauses(connection),
    ramadanPeriods: await listAdjustedRamadans(connection),
    readingBlocks: await listReadingBlocks(connection),
  };
}

export async function readPreferences(
  connection: Connection,
): Promise<Preferences> {
  const {onboarded, ...settings} = await readSettings(connection);
  const {prayers, days, beforeMin, afterMin} =
    await readFocusConfig(connection);
  return {
    settings,
    iqamaOffsets: await listIqamaOffsets(connection),
    focusConfig: {prayers, days, beforeMin, afterMin},
    fastReminders: await listFastReminders(connection),
  };
}

/** No record of `lists` may exist yet. */
export async function insertRecordLists(
  connection: Connection,
  lists: RecordLists,
): Promise<void> {
  for (const kind of [
    'prayerLogs',
    'missedFasts',
    'ramadanPeriods',
    'readingBlocks',
  ] as const) {
    await insertRows(connection, tables[kind], lists[kind]);
  }
  const localPauses = await listTrackingPauses(connection);
  await replaceTrackingPauses(
    connection,
    mergePauses([...localPauses, ...lists.trackingPauses]),
  );
}

export async function replacePreferences(
  connection: Connection,
  preferences: Preferences,
): Promise<void> {
  await updateSettings(connection, preferences.settings);
  await updateFocusConfig(connection, preferences.focusConfig);
  await replaceIqamaOffsets(connection, preferences.iqamaOffsets);
  await connection.delete(tables.reminderSettings);
  for (const reminder of preferences.fastReminders) {
    await upsertFastReminder(connection, reminder);
  }
}

export async function deleteAllRows(connection: Connection): Promise<void> {
  for (const table of Object.values(tables)) {
    await connection.delete(table);
  }
}
