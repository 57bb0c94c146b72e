import {screen} from '@testing-library/react-native';
import {ONBOARDING_SCENARIOS} from '../../dev/scenarios/onboarding';
import {loadConfiguration} from '../../src/services/settings/loadConfiguration';
import {enterText, pressControl, renderApp} from '../renderApp';

it("starts in the phone's language", async () => {
  await renderApp({
    prepare: ({fakes}) => {
      fakes.device.preferences.language = 'ar';
    },
  });

  expect(screen.getByText('أين مكان صلاتك؟')).toBeOnTheScreen();
});

it('switches language without a restart', async () => {
  await renderApp();

  await pressControl('العربية');

  expect(screen.getByText('أين مكان صلاتك؟')).toBeOnTheScreen();
});

it('names a device fix without a network call', async () => {
  const services = await renderApp();
  const searchPlaces = jest.spyOn(services.api, 'searchPlaces');

  await pressControl('Use my location');

  expect(screen.getByText('Today in Toronto')).toBeOnTheScreen();
  expect(searchPlaces).not.toHaveBeenCalled();
});

it.each([
  ['denied', 'Location access is off'],
  ['unavailable', "Your location isn't available"],
  ['timeout', 'Finding your location took too long'],
])('explains the device location failure "%s"', async (status, expected) => {
  const services = await renderApp();
  services.fakes.device.position = {status};

  await pressControl('Use my location');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("suggests the method of a searched city's country", async () => {
  await renderApp(ONBOARDING_SCENARIOS['onboarding-search']);

  await enterText('Search for a city', 'london');
  await pressControl('London, Ontario, Canada');

  expect(screen.getByText('North America (ISNA)')).toBeOnTheScreen();
});

it('offers bundled cities and an inline error when the geocoder fails', async () => {
  await renderApp();

  await enterText('Search for a city', ' KARACHI ');

  expect(
    await screen.findByRole('button', {name: 'Karachi, Pakistan'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Couldn't reach the search/,
  );
});

it('accepts coordinates in Arabic digits', async () => {
  await renderApp();

  await pressControl('Enter coordinates');
  await enterText('Latitude', '٢٤٫٧١');
  await enterText('Longitude', '٤٦٫٦٨');
  await pressControl('Use these coordinates');

  expect(screen.getByText('Today in Riyadh')).toBeOnTheScreen();
});

it('rejects an out-of-range latitude at its field', async () => {
  await renderApp();

  await pressControl('Enter coordinates');
  await enterText('Latitude', '95');
  await enterText('Longitude', '10');
  await pressControl('Use these coordinates');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a latitude from -90 to 90.',
  );
});

it('goes back to the previous step', async () => {
  await renderApp();

  await pressControl('Use my location');
  await pressControl('Back');

  expect(screen.getByText('Where do you pray?')).toBeOnTheScreen();
});

it('stores a method and madhab that differ from the suggestion', async () => {
  const services = await renderApp();

  await pressControl('Use my location');
  await pressControl(/^Hanafi/, 'radio');
  await pressControl(/^North America/);
  await pressControl(/^Karachi/, 'radio');
  await pressControl('Confirm');
  await pressControl('Not now');

  const {settings} = await loadConfiguration(services);
  expect(settings).toMatchObject({
    method: 'Karachi',
    madhab: 'Hanafi',
    onboarded: true,
  });
});

it.each([
  ['granted', true],
  ['denied', false],
])(
  'sets the reminders when the permission is %s',
  async (promptResult, expected) => {
    const services = await renderApp();
    services.fakes.notifier.promptResult = promptResult;

    await pressControl('Use my location');
    await pressControl('Confirm');
    await pressControl('Allow reminders');

    const {settings} = await loadConfiguration(services);
    expect(settings).toMatchObject({
      adhanEnabled: expected,
      checkInEnabled: expected,
      onboarded: true,
    });
  },
);
