import {SERVER_URL} from '../addresses';
import {
  completeOnboarding,
  logPrayers,
  openAppAt,
  PRAYER_NAMES,
  pressButton,
} from '../appActions';
import {expect, test} from '../fixtures';
import {chooseLocation, fillFlightForm} from '../travelActions';

const SERVER_URL_PATTERN = `${SERVER_URL}/**`;

test.use({
  // The stand-ins for notifications and the shield show only in a wide window.
  viewport: {width: 1000, height: 860},
  geolocation: {latitude: 34.0522, longitude: -118.2437},
  permissions: ['geolocation'],
  expectedConsolePattern: /ERR_INTERNET_DISCONNECTED/,
});

test('a traveller flies from Dubai to Los Angeles', async ({page, context}) => {
  const devTools = await context.newCDPSession(page);
  const setPhoneZone = timezoneId =>
    devTools.send('Emulation.setTimezoneOverride', {timezoneId});
  const expectText = text => expect(page.getByText(text)).toBeVisible();
  const zoneOffer = page.getByText("Your phone's time zone changed");
  const notifications = page.getByRole('region', {name: 'Notifications'});

  await test.step('Sunday: subscribes and stores the flight', async () => {
    await setPhoneZone('Asia/Dubai');
    await openAppAt(page, '2027-05-09T21:00:00+04:00');
    await completeOnboarding(page, {query: 'dubai', result: /^Dubai, /});
    await logPrayers(page, PRAYER_NAMES);
    await pressButton(page, 'Travel, Premium');
    await pressButton(page, 'Subscribe for $19.99 a year');
    await fillFlightForm(page, {
      originCode: 'dxb',
      destinationCode: 'lax',
      date: '2027-05-11',
      time: '08:55',
      duration: '16h20',
    });
    await pressButton(page, 'Show prayers');
    await expectText('Los Angeles · 2:15 PM');
  });

  await test.step('Monday: saves the mosques near the airport and turns on Prayer Focus', async () => {
    await openAppAt(page, '2027-05-10T21:30:00+04:00');
    await logPrayers(page, PRAYER_NAMES);
    await pressButton(page, 'Travel');
    await chooseLocation(page, 'Choose a place', 'lax', '(LAX)');
    await expectText('King Fahad Mosque');
    await pressButton(page, 'Back');

    await pressButton(page, 'Prayer Focus · Off');
    await page.getByRole('switch', {name: 'Prayer Focus'}).click();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Allow');
    await page.getByRole('checkbox', {name: 'Feed'}).check();
    await pressButton(page, 'Done');
    await expectText(/^Next: Fajr tomorrow/);
  });

  await test.step('Tuesday, in airplane mode: Travel opens on the flight', async () => {
    await page.route(SERVER_URL_PATTERN, route =>
      route.abort('internetdisconnected'),
    );
    await openAppAt(page, '2027-05-11T11:00:00+04:00');
    await logPrayers(page, ['Fajr']);
    await pressButton(page, 'Travel');
    await expectText(/^In 1 h \d+ min$/);
    await expectText('Estimates — check local guidance.');
  });

  await test.step('Tuesday, landed and still offline: accepts the new location', async () => {
    await setPhoneZone('America/Los_Angeles');
    await openAppAt(page, '2027-05-11T15:30:00-07:00');
    await expect(zoneOffer).toBeVisible();
    await pressButton(page, 'Update location');
    await pressButton(page, 'Use my location');
    await pressButton(page, 'Use this location');
    await pressButton(page, 'Back');
    await expectText('Today, May 11');
    await expect(
      page.getByRole('button', {name: /^Fajr, Prayed/}),
    ).toBeVisible();
    await expect(notifications).toContainText(
      /pending05-11 16:3\d Time for Asr/,
    );

    await pressButton(page, 'Travel');
    await pressButton(page, 'Near me');
    await expectText(/^Saved list: Los Angeles \(LAX\), May 10 at 10:3\d AM$/);
    // Measured from downtown: the mosque is 7.7 km from the airport.
    await expect(
      page.getByRole('button', {name: /^King Fahad Mosque, 16 km/}),
    ).toBeVisible();
    await page.unroute(SERVER_URL_PATTERN);
  });

  await test.step('Wednesday: logs the rest of the day of the flight', async () => {
    await openAppAt(page, '2027-05-12T22:00:00-07:00');
    await logPrayers(page, PRAYER_NAMES);
    await expect(zoneOffer).toBeHidden();
    await pressButton(page, 'Previous day');
    await logPrayers(page, ['Dhuhr', 'Asr', 'Maghrib', 'Isha']);
  });

  await test.step("Thursday: Prayer Focus follows Los Angeles's Isha", async () => {
    await openAppAt(page, '2027-05-13T21:15:00-07:00');
    await expectText('Shielded now: Feed');
    await logPrayers(page, ['Fajr', 'Dhuhr', 'Asr', 'Maghrib']);
    await pressButton(page, /^Isha, Not logged/);
    await pressButton(page, 'End now');
    await expectText('Shielded now: none');
  });

  await test.step('Friday: answers the check-in', async () => {
    await openAppAt(page, '2027-05-14T22:00:00-07:00');
    await pressButton(page, 'Yes');
    await logPrayers(page, ['Fajr', "Jumu'ah", 'Asr', 'Maghrib']);
  });

  await test.step('Saturday: the streak spans both cities', async () => {
    await openAppAt(page, '2027-05-15T09:00:00-07:00');
    await page.getByRole('tab', {name: 'Progress'}).click();
    await expect(page.getByLabel('Current streak, 6 days')).toBeVisible();
  });
});
