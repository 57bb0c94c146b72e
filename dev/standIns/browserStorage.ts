import type {SqlJsStatic} from 'sql.js';
import type {FlagStore} from '../../src/services/device/FlagStore';
import {
  createSqlJsDriver,
  type SqlJsDriver,
} from '../../test/fakes/sqlJsDriver';

const DATABASE_KEY = 'sukun.database';
const FLAGS_KEY = 'sukun.flags';

/** Keeps the database file in localStorage, one character per byte. */
export function createPersistentSqlDriver({
  Database,
}: SqlJsStatic): SqlJsDriver {
  const storedFile = localStorage.getItem(DATABASE_KEY) ?? '';
  const sqlite = new Database(
    Uint8Array.from(storedFile, character => character.charCodeAt(0)),
  );
  return createSqlJsDriver(sqlite, () =>
    localStorage.setItem(
      DATABASE_KEY,
      Array.from(sqlite.export(), byte => String.fromCharCode(byte)).join(''),
    ),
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
