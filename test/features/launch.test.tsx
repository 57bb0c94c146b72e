import {screen} from '@testing-library/react-native';
import {ONBOARDING_SCENARIOS} from '../../dev/scenarios/onboarding';
import {TODAY_SCENARIOS} from '../../dev/scenarios/today';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '../renderApp';

it('hides the splash as soon as the database is open', async () => {
  const hideNativeSplash = jest.fn();

  await renderApp({
    prepare: services => Object.assign(services, {hideNativeSplash}),
  });

  expect(hideNativeSplash).toHaveBeenCalled();
});

it('hides the splash within 1.5 s when the database is slow', async () => {
  const hideNativeSplash = jest.fn();
  await renderApp({
    prepare: services =>
      ONBOARDING_SCENARIOS.launch.prepare(
        Object.assign(services, {hideNativeSplash}),
      ),
  });

  await advanceTime(1400);

  expect(hideNativeSplash).toHaveBeenCalled();
});

it('finds the records on retry after the database failed to open', async () => {
  const services = await renderApp(TODAY_SCENARIOS.today);
  services.fakes.sqlDriver.failurePattern = /./;
  await restartApp(services);
  expect(screen.getByText("Couldn't open your records")).toBeOnTheScreen();

  services.fakes.sqlDriver.failurePattern = null;
  await pressControl('Retry');

  expect(
    screen.getByRole('button', {name: /^Dhuhr.*Prayed/}),
  ).toBeOnTheScreen();
});

it('recovers from an error in a screen', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await renderApp(TODAY_SCENARIOS.today);
  services.fakes.sqlDriver.failurePattern = /prayer_logs/;
  await resumeApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  services.fakes.sqlDriver.failurePattern = null;
  await pressControl('Retry');

  expect(
    screen.getByRole('button', {name: /^Dhuhr.*Prayed/}),
  ).toBeOnTheScreen();
  consoleError.mockRestore();
});
