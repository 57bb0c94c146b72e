import {lt} from 'drizzle-orm';
import type {LocalDate} from '../../../model/calendar/localDate';
import {
  DEFAULT_FOCUS_CONFIG,
  type FocusConfig,
} from '../../../model/focus/focusConfig';
import type {PrayerKey} from '../../../model/logging/prayerLog';
import type {Connection} from '../Database';
import {endedFocusWindows, focusConfig} from '../schema';
import {SINGLETON_ID} from '../schema/constraints';
import {omitId} from './omitId';

export async function readFocusConfig(
  connection: Connection,
): Promise<FocusConfig> {
  const row = await connection.select().from(focusConfig).get();
  return row ? omitId(row) : DEFAULT_FOCUS_CONFIG;
}

export async function updateFocusConfig(
  connection: Connection,
  changes: Partial<FocusConfig>,
): Promise<void> {
  await connection
    .insert(focusConfig)
    .values({...DEFAULT_FOCUS_CONFIG, ...changes, id: SINGLETON_ID})
    .onConflictDoUpdate({target: focusConfig.id, set: changes});
}

export function listEndedWindows(connection: Connection): Promise<PrayerKey[]> {
  return connection.select().from(endedFocusWindows).all();
}

export async function insertEndedWindow(
  connection: Connection,
  key: PrayerKey,
): Promise<void> {
  await connection.insert(endedFocusWindows).values(key).onConflictDoNothing();
}

export async function deleteEndedWindowsBefore(
  connection: Connection,
  date: LocalDate,
): Promise<void> {
  await connection
    .delete(endedFocusWindows)
    .where(lt(endedFocusWindows.date, date));
}
