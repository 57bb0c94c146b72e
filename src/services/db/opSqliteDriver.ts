import {type DB, IOS_LIBRARY_PATH, open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import type {SqlDriver} from './SqlDriver';

const DATABASE_NAME = 'sukun.db';

function openConnection(): DB {
  // The iOS app excludes the Records directory from iCloud backup at launch.
  return Platform.OS === 'ios'
    ? open({name: DATABASE_NAME, location: `${IOS_LIBRARY_PATH}/Records`})
    : open({name: DATABASE_NAME});
}

export function createOpSqliteDriver(): SqlDriver {
  let connection: DB | undefined;
  return {
    async execute(statement, parameters = []) {
      connection ??= openConnection();
      const {rawRows} = await connection.executeRaw(statement, parameters);
      return rawRows;
    },
  };
}
