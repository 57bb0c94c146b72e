import {expect, expectNoSeriousAxeViolations, test} from '../fixtures';

test('the first log replaces the empty card', async ({page}) => {
  await page.goto('/?scenario=progress-empty');
  await page.getByRole('button', {name: 'Go to Today'}).click();
  await page.getByRole('button', {name: /^Fajr/}).click();
  await page.getByRole('tab', {name: 'Progress'}).click();

  await expect(page.getByText('1 prayer logged today')).toBeVisible();
});

test('a subscriber reads both charts and the insights', async ({page}) => {
  await page.goto('/?scenario=progress&appearance=dark');
  await expect(page.getByText('29 of 32')).toBeVisible();
  await expect(page.getByText('Dhuhr is your steadiest')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('radio', {name: '30 days'}).click();
  await expect(page.getByText('Apr 13 to May 12')).toBeVisible();
});

test('a backdated pause restores the streak, and Today resumes it', async ({
  page,
}) => {
  await page.goto('/?scenario=progress-after-gap');
  await page.getByRole('button', {name: 'Pause tracking'}).click();
  await page.getByRole('button', {name: 'Add earlier days'}).click();
  await page.getByRole('button', {name: 'First paused day'}).click();
  await page.getByLabel('Choose a date').fill('2027-05-04');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('switch', {name: 'Keep paused until I resume'}).click();
  await expectNoSeriousAxeViolations(page);
  await page.getByRole('button', {name: 'Save'}).click();
  await expect(page.getByText('Since May 4')).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByLabel('Current streak, 12 days')).toBeVisible();

  await page.getByRole('tab', {name: 'Today'}).click();
  const resumeButton = page.getByRole('button', {name: 'Resume', exact: true});
  await resumeButton.click();
  await page.getByRole('button', {name: 'Resume today'}).click();
  await expect(resumeButton).toBeHidden();
});
