import type {Page} from '@playwright/test';
import {
  completeOnboarding,
  logPrayers,
  openAppAt,
  PRAYER_NAMES,
  pressButton,
} from '../appActions';
import {expect, test} from '../fixtures';

// The notifier's and the shield's panels appear beside the phone in a wide window.
test.use({timezoneId: 'America/Toronto', viewport: {width: 1000, height: 860}});

function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

function expectText(page: Page, text: string) {
  return expect(page.getByText(text, {exact: true})).toBeVisible();
}

async function setFixedIqama(page: Page, prayerName: string, time: string) {
  await pressButton(page, new RegExp(`^${prayerName},`));
  await page.getByRole('radio', {name: 'Fixed time'}).click();
  await pressButton(page, /^Iqama time,/);
  await page.getByLabel('Choose a time').fill(time);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
}

async function setUpIqama(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Iqama times/);
  await setFixedIqama(page, 'Dhuhr', '13:15');
  await setFixedIqama(page, "Jumu'ah", '13:45');
  await expectText(page, 'Dhuhr iqama moves to 1:38 PM on Mar 14');
  await pressButton(page, 'Back');
  await page.getByRole('switch', {name: /^Iqama/}).click();
  await openTab(page, 'Today');
}

async function setUpWeekdayFocus(page: Page) {
  await pressButton(page, /^Prayer Focus/);
  await pressButton(page, /^Subscribe/);
  await page.getByRole('switch', {name: 'Prayer Focus'}).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow');
  await page.getByRole('checkbox', {name: 'Feed'}).check();
  await pressButton(page, 'Done');
  for (const name of ['Saturday', 'Sunday']) {
    await page.getByRole('checkbox', {name}).click();
    await expect(page.getByRole('checkbox', {name})).not.toBeChecked();
  }
}

test('an office worker in Toronto across the clock change of 14 March 2027', async ({
  page,
}) => {
  await test.step('Thursday: first launch and set-up', async () => {
    await openAppAt(page, '2027-03-11T22:00-05:00');
    await completeOnboarding(page, {
      query: 'toronto',
      result: 'Toronto, Ontario, Canada',
    });
    await logPrayers(page, PRAYER_NAMES);
    await setUpIqama(page);
    await setUpWeekdayFocus(page);
  });

  await test.step("Friday: Jumu'ah has its own iqama and reminder", async () => {
    await openAppAt(page, '2027-03-12T12:31-05:00');
    await expectText(page, 'Iqama 1:45');
    await expectText(page, "03-12 13:45 Iqama for Jumu'ah");
    await expectText(page, 'Shielded now: Feed');
  });

  await test.step('Saturday: the countdown to Fajr omits the skipped hour', async () => {
    await openAppAt(page, '2027-03-13T23:00-05:00');
    await expectText(page, 'Tomorrow at 6:13 AM');
    await expect(page.getByRole('timer')).toHaveText(/^6:1[23]:\d\d$/);
    await expectText(page, '03-14 06:13 Time for Fajr');
    await logPrayers(page, PRAYER_NAMES);
    await pressButton(page, 'Previous day');
    await logPrayers(page, ['Fajr', "Jumu'ah", 'Asr', 'Maghrib', 'Isha']);
  });

  await test.step('Sunday: the iqama follows the later adhan, and no app is shielded', async () => {
    await openAppAt(page, '2027-03-14T13:30-04:00');
    await expectText(page, 'Iqama 1:38');
    await expectText(page, '03-14 13:38 Iqama for Dhuhr');
    await expectText(page, 'Prayer Focus · Scheduled');
    await expectText(page, 'Shielded now: none');
    await logPrayers(page, ['Fajr', 'Dhuhr']);
  });

  await test.step("Monday: last night's Isha after midnight, and Focus at the new time", async () => {
    await openAppAt(page, '2027-03-15T00:20-04:00');
    await pressButton(page, "Log last night's Isha");
    await pressButton(page, 'Previous day');
    await logPrayers(page, ['Asr', 'Maghrib']);
    await openAppAt(page, '2027-03-15T13:30-04:00');
    await expectText(page, 'Prayer Focus · Active');
    await expectText(page, 'Shielded now: Feed');
  });

  await test.step('Tuesday: the check-in logs Isha', async () => {
    await openAppAt(page, '2027-03-16T21:30-04:00');
    await expectText(page, 'Isha · 8:44 PM');
    await pressButton(page, 'Yes');
    await logPrayers(page, PRAYER_NAMES.slice(0, 4));
    await pressButton(page, 'Previous day');
    await logPrayers(page, PRAYER_NAMES);
  });

  await test.step('Wednesday: the streak spans the clock change', async () => {
    await openAppAt(page, '2027-03-17T08:00-04:00');
    await openTab(page, 'Progress');
    await expect(page.getByLabel(/Current streak.*6 days/)).toBeVisible();
  });
});
