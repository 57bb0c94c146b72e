import initSqlJs from 'sql.js';
import {DEFAULT_NOW, type Scenario} from '../dev/scenarios/scenario';
import {systemClock} from '../src/services/device/Clock';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {createSqlJsDriver} from './fakes/sqlJsDriver';

const sqlJsPromise = initSqlJs();

/** Starts Jest's fake clock at `scenario.now`, and prepares fakes over a new SQLite database. */
export async function createTestServices(
  scenario: Scenario = {},
): Promise<FakeServices> {
  const {Database} = await sqlJsPromise;
  jest.useFakeTimers({now: new Date(scenario.now ?? DEFAULT_NOW)});
  const services = createFakeServices(
    createSqlJsDriver(new Database()),
    systemClock,
  );
  await scenario.prepare?.(services);
  return services;
}
