import {DEVELOPMENT_PREVIEW_URL} from '../addresses';
import {completeOnboarding, logPrayers, openAppAt} from '../appActions';
import {expect, test} from '../fixtures';

// The other journeys use a production build, which omits React's warnings.
// This server transforms each module at its first request.
test.use({baseURL: DEVELOPMENT_PREVIEW_URL, actionTimeout: 90_000});

test('the preview of `npm run dev` goes from first launch to Progress', async ({
  page,
}) => {
  test.slow();
  await openAppAt(page, '2027-05-12T18:33:00Z');
  await completeOnboarding(page, {
    query: 'toronto',
    result: 'Toronto, Ontario, Canada',
  });
  await logPrayers(page, ['Dhuhr']);
  await page.getByRole('tab', {name: 'Progress'}).click();

  await expect(page.getByText('1 prayer logged today')).toBeVisible();
});
