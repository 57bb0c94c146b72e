import {sql} from 'drizzle-orm';
import {
  check,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import {MAX_NOTE_LENGTH, TIMINGS} from '../../../model/logging/prayerLog';
import {PRAYERS} from '../../../model/schedule';
import {checkEnum, checkLocalDate} from './constraints';

export const prayerLogs = sqliteTable(
  'prayer_logs',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    prayer: text({enum: PRAYERS}).notNull(),
    status: text({enum: ['prayed']}).notNull(),
    timing: text({enum: TIMINGS}).notNull(),
    note: text(),
    loggedAt: text().notNull(),
  },
  table => [
    uniqueIndex('prayer_logs_date_prayer').on(table.date, table.prayer),
    checkLocalDate(table.date),
    checkEnum(table.prayer),
    checkEnum(table.status),
    checkEnum(table.timing),
    check(
      'note_length',
      sql`length(${table.note}) <= ${MAX_NOTE_LENGTH}`.inlineParams(),
    ),
  ],
);

export const checkInSnoozes = sqliteTable(
  'check_in_snoozes',
  {
    date: text().notNull(),
    prayer: text({enum: PRAYERS}).notNull(),
    remindAt: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.date, table.prayer]}),
    checkLocalDate(table.date),
    checkEnum(table.prayer),
  ],
);

export const trackingPauses = sqliteTable(
  'tracking_pauses',
  {
    id: text().primaryKey(),
    startDate: text().notNull().unique(),
    endDate: text(),
  },
  table => [
    checkLocalDate(table.startDate),
    checkLocalDate(table.endDate),
    check('date_order', sql`${table.endDate} >= ${table.startDate}`),
  ],
);
