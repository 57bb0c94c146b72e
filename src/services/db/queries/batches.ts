/** Keeps an insert far below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({length: Math.ceil(rows.length / BATCH_SIZE)}, (_, index) =>
    rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
