import {integer, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {MAX_FOCUS_MARGIN_MINUTES} from '../../../model/focus/focusConfig';
import {type Prayer, PRAYERS} from '../../../model/schedule';
import {
  checkEnum,
  checkLocalDate,
  checkRange,
  checkSingleton,
} from './constraints';

export const focusConfig = sqliteTable(
  'focus_config',
  {
    id: integer().primaryKey(),
    enabled: integer({mode: 'boolean'}).notNull(),
    appSelectionToken: text().notNull(),
    appCount: integer().notNull().default(0),
    prayers: text({mode: 'json'}).$type<readonly Prayer[]>().notNull(),
    days: text({mode: 'json'}).$type<readonly number[]>().notNull(),
    beforeMin: integer().notNull(),
    afterMin: integer().notNull(),
  },
  table => [
    checkSingleton(table.id),
    checkRange(table.beforeMin, 0, MAX_FOCUS_MARGIN_MINUTES),
    checkRange(table.afterMin, 0, MAX_FOCUS_MARGIN_MINUTES),
  ],
);

export const endedFocusWindows = sqliteTable(
  'ended_focus_windows',
  {date: text().notNull(), prayer: text({enum: PRAYERS}).notNull()},
  table => [
    primaryKey({columns: [table.date, table.prayer]}),
    checkLocalDate(table.date),
    checkEnum(table.prayer),
  ],
);
