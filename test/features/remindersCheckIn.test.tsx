import {act, screen} from '@testing-library/react-native';
import {seedReminders} from '../../dev/scenarios/reminders';
import {seedOnboardedUser} from '../../dev/scenarios/seeds';
import {registerNotificationHandlers} from '../../src/services/notifications/registerNotificationHandlers';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '../renderApp';

/** Asr is at 17:13, so its check-in is displayed and its card is on Today. */
async function renderDueCheckIn() {
  const services = await renderApp({
    now: '2027-05-12T17:40:00-04:00',
    prepare: seedReminders,
  });
  await resumeApp('2027-05-12T17:45:00-04:00');
  return services;
}

function queryCard() {
  return screen.queryByText('Did you pray?');
}

it('logs the prayer and dismisses its notification on Yes', async () => {
  const {fakes} = await renderDueCheckIn();
  expect(screen.getByText('Asr · 5:13 PM')).toBeOnTheScreen();

  await pressControl('Yes');

  expect(screen.getByLabelText(/^Asr, Prayed/)).toBeOnTheScreen();
  expect(queryCard()).toBeNull();
  expect(await fakes.notifier.listDisplayed()).toEqual([]);
});

it('returns once, 15 minutes after Later, across a restart', async () => {
  const services = await renderDueCheckIn();

  await pressControl('Later');
  await restartApp(services);
  expect(queryCard()).toBeNull();
  await resumeApp('2027-05-12T18:00:00-04:00');

  expect(queryCard()).toBeOnTheScreen();
  expect(screen.queryByText('Later')).toBeNull();
  expect(await services.fakes.notifier.listDisplayed()).toMatchObject([
    {checkIn: {prayer: 'asr', canSnooze: false}},
  ]);
});

it('hides after Later on the notification', async () => {
  const services = await renderDueCheckIn();
  const {notifier} = services.fakes;
  registerNotificationHandlers(services);
  const [checkIn] = await notifier.listDisplayed();

  await act(() => notifier.pressAction(checkIn, 'later'));
  await advanceTime();

  expect(queryCard()).toBeNull();
});

it('hides when the check-in is turned off', async () => {
  await renderDueCheckIn();

  await pressControl('Settings', 'tab');
  await pressControl('“Did you pray?” check-in', 'switch');
  await pressControl('Today', 'tab');

  expect(screen.getByLabelText(/^Asr, Not logged/)).toBeOnTheScreen();
  expect(queryCard()).toBeNull();
});

it('hides when a revoked permission turns the toggle off', async () => {
  const {fakes} = await renderDueCheckIn();

  fakes.notifier.permission = 'denied';
  await resumeApp();

  expect(queryCard()).toBeNull();
});

it('stays hidden for a user who skipped reminders in onboarding', async () => {
  await renderApp({prepare: seedOnboardedUser});

  expect(await screen.findByLabelText(/^Dhuhr, Not logged/)).toBeOnTheScreen();
  await advanceTime();
  expect(queryCard()).toBeNull();
});
