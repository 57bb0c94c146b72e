import AxeBuilder from '@axe-core/playwright';
import {test as baseTest, expect, type Page} from '@playwright/test';

const ANIMATION_DURATION_MS = 400;

export async function expectNoSeriousAxeViolations(page: Page): Promise<void> {
  // Axe measures contrast, which a fade in progress would lower.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect(seriousViolations).toEqual([]);
}

/** Every journey ends with no console error or warning, and no serious axe violation. */
export const test = baseTest.extend<{expectedConsolePattern: RegExp | null}>({
  /** For the message that Chromium itself prints when a journey makes a request fail. */
  expectedConsolePattern: [null, {option: true}],
  page: async ({page, expectedConsolePattern}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !expectedConsolePattern?.test(message.text())
      ) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
    await expectNoSeriousAxeViolations(page);
  },
});

export {expect};
