import type {Page} from '@playwright/test';
import type {Capture} from './captureScenario';

/** Draws `captures` side by side in one image, one column each. */
export async function renderContactSheet(
  page: Page,
  captures: readonly Capture[],
): Promise<Buffer> {
  const columns = captures.map(({width, images}) => {
    const tags = images.map(
      image =>
        `<img width="${width}" src="data:image/png;base64,${image.toString('base64')}">`,
    );
    return `<section>${tags.join('')}</section>`;
  });
  await page.goto('about:blank');
  await page.setContent(`
    <style>
      body {margin: 0}
      main {display: flex; gap: 12px; width: max-content; padding: 12px; background: #b9c4b8}
      section {display: flex; flex-direction: column; gap: 12px}
      img {border-radius: 24px}
    </style>
    <main>${columns.join('')}</main>`);
  return page.getByRole('main').screenshot();
}
