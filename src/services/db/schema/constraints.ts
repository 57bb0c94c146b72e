import {sql} from 'drizzle-orm';
import {
  check,
  type CheckBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

/** The primary key of the only row of a singleton table. */
export const SINGLETON_ID = 1;

export function checkRange(
  column: SQLiteColumn,
  minimum: number,
  maximum: number,
): CheckBuilder {
  return check(
    `${column.name}_range`,
    sql`${column} between ${minimum} and ${maximum}`.inlineParams(),
  );
}

export function checkSingleton(column: SQLiteColumn): CheckBuilder {
  return checkRange(column, SINGLETON_ID, SINGLETON_ID);
}

export function checkEnum(column: SQLiteColumn): CheckBuilder {
  return check(
    `${column.name}_enum`,
    sql`${column} in ${column.enumValues}`.inlineParams(),
  );
}

export function checkLocalDate(column: SQLiteColumn): CheckBuilder {
  return check(`${column.name}_format`, sql`${column} is date(${column})`);
}

export function checkClockTime(column: SQLiteColumn): CheckBuilder {
  return check(
    `${column.name}_format`,
    sql`${column} is strftime('%H:%M', ${column})`,
  );
}
