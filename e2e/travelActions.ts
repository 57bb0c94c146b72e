import type {Page} from '@playwright/test';
import {pressButton} from './appActions';

interface FlightDetails {
  /** IATA codes, in either case. */
  originCode: string;
  destinationCode: string;
  date: string;
  time: string;
  duration: string;
}

/** Opens the search sheet of the button named `buttonName`, and picks the first match of `result`. */
export async function chooseLocation(
  page: Page,
  buttonName: string | RegExp,
  query: string,
  result: string | RegExp,
): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByRole('textbox', {name: 'City or airport'}).fill(query);
  await page.getByRole('button', {name: result}).first().click();
}

/** Starts on the Travel screen, and leaves the form open. */
export async function fillFlightForm(
  page: Page,
  flight: FlightDetails,
): Promise<void> {
  const {originCode, destinationCode, duration} = flight;
  await page.getByRole('radio', {name: 'Flight'}).click();
  await pressButton(page, 'Add flight');
  await chooseLocation(page, /^From,/, originCode, `(${originCode})`);
  await chooseLocation(page, /^To,/, destinationCode, `(${destinationCode})`);
  for (const mode of ['date', 'time'] as const) {
    await pressButton(page, new RegExp(`^Departure ${mode}`));
    await page.getByLabel(`Choose a ${mode}`, {exact: true}).fill(flight[mode]);
    await pressButton(page, 'Done');
  }
  await page.getByRole('textbox', {name: 'Duration'}).fill(duration);
}
