import type {Page} from '@playwright/test';
import {pressButton} from '../appActions';
import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

async function pickMakeUpDate(page: Page, date: string) {
  await page.getByRole('button', {name: /^Day made up/}).click();
  await page.getByLabel('Choose a date', {exact: true}).fill(date);
  await pressButton(page, 'Done');
}

test('records three missed fasts, makes one up and adjusts the dates', async ({
  page,
}) => {
  await page.goto('/?scenario=no-logs');
  await pressButton(page, 'Ramadan');
  await expect(page.getByText('Estimated')).toBeVisible();
  for (const day of ['Day 1, Feb 8', 'Day 11, Feb 18', 'Day 12, Feb 19']) {
    await pressButton(page, day);
  }

  await pressButton(page, 'Mark made up, Day 11 · Feb 18');
  await pickMakeUpDate(page, '2027-03-01');
  await expect(page.getByRole('alert')).toHaveText(
    "A fast can't be made up during Ramadan.",
  );
  await expectNoSeriousAxeViolations(page);
  await pickMakeUpDate(page, '2027-04-05');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('heading', {name: '2 fasts remaining'}),
  ).toBeVisible();

  await pressButton(page, 'Adjust dates');
  await pressButton(page, 'Increase First day');
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Save');
  await expect(page.getByText('Feb 9 to Mar 10')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByText("Outside the month's dates, still counted").click();
  await pressButton(page, 'Delete this fast');
  await pressButton(page, 'Delete');
  await pressButton(page, '1448 · 2027, Choose a Ramadan');
  await expect(page.getByText('1 remaining across all years')).toBeVisible();
});

test('prepares the next Ramadan with a reminder and reading blocks', async ({
  page,
}) => {
  await page.goto('/?scenario=ramadan-quran-reuse');
  await page.getByRole('radio', {name: 'Reminders'}).click();
  await page.getByRole('switch', {name: /^Suhoor reminder/}).click();
  await expect(page.getByText(/^Next: Jan 28, /)).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('radio', {name: 'Quran'}).click();
  await pressButton(page, 'Reuse blocks from 1448');
  await pressButton(page, 'Add a reading block');
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'Save');

  await expect(page.getByText('8 h 5 min of reading a week')).toBeVisible();
});

test('answers the Eid question and records a fast in Arabic', async ({
  page,
}) => {
  await page.goto(
    '/?scenario=ramadan-eid-question&language=ar&appearance=dark',
  );
  await expect(page.getByText('هل العيد غدًا؟')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await pressButton(page, 'لا، بقي يوم');
  await expect(page.getByText('هل العيد غدًا؟')).toBeHidden();

  await page.getByRole('button', {name: /^غدًا اليوم ٣٠/}).click();
  await page.getByRole('button', {name: /^اليوم ١٠،/}).click();

  await expect(page.getByText('١٠ رمضان، ١٧ فبراير')).toBeVisible();
});
