import type {FastReminderSetting} from '../../../model/ramadan/fastReminder';
import type {RamadanPeriod} from '../../../model/ramadan/period';
import type {ReadingBlock} from '../../../model/ramadan/readingBlock';
import type {Connection} from '../Database';
import {ramadanPeriods, readingBlocks, reminderSettings} from '../schema';

export function listAdjustedRamadans(
  connection: Connection,
): Promise<RamadanPeriod[]> {
  return connection.select().from(ramadanPeriods).all();
}

export function listFastReminders(
  connection: Connection,
): Promise<FastReminderSetting[]> {
  return connection.select().from(reminderSettings).all();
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
