// Usage: npm run screenshots -- [pattern] [--scale 2]
// Captures each scenario whose name matches `pattern` into screenshots/.
import {mkdir, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {type BrowserContext, chromium} from '@playwright/test';
import {SCENARIOS} from '../../dev/scenarios';
import type {Scenario} from '../../dev/scenarios/scenario';
import {LAUNCH_OPTIONS} from '../browser';
import {type Capture, captureScenario, type Variant} from './captureScenario';
import {renderContactSheet} from './contactSheet';

const OUTPUT_DIRECTORY = 'screenshots';
const WORKER_COUNT = 4;
const VARIANTS: Variant[] = [
  {width: 390, height: 844},
  {width: 320, height: 568},
].flatMap(size => [
  {...size, name: `light-${size.width}`, language: 'en', appearance: 'light'},
  {...size, name: `dark-${size.width}`, language: 'en', appearance: 'dark'},
  {...size, name: `arabic-${size.width}`, language: 'ar', appearance: 'light'},
]);

function reportProblem(scenarioName: string, message: string): void {
  process.stderr.write(`${scenarioName}: ${message}\n`);
  process.exitCode = 1;
}

async function saveScreenshots(
  context: BrowserContext,
  name: string,
  scenario: Scenario,
): Promise<void> {
  const page = await context.newPage();
  page.on('pageerror', error => reportProblem(name, error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      reportProblem(name, message.text());
    }
  });
  try {
    await mkdir(`${OUTPUT_DIRECTORY}/${name}`, {recursive: true});
    const captures: Capture[] = [];
    for (const variant of VARIANTS) {
      const capture = await captureScenario(page, name, scenario, variant);
      for (const [index, image] of capture.images.entries()) {
        await writeFile(
          `${OUTPUT_DIRECTORY}/${name}/${variant.name}${index === 0 ? '' : '-end'}.png`,
          image,
        );
      }
      captures.push(capture);
    }
    await writeFile(
      `${OUTPUT_DIRECTORY}/${name}.png`,
      await renderContactSheet(page, captures),
    );
    process.stdout.write(`${OUTPUT_DIRECTORY}/${name}.png\n`);
  } catch (error) {
    reportProblem(name, String(error));
  }
  await page.close();
}

async function captureScenarios(
  pattern: RegExp,
  deviceScaleFactor: number,
): Promise<void> {
  const {build, preview} = await import('vite');
  await build({logLevel: 'error'});
  const server = await preview({preview: {host: '127.0.0.1', port: 0}});
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  // The workers share one iterator, so each scenario is taken once.
  const queue = Object.entries(SCENARIOS)
    .filter(([name]) => pattern.test(name))
    .values();
  await Promise.all(
    Array.from({length: WORKER_COUNT}, async () => {
      const context = await browser.newContext({
        baseURL: server.resolvedUrls?.local[0],
        deviceScaleFactor,
      });
      for (const [name, scenario] of queue) {
        await saveScreenshots(context, name, scenario);
      }
    }),
  );
  await browser.close();
  await server.close();
}

const {positionals, values} = parseArgs({
  allowPositionals: true,
  options: {scale: {type: 'string', default: '1'}},
});
captureScenarios(new RegExp(positionals[0] ?? ''), Number(values.scale));
