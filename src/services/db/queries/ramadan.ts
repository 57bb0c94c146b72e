import {eq} from 'drizzle-orm';
import type {FastReminderSetting} from '../../../model/ramadan/fastReminder';
import type {MissedFast} from '../../../model/ramadan/missedFast';
import type {RamadanPeriod} from '../../../model/ramadan/period';
import type {ReadingBlock} from '../../../model/ramadan/readingBlock';
import type {Connection} from '../Database';
import {
  missedFasts,
  ramadanPeriods,
  readingBlocks,
  reminderSettings,
} from '../schema';

export function listAdjustedRamadans(
  connection: Connection,
): Promise<RamadanPeriod[]> {
  return connection.select().from(ramadanPeriods).all();
}

export async function upsertAdjustedRamadan(
  connection: Connection,
  period: RamadanPeriod,
): Promise<void> {
  await connection
    .insert(ramadanPeriods)
    .values(period)
    .onConflictDoUpdate({target: ramadanPeriods.hijriYear, set: period});
}

export async function deleteAdjustedRamadan(
  connection: Connection,
  hijriYear: number,
): Promise<void> {
  await connection
    .delete(ramadanPeriods)
    .where(eq(ramadanPeriods.hijriYear, hijriYear));
}

export function listMissedFasts(connection: Connection): Promise<MissedFast[]> {
  return connection.select().from(missedFasts).orderBy(missedFasts.date).all();
}

/** Does nothing when `fast.date` is already recorded. */
export async function insertMissedFast(
  connection: Connection,
  fast: MissedFast,
): Promise<void> {
  await connection
    .insert(missedFasts)
    .values(fast)
    .onConflictDoNothing({target: missedFasts.date});
}

export async function updateMissedFast(
  connection: Connection,
  fast: MissedFast,
): Promise<void> {
  await connection
    .update(missedFasts)
    .set(fast)
    .where(eq(missedFasts.id, fast.id));
}

export async function deleteMissedFast(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.delete(missedFasts).where(eq(missedFasts.id, id));
}

export function listFastReminders(
  connection: Connection,
): Promise<FastReminderSetting[]> {
  return connection.select().from(reminderSettings).all();
}

export async function upsertFastReminder(
  connection: Connection,
  setting: FastReminderSetting,
): Promise<void> {
  await connection
    .insert(reminderSettings)
    .values(setting)
    .onConflictDoUpdate({target: reminderSettings.kind, set: setting});
}

export function listReadingBlocks(
  connection: Connection,
): Promise<ReadingBlock[]> {
  return connection
    .select()
    .from(readingBlocks)
    .orderBy(readingBlocks.time)
    .all();
}

export async function upsertReadingBlock(
  connection: Connection,
  block: ReadingBlock,
): Promise<void> {
  await connection
    .insert(readingBlocks)
    .values(block)
    .onConflictDoUpdate({target: readingBlocks.id, set: block});
}

export async function deleteReadingBlock(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.delete(readingBlocks).where(eq(readingBlocks.id, id));
}
