import type {Locator, Page} from '@playwright/test';
import * as ar from '../src/i18n/ar';
import * as en from '../src/i18n/en';
import {expect} from './fixtures';

export const PRAYER_NAMES = ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'];
const TEXTS = {en, ar};

type Language = keyof typeof TEXTS;

interface OnboardingChoices {
  query: string;
  /** The accessible name of the search result to pick. */
  result: string | RegExp;
  /** The language that the app is showing, which follows the browser's locale. */
  language?: Language;
  shouldAllowReminders?: boolean;
}

/** Restarts the persistent preview with its clock at `isoInstant`. */
export async function openAppAt(page: Page, isoInstant: string): Promise<void> {
  await page.goto(`/?now=${encodeURIComponent(isoInstant)}`);
}

/** A string must equal the accessible name; a pattern may match part of it. */
export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

/** Picks a city, confirms the suggested calculation and waits for Today. */
export async function completeOnboarding(
  page: Page,
  {
    query,
    result,
    language = 'en',
    shouldAllowReminders = true,
  }: OnboardingChoices,
): Promise<void> {
  const {common, location, onboarding} = TEXTS[language];
  await page.getByLabel(location.searchCity).fill(query);
  await page.getByRole('button', {name: result}).first().click();
  await pressButton(page, onboarding.confirmCalculation);
  await pressButton(
    page,
    shouldAllowReminders ? onboarding.allowReminders : common.notNow,
  );
  await expect(page.getByRole('timer').first()).toBeVisible();
}

/** Taps each named row of the day shown, and waits until it reads as prayed, on time or late. */
export async function logPrayers(
  page: Page,
  names: readonly string[],
): Promise<void> {
  const getRow = (name: string, statusKey: 'notLogged' | 'prayed'): Locator =>
    page.getByRole('button', {
      name: new RegExp(
        `^${name}[,،] (${en.today[statusKey]}|${ar.today[statusKey]})`,
      ),
    });
  for (const name of names) {
    await getRow(name, 'notLogged').click();
    await expect(getRow(name, 'prayed')).toBeVisible();
  }
}
