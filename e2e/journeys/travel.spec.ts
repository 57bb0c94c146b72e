import {FAKE_BACKEND_URL} from '../addresses';
import {pressButton} from '../appActions';
import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';
import {chooseLocation, fillFlightForm} from '../travelActions';

const TRAVEL_URL = '/?scenario=travel-server';

test('mosques near the phone and a searched city, against the real server', async ({
  page,
}) => {
  await page.goto(TRAVEL_URL);
  await expect(page.getByText('rounded to about 1 km')).toBeVisible();
  const requestPromise = page.waitForRequest(/\/mosques/);
  await pressButton(page, 'Near me');

  expect(new URL((await requestPromise).url()).search).toBe(
    '?lat=43.65&lon=-79.38',
  );
  await expect(
    page.getByRole('button', {name: /^Masjid Toronto.*, 0\.3 km/}),
  ).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await chooseLocation(page, 'Choose a place', 'istanbul', /^Istanbul, /);
  await expect(page.getByRole('heading', {name: 'Istanbul'})).toBeVisible();
  await page
    .getByRole('button', {name: /, 0\.\d km · about [1-3] min by car$/})
    .first()
    .click();
  await expect(page.getByRole('button', {name: 'Open in maps'})).toBeVisible();
});

test('a flight between two airports, against the real server', async ({
  page,
  context,
}) => {
  await page.goto(TRAVEL_URL);
  await fillFlightForm(page, {
    originCode: 'lhr',
    destinationCode: 'DXB',
    date: '2027-05-14',
    time: '14:00',
    duration: '7h',
  });
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Show prayers');
  await expect(page.getByText('Dubai · 12:00 AM')).toBeVisible();

  await pressButton(page, 'Back');
  // The preview, unlike the phone, downloads a font when a screen first uses it.
  await expect(page.getByRole('timer')).toBeVisible();
  await page.evaluate('document.fonts.ready');
  await context.setOffline(true);
  await pressButton(page, 'Travel');
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await page.getByRole('radio', {name: 'Flight'}).click();
  await expect(page.getByText('3 prayers during this flight')).toBeVisible();
});

test.describe('acceptance check 10: offline travel, against the fake backend', () => {
  test.use({expectedConsolePattern: /status of 500/});

  async function setBackendMode(request, mode) {
    await expect(
      await request.put(`${FAKE_BACKEND_URL}/mode`, {data: {mode}}),
    ).toBeOK();
  }

  test.afterEach(({request}) => setBackendMode(request, 'ok'));

  for (const mode of ['timeout', 'error', 'malformed']) {
    test(`mode "${mode}" shows the empty state, then the cached list`, async ({
      page,
      request,
    }) => {
      const notice = page.getByText('Needs a connection');
      const firstMosque = page.getByRole('button', {name: /^Central Mosque/});
      await page.goto(`${TRAVEL_URL}&api=${FAKE_BACKEND_URL}`);

      await setBackendMode(request, mode);
      await pressButton(page, 'Near me');
      await expect(notice).toBeVisible();
      await expect(page.getByText('No mosques are saved yet')).toBeVisible();

      await setBackendMode(request, 'ok');
      await pressButton(page, 'Retry');
      await expect(firstMosque).toBeVisible();
      await expect(notice).toBeHidden();

      await setBackendMode(request, mode);
      await pressButton(page, 'Near me');
      await expect(notice).toBeVisible();
      await expect(
        page.getByText(/^Saved list: Toronto, May 12 at 2:3\d PM$/),
      ).toBeVisible();
      await expect(firstMosque).toBeVisible();
    });
  }
});
