import {screen} from '@testing-library/react-native';
import {QIBLA_SCENARIOS} from '../../dev/scenarios/qibla';
import {loadConfiguration} from '../../src/services/settings/loadConfiguration';
import {pressControl, renderApp, resumeApp} from '../renderApp';

async function renderAndLocate(scenarioName) {
  const services = await renderApp(QIBLA_SCENARIOS[scenarioName]);
  await pressControl('Use my current position');
  return services;
}

it("offers no bearing from Makkah's city centre", async () => {
  await renderApp(QIBLA_SCENARIOS['qibla-makkah-centre']);

  expect(screen.queryByText('Qibla bearing')).toBeNull();
  expect(screen.queryByText('Use my saved location')).toBeNull();
});

it('measures from a device fix in Mina', async () => {
  await renderAndLocate('qibla-makkah-fix');

  expect(screen.getByText('278° west')).toBeOnTheScreen();
});

it('does not save the device fix', async () => {
  const services = await renderAndLocate('qibla-makkah-fix');

  const {calculation} = await loadConfiguration(services);
  expect(calculation.location.longitude).toBe(39.8256);
});

it('asks for a new fix after the app returns from the background', async () => {
  await renderAndLocate('qibla-makkah-fix');

  await resumeApp();

  expect(screen.getByText('Where in Makkah are you?')).toBeOnTheScreen();
});

it('gives no bearing when the device fix is at the Kaaba', async () => {
  await renderAndLocate('qibla-at-kaaba');

  expect(
    screen.getByText('Your phone places you at the Kaaba'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Qibla bearing')).toBeNull();
});

it('explains denied location access, and still gives no bearing', async () => {
  await renderAndLocate('qibla-makkah-denied');

  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
  expect(screen.queryByText('Qibla bearing')).toBeNull();
});

it('measures from a saved district of Makkah once the user confirms it', async () => {
  await renderApp(QIBLA_SCENARIOS['qibla-makkah-district']);

  await pressControl('Use my saved location');

  expect(screen.getByText('278° west')).toBeOnTheScreen();
});

it("replaces the bearing of Jeddah's centre with that of a device fix in its north", async () => {
  const {fakes} = await renderApp(QIBLA_SCENARIOS['qibla-near-makkah']);
  fakes.device.position = {
    status: 'found',
    coordinates: {latitude: 21.75, longitude: 39.1},
  };
  expect(screen.getByText('101° east')).toBeOnTheScreen();

  await pressControl('Use my current position');

  expect(screen.getByText('116° southeast')).toBeOnTheScreen();
});
