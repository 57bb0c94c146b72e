import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {
  HIGH_LATITUDE_RULES,
  MADHABS,
  type Method,
  type Prayer,
  PRAYERS,
} from '../../../model/schedule';
import {APPEARANCES, LANGUAGES} from '../../../model/settings/settings';
import {
  checkClockTime,
  checkEnum,
  checkRange,
  checkSingleton,
} from './constraints';

export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    latitude: real(),
    longitude: real(),
    placeName: text(),
    placeNameAr: text(),
    countryCode: text(),
    timezone: text(),
    // Unconstrained, so that a new method needs no migration.
    method: text().$type<Method>().notNull(),
    madhab: text({enum: MADHABS}).notNull(),
    fajrAngle: real(),
    ishaAngle: real(),
    highLatitudeRule: text({enum: HIGH_LATITUDE_RULES}),
    adjustments: text({mode: 'json'}).$type<Record<Prayer, number>>().notNull(),
    appearance: text({enum: APPEARANCES}).notNull(),
    language: text({enum: LANGUAGES}),
    adhanEnabled: integer({mode: 'boolean'}).notNull(),
    iqamaEnabled: integer({mode: 'boolean'}).notNull(),
    checkInEnabled: integer({mode: 'boolean'}).notNull(),
    adhanPrayers: text({mode: 'json'}).$type<readonly Prayer[]>().notNull(),
    iqamaPrayers: text({mode: 'json'}).$type<readonly Prayer[]>().notNull(),
    checkInPrayers: text({mode: 'json'}).$type<readonly Prayer[]>().notNull(),
    onboarded: integer({mode: 'boolean'}).notNull(),
  },
  table => [
    checkSingleton(table.id),
    checkRange(table.latitude, -90, 90),
    checkRange(table.longitude, -180, 180),
    checkEnum(table.madhab),
    checkEnum(table.highLatitudeRule),
    checkEnum(table.appearance),
    checkEnum(table.language),
  ],
);

export const iqamaOffsets = sqliteTable(
  'iqama_offsets',
  {
    prayer: text({enum: [...PRAYERS, 'jumuah']}).primaryKey(),
    minutesAfter: integer().notNull(),
    fixedTime: text(),
  },
  table => [
    checkEnum(table.prayer),
    checkRange(table.minutesAfter, 0, 60),
    checkClockTime(table.fixedTime),
  ],
);
