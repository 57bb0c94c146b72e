import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

test('first launch to a log that survives a reload, against the real server', async ({
  page,
}) => {
  await page.goto('/?now=2027-05-12T18:33:00Z');
  await page.getByLabel('Search for a city').fill('toro');
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Toronto, Ontario, Canada'}).click();

  await expect(page.getByText('Suggested for Canada')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Confirm'}).click();
  await page.getByRole('button', {name: 'Not now'}).click();

  await expect(page.getByRole('timer')).toHaveText(/^2:(39|40):\d\d$/);
  await page.getByRole('button', {name: 'Dhuhr, Not logged, 1:15 PM'}).click();
  const loggedRow = page.getByRole('button', {name: 'Dhuhr, Prayed, 1:15 PM'});
  await expect(loggedRow).toBeVisible();

  await page.reload();
  await expect(loggedRow).toBeVisible();
});

test('first launch in Arabic, with a city typed in Arabic', async ({page}) => {
  await page.goto('/?now=2027-05-12T11:00:00Z');
  await page.getByRole('button', {name: 'العربية'}).click();
  await page.getByLabel('البحث عن مدينة').fill('القاهره');
  await page
    .getByRole('button', {name: /^القاهرة, .*مصر$/})
    .first()
    .click();

  await expect(page.getByText('الهيئة المصرية العامة للمساحة')).toBeVisible();
  await page.getByRole('button', {name: 'تأكيد'}).click();
  await page.getByRole('button', {name: 'السماح بالتذكيرات'}).click();

  await expect(page.getByRole('heading', {name: 'العصر'})).toBeVisible();
});

test('a long press opens the sheet that saves a note', async ({page}) => {
  await page.goto('/?scenario=no-logs');
  await page.getByRole('button', {name: /^Fajr/}).click({delay: 900});
  await page.getByRole('radio', {name: 'On time'}).click();
  await page.getByRole('textbox', {name: 'Note'}).fill('At the mosque');
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(
    page.getByRole('button', {name: 'Fajr, Prayed, 4:20 AM, has a note'}),
  ).toBeVisible();
});
