import {sql} from 'drizzle-orm';
import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../../../test/fakes/sqlJsDriver';
import {createDatabase} from './Database';

const FIRST_MIGRATION = 'create table items (name text)';
let driver;

function listItems(database) {
  return database.read(connection =>
    connection.values(sql`select * from items`),
  );
}

function insertItem(connection) {
  return connection.run(sql`insert into items (name) values ('first')`);
}

beforeEach(async () => {
  const {Database} = await initSqlJs();
  driver = createSqlJsDriver(new Database());
});

it('keeps existing rows through a later migration', async () => {
  await createDatabase(driver, [FIRST_MIGRATION]).write(insertItem);

  const database = createDatabase(driver, [
    FIRST_MIGRATION,
    'alter table items add size integer default 3',
  ]);

  expect(await listItems(database)).toEqual([['first', 3]]);
});

it('leaves the data unchanged when a migration fails', async () => {
  await createDatabase(driver, [FIRST_MIGRATION]).write(insertItem);
  const failingMigration = 'delete from items;--> statement-breakpoint invalid';

  await expect(
    listItems(createDatabase(driver, [FIRST_MIGRATION, failingMigration])),
  ).rejects.toThrow();

  expect(await listItems(createDatabase(driver, [FIRST_MIGRATION]))).toEqual([
    ['first'],
  ]);
});

it('refuses a database from a newer version', async () => {
  await driver.execute('pragma user_version = 2');

  await expect(
    listItems(createDatabase(driver, [FIRST_MIGRATION])),
  ).rejects.toThrow('version 2');
});

it('rolls back a failed write and commits a concurrent one', async () => {
  const database = createDatabase(driver, [FIRST_MIGRATION]);

  await Promise.allSettled([
    database.write(async connection => {
      await insertItem(connection);
      throw new Error('Simulated failure');
    }),
    database.write(insertItem),
  ]);

  expect(await listItems(database)).toHaveLength(1);
});

it.each([
  [
    'date_format',
    "insert into prayer_logs values ('a', '٢٠٢٧-٠٥-١٢', 'fajr', 'prayed', 'late', null, '')",
  ],
  [
    'prayer_enum',
    "insert into prayer_logs values ('a', '2027-05-12', 'witr', 'prayed', 'late', null, '')",
  ],
  ['minutesAfter_range', "insert into iqama_offsets values ('fajr', 61, null)"],
  [
    'date_order',
    "insert into missed_fasts values ('a', 1448, '2027-02-10', null, '2027-02-09')",
  ],
])(
  'enforces the constraint %s in the schema',
  async (constraint, statement) => {
    await createDatabase(driver).read(async () => {});

    await expect(driver.execute(statement)).rejects.toThrow(constraint);
  },
);
