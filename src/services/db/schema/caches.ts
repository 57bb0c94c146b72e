import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {checkSingleton} from './constraints';

export const travelCache = sqliteTable('travel_cache', {
  key: text().primaryKey(),
  payload: text({mode: 'json'}).notNull(),
  fetchedAt: text().notNull(),
});

export const entitlement = sqliteTable(
  'entitlement',
  {
    id: integer().primaryKey(),
    premium: integer({mode: 'boolean'}).notNull(),
    expiresAt: text(),
    lastCheckedAt: text(),
    productId: text(),
    receipt: text(),
    unverifiedReceipt: text(),
  },
  table => [checkSingleton(table.id)],
);
