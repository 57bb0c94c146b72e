import {screen} from '@testing-library/react-native';
import {TRAVEL_SCENARIOS} from '../../dev/scenarios/travel';
import {TORONTO_MOSQUES} from '../../dev/scenarios/travelSamples';
import {advanceTime, enterText, pressControl, renderApp} from '../renderApp';

function renderScenario(name) {
  return renderApp(TRAVEL_SCENARIOS[`travel-${name}`]);
}

async function chooseLocation(query, match) {
  await pressControl('Choose a place');
  await enterText('City or airport', query);
  await pressControl(match);
}

it('shows a free user the lock and no search', async () => {
  await renderScenario('locked');

  expect(screen.getByRole('button', {name: 'See Premium'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Near me'})).toBeNull();
});

describe('search', () => {
  it('explains the rounding before it requests a position or sends anything', async () => {
    const scenario = TRAVEL_SCENARIOS['travel-start'];
    const {api, locationProvider} = await renderApp({
      ...scenario,
      async prepare(services) {
        await scenario.prepare(services);
        jest.spyOn(services.api, 'listMosques');
        jest.spyOn(services.locationProvider, 'getPosition');
      },
    });

    expect(screen.getByText(/rounded to about 1 km/)).toBeOnTheScreen();
    expect(api.listMosques).not.toHaveBeenCalled();
    expect(locationProvider.getPosition).not.toHaveBeenCalled();
  });

  it('sends coordinates rounded to two decimals', async () => {
    const {api} = await renderScenario('start');
    const listMosques = jest.spyOn(api, 'listMosques');

    await pressControl('Near me');

    expect(listMosques.mock.calls.map(([position]) => position)).toEqual([
      {lat: 43.65, lon: -79.38},
    ]);
  });

  it('measures distance and driving time from the exact position', async () => {
    const {api} = await renderScenario('start');
    // 2.0 km north of the phone, and 2.37 km from the rounded point.
    const position = {lat: 43.6712, lon: -79.3832};
    api.listMosques = async () => [
      {...position, name: '', nameAr: '', straightKm: 2.37, driveMin: 7},
    ];

    await pressControl('Near me');

    expect(
      screen.getByRole('button', {name: 'Mosque, 2.0 km · about 6 min by car'}),
    ).toBeOnTheScreen();
  });

  it('labels a result as an estimate and credits its source', async () => {
    await renderScenario('start');

    await pressControl('Near me');

    expect(
      screen.getByText('Estimates — check local guidance.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('searches a chosen place after location access is denied', async () => {
    await renderScenario('location-denied');
    await pressControl('Near me');
    expect(screen.getByText('Location access is off')).toBeOnTheScreen();

    await chooseLocation('istanbul', /^Istanbul/);

    expect(screen.getByRole('heading', {name: 'Istanbul'})).toBeOnTheScreen();
    expect(screen.queryByText('Location access is off')).toBeNull();
  });

  it('ignores a position that arrives after a place was chosen', async () => {
    const {device} = (await renderScenario('start')).fakes;
    device.getPosition = () =>
      new Promise(resolve => setTimeout(resolve, 10_000, device.position));
    await pressControl('Near me');
    await chooseLocation('istanbul', /^Istanbul/);

    await advanceTime(10_000);

    expect(screen.getByRole('heading', {name: 'Istanbul'})).toBeOnTheScreen();
  });

  it('names a chosen airport with its code', async () => {
    await renderScenario('start');

    await chooseLocation('yyz', /^Toronto/);

    expect(
      screen.getByRole('heading', {name: 'Toronto (YYZ)'}),
    ).toBeOnTheScreen();
  });

  it('repeats a recent search', async () => {
    await renderScenario('recent');

    await pressControl('Toronto, May 12 at 2:33 PM');

    expect(screen.getByText('Downtown Mosque')).toBeOnTheScreen();
  });

  it('shows the result when the cache cannot be written', async () => {
    const {fakes} = await renderScenario('start');
    fakes.sqlDriver.failurePattern = /^insert into "travel_cache"/;

    await pressControl('Near me');

    expect(screen.getByText('Downtown Mosque')).toBeOnTheScreen();
  });

  it.each([
    ['ios', 'https://maps.apple.com/?q=Mosque&sll=43.65,-79.38&z=12'],
    ['android', 'geo:43.65,-79.38?q=Mosque'],
  ])('offers the %s maps app for an empty reply', async (platform, url) => {
    const services = await renderScenario('mosques-empty');
    services.platform = platform;
    await pressControl('Near me');
    expect(screen.getByText('No mosques listed near here')).toBeOnTheScreen();

    await pressControl('Search in maps');

    expect(services.fakes.device.openedUrls).toEqual([url]);
  });
});

describe('failure', () => {
  it('labels the cached list with its own place', async () => {
    const {api} = await renderScenario('recent');
    api.listMosques = () => Promise.reject(new Error('Network Error'));

    await chooseLocation('istanbul', /^Istanbul/);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Toronto'})).toBeOnTheScreen();
  });

  it('names the place from which a nearby cached list is measured', async () => {
    const {api} = await renderScenario('recent');
    api.listMosques = () => Promise.reject(new Error('Network Error'));

    await chooseLocation('yyz', /^Toronto \(YYZ\)/);

    expect(screen.getByText(/^Saved list: Toronto, /)).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', {name: 'Toronto (YYZ)'}),
    ).toBeOnTheScreen();
  });

  it('retries the requested place, not the cached one', async () => {
    const {api} = await renderScenario('recent');
    api.listMosques = jest
      .fn(async () => TORONTO_MOSQUES)
      .mockRejectedValueOnce(new Error('Network Error'));
    await chooseLocation('istanbul', /^Istanbul/);

    await pressControl('Retry');

    expect(screen.getByRole('heading', {name: 'Istanbul'})).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'Find a mosque on your way'],
    ['offline-cached', 'Downtown Mosque'],
  ])('recovers from "%s" on Retry', async (name, expectedText) => {
    const {fakes} = await renderScenario(name);
    fakes.device.hasNetwork = true;

    await pressControl('Retry');

    expect(screen.queryByText('Needs a connection')).toBeNull();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('mosque detail', () => {
  it('mounts the map only after a mosque is opened', async () => {
    await renderScenario('start');
    await pressControl('Near me');
    expect(screen.queryByLabelText(/^Map of/)).toBeNull();

    await pressControl(/^Masjid An-Nur/);

    expect(screen.getByLabelText('Map of Masjid An-Nur')).toBeOnTheScreen();
  });

  it('keeps a loaded map past the timeout', async () => {
    await renderScenario('map');
    await advanceTime(500);

    await advanceTime(8000);

    expect(screen.getByLabelText('Map of Downtown Mosque')).toBeOnTheScreen();
  });

  it.each([
    ['ios', 'https://maps.apple.com/?daddr=43.6555,-79.3857&dirflg=d'],
    [
      'android',
      'https://www.google.com/maps/dir/?api=1&destination=43.6555,-79.3857&travelmode=driving',
    ],
  ])('opens directions on %s', async (platform, url) => {
    const services = await renderScenario('offline-cached');
    services.platform = platform;
    await pressControl(/^Downtown Mosque/);

    await pressControl('Directions');

    expect(services.fakes.device.openedUrls).toEqual([url]);
  });

  it.each(['map-timeout', 'map-offline', 'map-no-key'])(
    'shows name, distance and "Open in maps" for "%s"',
    async name => {
      const {fakes} = await renderScenario(name);
      await advanceTime(8000);

      await pressControl('Open in maps');

      expect(screen.getByText('Downtown Mosque')).toBeOnTheScreen();
      expect(screen.getByText('0.3 km')).toBeOnTheScreen();
      expect(screen.queryByLabelText(/^Map of/)).toBeNull();
      expect(fakes.device.openedUrls).toEqual([
        'https://maps.apple.com/?ll=43.6555,-79.3857&q=Downtown%20Mosque',
      ]);
    },
  );

  it('reports a tile failure after 8 s and loads again on Retry', async () => {
    await renderScenario('map-timeout');
    await advanceTime(8000);
    expect(screen.getByText("The map couldn't load")).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});
