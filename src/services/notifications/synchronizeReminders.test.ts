import {seedReminders} from '../../../dev/scenarios/reminders';
import {seedIqamaOffsets} from '../../../dev/scenarios/seeds';
import {createTestServices} from '../../../test/createTestServices';
import {reminderSettings} from '../db/schema';
import {logPrayer} from '../logging/prayerLogging';
import {synchronizeSchedules} from '../scheduling/synchronizeSchedules';
import {saveSettings} from '../settings/saveSettings';
import {sendTestReminder} from './adHocReminders';

// Toronto, 2027-05-12: Asr is at 17:13.
const ASR = {date: '2027-05-12', prayer: 'asr'};
/** 35 adhans, 35 check-ins and the renewal notice. */
const PLAN_LENGTH = 71;

let services;
let notifier;

function setTime(time) {
  jest.setSystemTime(new Date(`2027-05-12T${time}-04:00`));
}

async function listDisplayedTitles() {
  return (await notifier.listDisplayed()).map(({title}) => title);
}

beforeEach(async () => {
  services = await createTestServices({
    now: '2027-05-12T17:00:00-04:00',
    prepare: seedReminders,
  });
  services.platform = 'android';
  notifier = services.fakes.notifier;
});

it('leaves exactly one plan after five concurrent rebuilds', async () => {
  await Promise.all(
    Array.from({length: 5}, () => synchronizeSchedules(services)),
  );

  expect(await notifier.listPending()).toHaveLength(PLAN_LENGTH);
  expect(notifier.scheduleCalls).toHaveLength(PLAN_LENGTH);
});

it('schedules 61 on iOS with every reminder on in Ramadan, soonest first', async () => {
  services.platform = 'ios';
  jest.setSystemTime(new Date('2027-02-15T03:00:00-05:00'));
  await saveSettings(services, {iqamaEnabled: true});
  await seedIqamaOffsets(services);
  await services.database.write(connection =>
    connection.insert(reminderSettings).values([
      {kind: 'suhoor', enabled: true, offsetMin: 45},
      {kind: 'iftar', enabled: true, offsetMin: 10},
    ]),
  );

  await synchronizeSchedules(services);

  const reminders = await notifier.listPending();
  expect(reminders).toHaveLength(61);
  expect(notifier.scheduleCalls).toEqual(reminders);
  expect(reminders[0].title).toBe('Suhoor ends in 45 min');
  expect(reminders[60].body).toBe('Open Sukun to keep your reminders coming.');
});

it('schedules inexactly without exact-alarm access', async () => {
  notifier.isExactAlarmAllowed = false;

  await synchronizeSchedules(services);

  expect(await notifier.listPending()).toHaveLength(PLAN_LENGTH);
});

describe('with a plan in place', () => {
  beforeEach(async () => {
    await synchronizeSchedules(services);
    notifier.scheduleCalls.length = 0;
  });

  it('makes no call when the plan is unchanged', async () => {
    setTime('17:05:00');

    await synchronizeSchedules(services);

    expect(notifier.scheduleCalls).toEqual([]);
    expect(notifier.cancelledIds).toEqual([]);
  });

  it.each([
    ['language', () => saveSettings(services, {language: 'ar'})],
    [
      "phone's zone",
      () => (services.fakes.device.preferences.timeZone = 'Asia/Dubai'),
    ],
    [
      'clock format',
      () => (services.fakes.device.preferences.uses24HourClock = true),
    ],
    ['exact-alarm access', () => (notifier.isExactAlarmAllowed = false)],
  ])(
    'reschedules everything when the %s changes',
    async (_name, applyChange) => {
      await applyChange();

      await synchronizeSchedules(services);

      expect(notifier.scheduleCalls).toHaveLength(PLAN_LENGTH);
      expect(await notifier.listPending()).toHaveLength(PLAN_LENGTH);
    },
  );

  it('moves a reminder when its time changes', async () => {
    await saveSettings(services, {
      adjustments: {fajr: 0, dhuhr: 0, asr: 2, maghrib: 0, isha: 0},
    });

    await synchronizeSchedules(services);

    expect((await notifier.listPending())[0].body).toBe(
      'Asr begins at 5:15 PM.',
    );
  });

  it('does not repeat an adhan when the app opens a minute after it', async () => {
    setTime('17:15:00');

    const result = await synchronizeSchedules(services);

    expect(result.haveRemindersFailed).toBe(false);
    expect((await notifier.listPending())[0].title).toBe('Did you pray?');
  });

  it('keeps a due adhan that an inexact alarm has not delivered yet', async () => {
    notifier.deliveryDelayMs = 10 * 60_000;
    setTime('17:20:00');

    await synchronizeSchedules(services);

    setTime('17:24:00');
    expect(await listDisplayedTitles()).toEqual(['Time for Asr']);
  });

  it('cancels an adhan that is undelivered after an hour', async () => {
    notifier.deliveryDelayMs = Infinity;
    setTime('18:15:00');

    await synchronizeSchedules(services);

    expect(notifier.cancelledIds).toEqual(['2027-05-12T21:13:00.000Z']);
  });

  it.each([
    ['cancels a pending', '17:20:00'],
    ['dismisses a displayed', '17:45:00'],
  ])('%s check-in when its prayer is logged', async (_name, time) => {
    setTime(time);
    await logPrayer(services, ASR);

    await synchronizeSchedules(services);

    setTime('17:50:00');
    expect(await listDisplayedTitles()).toEqual(['Time for Asr']);
  });

  it('dismisses a displayed check-in whose prayer has not started at a new location', async () => {
    setTime('17:45:00');
    // 14:45 in Los Angeles, about two hours before Asr.
    await saveSettings(services, {
      latitude: 34.05,
      longitude: -118.24,
      timezone: 'America/Los_Angeles',
    });

    await synchronizeSchedules(services);

    expect(await listDisplayedTitles()).toEqual(['Time for Asr']);
  });

  it('cancels everything when permission is revoked', async () => {
    notifier.permission = 'denied';

    await synchronizeSchedules(services);

    expect(await notifier.listPending()).toEqual([]);
  });

  it('keeps a pending test reminder', async () => {
    await sendTestReminder(services, 'en');

    await synchronizeSchedules(services);

    setTime('17:00:05');
    expect(await listDisplayedTitles()).toEqual(['Test reminder']);
  });
});
