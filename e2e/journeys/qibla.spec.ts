import {expect, test} from '../fixtures';

test('turning to the Qibla, then calibrating', async ({page}) => {
  // The compass stand-in's controls appear only in a wide window.
  await page.setViewportSize({width: 1000, height: 844});
  await page.goto('/?scenario=no-logs');
  await page.getByRole('button', {name: 'Qibla'}).click();
  await expect(page.getByText('Turn right 35°')).toBeVisible();

  const headingSlider = page.getByRole('slider', {name: 'Magnetic heading'});
  await headingSlider.fill('50');
  await expect(page.getByText('Turn right 15°')).toBeVisible();
  await headingSlider.fill('65');
  await expect(page.getByText('Facing the Qibla')).toBeVisible();

  const banner = page.getByText('Your compass needs calibration');
  await page.getByLabel('Low accuracy').check();
  await expect(banner).toBeVisible();
  await page.getByLabel('Low accuracy').uncheck();
  await expect(banner).toBeHidden();
});

for (const [language, needleLabel, markerLabel] of [
  ['en', 'Heading needle', 'Qibla marker'],
  ['ar', 'إبرة الاتجاه', 'علامة القبلة'],
]) {
  test(`the dial fits 320 × 568 with the marker on the right in "${language}"`, async ({
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await page.goto(`/?scenario=qibla-calibration&language=${language}`);

    await expect
      .poll(async () => (await page.getByLabel(markerLabel).boundingBox()).x)
      .toBeGreaterThan(180);
    // The needle's layer has the bounds of the dial.
    await expect(page.getByLabel(needleLabel)).toBeInViewport({ratio: 1});
  });
}
