import {screen} from '@testing-library/react-native';
import {
  REMINDERS_SCENARIOS,
  seedReminders,
} from '../../dev/scenarios/reminders';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {readSettings} from '../../src/services/db/queries/settings';
import {readingBlocks} from '../../src/services/db/schema';
import {toggleReminderPrayer} from '../../src/services/notifications/toggleReminderPrayer';
import {createTestServices} from '../createTestServices';
import {advanceTime, pressControl, renderApp, resumeApp} from '../renderApp';

function getAdhanSwitch() {
  return screen.getByRole('switch', {name: 'Adhan'});
}

it('asks for permission and schedules when a toggle is turned on', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-skipped']);

  await pressControl('Adhan', 'switch');

  expect(getAdhanSwitch()).toBeChecked();
  expect((await fakes.notifier.listPending())[0].title).toBe('Time for Asr');
});

it('keeps the toggle off and links to system settings after a refusal', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-skipped']);
  fakes.notifier.promptResult = 'denied';

  await pressControl('Adhan', 'switch');
  await pressControl('Open phone settings');

  expect(getAdhanSwitch()).not.toBeChecked();
  expect(fakes.device.openedUrls).toEqual(['app-settings:']);
});

it('says why a toggle stays off while permission is denied', async () => {
  await renderApp(REMINDERS_SCENARIOS['reminders-denied']);

  await pressControl('Adhan', 'switch');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Allow notifications in your phone settings first',
  );
});

it('shows the banner and turns the toggles off when permission is revoked', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-settings']);

  fakes.notifier.permission = 'denied';
  await resumeApp();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(getAdhanSwitch()).not.toBeChecked();
});

it('restores the reminders when permission is granted again', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-denied']);

  fakes.notifier.permission = 'granted';
  await resumeApp();

  expect(getAdhanSwitch()).toBeChecked();
  expect(await fakes.notifier.listPending()).toHaveLength(61);
});

it('offers exact-alarm access until it is granted', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-inexact']);

  await pressControl('Allow exact timing');
  expect(fakes.notifier.exactAlarmSettingsOpenCount).toBe(1);
  fakes.notifier.isExactAlarmAllowed = true;
  await resumeApp();

  expect(screen.queryByText('Reminders may arrive late')).toBeNull();
});

it('offers exact-alarm access when the only reminder is a reading block', async () => {
  await renderApp({
    tab: 'SettingsTab',
    async prepare(services) {
      services.fakes.notifier.isExactAlarmAllowed = false;
      await seedReminders(services, {
        adhanEnabled: false,
        checkInEnabled: false,
      });
      await services.database.write(connection =>
        connection.insert(readingBlocks).values({
          id: 'a',
          time: '21:00',
          durationMin: 30,
          days: [1],
          hijriYear: 1449,
        }),
      );
    },
  });

  expect(
    await screen.findByText('Reminders may arrive late'),
  ).toBeOnTheScreen();
});

it('shows a scheduling failure until a retry succeeds', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-failure']);
  const message = "Couldn't schedule your reminders";
  expect(await screen.findByText(message)).toBeOnTheScreen();

  fakes.notifier.shouldFailScheduling = false;
  await pressControl('Retry');

  expect(screen.queryByText(message)).toBeNull();
});

it('says that iqama reminders need iqama times', async () => {
  await renderApp(REMINDERS_SCENARIOS['reminders-settings']);

  await pressControl('Iqama', 'switch');

  expect(screen.getByText('No iqama times yet')).toBeOnTheScreen();
});

it('delivers a test reminder within five seconds', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-skipped']);

  await pressControl('Send a test reminder');
  await advanceTime(5000);

  expect(await fakes.notifier.listDisplayed()).toMatchObject([
    {title: 'Test reminder'},
  ]);
});

it('reports a test reminder that cannot be scheduled', async () => {
  await renderApp(REMINDERS_SCENARIOS['reminders-failure']);

  await pressControl('Send a test reminder');

  expect(screen.getByRole('alert')).toHaveTextContent(
    "Couldn't send it, try again",
  );
});

it('cancels the adhan of a deselected prayer and keeps its check-in', async () => {
  const {fakes} = await renderApp(REMINDERS_SCENARIOS['reminders-settings']);

  await pressControl(/^Choose prayers/);
  await pressControl('Asr, Adhan', 'checkbox');

  expect((await fakes.notifier.listPending()).slice(0, 2)).toMatchObject([
    {body: 'Asr began at 5:13 PM.'},
    {title: 'Time for Maghrib'},
  ]);
});

it('applies both of two simultaneous prayer toggles', async () => {
  const services = await createTestServices({prepare: seedOnboardedUser});

  await Promise.all(
    ['fajr', 'isha'].map(prayer =>
      toggleReminderPrayer(services, 'adhan', prayer),
    ),
  );

  const {adhanPrayers} = await services.database.read(readSettings);
  expect(adhanPrayers).toEqual(['dhuhr', 'asr', 'maghrib']);
});
