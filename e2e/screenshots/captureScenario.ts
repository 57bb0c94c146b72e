import type {Page} from '@playwright/test';
import type {Scenario, ScenarioStep} from '../../dev/scenarios/scenario';
import {i18n} from '../../src/i18n/i18n';

export interface Variant {
  name: string;
  language: 'en' | 'ar';
  appearance: 'light' | 'dark';
  width: number;
  height: number;
}

export interface Capture {
  width: number;
  /** The first screenful, then the end of the content when it scrolls. */
  images: Buffer[];
}

const LONG_PRESS_MS = 1000;
/** Covers the search debounce and the longest animation. */
const SETTLE_MS = 700;
const MIN_SCROLL_DISTANCE_POINTS = 24;

async function runStep(page: Page, step: ScenarioStep): Promise<void> {
  const dialog = page.getByRole('dialog').last();
  const scope = (await dialog.count()) > 0 ? dialog : page;
  const control = scope
    .getByLabel(step.name)
    .and(
      page.locator(
        ':not([aria-hidden="true"] *):not([role="group"]):not([role="radiogroup"]):visible',
      ),
    )
    .first();
  if (step.action === 'type') {
    await control.fill(step.text);
  } else {
    await control.click({
      delay: step.action === 'longPress' ? LONG_PRESS_MS : 0,
    });
  }
  await page.waitForTimeout(SETTLE_MS);
}

/** Scrolls the frontmost scroll view to its end, and returns the distance. */
function scrollToEnd(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    const start = element?.scrollTop ?? 0;
    if (element) {
      element.scrollTop = element.scrollHeight;
    }
    return (element?.scrollTop ?? 0) - start;
  });
}

export async function captureScenario(
  page: Page,
  name: string,
  scenario: Scenario,
  {language, appearance, width, height}: Variant,
): Promise<Capture> {
  await page.setViewportSize({width, height});
  await page.emulateMedia({colorScheme: appearance});
  await page.goto(
    `/?scenario=${name}&language=${language}&appearance=${appearance}`,
  );
  await page.getByRole('main').waitFor();
  await page.waitForTimeout(SETTLE_MS);
  for (const step of scenario.steps?.(i18n.getFixedT(language)) ?? []) {
    await runStep(page, step);
  }
  await page.evaluate(() => document.fonts.ready);
  const images = [await page.screenshot()];
  if ((await scrollToEnd(page)) > MIN_SCROLL_DISTANCE_POINTS) {
    await page.waitForTimeout(SETTLE_MS / 2);
    images.push(await page.screenshot());
  }
  return {width, images};
}
