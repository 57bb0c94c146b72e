import {screen} from '@testing-library/react-native';
import {seedFocus} from '../../dev/scenarios/focus';
import {
  createImportScenario,
  RECORDS_SCENARIOS,
} from '../../dev/scenarios/records';
import {seedLogs} from '../../dev/scenarios/seeds';
import {
  readPreferences,
  readRecordLists,
} from '../../src/services/db/queries/records';
import {importRecords} from '../../src/services/records/importRecords';
import {saveSettings} from '../../src/services/settings/saveSettings';
import exportFile from '../fixtures/export-v1.json';
import {pressControl, renderApp} from '../renderApp';

const {format, version, exportedOn, ...expectedRecords} = exportFile;
const importScenario = RECORDS_SCENARIOS['records-import'];

/** A subscriber with every kind of record, during Dhuhr's Focus window. */
const subscriberScenario = {
  now: '2027-05-12T13:20:00-04:00',
  tab: 'SettingsTab',
  prepare: async services => {
    await seedFocus(services);
    await importRecords(services, {
      file: exportFile,
      shouldReplacePreferences: false,
    });
    await saveSettings(services, {adhanEnabled: true});
    services.fakes.notifier.permission = 'granted';
  },
};

function readRecords({database}) {
  return database.read(async connection => ({
    preferences: await readPreferences(connection),
    ...(await readRecordLists(connection)),
  }));
}

async function confirmDeletion() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

describe('export', () => {
  it('restores every record and setting after "Delete all data" and an import', async () => {
    const services = await renderApp({
      tab: 'SettingsTab',
      prepare: async fakeServices => {
        await saveSettings(fakeServices, {onboarded: true});
        await importRecords(fakeServices, {
          file: exportFile,
          shouldReplacePreferences: true,
        });
      },
    });

    await pressControl('Export records');
    await confirmDeletion();
    await pressControl('Use my location');
    await pressControl('Confirm');
    await pressControl('Not now');
    await pressControl('Settings', 'tab');
    await pressControl('Import records');
    await pressControl('Import');

    expect(await readRecords(services)).toEqual(expectedRecords);
  });

  it('omits the entitlement and the app selection', async () => {
    const services = await renderApp(subscriberScenario);

    await pressControl('Export records');

    expect(services.fakes.documentPicker.file.text).not.toMatch(
      /premium|receipt|token/i,
    );
  });
});

describe('import', () => {
  it('shows what it will add before it changes anything', async () => {
    const services = await renderApp(importScenario);

    await pressControl('Import records');

    expect(screen.getByText('Prayer logs')).toBeOnTheScreen();
    expect((await readRecords(services)).prayerLogs).toEqual([]);
  });

  it('keeps the settings of a phone that has records', async () => {
    const services = await renderApp({
      ...importScenario,
      prepare: async fakeServices => {
        await importScenario.prepare(fakeServices);
        await seedLogs(fakeServices, [{date: '2027-05-11', prayer: 'asr'}]);
      },
    });

    await pressControl('Import records');
    await pressControl('Import');

    const {preferences, prayerLogs} = await readRecords(services);
    expect(prayerLogs).toHaveLength(3);
    expect(preferences.settings.placeName).toBe('Toronto');
  });

  it('adds nothing when a late statement fails', async () => {
    const services = await renderApp(importScenario);
    const recordsBefore = await readRecords(services);
    services.fakes.sqlDriver.failurePattern = /insert into "reminder_settings"/;

    await pressControl('Import records');
    await pressControl('Import');

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Couldn't save, try again",
    );
    expect(await readRecords(services)).toEqual(recordsBefore);
  });

  it.each([
    ['This file is damaged', () => JSON.stringify(exportFile).slice(0, 900)],
    ["This isn't a Sukun export", () => '[]'],
    [
      'This file is from a newer Sukun',
      () => JSON.stringify({format, version: version + 1}),
    ],
    ['This file is too large', () => ' '.repeat(50_000_001)],
  ])('reports "%s"', async (expectedTitle, createText) => {
    await renderApp(createImportScenario(createText()));

    await pressControl('Import records');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(subscriberScenario);
  });

  it('returns to onboarding', async () => {
    await confirmDeletion();

    expect(screen.getByText('Where do you pray?')).toBeOnTheScreen();
  });

  it('empties every table', async () => {
    const {sqlDriver} = services.fakes;

    await confirmDeletion();

    for (const [tableName] of await sqlDriver.execute(
      "select name from sqlite_master where type = 'table'",
    )) {
      expect(await sqlDriver.execute(`select * from ${tableName}`)).toEqual([]);
    }
  });

  it('clears the flags', async () => {
    await services.flagStore.setItem('example', 'true');

    await confirmDeletion();

    expect(await services.flagStore.getItem('example')).toBeNull();
  });

  it('cancels every reminder', async () => {
    expect(await services.notifier.listPending()).not.toEqual([]);

    await confirmDeletion();

    expect(await services.notifier.listPending()).toEqual([]);
  });

  it('lifts an active shield', async () => {
    expect(services.fakes.focusShield.listShieldedApps()).not.toEqual([]);

    await confirmDeletion();

    expect(services.fakes.focusShield.listShieldedApps()).toEqual([]);
  });

  it('deletes nothing when it is cancelled', async () => {
    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect((await readRecords(services)).prayerLogs).toHaveLength(2);
  });
});
