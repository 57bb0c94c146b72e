import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {TODAY_SCENARIOS} from '../../dev/scenarios/today';
import {listPrayerLogs} from '../../src/services/db/queries/prayerLogs';
import {logPrayer} from '../../src/services/logging/prayerLogging';
import {createTestServices} from '../createTestServices';
import {advanceTime, enterText, pressControl, renderApp} from '../renderApp';

function readLogs({database}) {
  return database.read(connection =>
    listPrayerLogs(connection, '2027-01-01', '2027-12-31'),
  );
}

async function openLogSheet(name) {
  await fireEvent(screen.getByRole('button', {name}), 'longPress');
  await advanceTime();
}

it('logs the current prayer as on time', async () => {
  const services = await renderApp({prepare: seedOnboardedUser});

  await pressControl(/^Dhuhr/);

  expect(await readLogs(services)).toMatchObject([
    {date: '2027-05-12', prayer: 'dhuhr', timing: 'onTime'},
  ]);
});

it('logs an earlier prayer as late', async () => {
  await renderApp({prepare: seedOnboardedUser});

  await pressControl(/^Fajr/);

  expect(screen.getByText('Prayed late')).toBeOnTheScreen();
});

it("prefers the user's timing to the default", async () => {
  const services = await renderApp({prepare: seedOnboardedUser});

  await openLogSheet(/^Fajr/);
  await pressControl('On time', 'radio');
  await pressControl('Save');

  expect(await readLogs(services)).toMatchObject([
    {prayer: 'fajr', timing: 'onTime'},
  ]);
});

it('disables a prayer that has not started', async () => {
  await renderApp({prepare: seedOnboardedUser});

  expect(screen.getByRole('button', {name: /^Asr/})).toBeDisabled();
});

it('stores one log for two simultaneous requests', async () => {
  const services = await createTestServices({prepare: seedOnboardedUser});
  const key = {date: '2027-05-12', prayer: 'dhuhr'};

  await Promise.all([logPrayer(services, key), logPrayer(services, key)]);

  expect(await readLogs(services)).toHaveLength(1);
});

it('removes a log after confirmation', async () => {
  await renderApp(TODAY_SCENARIOS.today);

  await pressControl(/^Dhuhr/);
  await pressControl('Remove log');

  expect(
    screen.getByRole('button', {name: /^Dhuhr.*Not logged/}),
  ).toBeOnTheScreen();
});

it('keeps a log when its removal is cancelled', async () => {
  const services = await renderApp(TODAY_SCENARIOS.today);

  await pressControl(/^Dhuhr/);
  await pressControl('Cancel');

  expect(await readLogs(services)).toHaveLength(2);
});

it('opens the sheet from the removal dialog', async () => {
  await renderApp(TODAY_SCENARIOS.today);

  await pressControl(/^Dhuhr/);
  await pressControl('Edit');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(
    'At the office prayer room',
  );
});

it('names the limit when a note has over 200 characters', async () => {
  await renderApp({prepare: seedOnboardedUser});

  await openLogSheet(/^Fajr/);
  await enterText('Note', 'ن'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A note can have up to 200 characters.',
  );
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

it('keeps the typed note when the write fails', async () => {
  const services = await renderApp({prepare: seedOnboardedUser});
  services.fakes.sqlDriver.failurePattern = /^insert/;

  await openLogSheet(/^Fajr/);
  await enterText('Note', 'At home');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "Couldn't save, try again",
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('At home');
});

it('asks before it discards a typed note', async () => {
  await renderApp({prepare: seedOnboardedUser});

  await openLogSheet(/^Fajr/);
  await enterText('Note', 'At home');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it("logs last night's Isha on its own date after midnight", async () => {
  const services = await renderApp({
    now: '2027-05-13T00:30:00-04:00',
    prepare: seedOnboardedUser,
  });

  await pressControl("Log last night's Isha");

  expect(await readLogs(services)).toMatchObject([
    {date: '2027-05-12', prayer: 'isha', timing: 'onTime'},
  ]);
});

it('logs a prayer of a previous day', async () => {
  const services = await renderApp({prepare: seedOnboardedUser});

  await pressControl('Previous day');
  await pressControl(/^Maghrib/);

  expect(await readLogs(services)).toMatchObject([
    {date: '2027-05-11', prayer: 'maghrib'},
  ]);
});

it('stores an ASCII Gregorian date in the Arabic interface', async () => {
  const services = await renderApp({
    prepare: fakeServices => {
      fakeServices.fakes.device.preferences.language = 'ar';
      return seedOnboardedUser(fakeServices);
    },
  });

  await pressControl(/^الفجر/);

  expect(await readLogs(services)).toMatchObject([{date: '2027-05-12'}]);
});

it('shows a log without reading the tracking pauses', async () => {
  const services = await renderApp({prepare: seedOnboardedUser});
  const executeSpy = jest.spyOn(services.fakes.sqlDriver, 'execute');

  await logPrayer(services, {date: '2027-05-12', prayer: 'dhuhr'});
  await advanceTime();

  expect(
    screen.getByRole('button', {name: /^Dhuhr, Prayed/}),
  ).toBeOnTheScreen();
  expect(executeSpy.mock.calls.join()).not.toContain('tracking_pauses');
});

it("announces a field's error to screen readers", async () => {
  await renderApp({prepare: seedOnboardedUser});
  await openLogSheet(/^Fajr/);

  await enterText('Note', 'a'.repeat(201));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'A note can have up to 200 characters.',
  );
});
