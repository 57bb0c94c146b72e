import {screen} from '@testing-library/react-native';
import {DUBAI, RIYADH, TORONTO} from '../../dev/scenarios/locations';
import {seedLogs, seedOnboardedUser} from '../../dev/scenarios/seeds';
import {SETTINGS_SCENARIOS} from '../../dev/scenarios/settings';
import {listPrayerLogs} from '../../src/services/db/queries/prayerLogs';
import {loadConfiguration} from '../../src/services/settings/loadConfiguration';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '../renderApp';

const ZONE_CHANGE_TITLE = "Your phone's time zone changed";

async function movePhone({fakes: {device}}, {latitude, longitude, timeZone}) {
  device.preferences.timeZone = timeZone;
  device.position = {status: 'found', coordinates: {latitude, longitude}};
  await resumeApp();
}

async function pickLocation(services, location) {
  await movePhone(services, location);
  await pressControl('Use my location');
}

it('applies the suggestion to a first location', async () => {
  const services = await renderApp(
    SETTINGS_SCENARIOS['settings-location-first'],
  );

  await pickLocation(services, RIYADH);

  expect(await screen.findByText('Today in Riyadh')).toBeOnTheScreen();
  expect((await loadConfiguration(services)).settings.method).toBe('Makkah');
});

it('shifts the preview when the zone is corrected', async () => {
  await renderApp(SETTINGS_SCENARIOS['settings-zone']);

  await enterText('City, country or UTC+3', 'winnipeg');
  await pressControl('Winnipeg, Canada, UTC−5 · 1:33 PM', 'radio');

  expect(screen.getByLabelText('Dhuhr 12:15 PM')).toBeOnTheScreen();
  expect(screen.getByText(/not your phone's/)).toBeOnTheScreen();
});

describe('a move to another country', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      routes: [{name: 'LocationSettings'}],
      prepare: async fakeServices => {
        await SETTINGS_SCENARIOS['settings-location'].prepare(fakeServices);
        await seedLogs(fakeServices, [{date: '2027-05-11', prayer: 'isha'}]);
      },
    });
    await pickLocation(services, RIYADH);
  });

  it('changes nothing without confirmation', async () => {
    await pressControl('Close');

    expect((await loadConfiguration(services)).settings).toMatchObject({
      placeName: 'Toronto',
      method: 'ISNA',
    });
  });

  it("takes that country's method and clears the old mosque's settings", async () => {
    await pressControl('Use this location');

    expect(await loadConfiguration(services)).toMatchObject({
      settings: {
        placeName: 'Riyadh',
        timezone: 'Asia/Riyadh',
        method: 'Makkah',
        adjustments: {fajr: 0, maghrib: 0},
      },
      iqamaOffsets: [],
    });
  });

  it('keeps the method when the offer is declined', async () => {
    await pressControl(/^Use the Umm al-Qura method/, 'switch');
    await pressControl('Use this location');

    expect((await loadConfiguration(services)).settings).toMatchObject({
      placeName: 'Riyadh',
      method: 'ISNA',
    });
  });

  it('keeps the dates of the logs', async () => {
    await pressControl('Use this location');

    expect(
      await services.database.read(connection =>
        listPrayerLogs(connection, '2027-05-01', '2027-05-31'),
      ),
    ).toMatchObject([{date: '2027-05-11', prayer: 'isha'}]);
  });

  it('restores the old settings on the return', async () => {
    const {settings, iqamaOffsets} = await loadConfiguration(services);
    await pressControl('Use this location');

    await pickLocation(services, TORONTO);
    await pressControl('Use this location');

    expect(await loadConfiguration(services)).toMatchObject({
      settings,
      iqamaOffsets,
    });
  });

  it('keeps the offer open when the save fails', async () => {
    services.fakes.sqlDriver.failurePattern = /^delete from "iqama_offsets"/;

    await pressControl('Use this location');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('Switch to Riyadh')).toBeOnTheScreen();
    expect((await loadConfiguration(services)).settings.placeName).toBe(
      'Toronto',
    );
  });
});

describe("a change of the phone's zone", () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({prepare: seedOnboardedUser});
    await movePhone(services, DUBAI);
  });

  it('offers an update and keeps the location', () => {
    expect(
      screen.getByText('These times are still for Toronto.'),
    ).toBeOnTheScreen();
  });

  it('opens Location from the offer', async () => {
    await pressControl('Update location');

    expect(screen.getByText('Change location')).toBeOnTheScreen();
  });

  it('is not offered again after a dismissal and a restart', async () => {
    await pressControl('Keep Toronto');

    await restartApp(services);

    expect(screen.queryByText(ZONE_CHANGE_TITLE)).toBeNull();
  });

  it('is offered again at the next change', async () => {
    await pressControl('Keep Toronto');

    await movePhone(services, RIYADH);

    expect(screen.getByText(ZONE_CHANGE_TITLE)).toBeOnTheScreen();
  });

  it("is not offered on a return to the location's zone", async () => {
    await pressControl('Keep Toronto');

    await movePhone(services, TORONTO);

    expect(screen.queryByText(ZONE_CHANGE_TITLE)).toBeNull();
  });
});

it("offers no update when the phone's zone has always differed", async () => {
  await renderApp({
    prepare: async services => {
      await seedOnboardedUser(services, RIYADH);
      services.fakes.device.preferences.timeZone = 'Europe/London';
    },
  });

  await resumeApp();

  expect(screen.queryByText(ZONE_CHANGE_TITLE)).toBeNull();
});
