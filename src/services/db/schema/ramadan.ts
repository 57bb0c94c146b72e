import {sql} from 'drizzle-orm';
import {check, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {
  FAST_REMINDER_KINDS,
  MAX_FAST_REMINDER_OFFSET_MINUTES,
} from '../../../model/ramadan/fastReminder';
import {MISSED_FAST_REASONS} from '../../../model/ramadan/missedFast';
import {
  MAX_READING_MINUTES,
  MIN_READING_MINUTES,
} from '../../../model/ramadan/readingBlock';
import {
  checkClockTime,
  checkEnum,
  checkLocalDate,
  checkRange,
} from './constraints';

/** Holds only the periods that the user has adjusted. */
export const ramadanPeriods = sqliteTable(
  'ramadan_periods',
  {
    hijriYear: integer().primaryKey(),
    estimatedStart: text().notNull(),
    adjustedStart: text(),
    length: integer().$type<29 | 30>().notNull(),
  },
  table => [
    checkLocalDate(table.estimatedStart),
    checkLocalDate(table.adjustedStart),
    checkRange(table.length, 29, 30),
  ],
);

export const missedFasts = sqliteTable(
  'missed_fasts',
  {
    id: text().primaryKey(),
    hijriYear: integer().notNull(),
    date: text().notNull().unique(),
    reason: text({enum: MISSED_FAST_REASONS}),
    madeUpOn: text().unique(),
  },
  table => [
    checkLocalDate(table.date),
    checkLocalDate(table.madeUpOn),
    checkEnum(table.reason),
    check('date_order', sql`${table.madeUpOn} > ${table.date}`),
  ],
);

export const readingBlocks = sqliteTable(
  'reading_blocks',
  {
    id: text().primaryKey(),
    time: text().notNull(),
    durationMin: integer().notNull(),
    days: text({mode: 'json'}).$type<readonly number[]>().notNull(),
    hijriYear: integer().notNull(),
  },
  table => [
    checkClockTime(table.time),
    checkRange(table.durationMin, MIN_READING_MINUTES, MAX_READING_MINUTES),
  ],
);

export const reminderSettings = sqliteTable(
  'reminder_settings',
  {
    kind: text({enum: FAST_REMINDER_KINDS}).primaryKey(),
    enabled: integer({mode: 'boolean'}).notNull(),
    offsetMin: integer().notNull(),
  },
  table => [
    checkEnum(table.kind),
    checkRange(table.offsetMin, 0, MAX_FAST_REMINDER_OFFSET_MINUTES),
  ],
);
