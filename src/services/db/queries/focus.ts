import {
  DEFAULT_FOCUS_CONFIG,
  type FocusConfig,
} from '../../../model/focus/focusConfig';
import type {Connection} from '../Database';
import {focusConfig} from '../schema';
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
