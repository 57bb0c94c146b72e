import {TORONTO} from '../../../../dev/scenarios/locations';
import {LONDON_TO_DUBAI} from '../../../../dev/scenarios/travelSamples';
import {createTestServices} from '../../../../test/createTestServices';
import {saveFlightPlan} from '../../travel/flightStorage';
import {readFlightPlan, readMosqueLists, saveMosqueList} from './travelCache';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await saveFlightPlan(services, LONDON_TO_DUBAI);
});

async function saveLists(latitudes, fetchedAt = '2027-05-12T18:33:00.000Z') {
  for (const latitude of latitudes) {
    const list = {center: {...TORONTO, latitude}, mosques: [], fetchedAt};
    await services.database.write(connection =>
      saveMosqueList(connection, list),
    );
  }
}

async function listLatitudes() {
  const lists = await services.database.read(readMosqueLists);
  return lists.map(({center}) => center.latitude);
}

it('keeps the ten latest mosque lists', async () => {
  await saveLists(Array(12).keys());

  expect(await listLatitudes()).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
});

it('never evicts the flight', async () => {
  await saveLists(Array(12).keys());

  expect(await services.database.read(readFlightPlan)).toEqual(LONDON_TO_DUBAI);
});

it('replaces the list of the same rounded centre', async () => {
  await saveLists([1.001, 2, 1.002]);

  expect(await listLatitudes()).toEqual([1.002, 2]);
});

it('keeps its order when the clock is set back', async () => {
  await saveLists([1]);
  await saveLists([2], '2020-01-01T00:00:00.000Z');

  expect(await listLatitudes()).toEqual([2, 1]);
});

it.each([
  ['truncated JSON', 'substr(payload, 1, 20)'],
  ['JSON null', "'null'"],
  ['another shape', '\'{"mosques": 3}\''],
  ['an unknown zone', "replace(payload, '/', '/Old')"],
])('ignores a payload with %s', async (_, expression) => {
  await saveLists([1]);
  await services.fakes.sqlDriver.execute(
    `update travel_cache set payload = ${expression}`,
  );
  await saveLists([2]);

  expect(await listLatitudes()).toEqual([2]);
  expect(await services.database.read(readFlightPlan)).toBeNull();
});
