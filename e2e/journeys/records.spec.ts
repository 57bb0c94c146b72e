import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

test('export, delete all and import restore the logs', async ({page}) => {
  await page.goto('/?scenario=today');
  await page.getByRole('tab', {name: 'Settings'}).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Export records'}).click();
  const exportPath = await (await downloadPromise).path();

  await page.getByRole('button', {name: 'Delete all data'}).click();
  await page.getByRole('button', {name: 'Delete everything'}).click();
  await page.getByRole('button', {name: 'Use my location'}).click();
  await page.getByRole('button', {name: 'Confirm'}).click();
  await page.getByRole('button', {name: 'Not now'}).click();
  await expect(page.getByText('Not logged')).toHaveCount(5);

  await page.getByRole('tab', {name: 'Settings'}).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Import records'}).click();
  await (await chooserPromise).setFiles(exportPath);
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Import', exact: true}).click();

  await page.getByRole('tab', {name: 'Today'}).click();
  await expect(
    page.getByRole('button', {
      name: 'Dhuhr, Prayed, 1:15 PM, Iqama 1:30, has a note',
    }),
  ).toBeVisible();
});

test('the privacy screen lists the Google map', async ({page}) => {
  await page.goto('/?scenario=about');
  await page.getByRole('button', {name: 'Privacy'}).click();

  await expect(page.getByRole('heading', {name: 'Google map'})).toBeVisible();
});
