type SqlParameter = string | number | null;

/** One SQLite connection, opened on first use. */
export interface SqlDriver {
  /** Runs one statement and returns each row as an array of column values. */
  execute(statement: string, parameters?: SqlParameter[]): Promise<unknown[][]>;
}
