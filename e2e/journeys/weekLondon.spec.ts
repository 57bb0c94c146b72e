import type {Page} from '@playwright/test';
import {
  completeOnboarding,
  logPrayers,
  openAppAt,
  PRAYER_NAMES,
  pressButton,
} from '../appActions';
import {expect, test} from '../fixtures';

test.use({timezoneId: 'Europe/London', locale: 'en-GB'});

async function expectStreak(page: Page, days: string) {
  await page.getByRole('tab', {name: 'Progress'}).click();
  await expect(page.getByLabel(`Current streak, ${days}`)).toBeVisible();
}

async function expectTotalRemaining(page: Page, count: number) {
  await expect(
    page.getByRole('button', {name: `${count} remaining across all years`}),
  ).toBeVisible();
}

async function pickMakeUpDate(page: Page, date: string) {
  await pressButton(page, /^Day made up/);
  await page.getByLabel('Choose a date', {exact: true}).fill(date);
  await pressButton(page, 'Done');
}

test('a week in London with paused days and fasts owed from two years', async ({
  page,
}) => {
  await test.step('Saturday: installs the app and completes a day', async () => {
    await openAppAt(page, '2027-04-10T22:30:00+01:00');
    await completeOnboarding(page, {
      query: 'london',
      result: /^London, .*United Kingdom$/,
    });
    await logPrayers(page, PRAYER_NAMES);
    await expectStreak(page, '1 day');
  });

  await test.step('Sunday: pauses after a complete day, which still counts', async () => {
    await openAppAt(page, '2027-04-11T22:30:00+01:00');
    await logPrayers(page, PRAYER_NAMES);
    await page.getByRole('tab', {name: 'Progress'}).click();
    await pressButton(page, 'Pause tracking');
    await pressButton(page, 'Pause from tomorrow');
    await expect(
      page.getByRole('heading', {name: 'Tracking pauses tomorrow'}),
    ).toBeVisible();
    await pressButton(page, 'Back');
    await expectStreak(page, '2 days');
  });

  await test.step('Monday: gets no check-in while paused', async () => {
    await openAppAt(page, '2027-04-12T14:00:00+01:00');
    await expect(page.getByText('Tracking is paused')).toBeVisible();
    await expect(page.getByLabel(/^Dhuhr, Not logged/)).toBeVisible();
    await expect(page.getByText(/^Did you pray/)).toBeHidden();
    await expectStreak(page, '2 days');
  });

  await test.step('Tuesday: records the fasts of 1448 and 1447', async () => {
    await openAppAt(page, '2027-04-13T09:00:00+01:00');
    await pressButton(page, 'Ramadan');
    await pressButton(page, 'Day 8, Feb 15');
    await pressButton(page, 'Day 9, Feb 16');
    await pressButton(page, '1448 · 2027, Choose a Ramadan');
    await page.getByRole('radio', {name: '1447 · 2026'}).click();
    await pressButton(page, 'Day 13, Mar 2');
    await pressButton(page, 'Day 14, Mar 3');
    await expectTotalRemaining(page, 4);
  });

  await test.step('Wednesday: resumes from the next day', async () => {
    await openAppAt(page, '2027-04-14T17:00:00+01:00');
    await pressButton(page, 'Resume');
    await pressButton(page, 'Resume tomorrow');
    await expect(page.getByText('Paused until tomorrow')).toBeVisible();
  });

  await test.step('Thursday: makes up the oldest fast', async () => {
    await openAppAt(page, '2027-04-15T20:15:00+01:00');
    await logPrayers(page, PRAYER_NAMES.slice(0, 4));
    await pressButton(page, 'Ramadan');
    await pressButton(page, /^4 remaining across all years/);
    await pressButton(page, '1447 · 2026, 2 remaining');
    await pressButton(page, 'Mark made up, Day 13 · Mar 2');
    await pressButton(page, 'Save');
    await expectTotalRemaining(page, 3);
  });

  await test.step("Friday, 00:30: Thursday's Isha extends the streak across the pause", async () => {
    await openAppAt(page, '2027-04-16T00:30:00+01:00');
    await pressButton(page, "Log last night's Isha");
    await expectStreak(page, '3 days');
    await expect(page.getByText('15 of 15')).toBeVisible();
  });

  await test.step('Friday: cannot use Thursday for a second fast', async () => {
    await openAppAt(page, '2027-04-16T20:15:00+01:00');
    await pressButton(page, 'Ramadan');
    await pressButton(page, 'Mark made up, Day 8 · Feb 15');
    await pickMakeUpDate(page, '2027-04-15');
    await expect(page.getByRole('alert')).toHaveText(
      'That day already makes up another fast.',
    );
    await pickMakeUpDate(page, '2027-04-16');
    await pressButton(page, 'Save');
    await expectTotalRemaining(page, 2);
  });
});
