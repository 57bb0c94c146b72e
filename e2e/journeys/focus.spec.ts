import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

// The shield's panel appears beside the phone in a wide window.
test.use({viewport: {width: 1000, height: 860}});

const BEFORE_DHUHR = '2027-05-12T13:12:00-04:00';

test('first use to an active shield, then End now', async ({page}) => {
  await page.goto(`/?scenario=focus-first-use&now=${BEFORE_DHUHR}`);
  await page.getByRole('switch', {name: 'Prayer Focus'}).click();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Continue'}).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', {name: 'Allow', exact: true}).click();
  await dialog.getByRole('checkbox', {name: 'Feed'}).check();
  await dialog.getByRole('searchbox').fill('CLI');
  await dialog.getByRole('checkbox').check();
  await dialog.getByRole('button', {name: 'Done'}).click();

  await expect(page.getByText('Dhuhr, until 1:35 PM')).toBeVisible();
  await expect(page.getByText('Shielded now: Clips, Feed')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Prayer Focus · Active'}).click();
  await page.getByRole('button', {name: 'End now'}).click();
  await expect(
    page.getByRole('heading', {name: 'Scheduled', exact: true}),
  ).toBeVisible();
  await expect(page.getByText('Shielded now: none')).toBeVisible();
});

test('revoked access turns the chip Off, and Setup restores it', async ({
  page,
}) => {
  await page.goto('/?scenario=focus-today-active');
  await expect(page.getByText('Prayer Focus · Active')).toBeVisible();
  const panel = page.getByRole('region', {name: 'Focus shield'});
  await panel.getByRole('button', {name: 'Revoke'}).click();

  await page.getByRole('button', {name: 'Prayer Focus · Off'}).click();
  await expect(page.getByText('Screen Time access is off')).toBeVisible();
  await expect(panel.getByText('Planned intervals: 0')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await panel.getByRole('button', {name: 'Grant'}).click();
  await page.getByRole('button', {name: 'Choose apps'}).click();
  await page.getByRole('checkbox', {name: 'Stream'}).check();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(panel.getByText('Shielded now: Stream')).toBeVisible();
});

test('logging the prayer offers to end its window, in Arabic', async ({
  page,
}) => {
  await page.goto('/?scenario=focus-end-offer&language=ar');
  await page.getByRole('button', {name: /^الظهر/}).click();
  await page.getByRole('button', {name: 'إنهاء الآن'}).click();

  await expect(page.getByText('تركيز الصلاة: مجدول')).toBeVisible();
});
