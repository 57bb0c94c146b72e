import {
  DEFAULT_SETTINGS,
  type Settings,
} from '../../../model/settings/settings';
import type {Connection} from '../Database';
import {settings} from '../schema';
import {SINGLETON_ID} from '../schema/constraints';
import {omitId} from './omitId';

export async function readSettings(connection: Connection): Promise<Settings> {
  const row = await connection.select().from(settings).get();
  return row ? omitId(row) : DEFAULT_SETTINGS;
}

export async function updateSettings(
  connection: Connection,
  changes: Partial<Settings>,
): Promise<void> {
  await connection
    .insert(settings)
    .values({...DEFAULT_SETTINGS, ...changes, id: SINGLETON_ID})
    .onConflictDoUpdate({target: settings.id, set: changes});
}
