import type {Database, SqlJsStatic} from 'sql.js';
import type {FlagStore} from '../../src/services/device/FlagStore';
import {
  createSqlJsDriver,
  type SqlJsDriver,
} from '../../test/fakes/sqlJsDriver';

const DATABASE_KEY = 'sukun.database';
const FLAGS_KEY = 'sukun.flags';

/** The database file, one character per byte. Call it only outside a transaction. */
export function serializeDatabase(sqlite: Database): string {
  return Array.from(sqlite.export(), byte => String.fromCharCode(byte)).join(
    '',
  );
}

export function deserializeDatabase(
  sqlJs: SqlJsStatic,
  file: string,
): Database {
  return new sqlJs.Database(
    new Uint8Array(file.length).map((_, index) => file.charCodeAt(index)),
  );
}

export function createPersistentSqlDriver(sqlJs: SqlJsStatic): SqlJsDriver {
  const sqlite = deserializeDatabase(
    sqlJs,
    localStorage.getItem(DATABASE_KEY) ?? '',
  );
  return createSqlJsDriver(sqlite, () =>
    localStorage.setItem(DATABASE_KEY, serializeDatabase(sqlite)),
  );
}

function readFlags(): Record<string, string> {
  return JSON.parse(localStorage.getItem(FLAGS_KEY) ?? '{}');
}

export const persistentFlagStore: FlagStore = {
  getItem: async key => readFlags()[key] ?? null,
  setItem: async (key, value) =>
    localStorage.setItem(
      FLAGS_KEY,
      JSON.stringify({...readFlags(), [key]: value}),
    ),
  clear: async () => localStorage.removeItem(FLAGS_KEY),
};
