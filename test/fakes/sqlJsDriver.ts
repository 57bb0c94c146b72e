import type {Database as SqlJsDatabase} from 'sql.js';
import type {SqlDriver} from '../../src/services/db/SqlDriver';

export interface SqlJsDriver extends SqlDriver {
  /** Statements that match this pattern fail, as on a full or damaged disk. */
  failurePattern: RegExp | null;
}

/** Real SQLite, compiled to WebAssembly. `onCommit` runs outside any transaction. */
export function createSqlJsDriver(
  sqlite: SqlJsDatabase,
  onCommit?: () => void,
): SqlJsDriver {
  const driver: SqlJsDriver = {
    failurePattern: null,
    async execute(statement, parameters = []) {
      if (driver.failurePattern?.test(statement)) {
        throw new Error(`Simulated disk I/O error in: ${statement}`);
      }
      const rows = sqlite.exec(statement, parameters)[0]?.values ?? [];
      if (statement === 'commit') {
        onCommit?.();
      }
      return rows;
    },
  };
  return driver;
}
