import {screen} from '@testing-library/react-native';
import {SETTINGS_SCENARIOS} from '../../dev/scenarios/settings';
import {pressControl, renderApp, restartApp} from '../renderApp';

it('shows the value of each prayer time setting', async () => {
  await renderApp(SETTINGS_SCENARIOS.settings);

  for (const name of [
    'Location, Toronto',
    'Calculation method, ISNA',
    'Madhab, Shafi',
    'Iqama times, 6 set',
  ]) {
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  }
});

it('keeps the appearance after a restart', async () => {
  const services = await renderApp(SETTINGS_SCENARIOS.settings);
  await pressControl('Dark', 'radio');

  await restartApp(services);
  await pressControl('Settings', 'tab');

  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

it("switches to Arabic and back to the phone's language", async () => {
  await renderApp(SETTINGS_SCENARIOS.settings);

  await pressControl('Language, English');
  await pressControl('العربية', 'radio');
  await pressControl('اللغة, العربية');
  await pressControl('لغة الهاتف', 'radio');

  expect(screen.getByText('Prayer times')).toBeOnTheScreen();
});

it('previews the Hanafi Asr and lists it after going back', async () => {
  await renderApp(SETTINGS_SCENARIOS.settings);
  await pressControl('Madhab, Shafi');

  await pressControl('Hanafi, 6:21 PM', 'radio');
  expect(screen.getByLabelText('Asr 6:21 PM')).toBeOnTheScreen();
  await pressControl('Back');

  expect(screen.getByLabelText('Madhab, Hanafi')).toBeOnTheScreen();
});

it.each([
  'TimeZoneSettings',
  'MethodSettings',
  'AdjustmentSettings',
  'MatchMosque',
  'MadhabSettings',
  'IqamaSettings',
  'Timetable',
])('asks for a location on %s when none is set', async name => {
  await renderApp({
    ...SETTINGS_SCENARIOS['settings-method-no-location'],
    routes: [{name}],
  });

  expect(screen.getByRole('button', {name: 'Set location'})).toBeOnTheScreen();
});
