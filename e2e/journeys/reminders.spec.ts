import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

test('the check-in card logs its prayer', async ({page}) => {
  await page.goto('/?scenario=reminders-check-in');
  await expect(page.getByText('Maghrib · 8:33 PM')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', {name: 'Yes', exact: true}).click();

  await expect(
    page.getByRole('button', {name: /^Maghrib, Prayed/}),
  ).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Did you pray?'})).toBeHidden();
});

test('reminders follow the settings and the permission', async ({page}) => {
  // The notification stand-in shows only in a wide window.
  await page.setViewportSize({width: 1000, height: 900});
  await page.goto('/?scenario=reminders-skipped');
  const standIn = page.getByRole('region', {name: 'Notifications'});

  await page.getByRole('switch', {name: 'Adhan'}).click();
  await expect(standIn).toContainText('36 pending');

  await page.getByRole('button', {name: /^Choose prayers/}).click();
  await page.getByRole('checkbox', {name: 'Fajr, Adhan'}).click();
  await expect(standIn).toContainText('29 pending');
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Back'}).click();

  await standIn.getByRole('button', {name: 'Revoke'}).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('switch', {name: 'Adhan'})).not.toBeChecked();
});

test('iqama reminders without times lead to the iqama screen', async ({
  page,
}) => {
  await page.goto('/?scenario=reminders-no-iqama');

  await page.getByRole('button', {name: 'Set iqama times'}).click();

  await expect(page.getByRole('heading', {name: 'Iqama times'})).toBeVisible();
});
