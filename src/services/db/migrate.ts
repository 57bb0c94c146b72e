import {sql} from 'drizzle-orm';
import type {SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/**
 * Applies the pending `migrations` in one transaction. SQLite's `user_version` holds
 * the number already applied.
 */
export async function migrateDatabase(
  orm: SqliteRemoteDatabase,
  migrations: readonly string[],
): Promise<void> {
  const [version] = await orm.get<[number]>(sql`pragma user_version`);
  if (version > migrations.length) {
    throw new Error(
      `Database version ${version} is newer than supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) {
    return;
  }
  const statements = migrations
    .slice(version)
    .flatMap(migration => migration.split(STATEMENT_SEPARATOR));
  await orm.transaction(async transaction => {
    for (const statement of statements) {
      await transaction.run(sql.raw(statement.trim()));
    }
    await transaction.run(
      sql.raw(`pragma user_version = ${migrations.length}`),
    );
  });
}
