import {getTableColumns, sql} from 'drizzle-orm';
import type {SQLiteTable} from 'drizzle-orm/sqlite-core';
import type {Connection} from '../Database';

/** Binds `rows` as one JSON parameter, which avoids SQLite's parameter limit and the builder's cost per value. */
export async function insertRows<Table extends SQLiteTable>(
  connection: Connection,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const rowsJson = JSON.stringify(
    rows.map(row =>
      columns.map(([key, column]) =>
        row[key] === null ? null : column.mapToDriverValue(row[key]),
      ),
    ),
  );
  const names = columns.map(([, column]) => sql.identifier(column.name));
  const values = sql.raw(
    columns.map((_, index) => `value ->> ${index}`).join(', '),
  );
  await connection.run(
    sql`insert into ${table} ${names} select ${values} from json_each(${rowsJson})`,
  );
}
