import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

test('Match my mosque from the keyboard changes the method and the madhab', async ({
  page,
}) => {
  await page.goto('/?scenario=settings');
  await page.getByRole('button', {name: /^Calculation method/}).click();
  await page.getByRole('button', {name: /^Match my mosque/}).click();
  await page.getByRole('textbox', {name: 'Fajr'}).click();
  await expectNoSeriousAxeViolations(page);
  for (const [name, text] of Object.entries({
    Fajr: '356',
    Dhuhr: '1.15',
    Asr: '6:22',
    Maghrib: '20:35',
    Isha: '10:34 pm',
  })) {
    await expect(page.getByRole('textbox', {name})).toBeFocused();
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }

  await expect(
    page.getByLabel('Fajr, before 4:18 AM, after 3:56 AM'),
  ).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Use these settings'}).click();

  await expect(
    page.getByRole('radio', {name: /^Karachi/, checked: true}),
  ).toBeInViewport();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByRole('button', {name: 'Madhab, Hanafi'}).click();
  await expect(
    page.getByRole('radio', {name: 'Hanafi, 6:22 PM'}),
  ).toBeChecked();
});

test("a change of zone leads to a new city and its country's method", async ({
  page,
}) => {
  await page.goto('/?scenario=settings-zone-changed');
  await page.getByRole('button', {name: 'Update location'}).click();
  await page.getByLabel('Search for a city').fill('london');
  await page
    .getByRole('button', {name: /^London, .*United Kingdom$/})
    .first()
    .click();

  await expect(
    page.getByRole('switch', {name: /^Use the London method/}),
  ).toBeChecked();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Use this location'}).click();

  await page.getByRole('button', {name: /^Time zone, Europe\/London/}).click();
  await page.getByLabel('City, country or UTC+3').fill('united k');
  await expect(page.getByRole('radio', {name: /^London/})).toBeChecked();
});

test('an iqama offset appears on Today', async ({page}) => {
  await page.goto('/?scenario=settings-iqama');
  await page.getByRole('button', {name: /^Dhuhr, 15 min/}).click();
  await page.getByRole('radio', {name: '30 min'}).click();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByText('Iqama 1:45', {exact: true})).toBeVisible();
});

test('the timetable opens with today in view late in the month', async ({
  page,
}) => {
  await page.goto('/?scenario=no-logs&now=2027-05-28T16:00:00Z');
  await page.getByRole('button', {name: /open the monthly timetable/}).click();

  await expect(
    page.getByRole('group', {name: /^Today, Friday, May 28/}),
  ).toBeInViewport({ratio: 1});
});
