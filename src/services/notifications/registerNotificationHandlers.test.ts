import {seedReminders} from '../../../dev/scenarios/reminders';
import {createTestServices} from '../../../test/createTestServices';
import {prayerLogs} from '../db/schema';
import {synchronizeSchedules} from '../scheduling/synchronizeSchedules';
import {registerNotificationHandlers} from './registerNotificationHandlers';

let services;
let notifier;
let ishaCheckIn;

function readLogs() {
  return services.database.read(connection =>
    connection.select().from(prayerLogs),
  );
}

function listDisplayedAt(instant) {
  jest.setSystemTime(new Date(instant));
  return notifier.listDisplayed();
}

// Toronto, 2027-05-12: Isha is at 22:09. No screen is rendered, as when the app is closed.
beforeEach(async () => {
  services = await createTestServices({
    now: '2027-05-12T22:10:00-04:00',
    prepare: seedReminders,
  });
  notifier = services.fakes.notifier;
  registerNotificationHandlers(services);
  await synchronizeSchedules(services);
  [ishaCheckIn] = await listDisplayedAt('2027-05-12T22:40:00-04:00');
});

it('stores one log on the date of the check-in for two presses of Yes after midnight', async () => {
  jest.setSystemTime(new Date('2027-05-13T00:30:00-04:00'));

  await notifier.pressAction(ishaCheckIn, 'yes');
  await notifier.pressAction(ishaCheckIn, 'yes');

  expect(await readLogs()).toMatchObject([
    {date: '2027-05-12', prayer: 'isha', timing: 'onTime'},
  ]);
});

it('repeats the check-in 15 minutes after Later, without that button', async () => {
  await notifier.pressAction(ishaCheckIn, 'later');

  expect(await listDisplayedAt('2027-05-12T22:54:59-04:00')).toEqual([]);
  expect(await listDisplayedAt('2027-05-12T22:55:00-04:00')).toMatchObject([
    {checkIn: {prayer: 'isha', canSnooze: false}},
  ]);
});

it('ignores a second Later', async () => {
  await notifier.pressAction(ishaCheckIn, 'later');
  jest.setSystemTime(new Date('2027-05-12T22:56:00-04:00'));

  await notifier.pressAction(ishaCheckIn, 'later');

  expect((await notifier.listPending())[0].title).toBe('Time for Fajr');
});

it('asks again when the log cannot be saved', async () => {
  services.fakes.sqlDriver.failurePattern = /^insert/;

  await notifier.pressAction(ishaCheckIn, 'yes');

  expect(await listDisplayedAt('2027-05-12T22:40:05-04:00')).toMatchObject([
    {
      title: 'Did you pray Isha?',
      body: "Couldn't save, try again",
      checkIn: {date: '2027-05-12', prayer: 'isha'},
    },
  ]);
});
