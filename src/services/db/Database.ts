import type {BaseSQLiteDatabase} from 'drizzle-orm/sqlite-core';
import {drizzle, type SqliteRemoteResult} from 'drizzle-orm/sqlite-proxy';
import {createSerialQueue} from '../serialQueue';
import {migrateDatabase} from './migrate';
import {MIGRATIONS} from './migrations';
import type {SqlDriver} from './SqlDriver';

export type Connection = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type Operation<Result> = (connection: Connection) => Promise<Result>;
/** `logs` declares that a write changes only prayer logs, so the configuration stays valid. */
type WriteScope = 'all' | 'logs';
type WriteListener = (scope: WriteScope) => Promise<void>;

/**
 * Runs operations one at a time on the one connection. An operation uses the
 * connection that it is given: calling `read` or `write` inside it would deadlock.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, then waits for the write listeners. */
  write<Result>(
    operation: Operation<Result>,
    scope?: WriteScope,
  ): Promise<Result>;
  /** Returns the function that removes `listener`. */
  addWriteListener(listener: WriteListener): () => void;
}

export function createDatabase(
  driver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Database {
  const orm = drizzle(async (statement, parameters, method) => {
    const rows = await driver.execute(statement, parameters);
    // For 'get', Drizzle expects the first row itself, or undefined.
    return {rows: method === 'get' ? (rows[0] as unknown[]) : rows};
  });
  const enqueueTask = createSerialQueue();
  const writeListeners = new Set<WriteListener>();
  let isOpen = false;

  function runOperation<Result>(operation: Operation<Result>): Promise<Result> {
    return enqueueTask(async () => {
      if (!isOpen) {
        // Overwrites deleted rows, so that they cannot be recovered from the file.
        await driver.execute('pragma secure_delete = on');
        await migrateDatabase(orm, migrations);
        isOpen = true;
      }
      return operation(orm);
    });
  }

  return {
    read: runOperation,
    async write(operation, scope = 'all') {
      const result = await runOperation(connection =>
        connection.transaction(operation),
      );
      await Promise.all([...writeListeners].map(listener => listener(scope)));
      return result;
    },
    addWriteListener(listener) {
      writeListeners.add(listener);
      return () => {
        writeListeners.delete(listener);
      };
    },
  };
}
